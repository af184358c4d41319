import { countCharacters, normalizeText } from './text';

/** The outcome of parsing a form field. error is the message that the user sees. */
export type FieldResult<Value> = { value: Value; error: null } | { value: null; error: string };

export interface IntegerRange {
  min: number;
  max: number;
}

/** Parses text that may be empty. */
export function parseOptionalText(input: string, maxLength: number): FieldResult<string> {
  if (countCharacters(input) > maxLength) {
    return { value: null, error: `Use ${maxLength} characters or fewer` };
  }
  return { value: normalizeText(input), error: null };
}

/** Parses a required single-line name. Pasted line breaks and tabs become one space. */
export function parseName(input: string, maxLength: number): FieldResult<string> {
  if (normalizeText(input) === '') {
    return { value: null, error: 'Enter a name' };
  }
  return parseOptionalText(input.replace(/[\t\r\n]+/g, ' '), maxLength);
}

/** Digit zero of the Arabic-Indic, Persian, Devanagari, Bengali and full-width number pads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

export function convertToAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Parses a required whole number. Leading zeros and surrounding white space are accepted. */
export function parseInteger(input: string, { min, max }: IntegerRange): FieldResult<number> {
  const digits = convertToAsciiDigits(input.trim());
  const value = Number(digits);
  if (!/^\d+$/.test(digits) || value < min || value > max) {
    return { value: null, error: `Use a number from ${min} to ${max}` };
  }
  return { value, error: null };
}

/** Parses a whole number that may be empty; the value of an empty input is null. */
export function parseOptionalInteger(
  input: string,
  range: IntegerRange,
): FieldResult<number | null> {
  return input.trim() === '' ? { value: null, error: null } : parseInteger(input, range);
}
