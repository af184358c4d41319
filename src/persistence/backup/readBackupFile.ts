import * as v from 'valibot';
import { pauseMatch } from '../../domain/match/clock';
import { teamNameSchema } from '../../domain/shared/schema';
import { tacticSchema } from '../../domain/tactic/schema';
import { countMaxUtf8Bytes } from '../../domain/text/countMaxUtf8Bytes';
import { normalizeText } from '../../domain/text/text';
import type { PickedDocument } from '../../services/types';
import { encodeRecord } from '../recordCodec';
import {
  DRAFT_RECORD,
  MATCH_RECORDS,
  SETTINGS_RECORD,
  SQUAD_RECORD,
  TACTIC_RECORDS,
  type RecordSchema,
} from '../recordTypes';
import { createBatchRunner, type TaskOptions } from './batchRunner';
import { BackupError, MAX_BACKUP_BYTE_COUNT, MAX_RECORD_BYTE_COUNT, type Backup } from './format';
import { parseEnvelope } from './parseEnvelope';

type RecordKind = 'tactic' | 'match' | 'settings' | 'squad' | 'draft';

/** A record of a backup file that cannot be restored. */
export interface SkippedRecord {
  kind: RecordKind;
  /** The name of a tactic or the team names of a match, if they are valid. */
  name: string | null;
  reason: 'invalid' | 'too-large';
}

export interface ParsedBackup {
  backup: Backup;
  skippedRecords: SkippedRecord[];
}

/** A thumbnailUri from a file could name any file of this device, so it is never kept. */
const importedTacticSchema = v.pipe(
  v.looseObject({}),
  v.transform((tactic): unknown => ({ ...tactic, thumbnailUri: null })),
  TACTIC_RECORDS.schema,
);

function findRecordName(json: unknown): string | null {
  if (v.is(v.pick(tacticSchema, ['name']), json)) {
    return normalizeText(json.name);
  }
  if (v.is(v.object({ homeName: teamNameSchema, awayName: teamNameSchema }), json)) {
    return `${normalizeText(json.homeName)} v ${normalizeText(json.awayName)}`;
  }
  return null;
}

function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      'file-too-large',
      `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`,
    );
  }
}

async function readDocumentText(document: PickedDocument): Promise<string> {
  assertFileSize(document.sizeBytes ?? 0);
  const text = await document.readText().catch(error => {
    throw new BackupError('read-failed', `readText failed for "${document.name}": ${error}`);
  });
  // Covers a document without sizeBytes: each code unit took at least 1 byte.
  assertFileSize(text.length);
  return text;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Validates each record of document on its own. A live match is paused at the time of the backup,
 * so that its clock gains no time while it is in the file. Rejects with a BackupError.
 */
export async function readBackupFile(
  document: PickedDocument,
  options: TaskOptions = {},
): Promise<ParsedBackup> {
  const envelope = parseEnvelope(await readDocumentText(document));
  const runBatches = createBatchRunner(envelope.tactics.length + envelope.matches.length, options);
  const skippedRecords: SkippedRecord[] = [];

  function parseRecord<Value extends object>(
    kind: RecordKind,
    schema: RecordSchema<Value>,
    json: unknown,
  ): Value | null {
    const { success, output } = v.safeParse(schema, json, { abortEarly: true });
    if (success && countMaxUtf8Bytes(encodeRecord(output)) <= MAX_RECORD_BYTE_COUNT) {
      return output;
    }
    const reason = success ? 'too-large' : 'invalid';
    skippedRecords.push({ kind, name: findRecordName(json), reason });
    return null;
  }

  function parseOptionalRecord<Value extends object>(
    kind: 'settings' | 'squad' | 'draft',
    schema: RecordSchema<Value>,
  ): Value | null {
    return envelope[kind] === null ? null : parseRecord(kind, schema, envelope[kind]);
  }

  async function parseCollection<Value extends object>(
    kind: RecordKind,
    schema: RecordSchema<Value>,
    elements: unknown[],
  ): Promise<Value[]> {
    const records: Value[] = [];
    await runBatches(elements, async batch => {
      await yieldToEventLoop();
      records.push(...batch.flatMap(json => parseRecord(kind, schema, json) ?? []));
    });
    return records;
  }

  const tactics = await parseCollection('tactic', importedTacticSchema, envelope.tactics);
  const matches = await parseCollection('match', MATCH_RECORDS.schema, envelope.matches);
  const backup: Backup = {
    createdAt: envelope.createdAt,
    settings: parseOptionalRecord('settings', SETTINGS_RECORD.schema),
    squad: parseOptionalRecord('squad', SQUAD_RECORD.schema),
    draft: parseOptionalRecord('draft', DRAFT_RECORD.schema),
    tactics,
    matches: matches.map(match => pauseMatch(match, Date.parse(envelope.createdAt))),
  };
  return { backup, skippedRecords };
}
