import { createMatchFixture, createTacticFixture } from '../fixtures/records';
import { createFinishedMatch } from './history';
import { START_TIME_MS } from './launchApp';

export const TACTICS = [
  createTacticFixture({ id: 'corner', name: 'Corner A' }),
  createTacticFixture({
    id: 'press',
    name: 'Pressão alta',
    updatedAt: new Date(START_TIME_MS).toISOString(),
  }),
];

export const DECEMBER_MATCH = createFinishedMatch({
  id: 'december',
  awayName: 'Rovers',
  playedAt: new Date(2026, 11, 12, 10).toISOString(),
});

export const LIVE_MATCH = createMatchFixture({
  id: 'live',
  awayName: 'Oak Park',
  status: 'live',
  elapsedMs: 60_000,
  runningSince: START_TIME_MS,
  playedAt: new Date(2027, 0, 1, 10).toISOString(),
});
