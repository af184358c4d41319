import * as v from 'valibot';
import type { RecordSchema } from './recordTypes';

/** The version of every stored record. Raising it requires a migration in decodeRecord. */
export const FORMAT_VERSION = 1;

type DecodeResult<Value> =
  { status: 'valid'; value: Value } | { status: 'unreadable' } | { status: 'newer-format' };

const versionedJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);

export function encodeRecord(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}

export function decodeRecord<Value>(
  schema: RecordSchema<Value>,
  text: string,
): DecodeResult<Value> {
  const json = v.safeParse(versionedJsonSchema, text);
  if (!json.success) {
    return { status: 'unreadable' };
  }
  if (json.output.formatVersion > FORMAT_VERSION) {
    return { status: 'newer-format' };
  }
  const record = v.safeParse(schema, json.output, { abortEarly: true });
  return record.success ? { status: 'valid', value: record.output } : { status: 'unreadable' };
}
