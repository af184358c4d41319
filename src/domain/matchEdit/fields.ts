import { CLOCK_MINUTES_RANGE, CLOCK_SECONDS_RANGE } from '../match/clock';
import { NOTES_MAX_LENGTH, SCORE_RANGE } from '../match/schema';
import { TEAM_NAME_MAX_LENGTH } from '../shared/schema';
import {
  parseInteger,
  parseName,
  parseOptionalText,
  type FieldResult,
  type IntegerRange,
} from '../text/fields';

const YEAR_RANGE: IntegerRange = { min: 1900, max: 2100 };

interface FieldValues {
  homeName: string;
  awayName: string;
  homeScore: number;
  awayScore: number;
  minutes: number;
  seconds: number;
  playedAt: string;
  notes: string;
}

export type FieldName = keyof FieldValues;

/** The raw input of each edited field. A field that was not edited has no entry. */
export type FieldInputs = Partial<Record<FieldName, string>>;

export interface ParsedFields {
  values: Partial<FieldValues>;
  errors: Partial<Record<FieldName, string>>;
}

function parsePlayedAt(timestamp: string): FieldResult<string> {
  const year = new Date(timestamp).getFullYear();
  return year >= YEAR_RANGE.min && year <= YEAR_RANGE.max
    ? { value: timestamp, error: null }
    : { value: null, error: `Choose a year from ${YEAR_RANGE.min} to ${YEAR_RANGE.max}` };
}

const FIELD_PARSERS: { [Name in FieldName]: (input: string) => FieldResult<FieldValues[Name]> } = {
  homeName: input => parseName(input, TEAM_NAME_MAX_LENGTH),
  awayName: input => parseName(input, TEAM_NAME_MAX_LENGTH),
  homeScore: input => parseInteger(input, SCORE_RANGE),
  awayScore: input => parseInteger(input, SCORE_RANGE),
  minutes: input => parseInteger(input, CLOCK_MINUTES_RANGE),
  seconds: input => parseInteger(input, CLOCK_SECONDS_RANGE),
  playedAt: parsePlayedAt,
  notes: input => parseOptionalText(input, NOTES_MAX_LENGTH),
};

const FIELD_NAMES = Object.keys(FIELD_PARSERS) as FieldName[];

/** Returns a value for each valid entry of inputs and an error message for each invalid one. */
export function parseFields(inputs: FieldInputs): ParsedFields {
  const parsedFields: ParsedFields = { values: {}, errors: {} };

  function parseField<Name extends FieldName>(name: Name): void {
    const input = inputs[name];
    if (input === undefined) {
      return;
    }
    const result = FIELD_PARSERS[name](input);
    if (result.error === null) {
      parsedFields.values[name] = result.value;
    } else {
      parsedFields.errors[name] = result.error;
    }
  }

  FIELD_NAMES.forEach(parseField);
  return parsedFields;
}
