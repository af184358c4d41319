import type { Page } from 'playwright-core';
import { openHistory } from '../helpers/history';
import type { Scene } from '../helpers/scenes';
import { getByTestId, getControl, swipeLeft, tapTestId } from '../helpers/touch';

async function openTactics(page: Page) {
  await openHistory(page, 'Tactics');
  await getByTestId(page, 'tactic-thumbnail').first().waitFor();
  await page.getByTestId('tactic-thumbnail-placeholder').first().waitFor({ state: 'detached' });
}

function openMatches(page: Page) {
  return openHistory(page, 'Matches');
}

async function searchMatches(page: Page, query: string) {
  await openMatches(page);
  await getControl(page, 'Search teams').fill(query);
}

export const scenes: Scene[] = [
  { name: 'loading', query: 'sample=season&storage=history-loading', open: openMatches },
  { name: 'no-tactics', open: page => openHistory(page, 'Tactics') },
  { name: 'no-matches', open: openMatches },
  { name: 'tactics', query: 'sample=season', open: openTactics },
  { name: 'tactics-longest-names', query: 'sample=long', open: openTactics },
  {
    name: 'tactic-swiped',
    query: 'sample=season',
    async open(page) {
      await openTactics(page);
      await swipeLeft(getByTestId(page, 'tactic-row').nth(1));
    },
  },
  { name: 'matches', query: 'sample=season', open: openMatches },
  { name: 'matches-longest-names', query: 'sample=long', open: openMatches },
  { name: 'search', query: 'sample=season', open: page => searchMatches(page, 'tig') },
  { name: 'no-results', query: 'sample=season', open: page => searchMatches(page, 'United') },
  {
    name: 'delete-match',
    query: 'sample=season',
    async open(page) {
      await openMatches(page);
      await swipeLeft(getByTestId(page, 'match-row').nth(1));
      await tapTestId(page, 'row-delete');
    },
  },
];
