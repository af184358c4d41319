import type { Page } from 'playwright-core';
import { getByTestId, getControl, tapTestId } from './touch';

/** Goes from Home to the detail screen of the first tactic whose name contains name. */
export async function openTactic(page: Page, name: string) {
  await tapTestId(page, 'open-history');
  await getByTestId(page, 'tactic-row').filter({ hasText: name }).first().tap();
  await getControl(page, 'Edit on board').waitFor();
}
