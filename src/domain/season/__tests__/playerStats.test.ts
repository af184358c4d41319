import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture, createSquadFixture } from '../../../../test/fixtures/records';
import type { Match } from '../../match/schema';
import { getPlayerStats } from '../playerStats';
import { getSeasonResults } from '../results';

const RUBY = { playerId: 'ruby', name: 'Ruby' };
const AVA = { playerId: 'ava', name: 'Ava' };

function getStatsByName(matches: Partial<Match>[], players = createSquadFixture().players) {
  const finishedMatches = matches.map(match =>
    createMatchFixture({ status: 'finished', ...match }),
  );
  const results = getSeasonResults(finishedMatches, { teamName: 'Lions' }, null);
  return Object.fromEntries(
    getPlayerStats(results, players).map(stats => [stats.player.name, stats]),
  );
}

describe('getPlayerStats', () => {
  it('sums appearances and playing time over matches', () => {
    const substitutions = [createSubstitutionFixture(10, 'ruby', 'ava')];

    const stats = getStatsByName([
      { elapsedMs: 3_000_000, lineup: createLineupFixture() },
      { elapsedMs: 3_000_000, lineup: createLineupFixture({ substitutions }) },
    ]);

    expect(stats.Ruby).toMatchObject({ appearances: 2, playedMs: 3_600_000 });
  });

  it('counts no appearance for an unused substitute', () => {
    const stats = getStatsByName([{ elapsedMs: 60_000, lineup: createLineupFixture() }]);

    expect(stats.Ava?.appearances).toBe(0);
  });

  it('counts an appearance for a starter if the clock never ran', () => {
    expect(getStatsByName([{ lineup: createLineupFixture() }]).Maya?.appearances).toBe(1);
  });

  it('counts one appearance for a scorer in a match without a line-up', () => {
    const events = [createGoalFixture({ player: RUBY }), createGoalFixture({ player: RUBY })];

    expect(getStatsByName([{ events }]).Ruby).toMatchObject({ appearances: 1, goals: 2 });
  });

  it('counts assists', () => {
    const events = [createGoalFixture({ player: RUBY, assist: AVA })];

    expect(getStatsByName([{ events }]).Ava).toMatchObject({ goals: 0, assists: 1 });
  });

  it('credits an own goal to nobody', () => {
    const events = [createGoalFixture({ player: RUBY, goalKind: 'own-goal' })];

    expect(getStatsByName([{ events }]).Ruby?.goals).toBe(0);
  });

  it('ignores an opposing scorer who has the name of a squad player', () => {
    const events = [createGoalFixture({ team: 'away', player: { playerId: null, name: 'Ruby' } })];

    expect(getStatsByName([{ events }]).Ruby?.goals).toBe(0);
  });

  it('credits a typed name to the squad player who has it', () => {
    const events = [createGoalFixture({ player: { playerId: null, name: 'ruby' } })];

    expect(getStatsByName([{ events }]).Ruby?.goals).toBe(1);
  });

  it('lists a renamed player under the current name', () => {
    const players = [{ id: 'ruby', name: 'Ruby Hall', number: 9 }];

    const stats = getStatsByName([{ events: [createGoalFixture({ player: RUBY })] }], players);

    expect(stats['Ruby Hall']?.goals).toBe(1);
  });

  it('keeps the totals of a removed player', () => {
    const stats = getStatsByName([{ elapsedMs: 60_000, lineup: createLineupFixture() }], []);

    expect(stats.Ruby).toMatchObject({ playedMs: 60_000, isInSquad: false });
  });
});
