import * as v from 'valibot';
import { timestampSchema } from '../../domain/shared/schema';
import { FORMAT_VERSION } from '../recordCodec';
import { BACKUP_APP_ID, BackupError } from './format';

/** How every backup file starts, apart from white space. */
const SIGNATURE = `{"app":"${BACKUP_APP_ID}"`;
const SIGNATURE_SEARCH_LENGTH = 256;

const identitySchema = v.object({ app: v.literal(BACKUP_APP_ID) });
const newerFormatSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});
const envelopeSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  settings: v.nullish(v.unknown(), null),
  squad: v.nullish(v.unknown(), null),
  draft: v.nullish(v.unknown(), null),
  tactics: v.array(v.unknown()),
  matches: v.array(v.unknown()),
});

/** A backup file whose records are not validated yet. */
type Envelope = v.InferOutput<typeof envelopeSchema>;

/** Returns the cause for which text, which is not empty, is not valid JSON. */
function createSyntaxError(text: string): BackupError {
  const prefix = text.slice(0, SIGNATURE_SEARCH_LENGTH).replace(/\s/g, '');
  if (prefix.startsWith(SIGNATURE) || SIGNATURE.startsWith(prefix)) {
    return new BackupError('malformed-file', 'text has the signature but is not valid JSON');
  }
  // UTF-16 that is decoded as UTF-8 has a NUL beside each ASCII character.
  if (prefix.includes('\0') && prefix.replaceAll('\0', '').includes(SIGNATURE)) {
    return new BackupError('unsupported-encoding', 'text was encoded as UTF-16, expected UTF-8');
  }
  return new BackupError('foreign-file', 'text is not JSON');
}

/** Throws a BackupError unless fileText is a backup of a supported format version. */
export function parseEnvelope(fileText: string): Envelope {
  // trim also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new BackupError('empty-file', 'fileText is empty');
  }
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) {
    throw createSyntaxError(text);
  }
  if (!v.is(identitySchema, json.output)) {
    throw new BackupError('foreign-file', `app is not "${BACKUP_APP_ID}"`);
  }
  if (v.is(newerFormatSchema, json.output)) {
    throw new BackupError('newer-format', `formatVersion exceeds ${FORMAT_VERSION}`);
  }
  const envelope = v.safeParse(envelopeSchema, json.output, { abortEarly: true });
  if (!envelope.success) {
    throw new BackupError('malformed-file', v.summarize(envelope.issues));
  }
  return envelope.output;
}
