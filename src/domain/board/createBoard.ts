import type { Team } from '../shared/schema';
import { DEFAULT_FORMATION, findFormation, getFormationSlots, type Formation } from './formations';
import type { Board, Token } from './schema';
import { getRoleId } from './slots';

export function createTeamTokens(formation: Formation, team: Team): Token[] {
  return getFormationSlots(formation, team).map(({ role, x, y }) => ({
    id: getRoleId(team, role),
    team,
    number: role,
    label: null,
    x,
    y,
  }));
}

/** Returns a board with the home team in formationName, or in 4-4-2 if the name is unknown. */
export function createBoard(formationName: string): Board {
  const formation = findFormation(formationName) ?? DEFAULT_FORMATION;
  return {
    tokens: createTeamTokens(formation, 'home'),
    strokes: [],
    items: [],
    laterSteps: [],
    teamSize: formation.teamSize,
    formations: { home: formation.name, away: formation.name },
    pitchView: 'full',
    hasBuildOutLines: false,
  };
}
