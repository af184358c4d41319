import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { createResultCard, createScorelessCard } from '../resultCard';

const playedAt = new Date('2027-01-09T10:00').toISOString();
const finishedMatch = createMatchFixture({
  status: 'finished',
  half: '2',
  homeScore: 1,
  playedAt,
  events: [createGoalFixture({ player: { playerId: 'ruby', name: 'Ruby' } })],
});

describe('createResultCard', () => {
  it('contains the score, scorers and half-time score of a finished match', () => {
    expect(createResultCard(finishedMatch, 0)).toMatchObject({
      heading: 'Full time',
      home: { name: 'Lions', score: 1, scorers: ['Ruby 12′'] },
      away: { name: 'Tigers', score: 0, scorers: [] },
      note: 'half-time 1–0',
    });
  });

  it('has the clock in the heading of a live match', () => {
    const match = createMatchFixture({ status: 'live', elapsedMs: 60_000, runningSince: 100_000 });

    expect(createResultCard(match, 124_000).heading).toBe('Latest · 01:24');
  });

  it('has a title without the score', () => {
    expect(createResultCard(finishedMatch, 0).title).toBe('Lions v Tigers 2027-01-09');
  });
});

describe('createScorelessCard', () => {
  it('is the same for a match that went to penalties as for one that has not started', () => {
    const decidedMatch = {
      ...finishedMatch,
      half: 'ET',
      elapsedMs: 7_200_000,
      notes: 'We won!',
      shootOutKicks: [{ team: 'home', isScored: true }],
    };

    expect(createScorelessCard(decidedMatch)).toEqual(
      createScorelessCard(createMatchFixture({ playedAt })),
    );
  });
});
