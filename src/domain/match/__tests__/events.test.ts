import { createCardFixture, createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture } from '../../../../test/fixtures/records';
import {
  addGoal,
  getPlayerTeam,
  removeEvent,
  removeLatestGoal,
  saveEvent,
  setScore,
} from '../events';
import type { MatchEvent } from '../schema';

const match = createMatchFixture({
  homeScore: 2,
  awayScore: 1,
  events: [
    createGoalFixture({ id: 'home-1' }),
    createGoalFixture({ id: 'home-2', time: { period: '1', minute: 20 } }),
    createGoalFixture({ id: 'away-1', team: 'away', time: { period: '1', minute: 25 } }),
    createCardFixture({ id: 'card-1', team: 'home' }),
  ],
});

function listIds(events: MatchEvent[]) {
  return events.map(event => event.id);
}

describe('addGoal', () => {
  it('raises the score and records the goal', () => {
    expect(addGoal(createMatchFixture({ elapsedMs: 60_000 }), 'away', 'goal-1', 0)).toMatchObject({
      homeScore: 0,
      awayScore: 1,
      events: [{ id: 'goal-1', team: 'away', time: { period: '1', minute: 2 } }],
    });
  });

  it('has no effect at 99', () => {
    expect(addGoal(createMatchFixture({ homeScore: 99 }), 'home', 'goal-1', 0)).toMatchObject({
      homeScore: 99,
      events: [],
    });
  });
});

describe('removeLatestGoal', () => {
  it("removes only that team's latest goal", () => {
    expect(listIds(removeLatestGoal(match, 'home').events)).toEqual(['home-1', 'away-1', 'card-1']);
  });

  it('reverses addGoal even if the new goal has an earlier minute', () => {
    expect(removeLatestGoal(addGoal(match, 'home', 'home-3', 0), 'home')).toEqual(match);
  });

  it('has no effect at 0', () => {
    expect(removeLatestGoal(createMatchFixture(), 'home').homeScore).toBe(0);
  });
});

describe('setScore', () => {
  it('adds goals with an unknown time for a higher score', () => {
    expect(setScore(match, 'away', 2, () => 'away-2').events[4]).toMatchObject({
      id: 'away-2',
      team: 'away',
      time: null,
    });
  });

  it('removes the latest goals for a lower score', () => {
    expect(listIds(setScore(match, 'home', 0, () => 'unused').events)).toEqual([
      'away-1',
      'card-1',
    ]);
  });

  it('removes no goal while the score still covers every recorded goal', () => {
    expect(setScore({ ...match, homeScore: 5 }, 'home', 2, () => 'unused')).toEqual(match);
  });
});

describe('saveEvent', () => {
  it('replaces the event with the same id', () => {
    const penalty = createGoalFixture({ id: 'home-1', goalKind: 'penalty' });

    expect(saveEvent(match, penalty).events[0]).toMatchObject({ goalKind: 'penalty' });
  });

  it('appends a new card', () => {
    expect(saveEvent(match, createCardFixture({ id: 'card-2' })).events[4].id).toBe('card-2');
  });

  it('does not restore a goal that was removed', () => {
    expect(saveEvent(match, createGoalFixture({ id: 'removed' })).events).toHaveLength(4);
  });
});

describe('removeEvent', () => {
  it('lowers the score for a goal', () => {
    expect(removeEvent(match, 'home-1').homeScore).toBe(1);
  });

  it('keeps the score for a card', () => {
    expect(removeEvent(match, 'card-1').homeScore).toBe(2);
  });
});

it('attributes an own goal to a player of the opposing team', () => {
  expect(getPlayerTeam(createGoalFixture({ team: 'home', goalKind: 'own-goal' }))).toBe('away');
});
