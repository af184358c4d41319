import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { Animated } from 'react-native';
import { createTacticFixture } from '../../../../test/fixtures/records';
import {
  createArrowThrough,
  createPlayerAt,
  createStepFixture,
} from '../../../../test/fixtures/steps';
import { usePlayback } from '../playback/usePlayback';

const [firstStep, ...laterSteps] = [20, 40, 60].map(x =>
  createStepFixture({ tokens: [createPlayerAt('player', [x, 30])] }),
);
const threeStepBoard = createTacticFixture({ ...firstStep, laterSteps });

let timingSpy;

beforeEach(() => {
  jest.useFakeTimers();
  // The native driver of the Jest preset ignores durations.
  timingSpy = jest.spyOn(Animated, 'timing').mockImplementation((_value, { duration }) => {
    let timeoutId;
    return {
      start: onEnd => (timeoutId = setTimeout(() => onEnd({ finished: true }), duration)),
      stop: () => clearTimeout(timeoutId),
    };
  });
});

afterEach(() => jest.restoreAllMocks());

function renderPlayback(initialBoard = threeStepBoard) {
  return renderHook(board => usePlayback(board, ...useState(0)), { initialProps: initialBoard });
}

function advanceTime(...durationsMs) {
  durationsMs.forEach(durationMs => act(() => jest.advanceTimersByTime(durationMs)));
}

it('cannot play one step without arrows', () => {
  expect(renderPlayback(createTacticFixture(firstStep)).result.current.canPlay).toBe(false);
});

it('can play one step with an arrow that moves a player', () => {
  const strokes = [createArrowThrough('run', [20, 30], [40, 30])];

  expect(
    renderPlayback(createTacticFixture({ ...firstStep, strokes })).result.current.canPlay,
  ).toBe(true);
});

it('animates on the native driver', () => {
  const { result } = renderPlayback();

  act(() => result.current.togglePlaying());

  expect(timingSpy.mock.lastCall[1].useNativeDriver).toBe(true);
});

it('reaches the next step after 1.6 s', () => {
  const { result } = renderPlayback();

  act(() => result.current.togglePlaying());
  advanceTime(1600);

  expect(result.current).toMatchObject({ stepIndex: 1, isPlaying: true });
});

it('ends on the last step', () => {
  const { result } = renderPlayback();

  act(() => result.current.togglePlaying());
  advanceTime(1600, 1600, 800);

  expect(result.current).toMatchObject({ stepIndex: 2, isPlaying: false, transition: null });
});

it('returns to the first step when looping', () => {
  const { result } = renderPlayback();

  act(() => result.current.toggleLooping());
  act(() => result.current.togglePlaying());
  advanceTime(1600, 1600, 800);

  expect(result.current).toMatchObject({ stepIndex: 0, isPlaying: true });
});

it('starts at the first step when the last one is selected', () => {
  const { result } = renderPlayback();

  act(() => result.current.selectStep(2));
  act(() => result.current.togglePlaying());

  expect(result.current.stepIndex).toBe(0);
});

it('stays on its step while paused', () => {
  const { result } = renderPlayback();

  act(() => result.current.togglePlaying());
  act(() => result.current.togglePlaying());
  advanceTime(5000);

  expect(result.current).toMatchObject({ stepIndex: 0, isPlaying: false });
});

it('resumes with the remaining duration', () => {
  const { result } = renderPlayback();
  act(() => result.current.togglePlaying());
  advanceTime(400);
  act(() => result.current.togglePlaying());
  advanceTime(5000);

  act(() => result.current.togglePlaying());

  expect(timingSpy.mock.lastCall[1].duration).toBe(1200);
});

it('halves the remaining duration at double speed', () => {
  const { result } = renderPlayback();
  act(() => result.current.togglePlaying());
  advanceTime(400);

  act(() => result.current.selectNextSpeed());

  expect(timingSpy.mock.lastCall[1].duration).toBe(600);
});

it('stops when a step is selected', () => {
  const { result } = renderPlayback();
  act(() => result.current.togglePlaying());

  act(() => result.current.selectStep(1));

  expect(result.current).toMatchObject({ stepIndex: 1, isPlaying: false });
});

it('stops when the steps change', () => {
  const { result, rerender } = renderPlayback();
  act(() => result.current.togglePlaying());

  rerender({ ...threeStepBoard, laterSteps: [] });

  expect(result.current.isPlaying).toBe(false);
});

it('continues when only the thumbnail changes', () => {
  const { result, rerender } = renderPlayback();
  act(() => result.current.togglePlaying());

  rerender({ ...threeStepBoard, thumbnailUri: 'new.png' });

  expect(result.current.isPlaying).toBe(true);
});
