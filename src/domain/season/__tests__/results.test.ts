import { createMatchFixture } from '../../../../test/fixtures/records';
import type { Match } from '../../match/schema';
import { getSeasonRecord, getSeasonResults } from '../results';

function createFinishedMatch(day: number, overrides: Partial<Match> = {}) {
  const playedAt = `2027-01-0${day}T10:00:00.000Z`;
  return createMatchFixture({ id: `match-${day}`, status: 'finished', playedAt, ...overrides });
}

function getRecord(matches: Match[], startsAt: string | null = null) {
  return getSeasonRecord(getSeasonResults(matches, { teamName: 'Lions' }, startsAt));
}

describe('season record', () => {
  it('sums home and away matches relative to the squad’s side', () => {
    const record = getRecord([
      createFinishedMatch(1, { homeScore: 2, awayScore: 1 }),
      createFinishedMatch(2, { homeName: 'Rovers', awayName: 'Lions', homeScore: 4 }),
      createFinishedMatch(3, { homeScore: 1, awayScore: 1 }),
    ]);

    expect(record).toMatchObject({
      played: 3,
      won: 1,
      drawn: 1,
      lost: 1,
      goalsFor: 3,
      goalsAgainst: 6,
    });
  });

  it('excludes an unfinished match', () => {
    expect(getRecord([createMatchFixture({ status: 'paused' })]).played).toBe(0);
  });

  it('excludes a match between other teams', () => {
    expect(getRecord([createFinishedMatch(1, { homeName: 'England' })]).played).toBe(0);
  });

  it('includes only the matches at or after startsAt', () => {
    const matches = [1, 2, 3].map(day => createFinishedMatch(day));

    expect(getRecord(matches, '2027-01-02T10:00:00.000Z').played).toBe(2);
  });

  it('counts a match decided by a shoot-out as drawn', () => {
    const match = createFinishedMatch(1, { shootOutKicks: [{ team: 'home', isScored: true }] });

    expect(getRecord([match])).toMatchObject({ drawn: 1, goalsFor: 0 });
  });

  it('lists the latest five results as form, oldest first', () => {
    const { form } = getRecord([6, 1, 4, 2, 5, 3].map(day => createFinishedMatch(day)));

    expect(form.map(({ match }) => match.id)).toEqual([
      'match-2',
      'match-3',
      'match-4',
      'match-5',
      'match-6',
    ]);
  });
});
