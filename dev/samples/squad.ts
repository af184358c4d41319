import { PLAYER_NAME_MAX_LENGTH } from '../../src/domain/shared/schema';
import { MAX_PLAYER_COUNT, type Squad } from '../../src/domain/squad/schema';

const UPDATED_AT = '2026-09-01T17:00:00.000Z';

/** The first player is the goalkeeper. */
export const SEASON_SQUAD: Squad = {
  teamName: 'Lions',
  players: [
    { id: 'maya', name: 'Maya', number: 1 },
    { id: 'ruby', name: 'Ruby', number: 9 },
    { id: 'ava', name: 'Ava', number: 8 },
    { id: 'zoe', name: 'Zoë', number: 2 },
    { id: 'noor', name: 'Noor', number: 3 },
    { id: 'lena', name: 'Lena', number: 7 },
    { id: 'isla', name: 'Isla', number: 11 },
    { id: 'priya', name: 'Priya', number: 4 },
    { id: 'elif', name: 'Elif', number: 10 },
    { id: 'grace', name: 'Grace', number: 6 },
  ],
  updatedAt: UPDATED_AT,
};

const LONG_FIRST_NAMES = [
  'Maximiliana',
  'Wilhelmina',
  'Oluwadamilola',
  'Anna-Magdalena',
  'Guðmundína',
];
const LONG_LAST_NAMES = [
  'Featherstonehaugh',
  'Wojciechowska',
  'Montgomery',
  'Papadopoulou',
  'Venkataraman',
  'Schwarzenberg',
  'Abdulrahman',
  'Castellanos',
];

function createLongName(index: number): string {
  const firstName = LONG_FIRST_NAMES[index % LONG_FIRST_NAMES.length];
  const lastName = LONG_LAST_NAMES[index % LONG_LAST_NAMES.length];
  return `${firstName} ${lastName}-Mountbatten-Whitworth`.slice(0, PLAYER_NAME_MAX_LENGTH);
}

/** A full squad with the longest allowed names. The last two players have no number. */
export const LONG_SQUAD: Squad = {
  teamName: 'Wolverhampton Wanderers Womens',
  players: Array.from({ length: MAX_PLAYER_COUNT }, (_, index) => ({
    id: `long-player-${index + 1}`,
    name: createLongName(index),
    number: index < MAX_PLAYER_COUNT - 2 ? 62 + index : null,
  })),
  updatedAt: UPDATED_AT,
};
