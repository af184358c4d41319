import * as v from 'valibot';
import { boardSchema } from '../board/schema';
import { createTextSchema, idSchema, timestampSchema } from '../shared/schema';

export const TACTIC_NAME_MAX_LENGTH = 40;

export const tacticSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, TACTIC_NAME_MAX_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  orientation: v.picklist(['portrait', 'landscape']),
  /** A versioned file name in the cache directory. Any other value, such as a path, becomes null. */
  thumbnailUri: v.fallback(v.nullable(v.pipe(v.string(), v.regex(/^[\w-]+\.png$/))), null),
  ...boardSchema.entries,
});

/** Unsaved board work. tacticId is null for a board that was never saved. */
export const draftSchema = v.object({
  tacticId: v.nullable(idSchema),
  board: boardSchema,
});

export type Tactic = v.InferOutput<typeof tacticSchema>;
export type Draft = v.InferOutput<typeof draftSchema>;
export type Orientation = Tactic['orientation'];
