import { formatClock, getElapsedMs } from '../match/clock';
import { getScore, getTeamName, isUnfinished } from '../match/match';
import { formatResultNote } from '../match/result';
import type { Match } from '../match/schema';
import { getScorerSummaries } from '../match/timeline';
import type { Team } from '../shared/schema';
import { formatDateWithWeekday, formatIsoDay } from './dates';
import { limitScorers } from './limitScorers';

/** What fits on the card's three lines per team, with separators. */
const MAX_SCORERS_LENGTH = 75;

export interface ResultCardTeam {
  name: string;
  score: number | null;
  scorers: string[];
}

/** Everything that a shared image and its share request say about a match. */
export interface ResultCardContent extends Record<Team, ResultCardTeam> {
  /** The share title, and the source of the file name. It never contains the score. */
  title: string;
  heading: string;
  date: string;
  note: string | null;
}

/**
 * Returns the card of match without its result. Scorers, the half-time score, extra time, the
 * shoot-out and the elapsed time are left out too, because each of them reveals part of it.
 */
export function createScorelessCard(match: Match): ResultCardContent {
  return {
    title: `${match.homeName} v ${match.awayName} ${formatIsoDay(match.playedAt)}`,
    heading: 'Match day',
    date: formatDateWithWeekday(match.playedAt),
    home: { name: match.homeName, score: null, scorers: [] },
    away: { name: match.awayName, score: null, scorers: [] },
    note: null,
  };
}

function createCardTeam(match: Match, team: Team): ResultCardTeam {
  return {
    name: getTeamName(match, team),
    score: getScore(match, team),
    scorers: limitScorers(getScorerSummaries(match, team), MAX_SCORERS_LENGTH),
  };
}

/** Returns the card of match with its result. An unfinished match shows its clock at nowMs. */
export function createResultCard(match: Match, nowMs: number): ResultCardContent {
  const clock = formatClock(getElapsedMs(match, nowMs));
  return {
    ...createScorelessCard(match),
    heading: isUnfinished(match) ? `Latest · ${clock}` : 'Full time',
    home: createCardTeam(match, 'home'),
    away: createCardTeam(match, 'away'),
    note: formatResultNote(match),
  };
}
