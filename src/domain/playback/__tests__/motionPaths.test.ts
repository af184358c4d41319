import {
  createArrowThrough,
  createPlayerAt,
  createStepFixture,
  getCoordinates,
} from '../../../../test/fixtures/steps';
import { createMotionPaths, getPlaybackSteps } from '../motionPaths';

const curvedRun = createArrowThrough('run', [30, 30], [45, 40], [60, 30]);

function createStepWithPlayerAt(coordinates, strokes = []) {
  return createStepFixture({ tokens: [createPlayerAt('player', coordinates)], strokes });
}

/** Returns the first, middle and last position of the player. */
function getKeyPositions(step, nextStep) {
  const path = createMotionPaths(step, nextStep).get('player');
  return [path[0], path[(path.length - 1) / 2], path.at(-1)].map(getCoordinates);
}

describe('createMotionPaths', () => {
  it('follows the drawn curve', () => {
    const step = createStepWithPlayerAt([30, 30], [curvedRun]);

    expect(getKeyPositions(step, createStepWithPlayerAt([60, 30]))).toEqual([
      [30, 30],
      [45, 40],
      [60, 30],
    ]);
  });

  it('is straight without an arrow', () => {
    const step = createStepWithPlayerAt([30, 30]);

    expect(getKeyPositions(step, createStepWithPlayerAt([60, 50]))).toEqual([
      [30, 30],
      [45, 40],
      [60, 50],
    ]);
  });

  it('bends the curve to a destination that was dragged away from the tip', () => {
    const step = createStepWithPlayerAt([30, 30], [curvedRun]);

    expect(getKeyPositions(step, createStepWithPlayerAt([70, 30]))).toEqual([
      [30, 30],
      [50, 40],
      [70, 30],
    ]);
  });

  it('keeps a player inside the pitch on an arrow along the touchline', () => {
    const step = createStepWithPlayerAt(
      [30, 5],
      [createArrowThrough('run', [30, 5], [45, 0], [60, 5])],
    );

    expect(getKeyPositions(step, createStepWithPlayerAt([60, 5]))[1]).toEqual([45, 2.7]);
  });

  it('has no path for a player who stays', () => {
    const step = createStepWithPlayerAt([30, 30], [curvedRun]);

    expect(createMotionPaths(step, step).size).toBe(0);
  });

  it('has no path for a player who is absent from the next step', () => {
    expect(createMotionPaths(createStepWithPlayerAt([30, 30]), createStepFixture()).size).toBe(0);
  });
});

describe('getPlaybackSteps', () => {
  it('appends the outcome of the arrows in the last step', () => {
    const steps = getPlaybackSteps([createStepWithPlayerAt([30, 30], [curvedRun])]);

    expect(steps.map(step => getCoordinates(step.tokens[0]))).toEqual([
      [30, 30],
      [60, 30],
    ]);
  });

  it('appends nothing if the arrows in the last step move nothing', () => {
    expect(getPlaybackSteps([createStepWithPlayerAt([80, 30], [curvedRun])])).toHaveLength(1);
  });
});
