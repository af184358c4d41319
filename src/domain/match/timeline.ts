import type { Team } from '../shared/schema';
import { createSearchKey } from '../text/text';
import { getGoals, isGoal } from './events';
import { hasClockRun } from './match';
import { compareMatchTimes, formatMatchTime } from './matchTime';
import type { Score } from './result';
import type { Goal, GoalKind, Match, MatchEvent, PeriodLengths } from './schema';

export interface TimelineEntry {
  event: MatchEvent;
  /** The running score after event. */
  score: Score;
}

const NO_SCORER_KEY = '';
const GOAL_KIND_SUFFIXES: Record<GoalKind, string> = {
  regular: '',
  penalty: '(pen)',
  'own-goal': '(og)',
};

/** Returns a copy in match order. Events of the same minute keep their recorded order. */
export function sortEvents<Event extends MatchEvent>(events: Event[]): Event[] {
  return [...events].sort((first, second) => compareMatchTimes(first.time, second.time));
}

/** Returns every event with its running score, newest first. */
export function getTimeline(match: Pick<Match, 'events'>): TimelineEntry[] {
  const score: Score = { home: 0, away: 0 };
  const entries: TimelineEntry[] = [];
  for (const event of sortEvents(match.events)) {
    score[event.team] += Number(isGoal(event));
    entries.push({ event, score: { ...score } });
  }
  return entries.reverse();
}

/** Returns for example "12′" or "60′ (pen)"; empty for a regular goal whose time is unknown. */
function formatGoalTime(goal: Goal, lengths: PeriodLengths): string {
  const time = goal.time === null ? '' : formatMatchTime(goal.time, lengths);
  return `${time} ${GOAL_KIND_SUFFIXES[goal.goalKind]}`.trim();
}

/** Returns for example "Ruby 12′" or "45+1′ (og)"; empty if scorer and time are unknown. */
export function formatGoal(goal: Goal, lengths: PeriodLengths): string {
  return `${goal.player?.name ?? ''} ${formatGoalTime(goal, lengths)}`.trim();
}

/** Returns a key that is equal for the goals of one scorer, and for goals without a scorer. */
function getScorerKey({ player, goalKind }: Goal): string {
  if (player === null) {
    return NO_SCORER_KEY;
  }
  return `${goalKind === 'own-goal'}:${player.playerId ?? createSearchKey(player.name)}`;
}

function formatScorerSummary(goals: Goal[], lengths: PeriodLengths): string {
  const name = goals[0]?.player?.name ?? '';
  const times = goals.map(goal => formatGoalTime(goal, lengths)).filter(time => time !== '');
  const goalCount = name !== '' && goals.length > Math.max(1, times.length) && `×${goals.length}`;
  return [name, goalCount, times.join(' ')].filter(Boolean).join(' ');
}

/** A clock that was never started gives every goal minute 1, which is not its real time. */
function omitUnmeasuredTime(goal: Goal, match: Match): Goal {
  return !hasClockRun(match) && goal.time?.minute === 1 ? { ...goal, time: null } : goal;
}

/**
 * Returns one line per scorer of team, ordered by first goal: "Ruby 12′ 60′ (pen)". A scorer with
 * untimed goals gets a count: "Ava ×2". Goals without a scorer share one line of minutes, which is
 * first because after a name it would read as that player's.
 */
export function getScorerSummaries(match: Match, team: Team): string[] {
  const goalsByScorer = new Map<string, Goal[]>([[NO_SCORER_KEY, []]]);
  for (const goal of sortEvents(getGoals(match, team))) {
    const scorerKey = getScorerKey(goal);
    const earlierGoals = goalsByScorer.get(scorerKey) ?? [];
    goalsByScorer.set(scorerKey, [...earlierGoals, omitUnmeasuredTime(goal, match)]);
  }
  return Array.from(goalsByScorer.values(), goals => formatScorerSummary(goals, match)).filter(
    summary => summary !== '',
  );
}

/** Joins summaries into one paragraph. A no-break space keeps each name with its first minute. */
export function joinScorerSummaries(summaries: string[]): string {
  return summaries.map(summary => summary.replace(/ (?=[\d+]+′)/, '\u00a0')).join(' · ');
}
