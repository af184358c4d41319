import { createStrokeFixture, createTokenFixture } from '../../../../test/fixtures/records';
import { createProjection } from '../../geometry/projection';
import { finishGesture, getLongPressResult, moveGesture, startGesture } from '../gesture';

/** 5 points per metre, so the pitch is 525 by 340 points. */
const PROJECTION = createProjection({ width: Infinity, height: 372 }, 'landscape');
const TOKEN = createTokenFixture({ x: 0.5, y: 0.5 });
const ZONE = { id: 'zone', kind: 'zone', x: 0.5, y: 0.5, sizeX: 0.4, sizeY: 0.4 };
const NOTE = { id: 'note', kind: 'note', x: 0.5, y: 0.5, text: 'Attack the near post' };
const STROKE = createStrokeFixture({ points: [createPoint(-100, 100), createPoint(100, 100)] });
const STEP = { tokens: [TOKEN], strokes: [STROKE], items: [] };

/** Takes screen points from the centre spot. */
function createPoint(right, down) {
  return { x: 0.5 + right / 525, y: 0.5 + down / 340 };
}

function performGesture(mode, [start, ...moves], step = STEP, projection = PROJECTION) {
  return moves.reduce(
    (gesture, move) => moveGesture(gesture, createPoint(...move), projection),
    startGesture(mode, step, createPoint(...start), projection),
  );
}

function getResult(mode, offsets, step = STEP, projection = PROJECTION) {
  return finishGesture(performGesture(mode, offsets, step, projection), projection);
}

// prettier-ignore
describe('Move', () => {
  it('keeps the offset between the touch and the token', () => {
    const { position } = getResult('move', [[21, 0], [126, 34]]);

    expect(position).toEqual({ x: expect.closeTo(0.7), y: expect.closeTo(0.6) });
  });

  it('selects no token that is more than 22 points away', () => {
    expect(getResult('move', [[23, 0], [100, 0]])).toBeNull();
  });

  it('selects the nearer of two tokens', () => {
    const step = { ...STEP, tokens: [TOKEN, createTokenFixture({ id: 'near', ...createPoint(20, 0) })] };

    expect(getResult('move', [[12, 0], [100, 0]], step).piece.id).toBe('near');
  });

  it('selects no token that the pitch view hides', () => {
    const step = { ...STEP, tokens: [createTokenFixture(createPoint(10, 0))] };
    const projection = { ...PROJECTION, pitchView: 'own-half' };

    expect(getResult('move', [[0, 0], [-100, 0]], step, projection)).toBeNull();
  });

  it('clamps the token during the drag', () => {
    expect(performGesture('move', [[0, 0], [0, 900]]).position.y).toBe(1 - 2.7 / 68);
  });

  it('is a tap after about 2 points of movement', () => {
    expect(getResult('move', [[0, 0], [2, 1]]).type).toBe('tap');
  });

  it('is a long press after less than 8 points of movement', () => {
    expect(getLongPressResult(performGesture('move', [[0, 0], [7, 0]])).type).toBe('long-press');
  });

  it('is not a long press if the touch returns to its origin', () => {
    expect(getLongPressResult(performGesture('move', [[0, 0], [9, 0], [0, 0]]))).toBeNull();
  });

  it('prefers a token to the zone beneath it', () => {
    expect(getResult('move', [[10, 0], [50, 0]], { ...STEP, items: [ZONE] }).piece).toBe(TOKEN);
  });

  it('prefers a token to the note beneath it', () => {
    expect(getResult('move', [[10, 0], [50, 0]], { ...STEP, items: [NOTE] }).piece).toBe(TOKEN);
  });

  it('drags a zone by its interior', () => {
    expect(getResult('move', [[-60, 0], [0, 0]], { ...STEP, items: [ZONE] }).piece).toBe(ZONE);
  });

  it('resizes a zone by its handle', () => {
    const { zone } = getResult('move', [[105, 68], [210, 102]], { ...STEP, items: [ZONE] });

    expect(zone).toMatchObject({ sizeX: 0.6, sizeY: 0.5 });
  });
});

// prettier-ignore
describe('Draw and Arrow', () => {
  it('discards a tap', () => {
    expect(getResult('draw', [[0, 0]])).toBeNull();
  });

  it('clips a stroke to the pitch', () => {
    expect(getResult('draw', [[0, 0], [0, 400]]).points).toEqual([{ x: 0.5, y: 0.5 }, { x: 0.5, y: 1 }]);
  });

  it('points an arrow right although its last 2 points jitter upward', () => {
    const { points } = getResult('arrow', [[0, 0], [50, 0], [105, 0], [105, -2], [106, -5]]);

    expect(points).toEqual([{ x: 0.5, y: 0.5 }, { x: 0.7, y: 0.5 }]);
  });

  it('is never a long press', () => {
    expect(getLongPressResult(performGesture('arrow', [[0, 0]]))).toBeNull();
  });
});

// prettier-ignore
describe('Erase', () => {
  it('selects a stroke within 16 points', () => {
    expect(getResult('erase', [[0, 85]]).target).toEqual({ kind: 'stroke', id: 'stroke-1' });
  });

  it('selects no stroke beyond 16 points', () => {
    expect(getResult('erase', [[0, 83]]).target).toBeNull();
  });

  it('selects no token', () => {
    expect(getResult('erase', [[0, 0]]).target).toBeNull();
  });

  it('selects nothing if the touch moves 40 points', () => {
    expect(getResult('erase', [[0, 100], [0, 140]]).target).toBeNull();
  });

  it('prefers a stroke to the zone beneath it', () => {
    const step = { ...STEP, items: [{ ...ZONE, sizeY: 0.8 }] };

    expect(getResult('erase', [[0, 90]], step).target.kind).toBe('stroke');
  });

  it('prefers a stroke to the note that it passes', () => {
    const step = { ...STEP, items: [{ ...NOTE, ...createPoint(0, 80) }] };

    expect(getResult('erase', [[0, 95]], step).target.kind).toBe('stroke');
  });

  it('selects a zone by its interior', () => {
    expect(getResult('erase', [[0, 0]], { ...STEP, items: [ZONE] }).target.item).toBe(ZONE);
  });
});
