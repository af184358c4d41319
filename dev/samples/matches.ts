import { previousSaturday } from 'date-fns/previousSaturday';
import { subDays } from 'date-fns/subDays';
import { subWeeks } from 'date-fns/subWeeks';
import { MAX_DISPLAYED_MS } from '../../src/domain/match/clock';
import { NOTES_MAX_LENGTH, type Match } from '../../src/domain/match/schema';
import { getElement } from '../../src/domain/shared/getElement';
import { TEAM_NAME_MAX_LENGTH } from '../../src/domain/shared/schema';
import type { Squad } from '../../src/domain/squad/schema';
import { buildLiveMatch, buildMatch, type MatchSpec } from './buildMatch';
import { LONG_SQUAD, SEASON_SQUAD } from './squad';

const LARGE_MATCH_COUNT = 2_000;
const KICK_OFF_HOUR = 10;

/** Newest first: 5 wins, 2 draws and 1 defeat. */
const SEASON_SPECS: MatchSpec[] = [
  {
    opponentName: 'Oak Park',
    team: 'away',
    events: [
      { minute: '8', playerId: 'ruby', assistId: 'ava' },
      { minute: '31', playerId: 'isla' },
      { minute: '47', playerId: 'ruby', assistId: 'elif' },
    ],
    notes: 'Pressed well after the break. Work on defending corners.',
  },
  {
    opponentName: 'Harbour FC',
    team: 'home',
    events: [
      { minute: '6', isOpponent: true },
      { minute: '22', playerId: 'ava', goalKind: 'penalty' },
      { minute: '50+1', isOpponent: true },
    ],
    notes: 'Very windy. Both of their goals came from our goal kicks.',
  },
  {
    opponentName: 'St Mary’s',
    team: 'home',
    events: [
      { minute: '4', playerId: 'ruby', assistId: 'lena' },
      { minute: '13', isOpponent: true },
      { minute: '19', playerId: 'lena' },
      { minute: '25+1', isOpponent: true },
      { minute: '36', playerId: 'grace', assistId: 'ruby' },
      { minute: '44', playerId: 'ruby', assistId: 'ava' },
    ],
    notes: 'Grace’s first goal!',
  },
  {
    opponentName: 'Rovers',
    team: 'away',
    events: [
      { minute: '17', isOpponent: true },
      { minute: '33', isOpponent: true, cardType: 'yellow-card' },
      { minute: '41', playerId: 'elif', assistId: 'isla' },
    ],
    shootOutResults: [true, true, false, true, true, true, true, false, false, true],
    notes: 'County Cup, second round. Maya saved two penalties.',
  },
  {
    opponentName: 'Castle Colts',
    team: 'home',
    events: [
      { minute: '11', playerId: 'ava', assistId: 'zoe' },
      { minute: '39', playerId: 'priya' },
    ],
  },
  {
    opponentName: 'Riverside',
    team: 'away',
    events: [
      { minute: '9', playerId: 'isla', assistId: 'noor' },
      { minute: '15', isOpponent: true },
      { minute: '28', isOpponent: true, goalKind: 'penalty' },
      { minute: '49', playerId: 'ruby' },
    ],
  },
  {
    opponentName: 'Northfield Juniors',
    team: 'home',
    events: [
      { minute: '3', playerId: 'ruby', assistId: 'ava' },
      { minute: '21', goalKind: 'own-goal' },
      { minute: '30', isOpponent: true },
      { minute: '42', playerId: 'lena', assistId: 'grace' },
    ],
  },
  { opponentName: 'Tigers', team: 'away', events: [{ minute: '37', playerId: 'noor' }] },
];

const LIVE_SPEC: MatchSpec = {
  opponentName: 'Tigers',
  team: 'home',
  events: [
    { minute: '12', playerId: 'ruby', assistId: 'ava' },
    { minute: '25+1', isOpponent: true },
    { minute: '34' },
  ],
};

function getKickOff(day: Date): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), KICK_OFF_HOUR);
}

/** Returns one finished match per Saturday before nowMs, newest first. */
function buildWeeklyMatches(specs: MatchSpec[], squad: Squad, nowMs: number): Match[] {
  const lastKickOff = getKickOff(previousSaturday(nowMs));
  return specs.map((spec, index) =>
    buildMatch(`match-${index + 1}`, spec, squad, subWeeks(lastKickOff, index), index),
  );
}

/** Returns the Lions under-10s' match in progress and their finished matches. */
export function createSeasonMatches(nowMs: number): Match[] {
  return [
    buildLiveMatch('match-live', LIVE_SPEC, SEASON_SQUAD, nowMs),
    ...buildWeeklyMatches(SEASON_SPECS, SEASON_SQUAD, nowMs),
  ];
}

/** Returns a spec in which the teams score alternately and the squad's players score in turn. */
function createLongSpec(opponentName: string, goalCount: number): MatchSpec {
  const { players } = LONG_SQUAD;
  return {
    opponentName,
    team: 'home',
    events: Array.from({ length: goalCount }, (_, index) => ({
      minute: String(1 + Math.floor((index * 34) / goalCount)),
      isOpponent: index % 2 === 1,
      playerId: index % 2 === 0 ? getElement(players, (index / 2) % players.length).id : undefined,
    })),
    notes: 'Keep the ball moving and switch the play early. '.repeat(11).slice(0, NOTES_MAX_LENGTH),
  };
}

/** Returns matches with the longest names, notes, scores, clock and timelines. */
export function createLongMatches(nowMs: number): Match[] {
  const longestName = 'Borussia Mönchengladbach U10 B';
  const shootOutResults = Array.from({ length: 24 }, (_, index) => index < 23);
  const specs: MatchSpec[] = [
    {
      ...createLongSpec('W'.repeat(TEAM_NAME_MAX_LENGTH), 198),
      shootOutResults,
      elapsedMs: MAX_DISPLAYED_MS,
    },
    createLongSpec(longestName, 13),
    createLongSpec('横浜ジュニアフットボールクラブ', 4),
    createLongSpec('نادي الشباب للناشئين', 3),
    createLongSpec('🦁🐯 Wildcats 🏆', 0),
  ];
  return [
    buildLiveMatch('match-live', createLongSpec(longestName, 21), LONG_SQUAD, nowMs),
    ...buildWeeklyMatches(specs, LONG_SQUAD, nowMs),
  ];
}

/** Returns 2,000 matches: one in progress and one finished match per past day. */
export function createLargeMatches(nowMs: number): Match[] {
  const matches = [buildLiveMatch('match-live', LIVE_SPEC, SEASON_SQUAD, nowMs)];
  for (let index = 1; index < LARGE_MATCH_COUNT; index += 1) {
    const spec = getElement(SEASON_SPECS, index % SEASON_SPECS.length);
    const kickOff = getKickOff(subDays(nowMs, index));
    matches.push(buildMatch(`match-${index}`, spec, SEASON_SQUAD, kickOff, index));
  }
  return matches;
}
