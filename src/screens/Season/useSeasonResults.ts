import { useMemo } from 'react';
import { getSeasonResults, type SquadResult } from '../../domain/season/results';
import { useMatchStore, useSettingsStore, useSquadStore } from '../../state/hooks';

/** Returns the squad's results since the start of the season, oldest first. */
export function useSeasonResults(): SquadResult[] {
  const matchesById = useMatchStore(state => state.matchesById);
  const { teamName, formerTeamNames } = useSquadStore(state => state.record);
  const startsAt = useSettingsStore(state => state.record.seasonStartsAt);
  return useMemo(
    () => getSeasonResults([...matchesById.values()], { teamName, formerTeamNames }, startsAt),
    [matchesById, teamName, formerTeamNames, startsAt],
  );
}
