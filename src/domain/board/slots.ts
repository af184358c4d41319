import { PITCH_WIDTH_METRES } from '../geometry/pitch';
import { convertToPitchPoint, roundPitchPoint } from '../geometry/vector';
import type { Team } from '../shared/schema';
import type { PitchPoint, Token } from './schema';

/** A position for one role. A role is named by its traditional shirt number, such as 9. */
export interface Slot extends PitchPoint {
  role: number;
}

/** Converts metres from the home goal line and metres to the right of the centre spot. */
export function convertFromMetres(distance: number, offset: number): PitchPoint {
  return roundPitchPoint(convertToPitchPoint({ x: distance, y: PITCH_WIDTH_METRES / 2 + offset }));
}

/** Rotates a point of the home team by 180° for the away team, so that right stays right. */
export function orientForTeam<Point extends PitchPoint>(point: Point, team: Team): Point {
  return team === 'home'
    ? point
    : { ...point, ...roundPitchPoint({ x: 1 - point.x, y: 1 - point.y }) };
}

/** The id records the role that a token was created for, so the role survives renumbering. */
export function getRoleId(team: Team, role: number): string {
  return `${team === 'home' ? 'h' : 'a'}${role}`;
}

/**
 * Pairs the tokens of team with slots: by role id, then by shirt number, then in order.
 * A slot is missing from the result if there are fewer tokens than slots.
 */
export function assignSlots(tokens: Token[], team: Team, slots: Slot[]): Map<Slot, Token> {
  const matchers: ((token: Token, slot: Slot) => boolean)[] = [
    (token, slot) => token.id === getRoleId(team, slot.role),
    (token, slot) => token.number === slot.role,
    () => true,
  ];
  const unassignedTokens = new Set(tokens.filter(token => token.team === team));
  const tokensBySlot = new Map<Slot, Token>();
  for (const isMatch of matchers) {
    for (const slot of slots.filter(candidate => !tokensBySlot.has(candidate))) {
      const token = [...unassignedTokens].find(candidate => isMatch(candidate, slot));
      if (token) {
        tokensBySlot.set(slot, token);
        unassignedTokens.delete(token);
      }
    }
  }
  return tokensBySlot;
}
