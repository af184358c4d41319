import type { Team } from '../shared/schema';
import { listRoles } from './formations';
import type { PitchPoint, TeamSize } from './schema';
import { convertFromMetres, orientForTeam, type Slot } from './slots';

export const SET_PLAYS = [
  'attacking-corner',
  'defending-corner',
  'free-kick',
  'goal-kick',
] as const;

export type SetPlay = (typeof SET_PLAYS)[number];

interface SetPlayLayout {
  ball: PitchPoint;
  slots: Record<Team, Slot[]>;
}

/** Metres from the kicking team's goal line, and metres to its right of the centre spot. */
type Position = [distance: number, offset: number];

/** Positions by role. A smaller team uses the positions of the roles that it has. */
interface TeamPositions {
  kickingTeam: Record<number, Position>;
  opposingTeam: Record<number, Position>;
}

interface Restart extends TeamPositions {
  ball: Position;
  /** The positions that differ for a team size. */
  overrides?: Partial<Record<TeamSize, TeamPositions>>;
}

/** The attackers start at the edge of the area, which leaves room to draw their runs. */
const CORNER: Restart = {
  ball: [103.4, 32.4],
  kickingTeam: {
    1: [20, 0],
    2: [77, 16], // Rebound
    3: [62, -9], // Cover
    4: [62, 9], // Cover
    5: [85.5, -10],
    6: [85, 4],
    7: [99.2, 31.2], // Taker
    8: [75, -7], // Rebound
    9: [86, -3],
    10: [86, 27], // Short option
    11: [86, -21], // Far post
  },
  opposingTeam: {
    1: [102.2, 0],
    2: [97.5, -4.5],
    3: [102.2, 6.5], // Near post
    4: [91.5, -11], // Runners
    5: [97, 3],
    6: [100, -11], // Far post
    7: [90, 9], // Runners
    8: [78, 4], // Rebound
    9: [99, 12.5], // Near-post zone
    10: [91, 21], // Short option
    11: [92, -19], // Runners
  },
};

const FREE_KICK: Restart = {
  ball: [80.5, 8],
  kickingTeam: {
    1: [20, 0],
    2: [76, 25], // Overlap
    3: [64, -17], // Cover
    4: [65, 14], // Cover
    5: [85, -17.5],
    6: [58, -1], // Cover
    7: [76.5, 9.8], // Taker
    8: [72, -7], // Rebound
    9: [85, -10.5],
    10: [76.5, 4], // Second taker
    11: [85, -24.5],
  },
  opposingTeam: {
    1: [102.2, -1],
    2: [90.5, -8],
    3: [87, 24], // Overlap
    4: [77, -14], // Rebound
    5: [90.5, -15],
    6: [82, -3], // Short pass
    7: [90, 7.8], // Wall
    8: [90, 13.3], // Wall
    9: [90, 2.3], // Wall
    10: [66, 1], // Outlet
    11: [90.5, -22],
  },
};

const GOAL_KICK_TAKER: Position = [2.8, 0.6];

/** The opponents stand behind the build-out line, so the layout is legal with or without it. */
const GOAL_KICK: Restart = {
  ball: [5.5, 4],
  kickingTeam: {
    1: GOAL_KICK_TAKER,
    2: [17, 26],
    3: [17, -26],
    4: [23, 0],
    5: [7, 15],
    6: [7, -15],
    7: [44, 27],
    8: [30, -11],
    9: [50, 2],
    10: [42, 9],
    11: [44, -27],
  },
  opposingTeam: {
    1: [95, 0],
    2: [54, -18],
    3: [54, 20],
    4: [46, -8],
    5: [58, -5],
    6: [58, 7],
    7: [37.5, -20],
    8: [48, 14],
    9: [37.5, 3],
    10: [37.5, -6],
    11: [37.5, 20],
  },
  // Without defenders to pass to, the wide players come short. Without a goalkeeper, 2 kicks.
  overrides: {
    5: { kickingTeam: { 2: [22, 0], 7: [14, 24], 11: [14, -24] }, opposingTeam: { 2: [57, 0] } },
    4: {
      kickingTeam: { 2: GOAL_KICK_TAKER, 7: [17, 24], 11: [17, -24] },
      opposingTeam: { 2: [57, 0] },
    },
    3: {
      kickingTeam: { 2: GOAL_KICK_TAKER, 7: [17, 24], 9: [26, -18] },
      opposingTeam: { 2: [52, 0], 9: [37.5, 16] },
    },
  },
};

const RESTARTS: Record<SetPlay, { restart: Restart; kickingTeam: Team }> = {
  'attacking-corner': { restart: CORNER, kickingTeam: 'home' },
  'defending-corner': { restart: CORNER, kickingTeam: 'away' },
  'free-kick': { restart: FREE_KICK, kickingTeam: 'home' },
  'goal-kick': { restart: GOAL_KICK, kickingTeam: 'home' },
};

/** Returns the positions of the ball and of both teams at the start of setPlay. */
export function getSetPlayLayout(setPlay: SetPlay, teamSize: TeamSize): SetPlayLayout {
  const { restart, kickingTeam } = RESTARTS[setPlay];
  const roles = listRoles(teamSize);
  const convertPosition = (position: Position): PitchPoint =>
    orientForTeam(convertFromMetres(...position), kickingTeam);
  const createSlots = (team: Team): Slot[] => {
    const side = team === kickingTeam ? 'kickingTeam' : 'opposingTeam';
    const positions = { ...restart[side], ...restart.overrides?.[teamSize]?.[side] };
    return Object.entries(positions)
      .map(([role, position]) => ({ role: Number(role), ...convertPosition(position) }))
      .filter(slot => roles.includes(slot.role));
  };
  return {
    ball: convertPosition(restart.ball),
    slots: { home: createSlots('home'), away: createSlots('away') },
  };
}
