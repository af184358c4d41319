import type { Tactic } from '../../src/domain/tactic/schema';

export function createSeasonTactics(_nowMs: number): Tactic[] {
  return [];
}

export function createLongTactics(_nowMs: number): Tactic[] {
  return [];
}

export function createLargeTactics(_nowMs: number): Tactic[] {
  return [];
}
