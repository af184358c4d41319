import * as v from 'valibot';
import { clampBoard } from '../domain/board/clampBoard';
import { matchSchema, type Match } from '../domain/match/schema';
import { settingsSchema, type Settings } from '../domain/settings/schema';
import { idSchema } from '../domain/shared/schema';
import { squadSchema, type Squad } from '../domain/squad/schema';
import { draftSchema, tacticSchema, type Draft, type Tactic } from '../domain/tactic/schema';

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

/** A record that exists at most once, under key. */
export interface SingleRecordType<Value> {
  key: string;
  schema: RecordSchema<Value>;
}

/** Records that are each stored under keyPrefix followed by their id. */
export interface CollectionRecordType<Value extends { id: string }> {
  keyPrefix: string;
  schema: RecordSchema<Value>;
}

export const TACTIC_RECORDS: CollectionRecordType<Tactic> = {
  keyPrefix: 'tactic:',
  schema: v.pipe(
    tacticSchema,
    v.transform(tactic => clampBoard(tactic)),
  ),
};

export const MATCH_RECORDS: CollectionRecordType<Match> = {
  keyPrefix: 'match:',
  schema: matchSchema,
};

export const SETTINGS_RECORD: SingleRecordType<Settings> = {
  key: 'settings',
  schema: settingsSchema,
};

export const SQUAD_RECORD: SingleRecordType<Squad> = { key: 'squad', schema: squadSchema };

export const DRAFT_RECORD: SingleRecordType<Draft> = {
  key: 'draft',
  schema: v.pipe(
    draftSchema,
    v.transform(draft => ({ ...draft, board: clampBoard(draft.board) })),
  ),
};

/** An index entry that lets launch find the unfinished match without reading every match. */
export const UNFINISHED_MATCH_RECORD: SingleRecordType<{ matchId: string | null }> = {
  key: 'unfinished-match',
  schema: v.object({ matchId: v.nullable(idSchema) }),
};

export function getRecordKey({ keyPrefix }: { keyPrefix: string }, id: string): string {
  return keyPrefix + id;
}
