import { countMaxUtf8Bytes } from '../text/countMaxUtf8Bytes';
import {
  MAX_STEP_COUNT,
  MAX_STROKE_COUNT,
  MAX_TOKEN_COUNT,
  type Board,
  type Stroke,
} from './schema';
import { countSteps, getSteps, mapSteps } from './steps';

const MAX_ITEM_COUNT = 60;
/** Leaves a margin under 1 MB for the name, the timestamps and the envelope of the record. */
const MAX_BOARD_BYTE_COUNT = 990_000;

/** Strokes are immutable and make up most of a board, so each is serialized only once. */
const strokeByteCounts = new WeakMap<Stroke, number>();

function countStrokeBytes(stroke: Stroke): number {
  const byteCount = strokeByteCounts.get(stroke) ?? `${JSON.stringify(stroke)},`.length;
  strokeByteCounts.set(stroke, byteCount);
  return byteCount;
}

/** Returns an upper bound of the UTF-8 size of the JSON of board. */
export function countBoardBytes(board: Board): number {
  const json = JSON.stringify(mapSteps(board, step => ({ ...step, strokes: [] })));
  return getSteps(board)
    .flatMap(step => step.strokes)
    .reduce((total, stroke) => total + countStrokeBytes(stroke), countMaxUtf8Bytes(json));
}

interface Limit {
  maximum: number;
  measure(board: Board): number;
  message: string;
}

const LIMITS: Limit[] = [
  {
    maximum: MAX_TOKEN_COUNT,
    measure: board => board.tokens.length,
    message: `A board holds up to ${MAX_TOKEN_COUNT} players. Delete some to make room.`,
  },
  {
    maximum: MAX_ITEM_COUNT,
    measure: board => Math.max(...getSteps(board).map(step => step.items.length)),
    message: `A board holds up to ${MAX_ITEM_COUNT} pieces of equipment. Erase some to make room.`,
  },
  {
    maximum: MAX_STEP_COUNT,
    measure: countSteps,
    message: `A tactic holds up to ${MAX_STEP_COUNT} steps.`,
  },
  {
    maximum: MAX_STROKE_COUNT,
    measure: board => Math.max(...getSteps(board).map(step => step.strokes.length)),
    message: `A board holds up to ${MAX_STROKE_COUNT} lines. Erase some to draw more.`,
  },
  {
    maximum: MAX_BOARD_BYTE_COUNT,
    measure: countBoardBytes,
    message: 'This tactic is full. Erase some lines or delete a step to add more.',
  },
];

/**
 * Returns the user's message for the first limit that editedBoard exceeds, or null. An edit that
 * does not add to the excess is allowed, so that an oversized imported board can be reduced.
 */
export function findLimitError(board: Board, editedBoard: Board): string | null {
  const exceededLimit = LIMITS.find(({ maximum, measure }) => {
    const amount = measure(editedBoard);
    return amount > maximum && amount > measure(board);
  });
  return exceededLimit?.message ?? null;
}
