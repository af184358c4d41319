import type { Page } from 'playwright-core';
import { getByTestId, tapControl, tapTestId } from './touch';

/** Opens a segment of History from Home. */
export async function openHistory(page: Page, segment: 'Tactics' | 'Matches') {
  await tapTestId(page, 'open-history');
  await tapControl(page, segment);
}

/** Opens Match Detail from Home. In every sample, rowIndex 0 is the match in progress. */
export async function openMatchDetail(page: Page, rowIndex: number) {
  await openHistory(page, 'Matches');
  await getByTestId(page, 'match-row').nth(rowIndex).tap();
  await getByTestId(page, 'match-summary').waitFor();
}
