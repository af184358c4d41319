import * as v from 'valibot';
import { lineupSchema } from '../lineup/schema';
import {
  createIntegerSchema,
  createTextSchema,
  durationMsSchema,
  idSchema,
  playerNameSchema,
  teamNameSchema,
  teamSchema,
  timestampSchema,
} from '../shared/schema';
import type { IntegerRange } from '../text/fields';

export const SCORE_RANGE: IntegerRange = { min: 0, max: 99 };
export const PERIOD_LENGTH_MINUTES_RANGE: IntegerRange = { min: 1, max: 90 };
export const NOTES_MAX_LENGTH = 500;
export const PERIODS = ['1', '2', 'ET1', 'ET2'] as const;
export const GOAL_KINDS = ['regular', 'penalty', 'own-goal'] as const;
export const CARD_TYPES = ['yellow-card', 'red-card'] as const;

export const periodLengthMinutesSchema = createIntegerSchema(PERIOD_LENGTH_MINUTES_RANGE);
const scoreSchema = createIntegerSchema(SCORE_RANGE);

/** minute is 1-based and counts from the start of period, so 45+2′ is period "1", minute 47. */
const matchTimeSchema = v.object({
  period: v.picklist(PERIODS),
  minute: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

/** A copy of a name. playerId is null for a typed name that is not a squad player. */
const participantSchema = v.object({
  playerId: v.nullable(idSchema),
  name: playerNameSchema,
});

const eventEntries = {
  id: idSchema,
  /** For a goal, the team whose score it raises, also if it is an own goal. */
  team: teamSchema,
  /** Null if the minute is unknown, as for a goal that was added in Match Detail. */
  time: v.nullable(matchTimeSchema),
  player: v.nullable(participantSchema),
};

const matchEventSchema = v.variant('type', [
  v.object({
    ...eventEntries,
    type: v.literal('goal'),
    goalKind: v.picklist(GOAL_KINDS),
    assist: v.nullable(participantSchema),
  }),
  v.object({ ...eventEntries, type: v.picklist(CARD_TYPES) }),
]);

/** Time that a clock correction removed from the end of period. */
const clockReductionSchema = v.object({
  /** The period that was corrected. It differs from period if it had too little time. */
  mistimedPeriod: v.picklist(PERIODS),
  period: v.picklist(PERIODS),
  durationMs: durationMsSchema,
  /** How much earlier each element of lineup.substitutions became. */
  substitutionShiftsMs: v.array(durationMsSchema),
});

export const matchSchema = v.object({
  id: idSchema,
  homeName: teamNameSchema,
  awayName: teamNameSchema,
  homeScore: scoreSchema,
  awayScore: scoreSchema,
  elapsedMs: durationMsSchema,
  runningSince: v.nullable(v.number()),
  half: v.picklist(['1', '2', 'ET']),
  status: v.picklist(['live', 'paused', 'finished']),
  notes: createTextSchema(0, NOTES_MAX_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  playedAt: timestampSchema,
  halfLengthMinutes: periodLengthMinutesSchema,
  extraTimeLengthMinutes: periodLengthMinutesSchema,
  /** The selected period while half is "ET". */
  extraTimePeriod: v.picklist(['ET1', 'ET2']),
  /** elapsedMs, split by the period that was selected while it accrued. */
  periodElapsedMs: v.object({
    1: durationMsSchema,
    2: durationMsSchema,
    ET1: durationMsSchema,
    ET2: durationMsSchema,
  }),
  /** Latest first. Raising the clock reverts them. */
  clockReductions: v.optional(v.array(clockReductionSchema)),
  events: v.array(matchEventSchema),
  /** Shoot-out kicks in the order taken. They never change homeScore or awayScore. */
  shootOutKicks: v.array(v.object({ team: teamSchema, isScored: v.boolean() })),
  lineup: v.nullable(lineupSchema),
});

export type Match = v.InferOutput<typeof matchSchema>;
export type ClockReduction = v.InferOutput<typeof clockReductionSchema>;
export type MatchEvent = v.InferOutput<typeof matchEventSchema>;
export type MatchTime = v.InferOutput<typeof matchTimeSchema>;
export type Participant = v.InferOutput<typeof participantSchema>;
export type Period = (typeof PERIODS)[number];
export type Half = Match['half'];
export type MatchStatus = Match['status'];
export type Goal = Extract<MatchEvent, { type: 'goal' }>;
export type GoalKind = Goal['goalKind'];
export type CardEvent = Exclude<MatchEvent, Goal>;
export type ShootOutKick = Match['shootOutKicks'][number];
export type PeriodLengths = Pick<Match, 'halfLengthMinutes' | 'extraTimeLengthMinutes'>;
