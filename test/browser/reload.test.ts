import type { Page } from 'playwright-core';
import { openApp } from './helpers/openApp';
import { getByTestId, tapTestId } from './helpers/touch';

/** Starts the reload in the task that handles the tap, before the tap's write has a result. */
async function tapAndReload(page: Page, testID: string) {
  await page.evaluate(() =>
    window.addEventListener('click', () => window.location.reload(), { capture: true }),
  );
  await Promise.all([page.waitForEvent('load'), tapTestId(page, testID)]);
}

it('stores a goal when the page reloads while its write is in progress', async () => {
  const page = await openApp();
  await tapTestId(page, 'open-match-day');

  await tapAndReload(page, 'away-score-increment');

  expect(await getByTestId(page, 'resume-card').textContent()).toMatch(/Home.*0–1.*Away/);
});
