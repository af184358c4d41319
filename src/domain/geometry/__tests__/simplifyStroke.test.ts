import fc from 'fast-check';
import { createStrokeFixture } from '../../../../test/fixtures/records';
import { getDistanceToStroke } from '../hitTest';
import { createProjection, projectToPitch, projectToScreen } from '../projection';
import { simplifyArrow, simplifyStroke } from '../simplifyStroke';

/** 5 points per metre: the pitch is 525 × 340 points, at (16, 16). */
const projection = createProjection({ width: 557, height: 372 }, 'landscape');

function createInput(coordinates) {
  return coordinates.map(([x, y]) => projectToPitch({ x, y }, projection));
}

function getCoordinates(points) {
  return points
    .map(point => projectToScreen(point, projection))
    .map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

function sampleCoordinates(count, getCoordinatesAt) {
  return Array.from({ length: count }, (_, index) => getCoordinatesAt(index / (count - 1)));
}

describe('simplifyStroke', () => {
  it('returns no points for an empty input', () => {
    expect(simplifyStroke([], projection)).toEqual([]);
  });

  it('returns no points for a tap', () => {
    const input = createInput([
      [100, 100],
      [100, 100],
      [100.5, 100],
    ]);

    expect(simplifyStroke(input, projection)).toEqual([]);
  });

  it('reduces a straight line to its endpoints', () => {
    const input = createInput(sampleCoordinates(50, ratio => [100 + 200 * ratio, 100]));

    expect(getCoordinates(simplifyStroke(input, projection))).toEqual([
      [100, 100],
      [300, 100],
    ]);
  });

  it('keeps a right angle sharp with 3 points', () => {
    const input = createInput([
      ...sampleCoordinates(30, ratio => [100 + 100 * ratio, 100]),
      ...sampleCoordinates(30, ratio => [200, 100 + 100 * ratio]),
    ]);

    expect(getCoordinates(simplifyStroke(input, projection))).toEqual([
      [100, 100],
      [200, 100],
      [200, 200],
    ]);
  });

  it.each([
    [557, { x: 0.123, y: 0.988 }],
    [1100, { x: 0.1235, y: 0.9877 }],
  ])('rounds coordinates on a board %d points wide to %j', (width, expectedPoint) => {
    const sizedProjection = createProjection({ width, height: Infinity }, 'landscape');
    const input = [
      { x: 0.123456, y: 0.987654 },
      { x: 0.5, y: 0.5 },
    ];

    expect(simplifyStroke(input, sizedProjection)[0]).toEqual(expectedPoint);
  });

  it('clamps points to the visible half', () => {
    const halfProjection = createProjection({ width: 372, height: 372 }, 'portrait', 'own-half');
    const input = [
      { x: 0.2, y: -0.1 },
      { x: 0.9, y: 0.5 },
    ];

    expect(simplifyStroke(input, halfProjection)).toEqual([
      { x: 0.2, y: 0 },
      { x: 0.5, y: 0.5 },
    ]);
  });

  it('renders within 1 point of every input point', () => {
    const moveArbitrary = fc.record({
      turn: fc.double({ min: -0.9, max: 0.9, noNaN: true }),
      length: fc.double({ min: 1, max: 8, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(moveArbitrary, { minLength: 5, maxLength: 20 }), moves => {
        let [x, y, heading] = [278, 186, 0];
        const input = createInput(
          moves.map(({ turn, length }) => {
            heading += turn;
            x += length * Math.cos(heading);
            y += length * Math.sin(heading);
            return [x, y];
          }),
        );

        const stroke = createStrokeFixture({ points: simplifyStroke(input, projection) });

        const distances = input.map(point => getDistanceToStroke(stroke, point, projection));
        expect(Math.max(...distances)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

describe('simplifyArrow', () => {
  it('returns no points for an empty input', () => {
    expect(simplifyArrow([], projection)).toEqual([]);
  });

  it('returns no points for a movement of 5 points', () => {
    expect(
      simplifyArrow(
        createInput([
          [100, 100],
          [105, 100],
        ]),
        projection,
      ),
    ).toEqual([]);
  });

  it('straightens an arrow that deviates by 5 points in 200', () => {
    const input = createInput(
      sampleCoordinates(40, ratio => [100 + 200 * ratio, 100 + 5 * Math.sin(ratio * Math.PI)]),
    );

    expect(getCoordinates(simplifyArrow(input, projection))).toEqual([
      [100, 100],
      [300, 100],
    ]);
  });

  it('keeps the curve of an arrow that deviates by 30 points in 200', () => {
    const input = createInput(
      sampleCoordinates(41, ratio => [100 + 200 * ratio, 100 + 30 * Math.sin(ratio * Math.PI)]),
    );

    expect(getCoordinates(simplifyArrow(input, projection))).toContainEqual([200, 130]);
  });

  it.each([
    [
      [160, 98],
      [160, 96],
    ],
    [
      [161, 96],
      [161, 91],
    ],
    [
      [159, 97],
      [156, 95],
    ],
  ])('points right when the last 2 points jitter upward to %j and %j', (...jitter) => {
    const input = createInput([
      ...sampleCoordinates(13, ratio => [100 + 60 * ratio, 100]),
      ...jitter,
    ]);

    expect(getCoordinates(simplifyArrow(input, projection))).toEqual([
      [100, 100],
      [160, 100],
    ]);
  });

  it('keeps a deliberate turn of 30 points at the end', () => {
    const input = createInput([
      ...sampleCoordinates(20, ratio => [100 + 100 * ratio, 100]),
      ...sampleCoordinates(10, ratio => [200, 100 - 30 * ratio]),
    ]);

    expect(getCoordinates(simplifyArrow(input, projection)).at(-1)).toEqual([200, 70]);
  });
});
