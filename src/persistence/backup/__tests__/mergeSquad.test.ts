import fc from 'fast-check';
import { createSquadFixture } from '../../../../test/fixtures/records';
import type { Player } from '../../../domain/squad/schema';
import { mergeSquad } from '../mergeSquad';

const OLDER = '2027-01-01T00:00:00.000Z';
const NEWER = '2027-01-02T00:00:00.000Z';
const MAYA = { id: 'maya', name: 'Maya', number: 1 };
const RUBY = { id: 'ruby', name: 'Ruby', number: 9 };

function createSquad(updatedAt: string, players: Player[], teamName = 'Lions') {
  return createSquadFixture({ updatedAt, players, teamName });
}

it.each([
  ['older', NEWER, OLDER],
  ['newer', OLDER, NEWER],
])('keeps the players of both squads if the backup is %s', (_age, deviceTime, backupTime) => {
  const { squad } = mergeSquad(createSquad(deviceTime, [MAYA]), createSquad(backupTime, [RUBY]));

  expect(squad.players).toEqual([MAYA, RUBY]);
});

it('takes the details of a shared player from a newer backup', () => {
  const renamedPlayer = { ...MAYA, name: 'Maya K' };

  const merge = mergeSquad(createSquad(OLDER, [MAYA]), createSquad(NEWER, [renamedPlayer]));

  expect(merge).toMatchObject({ squad: { players: [renamedPlayer] }, updatedCount: 1 });
});

it('keeps the details of a shared player if the backup is older', () => {
  const backupSquad = createSquad(OLDER, [{ ...MAYA, name: 'Maya K' }]);

  expect(mergeSquad(createSquad(NEWER, [MAYA]), backupSquad).squad.players).toEqual([MAYA]);
});

it('lets a newer backup swap two numbers', () => {
  const players = [
    { ...MAYA, number: 9 },
    { ...RUBY, number: 1 },
  ];

  const { squad } = mergeSquad(createSquad(OLDER, [MAYA, RUBY]), createSquad(NEWER, players));

  expect(squad.players).toEqual(players);
});

it('adds a player without a number if a player on the device has it', () => {
  const backupSquad = createSquad(NEWER, [{ ...RUBY, number: 1 }]);

  const { squad } = mergeSquad(createSquad(OLDER, [MAYA]), backupSquad);

  expect(squad.players).toEqual([MAYA, { ...RUBY, number: null }]);
});

it('omits the players of the backup that exceed 40', () => {
  const players = Array.from({ length: 39 }, (_, index) => ({
    id: `id-${index}`,
    name: 'Player',
    number: null,
  }));

  const merge = mergeSquad(createSquad(OLDER, players), createSquad(NEWER, [MAYA, RUBY]));

  expect(merge).toMatchObject({ addedCount: 1, omittedPlayers: [RUBY] });
});

it('never replaces a team name with an empty one', () => {
  const { squad } = mergeSquad(createSquad(OLDER, [], 'Lions'), createSquad(NEWER, [], ''));

  expect(squad.teamName).toBe('Lions');
});

it('keeps the team name of the older squad as a former name', () => {
  const { squad } = mergeSquad(createSquad(NEWER, [], 'Lions U10'), createSquad(OLDER, []));

  expect(squad).toMatchObject({ teamName: 'Lions U10', formerTeamNames: ['Lions'] });
});

describe('for any two squads', () => {
  const indexesArbitrary = fc.shuffledSubarray(Array.from(Array(60).keys()), { maxLength: 40 });
  const squadArbitrary = fc
    .tuple(fc.constantFrom(OLDER, NEWER), indexesArbitrary)
    .map(([updatedAt, indexes]) =>
      createSquad(
        updatedAt,
        indexes.map((id, index) => ({ id: `id-${id}`, name: 'Player', number: index + 1 })),
      ),
    );

  it('changes nothing in a second merge', () => {
    fc.assert(
      fc.property(squadArbitrary, squadArbitrary, (deviceSquad, backupSquad) => {
        const { squad } = mergeSquad(deviceSquad, backupSquad);

        expect(mergeSquad(squad, backupSquad).squad).toEqual(squad);
      }),
    );
  });

  it('gives no number to two players', () => {
    fc.assert(
      fc.property(squadArbitrary, squadArbitrary, (deviceSquad, backupSquad) => {
        const { players } = mergeSquad(deviceSquad, backupSquad).squad;

        const numbers = players.flatMap(({ number }) => number ?? []);
        expect(new Set(numbers).size).toBe(numbers.length);
      }),
    );
  });
});
