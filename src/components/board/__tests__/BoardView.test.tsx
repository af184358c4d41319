import { act, render, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { createStrokeFixture, createTokenFixture } from '../../../../test/fixtures/records';
import { createBallAt, createStepFixture } from '../../../../test/fixtures/steps';
import { createProjection } from '../../../domain/geometry/projection';
import * as strokeShape from '../../../domain/geometry/strokeShape';
import { BoardView } from '../BoardView';

const HIDDEN = { includeHiddenElements: true };
const BOX_SIZE = { width: 557, height: 372 };
/** 5 points per metre. */
const projection = createProjection(BOX_SIZE, 'landscape');
const token = createTokenFixture({ x: 0.4, y: 0.5 });
const step = createStepFixture({
  tokens: [token],
  strokes: [createStrokeFixture()],
  items: [createBallAt([10, 10])],
});

function renderBoard(props = {}) {
  const ref = createRef();
  const onRender = jest.fn();
  render(
    <Profiler id="board" onRender={onRender}>
      <BoardView ref={ref} projection={projection} step={step} isSubject {...props} />
    </Profiler>,
  );
  return { board: ref.current, onRender };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('gives the pitch test id to the touchline rectangle', () => {
  renderBoard();

  expect(screen.getByTestId('pitch')).toHaveStyle({ left: 16, top: 16, width: 525, height: 340 });
});

it('centres a token of radius 2.7 m on its position', () => {
  renderBoard();

  expect(screen.getByTestId('token-home-9')).toHaveStyle({
    left: -13.5,
    width: 27,
    transform: [{ translateX: 226 }, { translateY: 186 }],
  });
});

it('has no test ids on a board that is not the subject', () => {
  renderBoard({ isSubject: false });

  expect(screen.queryAllByTestId(/^(pitch|ball|stroke|token-.*)$/, HIDDEN)).toEqual([]);
});

it('shows the label of a token instead of its number', () => {
  renderBoard({ step: createStepFixture({ tokens: [{ ...token, label: 'ST' }] }) });

  expect(screen.getByTestId('token-home-9')).toHaveTextContent('ST');
});

it('shows the name of the assigned player', () => {
  renderBoard({
    step: createStepFixture({ tokens: [{ ...token, player: { id: 'zoe', name: 'Zoë' } }] }),
  });

  expect(screen.getByText('Zoë')).toBeOnTheScreen();
});

it('omits a token outside the pitch view', () => {
  renderBoard({ projection: createProjection(BOX_SIZE, 'landscape', 'attacking-half') });

  expect(screen.queryByTestId('token-home-9')).toBeNull();
});

it('draws build-out lines midway between each penalty area and halfway', () => {
  renderBoard({ hasBuildOutLines: true });

  expect(screen.getByTestId('build-out-lines').props.d).toBe('M34.5 0V68M70.5 0V68');
});

it('gives a piece the accessibility props of the caller', () => {
  renderBoard({ getPieceAccessibility: piece => ({ accessible: true, 'aria-label': piece.id }) });

  expect(screen.getByLabelText('token-1')).toBe(screen.getByTestId('token-home-9'));
});

it('does not render after the first move of a drag', () => {
  const { board, onRender } = renderBoard();
  act(() => board.movePiece('token-1', { x: 0.41, y: 0.5 }));
  onRender.mockClear();

  for (let index = 0; index < 20; index++) {
    act(() => board.movePiece('token-1', { x: index / 20, y: 0.5 }));
  }

  expect(onRender).not.toHaveBeenCalled();
});

it('shapes only the open chunk for a new point of a long stroke', () => {
  const { board } = renderBoard();
  act(() => {
    board.startStroke({ kind: 'free', color: '#FFFFFF', width: 4 }, { x: 0, y: 0.5 });
    for (let index = 1; index < 100; index++) {
      board.extendStroke({ x: index / 200, y: 0.5 });
    }
  });
  const createStrokeShape = jest.spyOn(strokeShape, 'createStrokeShape');

  act(() => board.extendStroke({ x: 0.5, y: 0.5 }));

  expect(createStrokeShape.mock.calls.map(([stroke]) => stroke.points.length)).toEqual([9]);
});
