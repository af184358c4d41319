import * as v from 'valibot';
import {
  createTextSchema,
  idSchema,
  playerNameSchema,
  shirtNumberSchema,
  teamSchema,
} from '../shared/schema';

export const MAX_TOKEN_COUNT = 60;
export const MAX_STROKE_COUNT = 500;
export const MAX_STEP_COUNT = 20;
export const TOKEN_LABEL_MAX_LENGTH = 3;
export const NOTE_MAX_LENGTH = 40;

export const STROKE_WIDTHS = [2, 4, 8] as const;
export const LINE_TYPES = ['pass', 'run', 'dribble', 'shot'] as const;
export const TEAM_SIZES = [11, 9, 7, 5, 4, 3] as const;
export const PITCH_VIEWS = ['full', 'own-half', 'attacking-half'] as const;

/**
 * A position as a fraction of the pitch. x runs from the home goal (0) to the away goal (1);
 * y runs from the home team's left touchline (0) to its right touchline (1).
 */
export interface PitchPoint {
  x: number;
  y: number;
}

const coordinateSchema = v.pipe(v.number(), v.finite());
const positionedEntries = { id: idSchema, x: coordinateSchema, y: coordinateSchema };

/** One predicate for the whole array: a schema per point is 15 times slower on Hermes. */
const strokePointsSchema = v.custom<PitchPoint[]>(
  points =>
    Array.isArray(points) &&
    points.length >= 2 &&
    points.every(point => Number.isFinite(point?.x) && Number.isFinite(point?.y)),
  'Expected at least 2 points with finite x and y',
);

const tokenSchema = v.object({
  ...positionedEntries,
  team: teamSchema,
  number: v.nullable(shirtNumberSchema),
  label: v.nullable(createTextSchema(0, TOKEN_LABEL_MAX_LENGTH)),
  /** A copy of the assigned squad player, so that the tactic is complete without the squad. */
  player: v.optional(v.object({ id: idSchema, name: playerNameSchema })),
});

const strokeSchema = v.object({
  id: idSchema,
  kind: v.picklist(['free', 'arrow']),
  color: v.pipe(v.string(), v.hexColor()),
  width: v.picklist(STROKE_WIDTHS),
  points: strokePointsSchema,
  /** The meaning of an arrow. An arrow without it is a pass. */
  lineType: v.optional(v.picklist(LINE_TYPES)),
});

/** The ball and equipment. x and y are the centre. */
const boardItemSchema = v.variant('kind', [
  v.object({ ...positionedEntries, kind: v.literal('ball') }),
  v.object({ ...positionedEntries, kind: v.literal('cone') }),
  v.object({ ...positionedEntries, kind: v.literal('mini-goal') }),
  v.object({
    ...positionedEntries,
    kind: v.literal('zone'),
    /** Extent along x and y, as fractions of the pitch. */
    sizeX: v.pipe(v.number(), v.gtValue(0), v.maxValue(1)),
    sizeY: v.pipe(v.number(), v.gtValue(0), v.maxValue(1)),
  }),
  v.object({
    ...positionedEntries,
    kind: v.literal('note'),
    text: createTextSchema(1, NOTE_MAX_LENGTH),
  }),
]);

/** One frame of a play. A token or item has the same id in every step. */
const stepSchema = v.object({
  tokens: v.pipe(v.array(tokenSchema), v.maxLength(MAX_TOKEN_COUNT)),
  strokes: v.pipe(v.array(strokeSchema), v.maxLength(MAX_STROKE_COUNT)),
  items: v.array(boardItemSchema),
});

/** The top-level tokens, strokes and items are step 1; laterSteps holds steps 2 and up. */
export const boardSchema = v.object({
  ...stepSchema.entries,
  laterSteps: v.pipe(v.array(stepSchema), v.maxLength(MAX_STEP_COUNT - 1)),
  teamSize: v.picklist(TEAM_SIZES),
  /** The name of the preset that was last applied to each team. */
  formations: v.object({ home: v.string(), away: v.string() }),
  pitchView: v.picklist(PITCH_VIEWS),
  hasBuildOutLines: v.boolean(),
});

export type Token = v.InferOutput<typeof tokenSchema>;
export type Stroke = v.InferOutput<typeof strokeSchema>;
export type BoardItem = v.InferOutput<typeof boardItemSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type Board = v.InferOutput<typeof boardSchema>;
export type LineType = (typeof LINE_TYPES)[number];
export type TeamSize = Board['teamSize'];
export type PitchView = Board['pitchView'];
