import { getVisibleBounds, PITCH_LENGTH_METRES, PITCH_WIDTH_METRES } from '../geometry/pitch';
import { roundPitchPoint } from '../geometry/vector';
import { clampNumber } from '../shared/clampNumber';
import { parseName, type FieldResult } from '../text/fields';
import { normalizeText } from '../text/text';
import { clampPiece } from './clampBoard';
import { findFreePosition } from './findFreePosition';
import { createUnusedId, isZone, listPieces, type Note, type Zone } from './pieces';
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
  | Pick<Note, 'kind' | 'text'>;

/** About 20 by 20 metres. */
export const DEFAULT_ZONE: ItemContent = { kind: 'zone', sizeX: 0.19, sizeY: 0.294 };
const MIN_ZONE_SIDE_METRES = 8;

/**
 * Returns the first step that adding or removing an item in step stepIndex applies to. A note or
 * zone explains one moment of a play, so earlier steps stay as they are. Equipment is in all steps.
 */
function getFirstAffectedStepIndex({ kind }: ItemContent, stepIndex: number): number {
  return kind === 'note' || kind === 'zone' ? stepIndex : 0;
}

/** Replaces each item, in step firstStepIndex and those after it, with 0 or more items. */
function flatMapItems(
  board: Board,
  firstStepIndex: number,
  transformItem: (item: BoardItem) => BoardItem | BoardItem[],
): Board {
  return mapSteps(board, (step, index) =>
    index < firstStepIndex ? step : { ...step, items: step.items.flatMap(transformItem) },
  );
}

/** A note that has another text in another step counts as another item there. */
function isSameItem(first: BoardItem, second: BoardItem): boolean {
  const getText = (item: BoardItem): string | null => (item.kind === 'note' ? item.text : null);
  return first.id === second.id && getText(first) === getText(second);
}

/** Adds an item at position, which is the centre of the visible part by default. */
export function addItem(
  board: Board,
  stepIndex: number,
  content: ItemContent,
  position = findFreePosition(getStep(board, stepIndex), board.pitchView),
): Board {
  const id = createUnusedId('i', getSteps(board).flatMap(listPieces));
  const item = clampPiece<BoardItem>({ ...content, id, ...position });
  const firstStepIndex = getFirstAffectedStepIndex(content, stepIndex);
  return mapSteps(board, (step, index) =>
    index < firstStepIndex ? step : { ...step, items: [...step.items, item] },
  );
}

export function removeItem(board: Board, stepIndex: number, removedItem: BoardItem): Board {
  return flatMapItems(board, getFirstAffectedStepIndex(removedItem, stepIndex), item =>
    isSameItem(item, removedItem) ? [] : item,
  );
}

export function parseNoteText(input: string): FieldResult<string> {
  return normalizeText(input) === ''
    ? { value: null, error: 'Enter some text' }
    : parseName(input, NOTE_MAX_LENGTH);
}

/** Changes the text of note in step stepIndex and those after it. */
export function setNoteText(board: Board, stepIndex: number, note: Note, text: string): Board {
  return flatMapItems(board, stepIndex, item =>
    isSameItem(item, note) ? clampPiece({ ...item, text }) : item,
  );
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
  return flatMapItems(board, 0, item =>
    item.id === id && isZone(item)
      ? clampPiece({
          ...item,
          sizeX,
          sizeY,
          x: item.x + (sizeX - item.sizeX) / 2,
          y: item.y + (sizeY - item.sizeY) / 2,
        })
      : item,
  );
}
