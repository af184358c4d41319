import * as v from 'valibot';
import type { Match } from '../domain/match/schema';
import type { Settings } from '../domain/settings/schema';
import type { Squad } from '../domain/squad/schema';
import type { Draft, Tactic } from '../domain/tactic/schema';
import type { Store } from '../services/types';
import { decodeRecord } from './recordCodec';
import {
  DRAFT_RECORD,
  getRecordKey,
  MATCH_RECORDS,
  SETTINGS_RECORD,
  SQUAD_RECORD,
  TACTIC_RECORDS,
  UNFINISHED_MATCH_RECORD,
  type CollectionRecordType,
  type RecordSchema,
  type SingleRecordType,
} from './recordTypes';
import { isBackupKey, type RejectedRecord } from './rejectedRecords';

/** Small enough that decoding one batch without a JIT compiler does not delay a touch. */
const READ_BATCH_SIZE = 20;

/** What Home needs. Its size does not depend on the size of the history. */
export interface LaunchRecords {
  settings: Settings | null;
  squad: Squad | null;
  draft: Draft | null;
  /** The match that UNFINISHED_MATCH_RECORD refers to. */
  indexedMatch: Match | null;
  /** The keys that loadHistoryRecords has yet to read. */
  historyKeys: string[];
  storedKeys: string[];
  rejectedRecords: RejectedRecord[];
}

interface HistoryRecords {
  tactics: Tactic[];
  matches: Match[];
  rejectedRecords: RejectedRecord[];
}

interface RecordReader {
  readSingle<Value>(type: SingleRecordType<Value>): Promise<Value | null>;
  /** Reads those of keys that belong to type. */
  readCollection<Value extends { id: string }>(
    type: CollectionRecordType<Value>,
    keys: string[],
  ): Promise<Value[]>;
  /** The records that the calls so far have left out. */
  rejectedRecords: RejectedRecord[];
}

function createRecordReader(store: Store): RecordReader {
  const rejectedRecords: RejectedRecord[] = [];

  async function readValues<Value>(
    keys: string[],
    getSchema: (key: string) => RecordSchema<Value>,
  ): Promise<Value[]> {
    const values: Value[] = [];
    for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
      const texts = await store.get(keys.slice(startIndex, startIndex + READ_BATCH_SIZE));
      for (const [key, text] of Object.entries(texts)) {
        if (text === null) {
          continue;
        }
        const result = decodeRecord(getSchema(key), text);
        if (result.status === 'valid') {
          values.push(result.value);
        } else {
          rejectedRecords.push({ key, text, reason: result.status });
        }
      }
    }
    return values;
  }

  return {
    rejectedRecords,
    readSingle: async ({ key, schema }) => (await readValues([key], () => schema))[0] ?? null,
    readCollection: (type, keys) =>
      readValues(
        keys.filter(key => key.startsWith(type.keyPrefix)),
        key =>
          v.pipe(
            type.schema,
            v.check(({ id }) => getRecordKey(type, id) === key),
          ),
      ),
  };
}

/** Rejects if the Store cannot be read. Writes nothing. */
export async function loadLaunchRecords(store: Store): Promise<LaunchRecords> {
  const reader = createRecordReader(store);
  const [storedKeys, settings, squad, draft, index] = await Promise.all([
    store.listKeys(),
    reader.readSingle(SETTINGS_RECORD),
    reader.readSingle(SQUAD_RECORD),
    reader.readSingle(DRAFT_RECORD),
    reader.readSingle(UNFINISHED_MATCH_RECORD),
  ]);
  const indexedKeys = index?.matchId ? [getRecordKey(MATCH_RECORDS, index.matchId)] : [];
  const [indexedMatch = null] = await reader.readCollection(MATCH_RECORDS, indexedKeys);
  const historyKeys = storedKeys.filter(key => !isBackupKey(key) && !indexedKeys.includes(key));
  return {
    settings,
    squad,
    draft,
    indexedMatch,
    historyKeys,
    storedKeys,
    rejectedRecords: reader.rejectedRecords,
  };
}

/** Rejects if the Store cannot be read. Writes nothing. */
export async function loadHistoryRecords(
  store: Store,
  historyKeys: string[],
): Promise<HistoryRecords> {
  const reader = createRecordReader(store);
  const matches = await reader.readCollection(MATCH_RECORDS, historyKeys);
  const tactics = await reader.readCollection(TACTIC_RECORDS, historyKeys);
  return { tactics, matches, rejectedRecords: reader.rejectedRecords };
}
