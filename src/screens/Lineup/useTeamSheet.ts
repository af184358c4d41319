import { useState } from 'react';
import {
  createTeamSheet,
  findPreviousStarterIds,
  type Attendance,
  type TeamSheetEntry,
} from '../../domain/lineup/teamSheet';
import type { Match } from '../../domain/match/schema';
import type { Team } from '../../domain/shared/schema';
import { findSquadTeam } from '../../domain/squad/findSquadTeam';
import type { Squad } from '../../domain/squad/schema';
import { useMatchStore } from '../../state/hooks';

interface TeamSheet {
  /** Null until the user chooses a side, unless a team name matches. */
  team: Team | null;
  entries: TeamSheetEntry[];
  hasChanges: boolean;
  /** True if no one starts yet and an earlier match has starters who are here. */
  canRepeatStarters: boolean;
  setTeam(team: Team): void;
  setAttendance(playerId: string, attendance: Attendance): void;
  repeatStarters(): void;
}

/** The unsaved state of the line-up form. Choices overlay the squad, so squad edits show at once. */
export function useTeamSheet(match: Match, squad: Squad): TeamSheet {
  const matchesById = useMatchStore(state => state.matchesById);
  const savedTeam = findSquadTeam(match, squad);
  const [team, setTeam] = useState(savedTeam);
  const [attendanceById, setAttendanceById] = useState<Record<string, Attendance>>({});
  const savedEntries = createTeamSheet(squad.players, match.lineup);
  const entries = savedEntries.map(({ player, attendance }) => ({
    player,
    attendance: attendanceById[player.id] ?? attendance,
  }));
  const hasStarters = entries.some(({ attendance }) => attendance === 'starter');
  const repeatableIds = (
    hasStarters ? [] : findPreviousStarterIds([...matchesById.values()])
  ).filter(id =>
    entries.some(({ player, attendance }) => player.id === id && attendance === 'bench'),
  );

  function setAttendance(playerId: string, attendance: Attendance): void {
    setAttendanceById(current => ({ ...current, [playerId]: attendance }));
  }

  return {
    team,
    entries,
    hasChanges:
      team !== savedTeam ||
      entries.some(({ attendance }, index) => attendance !== savedEntries[index]?.attendance),
    canRepeatStarters: repeatableIds.length > 0,
    setTeam,
    setAttendance,
    repeatStarters: () => repeatableIds.forEach(playerId => setAttendance(playerId, 'starter')),
  };
}
