import {
  clampNumber,
  getVisibleBounds,
  PITCH_LENGTH_METRES,
  PITCH_WIDTH_METRES,
} from '../geometry/pitch';
import { roundPitchPoint } from '../geometry/vector';
import { parseName, type FieldResult } from '../text/fields';
import { normalizeText } from '../text/text';
import { clampPiece } from './clampBoard';
import { findFreePosition } from './findFreePosition';
import { createUnusedId, listPieces, type Zone } from './pieces';
import {
  NOTE_MAX_LENGTH,
  type Board,
  type BoardItem,
  type PitchPoint,
  type PitchView,
} from './schema';
import { getStep, getSteps, mapSteps } from './steps';

/** An item without its id and position. */
export type ItemContent =
  | { kind: 'ball' | 'cone' | 'mini-goal' }
  | Pick<Zone, 'kind' | 'sizeX' | 'sizeY'>
  | { kind: 'note'; text: string };

/** About 20 by 20 metres. */
export const DEFAULT_ZONE: ItemContent = { kind: 'zone', sizeX: 0.19, sizeY: 0.294 };
const MIN_ZONE_SIDE_METRES = 8;

/** Adds an item to every step. */
export function insertItem(board: Board, content: ItemContent, { x, y }: PitchPoint): Board {
  const id = createUnusedId('i', getSteps(board).flatMap(listPieces));
  const item = clampPiece<BoardItem>({ ...content, id, x, y });
  return mapSteps(board, step => ({ ...step, items: [...step.items, item] }));
}

/** Adds an item at the centre of the visible part. */
export function addItem(board: Board, stepIndex: number, content: ItemContent): Board {
  return insertItem(board, content, findFreePosition(getStep(board, stepIndex), board.pitchView));
}

function updateItem(
  board: Board,
  itemId: string,
  transformItem: (item: BoardItem) => BoardItem,
): Board {
  return mapSteps(board, step => ({
    ...step,
    items: step.items.map(item => (item.id === itemId ? clampPiece(transformItem(item)) : item)),
  }));
}

export function parseNoteText(input: string): FieldResult<string> {
  return normalizeText(input) === ''
    ? { value: null, error: 'Enter some text' }
    : parseName(input, NOTE_MAX_LENGTH);
}

export function setNoteText(board: Board, noteId: string, text: string): Board {
  return updateItem(board, noteId, item => (item.kind === 'note' ? { ...item, text } : item));
}

/** Returns the corner of zone that resizes it: the one with the largest x and y. */
export function getZoneHandle(zone: Zone): PitchPoint {
  return { x: zone.x + zone.sizeX / 2, y: zone.y + zone.sizeY / 2 };
}

/** Returns zone with its handle as near to point as pitchView allows and the opposite corner fixed. */
export function moveZoneHandle(zone: Zone, point: PitchPoint, pitchView: PitchView): Zone {
  const { maxX, maxY } = getVisibleBounds(pitchView);
  const startX = zone.x - zone.sizeX / 2;
  const startY = zone.y - zone.sizeY / 2;
  const { x: sizeX, y: sizeY } = roundPitchPoint({
    x: clampNumber(point.x - startX, MIN_ZONE_SIDE_METRES / PITCH_LENGTH_METRES, maxX - startX),
    y: clampNumber(point.y - startY, MIN_ZONE_SIDE_METRES / PITCH_WIDTH_METRES, maxY - startY),
  });
  return clampPiece({ ...zone, sizeX, sizeY, x: startX + sizeX / 2, y: startY + sizeY / 2 });
}

/** Gives a zone the size of resizedZone in every step, keeping its fixed corner in each. */
export function resizeZone(board: Board, { id, sizeX, sizeY }: Zone): Board {
  return updateItem(board, id, item =>
    item.kind === 'zone'
      ? {
          ...item,
          sizeX,
          sizeY,
          x: item.x + (sizeX - item.sizeX) / 2,
          y: item.y + (sizeY - item.sizeY) / 2,
        }
      : item,
  );
}
