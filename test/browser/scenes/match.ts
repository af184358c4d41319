import type { Page } from 'playwright-core';
import { correctClock, showTimeline } from '../helpers/matchDay';
import type { Scene } from '../helpers/scenes';
import { getByTestId, tapControl, tapTestId } from '../helpers/touch';

/** Returns a function that taps each of testIDs in turn. */
function createTapSequence(...testIDs: string[]) {
  return async (page: Page) => {
    for (const testID of testIDs) {
      await tapTestId(page, testID);
    }
  };
}

async function openTimeline(page: Page) {
  await tapTestId(page, 'resume-card');
  await showTimeline(page);
}

async function openGoal(page: Page, team: 'home' | 'away') {
  await createTapSequence('resume-card', `${team}-score-increment`)(page);
  await showTimeline(page);
  await tapTestId(page, 'match-event-row');
}

async function openAddSheet(page: Page) {
  await openTimeline(page);
  await tapTestId(page, 'timeline-add');
}

async function recordShootOut(page: Page) {
  await openAddSheet(page);
  await tapControl(page, 'Penalty shoot-out');
  await createTapSequence(
    'home-kick-scored',
    'away-kick-missed',
    'home-kick-scored',
    'away-kick-scored',
    'home-kick-missed',
  )(page);
}

const SEASON = 'sample=season';
const LONG = 'sample=long';

export const scenes: Scene[] = [
  { name: 'new', open: createTapSequence('open-match-day') },
  { name: 'live', query: SEASON, open: createTapSequence('resume-card') },
  { name: 'longest-names', query: LONG, open: createTapSequence('resume-card') },
  { name: 'longest-resume-card', query: LONG },
  { name: 'full-timeline', query: LONG, open: openTimeline },
  {
    name: 'half-time',
    async open(page) {
      await tapTestId(page, 'open-match-day');
      await correctClock(page, '46', '10');
      await tapTestId(page, 'away-score-increment');
    },
  },
  {
    name: 'extra-time',
    query: SEASON,
    async open(page) {
      await recordShootOut(page);
      await tapControl(page, 'Done');
      if (await getByTestId(page, 'sheet-close').isVisible()) {
        await tapTestId(page, 'sheet-close');
      }
      await tapControl(page, 'ET');
      await tapControl(page, 'ET 2');
      await correctClock(page, '124', '40');
    },
  },
  {
    name: 'name-errors',
    async open(page) {
      await tapTestId(page, 'open-match-day');
      await getByTestId(page, 'away-name-input').fill('Wolverhampton Wanderers Under-12 Girls');
      await getByTestId(page, 'home-name-input').fill('');
    },
  },
  { name: 'squad-goal-sheet', query: SEASON, open: page => openGoal(page, 'home') },
  { name: 'longest-goal-sheet', query: LONG, open: page => openGoal(page, 'home') },
  {
    name: 'goal-sheet-error',
    query: SEASON,
    async open(page) {
      await openGoal(page, 'away');
      await getByTestId(page, 'event-minute-input').fill('12+2');
    },
  },
  {
    name: 'delete-goal-dialog',
    query: SEASON,
    async open(page) {
      await openGoal(page, 'away');
      await tapTestId(page, 'event-delete');
    },
  },
  { name: 'add-sheet', query: SEASON, open: openAddSheet },
  {
    name: 'card-sheet',
    query: SEASON,
    async open(page) {
      await openAddSheet(page);
      await tapControl(page, 'Yellow card');
    },
  },
  { name: 'shoot-out-sheet', query: SEASON, open: recordShootOut },
  { name: 'clock-sheet', query: SEASON, open: createTapSequence('resume-card', 'match-clock') },
  { name: 'half-length-sheet', open: createTapSequence('open-match-day', 'half-length') },
  { name: 'reset-dialog', query: SEASON, open: createTapSequence('resume-card', 'clock-reset') },
  { name: 'finish-dialog', query: SEASON, open: createTapSequence('resume-card', 'match-finish') },
  { name: 'unfinished-dialog', query: LONG, open: createTapSequence('open-match-day') },
];
