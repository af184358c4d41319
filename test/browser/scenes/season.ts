import type { Page } from 'playwright-core';
import type { Scene } from '../helpers/scenes';
import { openSeason } from '../helpers/squad';
import { getByTestId, getControl, tapControl, tapTestId } from '../helpers/touch';

function createPlayersScene(name: string, query: string): Scene {
  return {
    name,
    query,
    async open(page) {
      await openSeason(page);
      await tapControl(page, 'Sort by goals');
      await getByTestId(page, 'season-player-row').nth(6).scrollIntoViewIfNeeded();
    },
  };
}

async function enterTeamName(page: Page, teamName: string) {
  await tapControl(page, 'Squad');
  await getControl(page, 'Team name').fill(teamName);
  await tapControl(page, 'Back');
}

/** From a fresh install: Lions win a match without a line-up and then become Lions U10. */
async function openRenamedSeason(page: Page) {
  await enterTeamName(page, 'Lions');
  await tapTestId(page, 'open-match-day');
  await getByTestId(page, 'home-name-input').fill('Lions');
  await tapTestId(page, 'home-score-increment');
  await tapControl(page, 'Finish');
  await tapTestId(page, 'dialog-confirm');
  await getByTestId(page, 'match-summary').waitFor();
  await tapControl(page, 'Back');
  await enterTeamName(page, 'Lions U10');
  await openSeason(page);
}

export const scenes: Scene[] = [
  { name: 'record', query: 'sample=season', open: openSeason },
  { name: 'longest-names', query: 'sample=long', open: openSeason },
  createPlayersScene('players', 'sample=season'),
  createPlayersScene('players-longest-names', 'sample=long'),
  { name: 'renamed-team', open: openRenamedSeason },
  {
    name: 'former-name-dialog',
    async open(page) {
      await openRenamedSeason(page);
      await tapControl(page, /^Includes matches as/);
    },
  },
  {
    name: 'no-results',
    query: 'sample=season',
    async open(page) {
      await openSeason(page);
      await tapTestId(page, 'season-start');
      await getControl(page, 'Season start').fill('2099-01-01');
      await tapControl(page, 'Done');
    },
  },
];
