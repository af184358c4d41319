import type { Lineup, Substitution } from '../../src/domain/lineup/schema';
import { joinDuration, MINUTE_MS } from '../../src/domain/match/clock';
import { isGoal } from '../../src/domain/match/events';
import { createMatch, getOpposingTeam } from '../../src/domain/match/match';
import { parseMatchTime } from '../../src/domain/match/matchTime';
import type {
  CardEvent,
  GoalKind,
  Match,
  MatchEvent,
  Participant,
} from '../../src/domain/match/schema';
import { getElement } from '../../src/domain/shared/getElement';
import type { Team } from '../../src/domain/shared/schema';
import { formatTimestamp } from '../../src/domain/shared/timestamp';
import type { Squad } from '../../src/domain/squad/schema';

/** The under-10s format: 7-a-side, with 25-minute halves and 10-minute extra-time halves. */
const TEAM_SIZE = 7;
const PERIOD_LENGTHS = { halfLengthMinutes: 25, extraTimeLengthMinutes: 10 };
const FIRST_HALF_MS = joinDuration(26, 10);
const HALF_TIME_BREAK_MS = joinDuration(5, 0);
const LIVE_ELAPSED_MS = joinDuration(38, 24);
const SUBSTITUTION_MINUTES = [9, 9, 17, 17, 26, 26, 34, 34, 42, 42];

/** A goal, or a card if cardType is set. It belongs to the squad's team unless isOpponent. */
interface EventSpec {
  /** As a user types it: "12" or "25+1". */
  minute: string;
  isOpponent?: boolean;
  playerId?: string;
  assistId?: string;
  goalKind?: GoalKind;
  cardType?: CardEvent['type'];
}

export interface MatchSpec {
  opponentName: string;
  /** The side that the squad plays on. */
  team: Team;
  events: EventSpec[];
  /** Whether each kick was scored. The teams alternate, starting with home. */
  shootOutResults?: boolean[];
  notes?: string;
  elapsedMs?: number;
}

function findParticipant(squad: Squad, playerId?: string): Participant | null {
  const player = squad.players.find(({ id }) => id === playerId);
  return player ? { playerId: player.id, name: player.name } : null;
}

function buildEvents(match: Match, spec: MatchSpec, squad: Squad): MatchEvent[] {
  return spec.events.map(
    ({ minute, isOpponent, playerId, assistId, goalKind, cardType }, index) => {
      const event = {
        id: `${match.id}-event-${index}`,
        team: isOpponent ? getOpposingTeam(spec.team) : spec.team,
        time: parseMatchTime(minute, match).value,
        player: findParticipant(squad, playerId),
      };
      const assist = findParticipant(squad, assistId);
      return cardType
        ? { ...event, type: cardType }
        : { ...event, type: 'goal', goalKind: goalKind ?? 'regular', assist };
    },
  );
}

/** The first player keeps goal throughout. The others rotate, starting at startIndex. */
function buildLineup(squad: Squad, team: Team, elapsedMs: number, startIndex: number): Lineup {
  const playerIds = squad.players.map(player => player.id);
  const outfieldIds = playerIds.slice(1);
  function getOutfieldId(index: number): string {
    return getElement(outfieldIds, (startIndex + index) % outfieldIds.length);
  }
  const outfieldCount = TEAM_SIZE - 1;
  const substitutions: Substitution[] = SUBSTITUTION_MINUTES.map((minute, index) => ({
    elapsedMs: minute * MINUTE_MS,
    outgoingPlayerId: getOutfieldId(index),
    incomingPlayerId: getOutfieldId(index + outfieldCount),
  }));
  return {
    team,
    players: squad.players,
    starterIds: [
      getElement(playerIds, 0),
      ...Array.from({ length: outfieldCount }, (_, index) => getOutfieldId(index)),
    ],
    substitutions: substitutions.filter(substitution => substitution.elapsedMs < elapsedMs),
  };
}

/** Returns a finished match. seed determines its length, from 51:40 to 53:29, and its starters. */
export function buildMatch(
  id: string,
  spec: MatchSpec,
  squad: Squad,
  kickOff: Date,
  seed: number,
): Match {
  const isHome = spec.team === 'home';
  const names = {
    defaultHomeName: isHome ? squad.teamName : spec.opponentName,
    defaultAwayName: isHome ? spec.opponentName : squad.teamName,
  };
  const match = createMatch(id, { ...names, ...PERIOD_LENGTHS }, kickOff.getTime());
  const elapsedMs = spec.elapsedMs ?? joinDuration(51, 40 + ((seed * 37) % 110));
  const events = buildEvents(match, spec, squad);
  const goals = events.filter(isGoal);
  return {
    ...match,
    status: 'finished',
    half: '2',
    homeScore: goals.filter(goal => goal.team === 'home').length,
    awayScore: goals.filter(goal => goal.team === 'away').length,
    elapsedMs,
    periodElapsedMs: { 1: FIRST_HALF_MS, 2: elapsedMs - FIRST_HALF_MS, ET1: 0, ET2: 0 },
    notes: spec.notes ?? '',
    updatedAt: formatTimestamp(kickOff.getTime() + elapsedMs + HALF_TIME_BREAK_MS),
    events,
    shootOutKicks: (spec.shootOutResults ?? []).map((isScored, index) => ({
      team: index % 2 === 0 ? 'home' : 'away',
      isScored,
    })),
    lineup: buildLineup(squad, spec.team, elapsedMs, seed),
  };
}

/** Returns a match whose clock is running and reads 38:24 at nowMs. */
export function buildLiveMatch(id: string, spec: MatchSpec, squad: Squad, nowMs: number): Match {
  const kickOff = new Date(nowMs - LIVE_ELAPSED_MS - HALF_TIME_BREAK_MS);
  const match = buildMatch(id, { ...spec, elapsedMs: LIVE_ELAPSED_MS }, squad, kickOff, 0);
  return { ...match, status: 'live', runningSince: nowMs };
}
