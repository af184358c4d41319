import {
  createArrowThrough,
  createBallAt,
  createPlayerAt,
  createStepFixture,
  getCoordinates,
} from '../../../../test/fixtures/steps';
import { createNextStep } from '../createNextStep';

const player = createPlayerAt('player', [30, 30]);
const ballAtFeet = createBallAt([34, 30]);

function getNextPositions(overrides) {
  const { tokens, items } = createNextStep(createStepFixture({ tokens: [player], ...overrides }));
  return Object.fromEntries([...tokens, ...items].map(piece => [piece.id, getCoordinates(piece)]));
}

it.each(['pass', 'run', 'dribble', 'shot'])(
  'moves a player without a ball along a %s',
  lineType => {
    const strokes = [createArrowThrough(lineType, [30, 30], [60, 40])];

    expect(getNextPositions({ strokes })).toEqual({ player: [60, 40] });
  },
);

it.each(['pass', 'run', 'dribble', 'shot'])(
  'moves a ball without a player along a %s',
  lineType => {
    const strokes = [createArrowThrough(lineType, [70, 10], [60, 40])];

    expect(getNextPositions({ strokes, items: [createBallAt([70, 10])] }).ball).toEqual([60, 40]);
  },
);

describe.each([
  ['the centre of the player', [30, 30]],
  ['the rim opposite the ball', [27, 30]],
  ['the ball', [35, 30]],
])('with a ball beside the player and an arrow that starts on %s', (_, start) => {
  it.each([
    ['pass', { player: [30, 30], ball: [60, 30] }],
    ['shot', { player: [30, 30], ball: [60, 30] }],
    ['run', { player: [60, 30], ball: [34, 30] }],
    ['dribble', { player: [60, 30], ball: [63.9, 30] }],
  ])('a %s gives %j', (lineType, expectedPositions) => {
    const strokes = [createArrowThrough(lineType, start, [60, 30])];

    expect(getNextPositions({ strokes, items: [ballAtFeet] })).toEqual(expectedPositions);
  });
});

it('moves nothing for an arrow that starts 6 m from a player', () => {
  const strokes = [createArrowThrough('run', [36, 30], [60, 30])];

  expect(getNextPositions({ strokes })).toEqual({ player: [30, 30] });
});

it('moves nothing for a freehand stroke', () => {
  const strokes = [{ ...createArrowThrough('run', [30, 30], [60, 30]), kind: 'free' }];

  expect(getNextPositions({ strokes })).toEqual({ player: [30, 30] });
});

it('does not move a cone', () => {
  const items = [{ ...createBallAt([70, 10]), id: 'cone', kind: 'cone' }];
  const strokes = [createArrowThrough('pass', [70, 10], [60, 30])];

  expect(getNextPositions({ strokes, items }).cone).toEqual([70, 10]);
});

it('moves the nearer of two adjacent players', () => {
  const tokens = [player, createPlayerAt('marker', [35.5, 30])];
  const strokes = [createArrowThrough('run', [32, 30], [60, 40])];

  expect(getNextPositions({ tokens, strokes })).toEqual({ player: [60, 40], marker: [35.5, 30] });
});

it('leaves the ball with the player who is clearly nearer to it', () => {
  const tokens = [player, createPlayerAt('marker', [40, 30])];
  const strokes = [createArrowThrough('pass', [40, 30], [60, 40])];

  expect(getNextPositions({ tokens, strokes, items: [ballAtFeet] }).marker).toEqual([60, 40]);
});

it('applies a pass and a run from the same player', () => {
  const strokes = [
    createArrowThrough('pass', [30, 30], [50, 50]),
    createArrowThrough('run', [30, 30], [60, 30]),
  ];

  expect(getNextPositions({ strokes, items: [ballAtFeet] })).toEqual({
    player: [60, 30],
    ball: [50, 50],
  });
});

it('applies the latest of two runs', () => {
  const strokes = [
    createArrowThrough('run', [30, 30], [50, 50]),
    createArrowThrough('run', [30, 30], [60, 30]),
  ];

  expect(getNextPositions({ strokes })).toEqual({ player: [60, 30] });
});

it('stops a passed ball at the feet of the receiver', () => {
  const tokens = [player, createPlayerAt('receiver', [60, 30])];
  const strokes = [createArrowThrough('pass', [34, 30], [60, 30])];

  expect(getNextPositions({ tokens, strokes, items: [ballAtFeet] }).ball).toEqual([56.1, 30]);
});

it('stops a passed ball at the feet of a receiver who runs to the same point', () => {
  const tokens = [player, createPlayerAt('receiver', [50, 60])];
  const strokes = [
    createArrowThrough('pass', [34, 30], [60, 30]),
    createArrowThrough('run', [50, 60], [60, 30]),
  ];

  expect(getNextPositions({ tokens, strokes, items: [ballAtFeet] }).ball).toEqual([56.1, 30]);
});

it('keeps the ball beside a player who dribbles to the goal line', () => {
  const strokes = [createArrowThrough('dribble', [30, 30], [105, 30])];

  expect(getNextPositions({ strokes, items: [ballAtFeet] })).toEqual({
    player: [102.3, 30],
    ball: [102.3, 33.9],
  });
});

it('starts without strokes', () => {
  const strokes = [createArrowThrough('run', [30, 30], [60, 30])];

  expect(createNextStep(createStepFixture({ tokens: [player], strokes })).strokes).toEqual([]);
});
