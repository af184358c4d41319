import type { Settings } from '../settings/schema';
import type { Team } from '../shared/schema';
import { formatTimestamp } from '../shared/timestamp';
import type { Match } from './schema';

type MatchDefaults = Pick<
  Settings,
  'defaultHomeName' | 'defaultAwayName' | 'halfLengthMinutes' | 'extraTimeLengthMinutes'
>;

/**
 * Returns a paused 0–0 match in the first half. The other functions of this directory leave
 * updatedAt unchanged; the store sets it when it saves the match.
 */
export function createMatch(id: string, defaults: MatchDefaults, nowMs: number): Match {
  const timestamp = formatTimestamp(nowMs);
  return {
    id,
    homeName: defaults.defaultHomeName,
    awayName: defaults.defaultAwayName,
    homeScore: 0,
    awayScore: 0,
    elapsedMs: 0,
    runningSince: null,
    half: '1',
    status: 'paused',
    notes: '',
    createdAt: timestamp,
    updatedAt: timestamp,
    playedAt: timestamp,
    halfLengthMinutes: defaults.halfLengthMinutes,
    extraTimeLengthMinutes: defaults.extraTimeLengthMinutes,
    extraTimePeriod: 'ET1',
    periodElapsedMs: { 1: 0, 2: 0, ET1: 0, ET2: 0 },
    events: [],
    shootOutKicks: [],
    lineup: null,
  };
}

export function isUnfinished(match: Pick<Match, 'status'>): boolean {
  return match.status !== 'finished';
}

export function hasClockRun({ status, elapsedMs }: Match): boolean {
  return status === 'live' || elapsedMs > 0;
}

/** Returns false for a match that was only prepared: it has no time, goals or cards. */
export function hasKickedOff(match: Match): boolean {
  const { status, elapsedMs, homeScore, awayScore, events } = match;
  return status !== 'paused' || elapsedMs > 0 || homeScore + awayScore > 0 || events.length > 0;
}

export function getOpposingTeam(team: Team): Team {
  return team === 'home' ? 'away' : 'home';
}

export function getTeamName(match: Pick<Match, 'homeName' | 'awayName'>, team: Team): string {
  return team === 'home' ? match.homeName : match.awayName;
}

/** name must be a value that parseName returned. */
export function setTeamName(match: Match, team: Team, name: string): Match {
  if (name === getTeamName(match, team)) {
    return match;
  }
  return team === 'home' ? { ...match, homeName: name } : { ...match, awayName: name };
}

export function getScore(match: Pick<Match, 'homeScore' | 'awayScore'>, team: Team): number {
  return team === 'home' ? match.homeScore : match.awayScore;
}
