import type { BoardItem, PitchPoint, Step, Stroke, Token } from '../board/schema';
import { sampleCurve } from '../geometry/curve';
import { BALL_RADIUS_METRES, clampPosition, TOKEN_RADIUS_METRES } from '../geometry/pitch';
import { trimPolylineEnd } from '../geometry/polyline';
import {
  addScaledVector,
  convertToMetres,
  convertToPitchPoint,
  getDirection,
  getDistance,
  rotateVector,
  roundPitchPoint,
  type Vector,
} from '../geometry/vector';
import { getElement } from '../shared/getElement';
import { assignArrows } from './assignArrows';

/** The distance between the centres of a player and the ball at that player's feet. */
const BALL_OFFSET_METRES = TOKEN_RADIUS_METRES + BALL_RADIUS_METRES - 0.3;
/** A ball whose centre is nearer than this to a player's centre overlaps the player's number. */
const MIN_BALL_DISTANCE_METRES = TOKEN_RADIUS_METRES + BALL_RADIUS_METRES / 2;
/** The rotations, in order of preference, that are tried when the preferred side is blocked. */
const BALL_SIDE_ANGLES = [0, 1, -1, 2, -2, 3, -3, 4].map(count => (count * Math.PI) / 4);

function findCoveredPlayer(ballPosition: PitchPoint, players: Token[]): Token | undefined {
  const centre = convertToMetres(ballPosition);
  return players.find(
    player => getDistance(convertToMetres(player), centre) < MIN_BALL_DISTANCE_METRES,
  );
}

/** Returns the direction from the receiver to the ball: ahead after a dribble, else incoming. */
function getPreferredBallSide(arrow: Stroke): Vector {
  const curve = sampleCurve(arrow.points);
  const tip = getElement(curve, -1);
  const approach = getElement(trimPolylineEnd(curve, BALL_OFFSET_METRES), -1);
  return arrow.lineType === 'dribble' ? getDirection(approach, tip) : getDirection(tip, approach);
}

/** Returns the tip of arrow or, if a player is there, a free position at that player's feet. */
function getBallDestination(ball: BoardItem, arrow: Stroke, players: Token[]): PitchPoint {
  const tip = clampPosition(ball, getElement(arrow.points, -1));
  const receiver = findCoveredPlayer(tip, players);
  if (!receiver) {
    return tip;
  }
  const preferredSide = getPreferredBallSide(arrow);
  const candidates = BALL_SIDE_ANGLES.map(angle => {
    const side = rotateVector(preferredSide, angle);
    const centre = addScaledVector(convertToMetres(receiver), side, BALL_OFFSET_METRES);
    return clampPosition(ball, roundPitchPoint(convertToPitchPoint(centre)));
  });
  return candidates.find(point => !findCoveredPlayer(point, players)) ?? getElement(candidates, 0);
}

/**
 * Returns the step that follows from the arrows of step: each player or ball that an arrow moves
 * (see assignArrows) is at that arrow's tip, inside the pitch. The result has no strokes.
 */
export function createNextStep(step: Step): Step {
  const arrowsByPieceId = assignArrows(step);
  const tokens = step.tokens.map(token => {
    const arrow = arrowsByPieceId.get(token.id);
    return arrow ? { ...token, ...clampPosition(token, getElement(arrow.points, -1)) } : token;
  });
  const items = step.items.map(item => {
    const arrow = arrowsByPieceId.get(item.id);
    return arrow ? { ...item, ...getBallDestination(item, arrow, tokens) } : item;
  });
  return { tokens, strokes: [], items };
}
