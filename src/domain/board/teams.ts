import { getVisibleBounds, isInsideBounds } from '../geometry/pitch';
import { TEAMS, type Team } from '../shared/schema';
import { getFormationSlots, resolveFormation, type Formation } from './formations';
import { addItem } from './items';
import { movePieces } from './pieces';
import type { Board, PitchPoint } from './schema';
import { getSetPlayLayout, type SetPlay } from './setPlays';
import { assignSlots, type Slot } from './slots';
import { mapSteps } from './steps';
import { hasTeam, insertToken, removeToken } from './tokens';

/** Switches to the full pitch if the pitch view hides point. */
function revealPoint(board: Board, point: PitchPoint | undefined): Board {
  return !point || isInsideBounds(point, getVisibleBounds(board.pitchView))
    ? board
    : { ...board, pitchView: 'full' };
}

/** Adds and removes tokens until team has exactly one for each slot. */
function resizeTeam(board: Board, team: Team, slots: Slot[]): Board {
  const tokensBySlot = assignSlots(board.tokens, team, slots);
  const keptTokens = new Set(tokensBySlot.values());
  const reducedBoard = board.tokens
    .filter(token => token.team === team && !keptTokens.has(token))
    .reduce((result, token) => removeToken(result, token.id), board);
  return slots
    .filter(slot => !tokensBySlot.has(slot))
    .reduce((result, slot) => insertToken(result, team, slot.role, slot), reducedBoard);
}

/** Moves team to slots, or adds it there if it has no tokens. Extra tokens stay where they are. */
function arrangeTeam(board: Board, stepIndex: number, team: Team, slots: Slot[]): Board {
  if (!hasTeam(board, team)) {
    return resizeTeam(board, team, slots);
  }
  const assignments = [...assignSlots(board.tokens, team, slots)];
  return movePieces(board, stepIndex, new Map(assignments.map(([slot, { id }]) => [id, slot])));
}

function arrangeFormation(
  board: Board,
  stepIndex: number,
  team: Team,
  formation: Formation,
): Board {
  const slots = getFormationSlots(formation, team);
  const arrangedBoard = arrangeTeam(board, stepIndex, team, slots);
  return { ...arrangedBoard, formations: { ...board.formations, [team]: formation.name } };
}

/** Gives each team on the board the size and the shape of formation. */
function changeFormat(board: Board, stepIndex: number, formation: Formation): Board {
  const { name, teamSize } = formation;
  return TEAMS.filter(team => hasTeam(board, team)).reduce<Board>(
    (result, team) => {
      const slots = getFormationSlots(formation, team);
      return arrangeTeam(resizeTeam(result, team, slots), stepIndex, team, slots);
    },
    { ...board, teamSize, formations: { home: name, away: name } },
  );
}

/**
 * Moves team to formation in step stepIndex, keeping numbers and labels. A formation of another
 * team size changes the format of both teams.
 */
export function applyFormation(
  board: Board,
  stepIndex: number,
  team: Team,
  formation: Formation,
): Board {
  const sizedBoard =
    formation.teamSize === board.teamSize ? board : changeFormat(board, stepIndex, formation);
  const arrangedBoard = arrangeFormation(sizedBoard, stepIndex, team, formation);
  return revealPoint(arrangedBoard, getFormationSlots(formation, team)[0]);
}

export function addAwayTeam(board: Board, stepIndex: number): Board {
  const formation = resolveFormation(board.formations.away, board.teamSize);
  return applyFormation(board, stepIndex, 'away', formation);
}

export function removeAwayTeam(board: Board): Board {
  return mapSteps(board, step => ({
    ...step,
    tokens: step.tokens.filter(token => token.team !== 'away'),
  }));
}

function positionBall(board: Board, stepIndex: number, position: PitchPoint): Board {
  const ball = board.items.find(item => item.kind === 'ball');
  return ball
    ? movePieces(board, stepIndex, new Map([[ball.id, position]]))
    : addItem(board, stepIndex, { kind: 'ball' }, position);
}

/** Positions both teams and the ball in step stepIndex, adding a team or ball that is missing. */
export function applySetPlay(board: Board, stepIndex: number, setPlay: SetPlay): Board {
  const { ball, slots } = getSetPlayLayout(setPlay, board.teamSize);
  const arrangedBoard = TEAMS.reduce(
    (result, team) => arrangeTeam(result, stepIndex, team, slots[team]),
    board,
  );
  return revealPoint(positionBall(arrangedBoard, stepIndex, ball), ball);
}
