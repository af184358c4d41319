import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { formatMatchTitle, formatResult, getHalfTimeScore } from '../result';

describe('getHalfTimeScore', () => {
  it('counts goals in first-half added time', () => {
    const events = [createGoalFixture({ time: { period: '1', minute: 47 } })];

    expect(getHalfTimeScore(createMatchFixture({ half: '2', homeScore: 1, events }))).toEqual({
      home: 1,
      away: 0,
    });
  });

  it('is null during the first half', () => {
    expect(getHalfTimeScore(createMatchFixture())).toBeNull();
  });

  it('is null if the minute of a goal is unknown', () => {
    const events = [createGoalFixture({ time: null })];

    expect(getHalfTimeScore(createMatchFixture({ half: '2', homeScore: 1, events }))).toBeNull();
  });

  it('is null if the score has goals without an event', () => {
    expect(getHalfTimeScore(createMatchFixture({ half: '2', homeScore: 1 }))).toBeNull();
  });
});

it('formats the title with the score between the names', () => {
  expect(formatMatchTitle(createMatchFixture({ homeScore: 2, awayScore: 1 }))).toBe(
    'Lions 2–1 Tigers',
  );
});

it('does not say "after extra time" while extra time is in progress', () => {
  expect(formatResult(createMatchFixture({ half: 'ET' }))).toBe('0–0, half-time 0–0');
});

it('states the shoot-out before the half-time score', () => {
  const match = createMatchFixture({
    half: '2',
    shootOutKicks: [{ team: 'away', isScored: true }],
  });

  expect(formatResult(match)).toBe('0–0, 0–1 on penalties, half-time 0–0');
});
