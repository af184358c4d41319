import { createCardFixture, createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { formatScore } from '../result';
import type { Goal } from '../schema';
import { getScorerSummaries, getTimeline, joinScorerSummaries } from '../timeline';

const ruby = { playerId: 'ruby', name: 'Ruby' };

describe('getTimeline', () => {
  const events = [
    createGoalFixture({ id: 'second-half', time: { period: '2', minute: 2 } }),
    createGoalFixture({ id: 'added-time', team: 'away', time: { period: '1', minute: 48 } }),
    createCardFixture({ id: 'card' }),
  ];

  it('lists events newest first, whatever their recorded order', () => {
    expect(getTimeline({ events }).map(({ event }) => event.id)).toEqual([
      'second-half',
      'added-time',
      'card',
    ]);
  });

  it('counts only goals in the running score', () => {
    expect(getTimeline({ events }).map(({ score }) => formatScore(score))).toEqual([
      '1–1',
      '0–1',
      '0–0',
    ]);
  });

  it('treats a goal with an unknown time as the newest', () => {
    const untimedGoal = createGoalFixture({ id: 'untimed', time: null });

    expect(getTimeline({ events: [untimedGoal, ...events] })[0].event.id).toBe('untimed');
  });
});

describe('getScorerSummaries', () => {
  function summarizeGoals(...goals: Partial<Goal>[]) {
    return getScorerSummaries(createMatchFixture({ events: goals.map(createGoalFixture) }), 'home');
  }

  it("joins one scorer's goals in one line", () => {
    const penalty = {
      player: ruby,
      goalKind: 'penalty',
      time: { period: '2', minute: 15 },
    } as const;

    expect(summarizeGoals({ player: ruby }, penalty)).toEqual(['Ruby 12′ 60′ (pen)']);
  });

  it('joins typed names that differ in case or accents', () => {
    expect(
      summarizeGoals(
        { player: { playerId: null, name: 'Zoë' } },
        { player: { playerId: null, name: 'zoe' } },
      ),
    ).toEqual(['Zoë 12′ 12′']);
  });

  it('marks an own goal', () => {
    expect(summarizeGoals({ player: ruby, goalKind: 'own-goal' })).toEqual(['Ruby 12′ (og)']);
  });

  it('counts the goals of a scorer whose minutes are unknown', () => {
    expect(summarizeGoals({ player: ruby, time: null }, { player: ruby, time: null })).toEqual([
      'Ruby ×2',
    ]);
  });

  it('lists goals without a scorer first', () => {
    expect(summarizeGoals({ player: ruby }, { time: { period: '1', minute: 34 } })).toEqual([
      '34′',
      'Ruby 12′',
    ]);
  });

  it.each([
    [0, 'Ruby'],
    [30_000, 'Ruby 1′'],
  ])('at an elapsedMs of %i shows a goal in minute 1 as "%s"', (elapsedMs, expectedSummary) => {
    const events = [createGoalFixture({ player: ruby, time: { period: '1', minute: 1 } })];

    expect(getScorerSummaries(createMatchFixture({ elapsedMs, events }), 'home')).toEqual([
      expectedSummary,
    ]);
  });

  it('omits a goal with neither scorer nor minute', () => {
    expect(summarizeGoals({ time: null })).toEqual([]);
  });
});

it('joins each scorer to the first minute with a no-break space', () => {
  expect(joinScorerSummaries(['Mia Lee 4′ 44′', 'Ava 45+1′'])).toBe(
    'Mia Lee\u00a04′ 44′ · Ava\u00a045+1′',
  );
});
