import type { Locator, Page } from 'playwright-core';
import { openApp } from './helpers/openApp';
import {
  getByTestId,
  getCenter,
  getControl,
  tapControl,
  tapTestId,
  waitForDoubleTapGuard,
} from './helpers/touch';

/** Longer than the interval of a double tap. */
const DELIBERATE_TAP_DELAY_MS = 300;

/** Stops the page's timers once control accepts taps, so that no time passes between later taps. */
async function pauseClockWhenReady(control: Locator) {
  await control.waitFor();
  await waitForDoubleTapGuard(control.page());
  await control.page().clock.install();
  await control.page().clock.pauseAt(Date.now() + 60_000);
}

/** Taps the centre of control without waiting for whatever covers it to disappear. */
async function tapImmediately(control: Locator) {
  const { x, y } = await getCenter(control);
  await control.page().touchscreen.tap(x, y);
}

/** Leaves the page's timers stopped at the moment when Match Day appears. */
async function openMatchDay(): Promise<Page> {
  const page = await openApp({ isMotionReduced: true });
  await pauseClockWhenReady(getByTestId(page, 'open-match-day'));
  await tapImmediately(getByTestId(page, 'open-match-day'));
  await getByTestId(page, 'home-score').waitFor();
  return page;
}

function readHomeScore(page: Page) {
  return getByTestId(page, 'home-score').textContent();
}

it('ignores a tap on a screen that has just opened', async () => {
  const page = await openMatchDay();

  await tapImmediately(getByTestId(page, 'home-score-increment'));

  expect(await readHomeScore(page)).toBe('0');
});

it('counts both of two immediate taps within one screen', async () => {
  const page = await openMatchDay();
  await page.clock.runFor(DELIBERATE_TAP_DELAY_MS);
  await waitForDoubleTapGuard(page);

  await tapImmediately(getByTestId(page, 'home-score-increment'));
  await tapImmediately(getByTestId(page, 'home-score-increment'));

  expect(await readHomeScore(page)).toBe('2');
});

it('ignores a tap on the screen that Back has just revealed', async () => {
  const page = await openApp({ isMotionReduced: true });
  await tapControl(page, 'Settings');
  await pauseClockWhenReady(getControl(page, 'Back'));

  await tapImmediately(getControl(page, 'Back'));
  await tapImmediately(getByTestId(page, 'open-match-day'));

  expect(await getByTestId(page, 'open-match-day').count()).toBe(1);
});

it('ignores a tap on the screen that a sheet has just uncovered', async () => {
  const page = await openApp({ isMotionReduced: true });
  await tapTestId(page, 'open-board');
  await tapControl(page, 'More');
  await pauseClockWhenReady(getControl(page, 'Close'));

  await tapImmediately(getControl(page, 'Close'));
  await tapImmediately(getControl(page, 'Erase'));

  expect(await getControl(page, 'Move').getAttribute('aria-checked')).toBe('true');
});

it('keeps a dialog open when a double tap opens it', async () => {
  const page = await openApp({ query: 'sample=season' });
  await tapTestId(page, 'resume-card');
  const { x, y } = await getCenter(getControl(page, 'Finish'));
  await pauseClockWhenReady(getControl(page, 'Finish'));

  await page.touchscreen.tap(x, y);
  await getByTestId(page, 'dialog-confirm').waitFor();
  await page.touchscreen.tap(x, y);

  expect(await getByTestId(page, 'dialog-confirm').count()).toBe(1);
});
