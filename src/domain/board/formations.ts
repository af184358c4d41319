import type { Team } from '../shared/schema';
import type { TeamSize } from './schema';
import { convertFromMetres, orientForTeam, type Slot } from './slots';

export interface Formation {
  /** Unique across team sizes, so that a name alone identifies a formation. */
  name: string;
  teamSize: TeamSize;
  /** Outfield roles by line, from defence to attack and from left to right. */
  lines: number[][];
}

// prettier-ignore
export const DEFAULT_FORMATION: Formation =
  { name: '4-4-2', teamSize: 11, lines: [[3, 6, 5, 2], [11, 8, 4, 7], [10, 9]] };

/** Formations of one team size share their roles, and each size's roles include the next smaller. */
// prettier-ignore
export const FORMATIONS: Formation[] = [
  DEFAULT_FORMATION,
  { name: '4-3-3', teamSize: 11, lines: [[3, 6, 5, 2], [10, 4, 8], [11, 9, 7]] },
  { name: '3-5-2', teamSize: 11, lines: [[6, 5, 4], [3, 11, 8, 7, 2], [10, 9]] },
  { name: '4-2-3-1', teamSize: 11, lines: [[3, 6, 5, 2], [8, 4], [11, 10, 7], [9]] },
  { name: '3-2-3', teamSize: 9, lines: [[3, 5, 2], [8, 4], [11, 9, 7]] },
  { name: '3-3-2', teamSize: 9, lines: [[3, 5, 2], [11, 4, 7], [8, 9]] },
  { name: '3-4-1', teamSize: 9, lines: [[3, 5, 2], [11, 8, 4, 7], [9]] },
  { name: '2-4-2', teamSize: 9, lines: [[3, 2], [11, 5, 4, 7], [8, 9]] },
  { name: '2-3-1', teamSize: 7, lines: [[3, 2], [11, 8, 7], [9]] },
  { name: '3-2-1', teamSize: 7, lines: [[3, 8, 2], [11, 7], [9]] },
  { name: '3-1-2', teamSize: 7, lines: [[3, 8, 2], [7], [11, 9]] },
  { name: '2-1-2-1', teamSize: 7, lines: [[3, 2], [8], [11, 7], [9]] },
  { name: '1-2-1', teamSize: 5, lines: [[2], [11, 7], [9]] },
  { name: '2-2', teamSize: 5, lines: [[11, 2], [9, 7]] },
  { name: '2-1-1', teamSize: 5, lines: [[11, 2], [7], [9]] },
  { name: 'Diamond', teamSize: 4, lines: [[2], [11, 7], [9]] },
  { name: 'Box', teamSize: 4, lines: [[11, 2], [9, 7]] },
  { name: '1-2', teamSize: 3, lines: [[2], [9, 7]] },
  { name: '2-1', teamSize: 3, lines: [[7, 2], [9]] },
];

const GOALKEEPER_ROLE = 1;
const MIN_TEAM_SIZE_WITH_GOALKEEPER = 5;
const GOALKEEPER_DISTANCE_METRES = 5;
const DEFENCE_DISTANCE_METRES = 18;
const ATTACK_DISTANCE_METRES = 46.5;
/** The gap between neighbours, by the number of players in the line. */
const LINE_SPACING_METRES: Record<number, number> = { 1: 0, 2: 22, 3: 20, 4: 16.3, 5: 13.5 };

export function findFormation(name: string): Formation | undefined {
  return FORMATIONS.find(formation => formation.name === name);
}

export function listFormations(teamSize: TeamSize): Formation[] {
  return FORMATIONS.filter(formation => formation.teamSize === teamSize);
}

export function getDefaultFormation(teamSize: TeamSize): Formation {
  return listFormations(teamSize)[0] ?? DEFAULT_FORMATION;
}

/** Returns the formation called name if it has teamSize players, else the default for teamSize. */
export function resolveFormation(name: string, teamSize: TeamSize): Formation {
  const formation = findFormation(name);
  return formation?.teamSize === teamSize ? formation : getDefaultFormation(teamSize);
}

function createLineSlots(roles: number[], distanceMetres: number): Slot[] {
  const spacing = LINE_SPACING_METRES[roles.length] ?? 0;
  return roles.map((role, index) => ({
    role,
    ...convertFromMetres(distanceMetres, (index - (roles.length - 1) / 2) * spacing),
  }));
}

/** Returns the slots of formation in the half of team, ordered by role. */
export function getFormationSlots({ teamSize, lines }: Formation, team: Team): Slot[] {
  const lineGap = (ATTACK_DISTANCE_METRES - DEFENCE_DISTANCE_METRES) / (lines.length - 1);
  const goalkeeperRoles = teamSize >= MIN_TEAM_SIZE_WITH_GOALKEEPER ? [GOALKEEPER_ROLE] : [];
  return [
    ...createLineSlots(goalkeeperRoles, GOALKEEPER_DISTANCE_METRES),
    ...lines.flatMap((roles, index) =>
      createLineSlots(roles, DEFENCE_DISTANCE_METRES + index * lineGap),
    ),
  ]
    .sort((first, second) => first.role - second.role)
    .map(slot => orientForTeam(slot, team));
}

export function listRoles(teamSize: TeamSize): number[] {
  return getFormationSlots(getDefaultFormation(teamSize), 'home').map(slot => slot.role);
}
