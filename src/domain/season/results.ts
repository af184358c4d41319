import { getTeamName } from '../match/match';
import type { Match } from '../match/schema';
import type { Team } from '../shared/schema';
import { findSquadTeam } from '../squad/findSquadTeam';
import type { TeamNames } from '../squad/teamNames';
import { createSearchKey } from '../text/text';

const FORM_LENGTH = 5;

export type Outcome = 'won' | 'drawn' | 'lost';

/** A finished match, with its score relative to the squad's side. */
export interface SquadResult {
  match: Match;
  team: Team;
  opponentName: string;
  goalsFor: number;
  goalsAgainst: number;
  /** A shoot-out does not change the outcome of a drawn match. */
  outcome: Outcome;
}

export interface SeasonRecord extends Record<Outcome, number> {
  played: number;
  goalsFor: number;
  goalsAgainst: number;
  /** The latest FORM_LENGTH results, oldest first. */
  form: SquadResult[];
}

/** Returns a memoized createSearchKey, since the same names recur in most matches. */
export function createSearchKeyCache(): (text: string) => string {
  const keys = new Map<string, string>();
  return text => {
    const key = keys.get(text) ?? createSearchKey(text);
    keys.set(text, key);
    return key;
  };
}

function getOutcome(goalsFor: number, goalsAgainst: number): Outcome {
  if (goalsFor === goalsAgainst) {
    return 'drawn';
  }
  return goalsFor > goalsAgainst ? 'won' : 'lost';
}

function createResult(match: Match, team: Team): SquadResult {
  const isHome = team === 'home';
  const goalsFor = isHome ? match.homeScore : match.awayScore;
  const goalsAgainst = isHome ? match.awayScore : match.homeScore;
  const opponentName = isHome ? match.awayName : match.homeName;
  const outcome = getOutcome(goalsFor, goalsAgainst);
  return { match, team, opponentName, goalsFor, goalsAgainst, outcome };
}

/** Returns the squad's finished matches from startsAt on (all if it is null), oldest first. */
export function getSeasonResults(
  matches: Match[],
  teamNames: TeamNames,
  startsAt: string | null,
): SquadResult[] {
  const getSearchKey = createSearchKeyCache();
  const results: SquadResult[] = [];
  for (const match of matches) {
    const isInSeason = match.status === 'finished' && match.playedAt >= (startsAt ?? '');
    const team = isInSeason ? findSquadTeam(match, teamNames, getSearchKey) : null;
    if (team !== null) {
      results.push(createResult(match, team));
    }
  }
  return results.sort((first, second) => (first.match.playedAt < second.match.playedAt ? -1 : 1));
}

/** Returns the elements of formerTeamNames without which some of results would not count. */
export function findFormerNamesInUse(results: SquadResult[], formerTeamNames: string[]): string[] {
  const sideNames = new Set(
    results
      .filter(({ match }) => match.lineup === null)
      .map(({ match, team }) => getTeamName(match, team)),
  );
  const sideKeys = Array.from(sideNames, createSearchKey);
  return formerTeamNames.filter(name => sideKeys.includes(createSearchKey(name)));
}

/** Sums results, which must be ordered oldest first. */
export function getSeasonRecord(results: SquadResult[]): SeasonRecord {
  const totals = { won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const { outcome, goalsFor, goalsAgainst } of results) {
    totals[outcome] += 1;
    totals.goalsFor += goalsFor;
    totals.goalsAgainst += goalsAgainst;
  }
  return { ...totals, played: results.length, form: results.slice(-FORM_LENGTH) };
}
