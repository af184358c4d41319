import type { IconName } from '../../../design-system';
import { formatMatchTitle } from '../../../domain/match/result';
import { MAX_PLAYER_COUNT } from '../../../domain/squad/schema';
import { formatCount } from '../../../domain/text/text';
import type { Backup, RestorePlan, SkippedRecord } from '../../../state/backupActions';

const MAX_LISTED_NAME_COUNT = 3;

interface ChangeDescription {
  icon: IconName;
  label: string;
  description: string;
}

function describeCounts(addedCount: number, updatedCount: number, totalCount: number): string {
  const counts = [
    { count: addedCount, label: 'new' },
    { count: updatedCount, label: 'updated' },
    { count: totalCount - addedCount - updatedCount, label: 'already here' },
  ];
  return counts
    .filter(({ count }) => count > 0)
    .map(({ count, label }) => `${count} ${label}`)
    .join(' · ');
}

function describeSquad({ squad }: Backup, plan: RestorePlan): string {
  if (!squad || !plan.players) {
    return '';
  }
  const { addedCount, updatedCount, omittedPlayers } = plan.players;
  return describeCounts(addedCount, updatedCount, squad.players.length - omittedPlayers.length);
}

function describeSettings(backup: Backup, plan: RestorePlan): string {
  if (!backup.settings) {
    return '';
  }
  return plan.settings ? 'Updated' : 'No change';
}

/** Returns what plan does with each kind of record that backup holds. */
export function describeChanges(backup: Backup, plan: RestorePlan): ChangeDescription[] {
  const { tactics, matches, squad, players } = plan;
  const newTeamName = squad && players?.isTeamNameChanged ? squad.teamName : '';
  const changes: ChangeDescription[] = [
    {
      icon: 'formation',
      label: 'Tactics',
      description: describeCounts(tactics.addedCount, tactics.updatedCount, backup.tactics.length),
    },
    {
      icon: 'timer',
      label: 'Matches',
      description: describeCounts(matches.addedCount, matches.updatedCount, backup.matches.length),
    },
    { icon: 'squad', label: 'Squad', description: describeSquad(backup, plan) },
    { icon: 'rename', label: 'Team name', description: newTeamName },
    { icon: 'settings', label: 'Settings', description: describeSettings(backup, plan) },
    { icon: 'edit', label: 'Unsaved board', description: plan.draft ? 'From the file' : '' },
  ];
  return changes.filter(({ description }) => description !== '');
}

function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
}

const UNNAMED_RECORD_LABELS: Record<SkippedRecord['kind'], string> = {
  tactic: 'a tactic',
  match: 'a match',
  settings: 'the settings',
  squad: 'the squad',
  draft: 'the unsaved board',
};

function getSkippedNames(records: SkippedRecord[], reason: SkippedRecord['reason']): string[] {
  return records
    .filter(record => record.reason === reason)
    .map(({ kind, name }) => (name === null ? UNNAMED_RECORD_LABELS[kind] : `“${name}”`));
}

function describeNames(names: string[], singular: string, plural: string): string[] {
  return names.length === 0
    ? []
    : [`${formatCount(names.length, singular, plural)}: ${formatNames(names)}.`];
}

/** Returns one message for each way in which the result differs from the file. */
export function describeWarnings(plan: RestorePlan, skippedRecords: SkippedRecord[]): string[] {
  const { players, supersededMatch } = plan;
  const warnings = [
    ...describeNames(
      getSkippedNames(skippedRecords, 'invalid'),
      'item is damaged and left out',
      'items are damaged and left out',
    ),
    ...describeNames(
      getSkippedNames(skippedRecords, 'too-large'),
      'item is over 1 MB and left out',
      'items are over 1 MB and left out',
    ),
    ...describeNames(
      players?.omittedPlayers.map(({ name }) => name) ?? [],
      `player does not fit in a squad of ${MAX_PLAYER_COUNT}`,
      `players do not fit in a squad of ${MAX_PLAYER_COUNT}`,
    ),
    ...describeNames(
      players?.unnumberedPlayers.map(({ name }) => name) ?? [],
      'player’s number is already taken, so it is left blank',
      'players’ numbers are already taken, so they are left blank',
    ),
  ];
  if (supersededMatch) {
    const title = formatMatchTitle(supersededMatch);
    warnings.push(`${title} is restored as finished, as you have another match in progress.`);
  }
  return warnings;
}
