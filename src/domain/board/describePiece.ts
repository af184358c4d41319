import { PITCH_LENGTH_METRES, PITCH_WIDTH_METRES, type Piece } from '../geometry/pitch';
import type { Team } from '../shared/schema';
import { formatCount } from '../text/text';
import { isToken } from './pieces';
import type { BoardItem, PitchPoint, Token } from './schema';

export const TEAM_LABELS: Record<Team, string> = { home: 'Home', away: 'Away' };

export const ITEM_LABELS: Record<BoardItem['kind'], string> = {
  ball: 'Ball',
  cone: 'Cone',
  'mini-goal': 'Mini goal',
  zone: 'Zone',
  note: 'Note',
};

/** Returns for example "Home 9", or "Away GK" for a token without a number. */
export function getTokenName({ team, number, label }: Token): string {
  return `${TEAM_LABELS[team]} ${number ?? label}`;
}

/** Returns the name that a screen reader speaks, for example "Home 9, ST, Ruby". */
export function describePiece(piece: Piece): string {
  if (!isToken(piece)) {
    return piece.kind === 'note' ? `Note: ${piece.text}` : ITEM_LABELS[piece.kind];
  }
  const label = piece.number === null ? null : piece.label;
  return [getTokenName(piece), label, piece.player?.name].filter(Boolean).join(', ');
}

/** Returns for example "47 metres from the home goal line, 11 right of centre". */
export function describePosition(point: PitchPoint): string {
  const distance = Math.round(point.x * PITCH_LENGTH_METRES);
  const offset = Math.round((point.y - 0.5) * PITCH_WIDTH_METRES);
  const side =
    offset === 0 ? 'central' : `${Math.abs(offset)} ${offset < 0 ? 'left' : 'right'} of centre`;
  return `${formatCount(distance, 'metre')} from the home goal line, ${side}`;
}
