import * as v from 'valibot';
import { durationMsSchema, idSchema, teamSchema } from '../shared/schema';
import { playerSchema } from '../squad/schema';

const substitutionSchema = v.object({
  /** The match's elapsed time at the substitution. */
  elapsedMs: durationMsSchema,
  /** Null if the incoming player fills an empty position. */
  outgoingPlayerId: v.nullable(idSchema),
  /** Null if the outgoing player is not replaced. */
  incomingPlayerId: v.nullable(idSchema),
});

export const lineupSchema = v.object({
  /** The side of the match that the squad plays on. */
  team: teamSchema,
  /** Copies of the players who are present, so that later squad edits do not change the match. */
  players: v.array(playerSchema),
  starterIds: v.array(idSchema),
  /** In the order in which they were made. */
  substitutions: v.array(substitutionSchema),
  /** Players who are off the pitch and will not come on again, for example after an injury. */
  withdrawnIds: v.optional(v.array(idSchema)),
});

export type Substitution = v.InferOutput<typeof substitutionSchema>;
export type Lineup = v.InferOutput<typeof lineupSchema>;
