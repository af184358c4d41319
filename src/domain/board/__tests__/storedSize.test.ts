import { createTacticFixture } from '../../../../test/fixtures/records';
import { createSineCurve } from '../../../../test/fixtures/sineCurve';
import { createProjection } from '../../geometry/projection';
import { simplifyStroke } from '../../geometry/simplifyStroke';
import { createBoard } from '../createBoard';
import { addStroke } from '../strokes';
import { addAwayTeam } from '../teams';

/** The pitch is 340 by 525 points. */
const PROJECTION = createProjection({ width: 372, height: Infinity }, 'portrait');

it('stores 22 tokens and 30 curved strokes in under 12.8 kB', () => {
  let board = addAwayTeam(createBoard('4-4-2'), 0);
  for (let index = 0; index < 30; index++) {
    const points = simplifyStroke(createSineCurve(index), PROJECTION);
    board = addStroke(board, 0, { kind: 'free', color: '#FFD21F', width: 4, points });
  }

  const id = '00000000-0000-4000-8000-000000000000';
  const tactic = createTacticFixture({
    ...board,
    id,
    thumbnailUri: `thumbnail-${id}-1799630000000.png`,
  });

  expect(JSON.stringify(tactic).length).toBeLessThan(12_800);
});
