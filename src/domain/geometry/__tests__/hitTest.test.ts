import { createStrokeFixture, createTokenFixture } from '../../../../test/fixtures/records';
import { getDistanceToPiece, getDistanceToStroke } from '../hitTest';
import { createProjection } from '../projection';

/** The pitch is 525 × 340 points. */
const projection = createProjection({ width: 557, height: 372 }, 'landscape');
const zone = { id: 'zone', kind: 'zone', x: 0.5, y: 0.5, sizeX: 0.2, sizeY: 0.2 };

it('measures to the centre of a token', () => {
  const token = createTokenFixture({ x: 0.5, y: 0.5 });

  expect(getDistanceToPiece(token, { x: 0.5, y: 0.6 }, projection)).toBeCloseTo(34);
});

it('measures 0 inside a zone', () => {
  expect(getDistanceToPiece(zone, { x: 0.58, y: 0.42 }, projection)).toBe(0);
});

it('measures to the edge of a zone from outside', () => {
  expect(getDistanceToPiece(zone, { x: 0.8, y: 0.5 }, projection)).toBeCloseTo(105);
});

it.each([
  ['landscape', { x: 0.5, y: 0.5 + 8 / 68 }],
  ['portrait', { x: 0.5 - 8 / 105, y: 0.5 }],
])('measures to the text of a note from 8 m below its centre in %s', (orientation, point) => {
  const note = { id: 'note', kind: 'note', x: 0.5, y: 0.5, text: 'Attack the near post' };

  expect(getDistanceToPiece(note, point, { ...projection, orientation })).toBeCloseTo(25);
});

it('measures to a stroke between its stored points', () => {
  const stroke = createStrokeFixture({
    points: [
      { x: 0.1, y: 0.5 },
      { x: 0.9, y: 0.5 },
    ],
  });

  expect(getDistanceToStroke(stroke, { x: 0.5, y: 0.55 }, projection)).toBeCloseTo(17);
});
