import * as v from 'valibot';
import type { IntegerRange } from '../text/fields';
import { countCharacters } from '../text/text';

export const TEAM_NAME_MAX_LENGTH = 30;
export const PLAYER_NAME_MAX_LENGTH = 40;
export const SHIRT_NUMBER_RANGE: IntegerRange = { min: 1, max: 99 };
export const TEAMS = ['home', 'away'] as const;

export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(text => {
      const length = countCharacters(text);
      return length >= minLength && length <= maxLength;
    }, `Expected ${minLength} to ${maxLength} code points`),
  );
}

export function createIntegerSchema({ min, max }: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Ids become part of storage keys and file names, so they exclude "." and "/". */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** A UTC timestamp as Date.toISOString writes it, so that string order is time order. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check(text => !Number.isNaN(Date.parse(text)), 'Expected an existing date'),
);

export const durationMsSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const teamSchema = v.picklist(TEAMS);
export const teamNameSchema = createTextSchema(1, TEAM_NAME_MAX_LENGTH);
export const playerNameSchema = createTextSchema(1, PLAYER_NAME_MAX_LENGTH);
export const shirtNumberSchema = createIntegerSchema(SHIRT_NUMBER_RANGE);

export type Team = v.InferOutput<typeof teamSchema>;
