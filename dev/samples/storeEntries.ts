import { isUnfinished } from '../../src/domain/match/match';
import type { Match } from '../../src/domain/match/schema';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings/schema';
import type { Squad } from '../../src/domain/squad/schema';
import type { Draft, Tactic } from '../../src/domain/tactic/schema';
import { encodeRecord } from '../../src/persistence/recordCodec';
import {
  DRAFT_RECORD,
  getRecordKey,
  MATCH_RECORDS,
  SETTINGS_RECORD,
  SQUAD_RECORD,
  TACTIC_RECORDS,
  UNFINISHED_MATCH_RECORD,
} from '../../src/persistence/recordTypes';

export interface RecordSet {
  tactics?: Tactic[];
  matches?: Match[];
  settings?: Partial<Settings>;
  squad?: Squad;
  draft?: Draft;
}

/** Returns the Store entries of a device that holds records. */
export function createStoreEntries({
  tactics = [],
  matches = [],
  settings,
  squad,
  draft,
}: RecordSet): Record<string, string> {
  const unfinishedMatch = matches.find(isUnfinished);
  const records: [string, object | undefined][] = [
    ...tactics.map((tactic): [string, object] => [getRecordKey(TACTIC_RECORDS, tactic.id), tactic]),
    ...matches.map((match): [string, object] => [getRecordKey(MATCH_RECORDS, match.id), match]),
    [UNFINISHED_MATCH_RECORD.key, unfinishedMatch && { matchId: unfinishedMatch.id }],
    [SETTINGS_RECORD.key, settings && { ...DEFAULT_SETTINGS, ...settings }],
    [SQUAD_RECORD.key, squad],
    [DRAFT_RECORD.key, draft],
  ];
  return Object.fromEntries(
    records.flatMap(([key, record]) => (record ? [[key, encodeRecord(record)]] : [])),
  );
}
