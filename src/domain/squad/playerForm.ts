import { PLAYER_NAME_MAX_LENGTH, SHIRT_NUMBER_RANGE } from '../shared/schema';
import { parseName, parseOptionalInteger } from '../text/fields';
import type { Player } from './schema';

export type PlayerDetails = Omit<Player, 'id'>;

/** The text of the two fields that describe a player. */
export interface PlayerFields {
  name: string;
  number: string;
}

interface PlayerFormResult {
  /** Null if a field has an error. */
  details: PlayerDetails | null;
  nameError: string | null;
  numberError: string | null;
}

export function createPlayerFields({ name, number }: PlayerDetails): PlayerFields {
  return { name, number: number === null ? '' : String(number) };
}

/** Validates fields. A shirt number must not belong to one of otherPlayers. */
export function parsePlayerForm(
  fields: PlayerFields,
  otherPlayers: PlayerDetails[],
): PlayerFormResult {
  const name = parseName(fields.name, PLAYER_NAME_MAX_LENGTH);
  const number = parseOptionalInteger(fields.number, SHIRT_NUMBER_RANGE);
  const owner = otherPlayers.find(other => other.number !== null && other.number === number.value);
  const numberError = owner ? `${owner.name} already has number ${owner.number}` : number.error;
  return {
    details:
      name.error === null && numberError === null
        ? { name: name.value, number: number.value }
        : null,
    nameError: name.error,
    numberError,
  };
}
