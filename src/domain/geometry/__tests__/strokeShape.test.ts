import fc from 'fast-check';
import { createStrokeFixture } from '../../../../test/fixtures/records';
import { LINE_TYPES } from '../../board/schema';
import { createStrokeShape } from '../strokeShape';

/** From (21, 34) to (84, 34) in metres. */
const points = [
  { x: 0.2, y: 0.5 },
  { x: 0.8, y: 0.5 },
];

function createShape(overrides, tokenAtTip?) {
  return createStrokeShape(createStrokeFixture({ points, ...overrides }), tokenAtTip);
}

function listYCoordinates(path) {
  return [...path.matchAll(/[ML][-\d.]+ ([-\d.]+)/g)].map(match => Number(match[1]));
}

it('gives a freehand stroke no head', () => {
  expect(createShape({ kind: 'free' })).toEqual({
    linePath: 'M21 34C42 34 63 34 84 34',
    lineWidth: 0.8,
  });
});

it('puts the tip of the head on the last point', () => {
  expect(createShape({}).headPath).toBe('M84 34L80.48 35.69L81.25 34L80.48 32.31Z');
});

it('draws an arrow without lineType as a pass', () => {
  expect(createShape({})).toEqual(createShape({ lineType: 'pass' }));
});

it.each([
  ['pass', false],
  ['run', true],
  ['dribble', false],
  ['shot', false],
])('for a %s sets dashed to %s', (lineType, isDashed) => {
  expect('dashPattern' in createShape({ lineType })).toBe(isDashed);
});

it('draws a dribble as a wave to both sides of the line', () => {
  const yCoordinates = listYCoordinates(createShape({ lineType: 'dribble' }).linePath);

  expect([Math.min(...yCoordinates), Math.max(...yCoordinates)]).toEqual([33.23, 34.77]);
});

it('draws a shot as two parallel lines', () => {
  expect(new Set(listYCoordinates(createShape({ lineType: 'shot' }).linePath))).toEqual(
    new Set([34.51, 33.49]),
  );
});

it('stops the head at the rim of the token under the tip', () => {
  expect(createShape({}, { x: 0.8, y: 0.5 }).headPath).toMatch(/^M81.1 34L/);
});

it('returns finite coordinates for any points, repeated ones included', () => {
  const coordinate = fc.constantFrom(0, 0.5, 0.501, 1);
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2, maxLength: 5 }),
      fc.constantFrom('free', 'arrow'),
      fc.constantFrom(...LINE_TYPES),
      (anyPoints, kind, lineType) => {
        const { linePath, headPath } = createShape({ points: anyPoints, kind, lineType });

        expect(`${linePath}${headPath}`).not.toMatch(/NaN|Infinity/);
      },
    ),
  );
});
