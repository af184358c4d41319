import * as v from 'valibot';
import { periodLengthMinutesSchema } from '../match/schema';
import { teamNameSchema, timestampSchema } from '../shared/schema';
import { formatTimestamp } from '../shared/timestamp';

export const settingsSchema = v.object({
  lastFormation: v.string(),
  defaultHomeName: teamNameSchema,
  defaultAwayName: teamNameSchema,
  appearance: v.picklist(['system', 'light', 'dark']),
  halfLengthMinutes: periodLengthMinutesSchema,
  extraTimeLengthMinutes: periodLengthMinutesSchema,
  /** The first instant of the season, or null to include every match. */
  seasonStartsAt: v.nullable(timestampSchema),
  updatedAt: timestampSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  lastFormation: '4-4-2',
  defaultHomeName: 'Home',
  defaultAwayName: 'Away',
  appearance: 'system',
  halfLengthMinutes: 45,
  extraTimeLengthMinutes: 15,
  seasonStartsAt: null,
  updatedAt: formatTimestamp(0),
};
