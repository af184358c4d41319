import { createSearchKey } from '../../text/text';
import { pairByName } from '../pairByName';
import { parsePlayerForm, type PlayerDetails } from '../playerForm';
import { upsertPlayer } from '../players';
import { MAX_PLAYER_COUNT, type Player } from '../schema';
import { isRowIndex } from './findColumns';
import type { ImportRow } from './importRow';

type RowOutcome =
  | { status: 'added'; details: PlayerDetails }
  | { status: 'renumbered'; player: Player; previousNumber: number | null }
  | { status: 'invalid'; error: string }
  | { status: 'existing' | 'repeated' | 'excluded' };

/** A row, and what saving does with it. */
export type RowReview = RowOutcome & { row: ImportRow };

const SQUAD_FULL_ERROR = `No room: a squad holds ${MAX_PLAYER_COUNT} players`;

function getRowKey({ name, number }: ImportRow): string {
  return `${Number(number)} ${createSearchKey(name)}`;
}

function isRenumbered(row: ImportRow, player: Player): boolean {
  return row.number !== '' && Number(row.number) !== player.number;
}

/** Returns one review for each element of rows, for a squad that consists of players. */
export function reviewImport(rows: ImportRow[], players: Player[]): RowReview[] {
  const includedRows = rows.filter(row => row.isIncluded);
  const rowKeys = includedRows.map(getRowKey);
  const distinctRows = includedRows.filter(
    (row, index) => rowKeys.indexOf(getRowKey(row)) === index,
  );
  const pairs = pairByName(distinctRows, players);
  // A renumbered player releases the old number, so that a list can swap two numbers.
  const renumberedPlayers = [...pairs]
    .filter(([row, player]) => isRenumbered(row, player))
    .map(([, player]) => player);
  const numberOwners: PlayerDetails[] = players.filter(
    player => !renumberedPlayers.includes(player),
  );
  let playerCount = players.length;

  function getOutcome(row: ImportRow): RowOutcome {
    if (!distinctRows.includes(row)) {
      return { status: row.isIncluded ? 'repeated' : 'excluded' };
    }
    const player = pairs.get(row);
    if (player !== undefined && !isRenumbered(row, player)) {
      return { status: 'existing' };
    }
    const { details, nameError, numberError } = parsePlayerForm(row, numberOwners);
    if (details === null) {
      return { status: 'invalid', error: [nameError, numberError].filter(Boolean).join('. ') };
    }
    if (player === undefined && playerCount >= MAX_PLAYER_COUNT) {
      return { status: 'invalid', error: SQUAD_FULL_ERROR };
    }
    numberOwners.push(details);
    if (player !== undefined) {
      const renumberedPlayer = { ...player, number: details.number };
      return { status: 'renumbered', player: renumberedPlayer, previousNumber: player.number };
    }
    playerCount += 1;
    return { status: 'added', details };
  }

  return rows.map(row => ({ ...getOutcome(row), row }));
}

export function countReviews(reviews: RowReview[], status: RowReview['status']): number {
  return reviews.filter(review => review.status === status).length;
}

/** Returns players with the added and renumbered rows of reviews. No player is removed. */
export function applyImport(
  players: Player[],
  reviews: RowReview[],
  createId: () => string,
): Player[] {
  return reviews.reduce((result, review) => {
    switch (review.status) {
      case 'added':
        return [...result, { id: createId(), ...review.details }];
      case 'renumbered':
        return upsertPlayer(result, review.player);
      default:
        return result;
    }
  }, players);
}

/** Returns the players whose numbers editedRow cannot take, given the other rows. */
export function getNumberOwners(
  editedRow: ImportRow,
  rows: ImportRow[],
  players: Player[],
): PlayerDetails[] {
  const otherReviews = reviewImport(rows, players).filter(({ row }) => row !== editedRow);
  const nameKey = createSearchKey(editedRow.name);
  return applyImport(players, otherReviews, () => 'unsaved').filter(
    ({ name }) => createSearchKey(name) !== nameKey,
  );
}

/** Returns true if the numbers of rows run 1, 2, 3 and so on, so they may be list positions. */
export function hasSequentialNumbers(rows: ImportRow[]): boolean {
  const numbers = rows.filter(row => row.isIncluded).map(row => row.number);
  return numbers.length >= 3 && numbers[0] === '1' && isRowIndex(numbers);
}
