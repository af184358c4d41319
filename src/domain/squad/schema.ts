import * as v from 'valibot';
import {
  createTextSchema,
  idSchema,
  playerNameSchema,
  shirtNumberSchema,
  TEAM_NAME_MAX_LENGTH,
  teamNameSchema,
  timestampSchema,
} from '../shared/schema';
import { formatTimestamp } from '../shared/timestamp';

export const MAX_PLAYER_COUNT = 40;

export const playerSchema = v.object({
  id: idSchema,
  name: playerNameSchema,
  number: v.nullable(shirtNumberSchema),
});

export const squadSchema = v.object({
  /** Empty until the user names the team. */
  teamName: createTextSchema(0, TEAM_NAME_MAX_LENGTH),
  /** Latest first. A match under one of these names still belongs to the squad. */
  formerTeamNames: v.optional(v.array(teamNameSchema)),
  players: v.pipe(v.array(playerSchema), v.maxLength(MAX_PLAYER_COUNT)),
  updatedAt: timestampSchema,
});

export type Player = v.InferOutput<typeof playerSchema>;
export type Squad = v.InferOutput<typeof squadSchema>;

export const EMPTY_SQUAD: Squad = { teamName: '', players: [], updatedAt: formatTimestamp(0) };
