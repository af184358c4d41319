import type { Team } from '../shared/schema';
import { getOpposingTeam, getScore } from './match';
import { getMatchTime } from './matchTime';
import {
  SCORE_RANGE,
  type Goal,
  type GoalKind,
  type Match,
  type MatchEvent,
  type MatchTime,
} from './schema';

export function isGoal(event: MatchEvent): event is Goal {
  return event.type === 'goal';
}

/** Returns the goals that count for team, in the order in which they were recorded. */
export function getGoals(match: Match, team: Team): Goal[] {
  return match.events.filter(isGoal).filter(goal => goal.team === team);
}

/** Returns the team of event.player, which for an own goal is not the team that it counts for. */
export function getPlayerTeam(event: { team: Team; goalKind?: GoalKind }): Team {
  return event.goalKind === 'own-goal' ? getOpposingTeam(event.team) : event.team;
}

function createGoal(id: string, team: Team, time: MatchTime | null): Goal {
  return { id, type: 'goal', team, time, player: null, goalKind: 'regular', assist: null };
}

function replaceScore(match: Match, team: Team, score: number, events: MatchEvent[]): Match {
  return team === 'home'
    ? { ...match, homeScore: score, events }
    : { ...match, awayScore: score, events };
}

/** Raises team's score by 1 and records a goal in the minute at nowMs. No effect at 99. */
export function addGoal(match: Match, team: Team, eventId: string, nowMs: number): Match {
  const score = getScore(match, team);
  if (score >= SCORE_RANGE.max) {
    return match;
  }
  const goal = createGoal(eventId, team, getMatchTime(match, nowMs));
  return replaceScore(match, team, score + 1, [...match.events, goal]);
}

/** Removes the most recently recorded goals of team that exceed score. */
function lowerScore(match: Match, team: Team, score: number): Match {
  const droppedGoals = new Set<MatchEvent>(getGoals(match, team).slice(score));
  const events = match.events.filter(event => !droppedGoals.has(event));
  return replaceScore(match, team, score, events);
}

/** Reverses addGoal: lowers team's score by 1 and removes its latest goal. No effect at 0. */
export function removeLatestGoal(match: Match, team: Team): Match {
  const score = getScore(match, team);
  return score > SCORE_RANGE.min ? lowerScore(match, team, score - 1) : match;
}

/**
 * Sets team's score, which must be in SCORE_RANGE, and keeps the timeline consistent: a lower
 * score removes the latest goals, and a higher score adds goals whose time is unknown.
 */
export function setScore(match: Match, team: Team, score: number, createId: () => string): Match {
  const addedCount = score - getScore(match, team);
  if (addedCount <= 0) {
    return addedCount === 0 ? match : lowerScore(match, team, score);
  }
  const addedGoals = Array.from({ length: addedCount }, () => createGoal(createId(), team, null));
  return replaceScore(match, team, score, [...match.events, ...addedGoals]);
}

/**
 * Replaces the event with the same id, or appends event if it is a new card. Scores do not
 * change, so an edited goal must keep its team, and a goal that was removed is not restored.
 */
export function saveEvent(match: Match, event: MatchEvent): Match {
  if (match.events.some(({ id }) => id === event.id)) {
    const events = match.events.map(stored => (stored.id === event.id ? event : stored));
    return { ...match, events };
  }
  return isGoal(event) ? match : { ...match, events: [...match.events, event] };
}

/** Removes an event. Removing a goal lowers its team's score by 1. */
export function removeEvent(match: Match, eventId: string): Match {
  const event = match.events.find(({ id }) => id === eventId);
  if (event === undefined) {
    return match;
  }
  const score = Math.max(SCORE_RANGE.min, getScore(match, event.team) - Number(isGoal(event)));
  const events = match.events.filter(({ id }) => id !== eventId);
  return replaceScore(match, event.team, score, events);
}
