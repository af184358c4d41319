import { isUnfinished } from '../../domain/match/match';
import type { Match } from '../../domain/match/schema';
import type { Settings } from '../../domain/settings/schema';
import type { Squad } from '../../domain/squad/schema';
import { listTeamNames } from '../../domain/squad/teamNames';
import type { Draft, Tactic } from '../../domain/tactic/schema';
import { remapPlayerIds } from './remapPlayerIds';
import type { Backup } from './format';
import { mergeSettings } from './mergeSettings';
import { mergeSquad, type SquadMerge } from './mergeSquad';

export interface DeviceRecords {
  settings: Settings;
  squad: Squad;
  draft: Draft | null;
  tacticsById: ReadonlyMap<string, Tactic>;
  matchesById: ReadonlyMap<string, Match>;
}

interface CollectionMerge<Value> {
  /** The added and the updated records. */
  records: Value[];
  addedCount: number;
  updatedCount: number;
}

/** What restoring a backup writes. A null part leaves the device's record as it is. */
export interface RestorePlan {
  tactics: CollectionMerge<Tactic>;
  matches: CollectionMerge<Match>;
  settings: Settings | null;
  squad: Squad | null;
  draft: Draft | null;
  /** Null if the backup has no squad. */
  players: Omit<SquadMerge, 'squad'> | null;
  /** An unfinished match of the backup that is restored as finished, since the device has one. */
  supersededMatch: Match | null;
}

function isNewer(record: { updatedAt: string }, other: { updatedAt: string } | undefined): boolean {
  return other === undefined || record.updatedAt > other.updatedAt;
}

function mergeCollection<Value extends { id: string; updatedAt: string }>(
  deviceRecordsById: ReadonlyMap<string, Value>,
  backupRecords: Value[],
): CollectionMerge<Value> {
  const newerRecordsById = new Map<string, Value>();
  for (const record of backupRecords) {
    if (isNewer(record, newerRecordsById.get(record.id) ?? deviceRecordsById.get(record.id))) {
      newerRecordsById.set(record.id, record);
    }
  }
  const records = Array.from(newerRecordsById.values());
  const updatedCount = records.filter(({ id }) => deviceRecordsById.has(id)).length;
  return { records, addedCount: records.length - updatedCount, updatedCount };
}

/** A draft never replaces the device's, and never reopens a tactic that was saved after it. */
function selectDraft(device: DeviceRecords, { draft, createdAt }: Backup): Draft | null {
  if (draft === null || device.draft !== null) {
    return null;
  }
  const savedTactic = draft.tacticId === null ? undefined : device.tacticsById.get(draft.tacticId);
  return savedTactic && savedTactic.updatedAt > createdAt ? null : draft;
}

function findSupersededMatch(device: DeviceRecords, restoredMatches: Match[]): Match | null {
  const deviceMatch = Array.from(device.matchesById.values()).find(isUnfinished);
  if (!deviceMatch || restoredMatches.some(({ id }) => id === deviceMatch.id)) {
    return null;
  }
  return restoredMatches.find(isUnfinished) ?? null;
}

function planSquad(
  deviceSquad: Squad,
  backupSquad: Squad | null,
): Pick<RestorePlan, 'squad' | 'players'> {
  if (backupSquad === null) {
    return { squad: null, players: null };
  }
  const { squad, ...players } = mergeSquad(deviceSquad, backupSquad);
  const hasNewTeamName = listTeamNames(squad).length > listTeamNames(deviceSquad).length;
  const isChanged =
    players.addedCount + players.updatedCount > 0 || players.isTeamNameChanged || hasNewTeamName;
  return { squad: isChanged ? squad : null, players };
}

/** Merges by id. The record with the later updatedAt wins, and a tie keeps the device's. */
export function planRestore(device: DeviceRecords, fileContent: Backup): RestorePlan {
  const backup = remapPlayerIds(fileContent, device.squad.players);
  const matches = mergeCollection(device.matchesById, backup.matches);
  return {
    tactics: mergeCollection(device.tacticsById, backup.tactics),
    matches,
    settings: backup.settings && mergeSettings(device.settings, backup.settings),
    ...planSquad(device.squad, backup.squad),
    draft: selectDraft(device, backup),
    supersededMatch: findSupersededMatch(device, matches.records),
  };
}

export function hasChanges({ tactics, matches, settings, squad, draft }: RestorePlan): boolean {
  const recordCount = tactics.records.length + matches.records.length;
  return recordCount > 0 || [settings, squad, draft].some(record => record !== null);
}
