import { createBackupFixture } from '../../../../test/fixtures/backup';
import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture, createSquadFixture } from '../../../../test/fixtures/records';
import type { Match } from '../../../domain/match/schema';
import { DEFAULT_SETTINGS } from '../../../domain/settings/schema';
import type { Squad } from '../../../domain/squad/schema';
import { hasChanges, planRestore } from '../planRestore';

/** The Ruby and Ava of createSquadFixture, entered again later. */
const RETYPED_SQUAD = createSquadFixture({
  players: [
    { id: 'new-ruby', name: 'ruby', number: 9 },
    { id: 'new-ava', name: 'Ava', number: 12 },
  ],
  updatedAt: '2027-01-08T00:00:00.000Z',
});

function planSquadRestore(deviceSquad: Squad, backupSquad: Squad, matches: Match[] = []) {
  return planRestore(
    {
      settings: DEFAULT_SETTINGS,
      squad: deviceSquad,
      draft: null,
      tacticsById: new Map(),
      matchesById: new Map(),
    },
    createBackupFixture({ squad: backupSquad, matches }),
  );
}

function planMatchRestore(overrides: Partial<Match>) {
  const plan = planSquadRestore(RETYPED_SQUAD, createSquadFixture(), [
    createMatchFixture(overrides),
  ]);
  return plan.matches.records[0];
}

describe('on a device with a retyped squad', () => {
  it('adds only the players that the device lacks', () => {
    const { squad } = planSquadRestore(RETYPED_SQUAD, createSquadFixture());

    expect(squad?.players.map(({ id }) => id)).toEqual(['new-ruby', 'new-ava', 'maya', 'priya']);
  });

  it('changes nothing the second time', () => {
    const { squad } = planSquadRestore(RETYPED_SQUAD, createSquadFixture());

    expect(hasChanges(planSquadRestore(squad!, createSquadFixture()))).toBe(false);
  });

  it('gives a restored line-up the player ids of the device', () => {
    const substitutions = [createSubstitutionFixture(10, 'ruby', 'ava')];

    const match = planMatchRestore({
      lineup: createLineupFixture({ substitutions, withdrawnIds: ['ruby'] }),
    });

    expect(match?.lineup).toMatchObject({
      players: [{ id: 'maya' }, { id: 'new-ruby' }, { id: 'new-ava' }, { id: 'priya' }],
      starterIds: ['maya', 'new-ruby'],
      substitutions: [{ outgoingPlayerId: 'new-ruby', incomingPlayerId: 'new-ava' }],
      withdrawnIds: ['new-ruby'],
    });
  });

  it('gives a restored goal the player ids of the device', () => {
    const goal = createGoalFixture({
      player: { playerId: 'ruby', name: 'Ruby' },
      assist: { playerId: 'ava', name: 'Ava' },
    });

    expect(planMatchRestore({ events: [goal] })?.events).toMatchObject([
      { player: { playerId: 'new-ruby' }, assist: { playerId: 'new-ava' } },
    ]);
  });

  it('stores the team name of the backup as a former name if nothing else differs', () => {
    const deviceSquad = { ...RETYPED_SQUAD, teamName: 'Lions U10' };

    const { squad } = planSquadRestore(deviceSquad, createSquadFixture({ players: [] }));

    expect(squad?.formerTeamNames).toEqual(['Lions']);
  });
});

it('adds a second player with the name of a player that both squads have', () => {
  const firstSam = { id: 'first', name: 'Sam', number: 5 };
  const secondSam = { id: 'second', name: 'Sam', number: 7 };

  const { squad } = planSquadRestore(
    createSquadFixture({ players: [firstSam] }),
    createSquadFixture({ players: [secondSam, firstSam] }),
  );

  expect(squad?.players).toEqual([firstSam, secondSam]);
});
