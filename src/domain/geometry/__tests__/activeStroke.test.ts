import {
  createActiveHeadPath,
  createActiveStroke,
  extendActiveStroke,
  getChunkBounds,
} from '../activeStroke';

const style = { kind: 'arrow', color: '#FFFFFF', width: 4 };

/** Returns a stroke to the right from (0.1, 0.5), with points 0.001 apart. */
function createStroke(pointCount, strokeStyle = style) {
  let stroke = createActiveStroke(strokeStyle, { x: 0.1, y: 0.5 });
  for (let index = 1; index < pointCount; index++) {
    stroke = extendActiveStroke(stroke, { x: 0.1 + index / 1000, y: 0.5 });
  }
  return stroke;
}

it('limits the open chunk of a 500-point stroke', () => {
  expect(createStroke(500).openChunk.points).toHaveLength(17);
});

it('starts a chunk at the last point of the previous one', () => {
  const { closedChunks, openChunk } = createStroke(30);

  expect(openChunk.points[0]).toBe(closedChunks[0].points.at(-1));
});

it('keeps the identity of closedChunks while the open chunk grows', () => {
  const stroke = createStroke(30);

  expect(extendActiveStroke(stroke, { x: 0.2, y: 0.5 }).closedChunks).toBe(stroke.closedChunks);
});

it('limits the bounds of a chunk to the pitch view', () => {
  const chunk = { points: [{ x: 0.49, y: 0 }], startLengthMetres: 0 };

  expect(getChunkBounds(chunk, 'own-half')).toEqual({
    minX: 0.375,
    maxX: 0.5,
    minY: 0,
    maxY: 0.125,
  });
});

it('puts the head of an arrow on its latest point', () => {
  expect(createActiveHeadPath(createStroke(101))).toMatch(/^M21 34L/);
});

it('has no head while the arrow is shorter than its head', () => {
  expect(createActiveHeadPath(createStroke(5))).toBeUndefined();
});

it('has no head for a freehand stroke', () => {
  expect(createActiveHeadPath(createStroke(101, { ...style, kind: 'free' }))).toBeUndefined();
});
