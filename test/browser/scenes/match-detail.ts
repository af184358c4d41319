import type { Page } from 'playwright-core';
import { openMatchDetail } from '../helpers/history';
import type { Scene } from '../helpers/scenes';
import { getByTestId, getControl, tapControl, tapTestId } from '../helpers/touch';

/** Returns a scene that opens a row of a sample in Match Detail and then runs action. */
function createScene(
  name: string,
  sample: 'season' | 'long',
  rowIndex: number,
  action?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    query: `sample=${sample}`,
    async open(page) {
      await openMatchDetail(page, rowIndex);
      await action?.(page);
    },
  };
}

function lowerScore(page: Page) {
  return tapTestId(page, 'away-score-decrement');
}

function openShareSheet(page: Page) {
  return tapControl(page, 'Share');
}

export const scenes: Scene[] = [
  createScene('finished', 'season', 1),
  createScene('live', 'season', 0),
  createScene('shoot-out', 'season', 4),
  createScene('longest-names', 'long', 0),
  createScene('highest-score', 'long', 1),
  createScene('timeline', 'season', 1, page =>
    getByTestId(page, 'minutes-row').first().scrollIntoViewIfNeeded(),
  ),
  createScene('actions', 'season', 1, page => getControl(page, 'Delete').scrollIntoViewIfNeeded()),
  createScene('errors', 'season', 1, async page => {
    await getControl(page, 'Home team').fill('');
    await getControl(page, 'Away score').fill('100');
    await getControl(page, 'Seconds').fill('75');
  }),
  createScene('dropped-goal', 'season', 1, lowerScore),
  createScene('date-picker', 'season', 1, page => tapTestId(page, 'match-date')),
  createScene('discard', 'season', 1, async page => {
    await lowerScore(page);
    await tapControl(page, 'Back');
  }),
  {
    name: 'failed-save',
    query: 'sample=season&storage=error',
    async open(page) {
      await openMatchDetail(page, 1);
      await lowerScore(page);
      await tapTestId(page, 'match-save');
      await getControl(page, 'Retry').waitFor();
    },
  },
  createScene('resume-with-edits', 'season', 0, async page => {
    await lowerScore(page);
    await tapControl(page, 'Resume match');
  }),
  createScene('delete-dialog', 'season', 1, page => tapControl(page, 'Delete')),
  createScene('reopen-dialog', 'season', 1, page => tapControl(page, 'Reopen match')),
  createScene('long-name', 'season', 1, page =>
    getControl(page, 'Home team').fill('Northfield Juniors'),
  ),
  {
    name: 'without-clock',
    async open(page) {
      for (const testID of ['open-match-day', 'home-score', 'match-finish', 'dialog-confirm']) {
        await tapTestId(page, testID);
      }
    },
  },
  createScene('share', 'season', 3, openShareSheet),
  createScene('share-longest-names', 'long', 1, openShareSheet),
  createScene('share-without-score', 'season', 3, async page => {
    await openShareSheet(page);
    await tapControl(page, /^Leave the score off/);
  }),
];
