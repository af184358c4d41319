import { createTacticFixture } from '../../../../test/fixtures/records';
import { createProjection } from '../../geometry/projection';
import { simplifyStroke } from '../../geometry/simplifyStroke';
import { createBoard } from '../createBoard';
import { addStroke } from '../strokes';
import { addAwayTeam } from '../teams';

/** The pitch is 340 by 525 points. */
const PROJECTION = createProjection({ width: 372, height: Infinity }, 'portrait');

/** Returns a 60-point sine curve about 170 points long, placed and turned by strokeIndex. */
function createSineCurve(strokeIndex) {
  const centreY = 0.3 + 0.4 * ((strokeIndex * 0.7549) % 1);
  const centreX = 0.8 - 0.6 * ((strokeIndex * 0.5698) % 1);
  const [cosine, sine] = [Math.cos(strokeIndex * 2.4), Math.sin(strokeIndex * 2.4)];
  return Array.from({ length: 60 }, (_, index) => {
    const along = 150 * (index / 59 - 0.5);
    const across = 14 * Math.sin((index / 59) * 8 + strokeIndex);
    return {
      x: centreX - (along * sine + across * cosine) / 525,
      y: centreY + (along * cosine - across * sine) / 340,
    };
  });
}

it('stores 22 tokens and 30 curved strokes in under 12.8 kB', () => {
  let board = addAwayTeam(createBoard('4-4-2'), 0);
  for (let index = 0; index < 30; index++) {
    const points = simplifyStroke(createSineCurve(index), PROJECTION);
    board = addStroke(board, 0, { kind: 'free', color: '#FFD21F', width: 4, points });
  }

  expect(JSON.stringify(createTacticFixture(board)).length).toBeLessThan(12_800);
});
