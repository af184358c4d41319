import { TEAMS, type Team } from '../shared/schema';
import { getGoals } from './events';
import { getScore } from './match';
import type { Match } from './schema';
import { getShootOutScore } from './shootOut';

export type Score = Record<Team, number>;

export function getMatchScore(match: Pick<Match, 'homeScore' | 'awayScore'>): Score {
  return { home: match.homeScore, away: match.awayScore };
}

/** Returns for example "2–1". */
export function formatScore({ home, away }: Score): string {
  return `${home}–${away}`;
}

/** Returns for example "Lions 2–1 Tigers". */
export function formatMatchTitle(match: Match): string {
  return `${match.homeName} ${formatScore(getMatchScore(match))} ${match.awayName}`;
}

/** Returns null if match did not reach the second half or the time of any goal is unknown. */
export function getHalfTimeScore(match: Match): Score | null {
  const hasReachedSecondHalf =
    match.half !== '1' || match.events.some(({ time }) => time !== null && time.period !== '1');
  const isEveryGoalTimed = TEAMS.every(
    team => getGoals(match, team).filter(goal => goal.time).length === getScore(match, team),
  );
  if (!hasReachedSecondHalf || !isEveryGoalTimed) {
    return null;
  }
  const countFirstHalfGoals = (team: Team): number =>
    getGoals(match, team).filter(goal => goal.time?.period === '1').length;
  return { home: countFirstHalfGoals('home'), away: countFirstHalfGoals('away') };
}

/** Returns for example "4–2 on penalties", or null without a shoot-out. */
export function formatShootOutResult(match: Match): string | null {
  const score = getShootOutScore(match);
  return score && `${formatScore(score)} on penalties`;
}

function hasEndedInExtraTime(match: Match): boolean {
  return match.status === 'finished' && match.half === 'ET';
}

/**
 * Returns the words that follow the score, or null if there are none: "half-time 3–0",
 * "3–4 on penalties, half-time 1–0" or "after extra time, 4–2 on penalties".
 */
export function formatResultNote(match: Match): string | null {
  const halfTimeScore = getHalfTimeScore(match);
  const shootOutResult = formatShootOutResult(match);
  const notes = hasEndedInExtraTime(match)
    ? ['after extra time', shootOutResult]
    : [shootOutResult, halfTimeScore && `half-time ${formatScore(halfTimeScore)}`];
  return notes.filter(note => note !== null).join(', ') || null;
}

/** Returns for example "6–2, half-time 3–0" or "1–1 after extra time, 4–2 on penalties". */
export function formatResult(match: Match): string {
  const score = formatScore(getMatchScore(match));
  const note = formatResultNote(match);
  const separator = hasEndedInExtraTime(match) ? ' ' : ', ';
  return note === null ? score : `${score}${separator}${note}`;
}
