import type { Step, Stroke } from '../board/schema';
import { BALL_RADIUS_METRES, TOKEN_RADIUS_METRES, type Piece } from '../geometry/pitch';
import { convertToMetres, getDistance, type Vector } from '../geometry/vector';
import { getElement } from '../shared/getElement';

/** The largest gap between the start of an arrow and the edge of the piece that it starts on. */
const MAX_START_GAP_METRES = 2.4;
/** The largest gap between the edges of a player and a ball in that player's possession. */
const MAX_POSSESSION_GAP_METRES = 2.2;
/** A player who is this much farther from a ball than the nearest player does not have it. */
const POSSESSION_MARGIN_METRES = 1;

interface PiecesAtStart {
  player?: Piece;
  ball?: Piece;
}

/** Returns the distance from point to the edge of a player or ball; it is negative inside. */
function getGap(piece: Piece, point: Vector): number {
  const radius = 'kind' in piece ? BALL_RADIUS_METRES : TOKEN_RADIUS_METRES;
  return getDistance(convertToMetres(piece), point) - radius;
}

function findNearestPiece(pieces: Piece[], point: Vector, maxGap: number): Piece | undefined {
  let nearestPiece: Piece | undefined;
  let minGap = maxGap;
  for (const piece of pieces) {
    const gap = getGap(piece, point);
    if (gap <= minGap) {
      nearestPiece = piece;
      minGap = gap;
    }
  }
  return nearestPiece;
}

function findNearestPlayer(players: Piece[], ball: Piece): Piece | undefined {
  const maxGap = MAX_POSSESSION_GAP_METRES + BALL_RADIUS_METRES;
  return findNearestPiece(players, convertToMetres(ball), maxGap);
}

function findBallInPossession(player: Piece, players: Piece[], balls: Piece[]): Piece | undefined {
  const maxGap = MAX_POSSESSION_GAP_METRES + TOKEN_RADIUS_METRES;
  const ball = findNearestPiece(balls, convertToMetres(player), maxGap);
  if (!ball) {
    return undefined;
  }
  const ballCentre = convertToMetres(ball);
  const minGap = getGap(findNearestPlayer(players, ball) ?? player, ballCentre);
  return getGap(player, ballCentre) <= minGap + POSSESSION_MARGIN_METRES ? ball : undefined;
}

/** A player and the ball in possession count as one: starting on either selects both. */
function findPiecesAtStart(arrow: Stroke, players: Piece[], balls: Piece[]): PiecesAtStart {
  const start = convertToMetres(getElement(arrow.points, 0));
  const piece = findNearestPiece([...players, ...balls], start, MAX_START_GAP_METRES);
  if (!piece) {
    return {};
  }
  return 'kind' in piece
    ? { player: findNearestPlayer(players, piece), ball: piece }
    : { player: piece, ball: findBallInPossession(piece, players, balls) };
}

function selectMovedPieces(arrow: Stroke, { player, ball }: PiecesAtStart): (Piece | undefined)[] {
  switch (arrow.lineType ?? 'pass') {
    case 'pass':
    case 'shot':
      return [ball ?? player];
    case 'run':
      return [player ?? ball];
    case 'dribble':
      return [player, ball];
  }
}

/**
 * Returns the arrow that moves each player or ball of step, by piece id. An arrow moves the piece
 * that it starts on. If that is a player with a ball, a pass or shot moves the ball, a run moves
 * the player and a dribble moves both. Of several arrows for one piece, the latest applies.
 */
export function assignArrows({ tokens, items, strokes }: Step): Map<string, Stroke> {
  const balls = items.filter(item => item.kind === 'ball');
  const arrowsByPieceId = new Map<string, Stroke>();
  for (const arrow of strokes.filter(stroke => stroke.kind === 'arrow')) {
    for (const piece of selectMovedPieces(arrow, findPiecesAtStart(arrow, tokens, balls))) {
      if (piece) {
        arrowsByPieceId.set(piece.id, arrow);
      }
    }
  }
  return arrowsByPieceId;
}
