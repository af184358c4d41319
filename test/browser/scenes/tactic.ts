import type { Page } from 'playwright-core';
import type { Scene } from '../helpers/scenes';
import { openTactic } from '../helpers/tactic';
import { getByTestId, getByText, tapControl } from '../helpers/touch';

const SEASON = 'sample=season';

async function openRenameSheet(page: Page) {
  await openTactic(page, 'Corner A');
  await tapControl(page, 'Rename');
}

async function exportCorner(page: Page, expectedText: string | RegExp) {
  await openTactic(page, 'Corner A');
  await tapControl(page, 'Export to Photos');
  await getByText(page, expectedText).waitFor();
}

export const scenes: Scene[] = [
  { name: 'half-pitch', query: SEASON, open: page => openTactic(page, 'Corner A') },
  { name: 'steps', query: SEASON, open: page => openTactic(page, 'Right overlap') },
  { name: 'squad-names', query: SEASON, open: page => openTactic(page, 'Under-10s') },
  { name: 'zone-and-note', query: SEASON, open: page => openTactic(page, 'High press') },
  {
    name: 'paused',
    query: SEASON,
    async open(page) {
      await openTactic(page, 'Dribble and finish');
      await tapControl(page, 'Loop');
      await tapControl(page, 'Play');
      await page.waitForTimeout(800);
      await tapControl(page, 'Pause');
    },
  },
  { name: 'most-tokens', query: 'sample=long', open: page => openTactic(page, 'WWWW') },
  { name: 'most-steps', query: 'sample=long', open: page => openTactic(page, 'Wednesday') },
  { name: 'rename', query: SEASON, open: openRenameSheet },
  {
    name: 'rename-error',
    query: SEASON,
    async open(page) {
      await openRenameSheet(page);
      await getByTestId(page, 'tactic-name-input').fill('');
    },
  },
  {
    name: 'delete-dialog',
    query: SEASON,
    async open(page) {
      await openTactic(page, 'Corner A');
      await tapControl(page, 'Delete');
    },
  },
  { name: 'exported', query: SEASON, open: page => exportCorner(page, 'Saved to Photos') },
  {
    name: 'export-denied',
    query: `${SEASON}&photos=denied`,
    open: page => exportCorner(page, 'Open Settings'),
  },
  {
    name: 'export-failed',
    query: `${SEASON}&photos=error`,
    open: page => exportCorner(page, /^Couldn’t export/),
  },
];
