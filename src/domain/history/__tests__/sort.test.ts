import { createMatchFixture, createTacticFixture } from '../../../../test/fixtures/records';
import { sortMatches, sortTactics } from '../sort';

function getIds(records) {
  return records.map(record => record.id);
}

describe('sortTactics', () => {
  it('orders by updatedAt, newest first', () => {
    const tactics = [
      createTacticFixture({ id: 'older', updatedAt: '2027-01-03T10:00:00.000Z' }),
      createTacticFixture({ id: 'newer', updatedAt: '2027-01-04T10:00:00.000Z' }),
    ];

    expect(getIds(sortTactics(tactics))).toEqual(['newer', 'older']);
  });

  it('orders equal timestamps independently of the load order', () => {
    const tactics = [createTacticFixture({ id: 'a' }), createTacticFixture({ id: 'b' })];

    expect(getIds(sortTactics(tactics))).toEqual(['b', 'a']);
    expect(getIds(sortTactics(tactics.reverse()))).toEqual(['b', 'a']);
  });
});

describe('sortMatches', () => {
  const decemberMatch = createMatchFixture({
    id: 'december',
    status: 'finished',
    playedAt: '2026-12-12T10:00:00.000Z',
    updatedAt: '2027-01-10T10:00:00.000Z',
  });
  const januaryMatch = createMatchFixture({
    id: 'january',
    status: 'finished',
    playedAt: '2027-01-09T10:00:00.000Z',
  });

  it('orders finished matches by playedAt, newest first', () => {
    expect(getIds(sortMatches([decemberMatch, januaryMatch]))).toEqual(['january', 'december']);
  });

  it.each(['live', 'paused'])('lists an older %s match first', status => {
    const matches = [januaryMatch, { ...decemberMatch, status }];

    expect(getIds(sortMatches(matches))).toEqual(['december', 'january']);
  });
});
