import type { Page } from 'playwright-core';
import { getByTestId, tapTestId } from './touch';

/** Sets the clock through its correction sheet. */
export async function correctClock(page: Page, minutes: string, seconds: string) {
  await tapTestId(page, 'match-clock');
  await getByTestId(page, 'clock-minutes-input').fill(minutes);
  await getByTestId(page, 'clock-seconds-input').fill(seconds);
  await tapTestId(page, 'clock-save');
}

/** Makes the timeline reachable. A phone in landscape keeps it in a sheet. */
export async function showTimeline(page: Page) {
  await getByTestId(page, 'match-clock').waitFor();
  if (await getByTestId(page, 'open-timeline').isVisible()) {
    await tapTestId(page, 'open-timeline');
  }
}
