import type { Page } from 'playwright-core';
import { openHistory } from './history';
import { getByTestId, tapControl, tapTestId } from './touch';

export const SEVEN_A_SIDE_LIST = `Saturday squad:
1 Maya
9 Ruby
8 Ava
2 Zoë
3 Noor
7 Lena
11 Isla
4 Priya
10 Elif
6 Grace`;

/** Pastes text on the Squad screen and opens its preview. */
export async function previewList(page: Page, text: string) {
  await tapTestId(page, 'squad-import');
  await getByTestId(page, 'squad-import-input').fill(text);
  await tapControl(page, 'Preview');
}

/** Imports text from Home and returns there. */
export async function importSquad(page: Page, text = SEVEN_A_SIDE_LIST) {
  await tapControl(page, 'Squad');
  await previewList(page, text);
  await tapTestId(page, 'squad-import-save');
  await getByTestId(page, 'player-row').first().waitFor();
  await tapControl(page, 'Back');
}

/** Opens the Line-up screen from Home, where entryTestId leads to Match Day. */
export async function openLineup(page: Page, entryTestId: 'open-match-day' | 'resume-card') {
  await tapTestId(page, entryTestId);
  await tapControl(page, 'Line-up');
}

export async function openSeason(page: Page) {
  await openHistory(page, 'Matches');
  await tapTestId(page, 'season-card');
}
