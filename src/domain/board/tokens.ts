import { SHIRT_NUMBER_RANGE, type Team } from '../shared/schema';
import { parseOptionalInteger, parseOptionalText } from '../text/fields';
import { findFreePosition } from './findFreePosition';
import { createUnusedId, listPieces } from './pieces';
import { TOKEN_LABEL_MAX_LENGTH, type Board, type PitchPoint, type Token } from './schema';
import { getRoleId } from './slots';
import { getStep, mapSteps } from './steps';

/** The fields of a token that are the same in every step. */
type TokenDetails = Pick<Token, 'team' | 'number' | 'label' | 'player'>;

interface TokenTextResult {
  /** Null if either field has an error. */
  value: Pick<Token, 'number' | 'label'> | null;
  numberError: string | null;
  labelError: string | null;
}

export function hasTeam(board: Board, team: Team): boolean {
  return board.tokens.some(token => token.team === team);
}

/** Returns preferredNumber if no token of team has it, else the lowest number that none has. */
function findFreeNumber(board: Board, team: Team, preferredNumber: number): number {
  const usedNumbers = new Set(
    board.tokens.filter(token => token.team === team).map(token => token.number),
  );
  let number = usedNumbers.has(preferredNumber) ? SHIRT_NUMBER_RANGE.min : preferredNumber;
  while (usedNumbers.has(number)) {
    number += 1;
  }
  return number;
}

/** Adds a token for role to every step. Its number is role unless a teammate has that number. */
export function insertToken(board: Board, team: Team, role: number, { x, y }: PitchPoint): Board {
  const pieces = listPieces(board);
  const roleId = getRoleId(team, role);
  const id = pieces.some(piece => piece.id === roleId) ? createUnusedId('t', pieces) : roleId;
  const token: Token = { id, team, number: findFreeNumber(board, team, role), label: null, x, y };
  return mapSteps(board, step => ({ ...step, tokens: [...step.tokens, token] }));
}

/** Adds a token with the lowest free number of team at the centre of the visible part. */
export function addToken(board: Board, stepIndex: number, team: Team): Board {
  const position = findFreePosition(getStep(board, stepIndex), board.pitchView);
  return insertToken(board, team, findFreeNumber(board, team, SHIRT_NUMBER_RANGE.min), position);
}

/** Removes a token from every step. */
export function removeToken(board: Board, tokenId: string): Board {
  return mapSteps(board, step => ({
    ...step,
    tokens: step.tokens.filter(token => token.id !== tokenId),
  }));
}

function omitPlayer({ id, team, number, label, x, y }: Token): Token {
  return { id, team, number, label, x, y };
}

/** Updates a token in every step. A squad player that another token has moves to this one. */
export function updateToken(board: Board, tokenId: string, details: TokenDetails): Board {
  const { team, number, label, player } = details;
  const transformToken = (token: Token): Token => {
    if (token.id === tokenId) {
      return { ...omitPlayer(token), team, number, label, ...(player && { player }) };
    }
    return player && token.player?.id === player.id ? omitPlayer(token) : token;
  };
  return mapSteps(board, step => ({ ...step, tokens: step.tokens.map(transformToken) }));
}

/** Parses the number and label fields of a token, which needs at least one of the two. */
export function parseTokenText(numberInput: string, labelInput: string): TokenTextResult {
  const number = parseOptionalInteger(numberInput, SHIRT_NUMBER_RANGE);
  const label = parseOptionalText(labelInput, TOKEN_LABEL_MAX_LENGTH);
  if (number.error !== null || label.error !== null) {
    return { value: null, numberError: number.error, labelError: label.error };
  }
  if (number.value === null && label.value === '') {
    return { value: null, numberError: 'Enter a number or a label', labelError: null };
  }
  return {
    value: { number: number.value, label: label.value === '' ? null : label.value },
    numberError: null,
    labelError: null,
  };
}
