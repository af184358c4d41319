import type { Locator } from 'playwright-core';
import { DEVICES, type Device } from './helpers/browser';
import { correctClock } from './helpers/matchDay';
import { openApp, relaunchApp } from './helpers/openApp';
import {
  getBox,
  getByTestId,
  getControl,
  tapControl,
  tapTestId,
  waitForDoubleTapGuard,
} from './helpers/touch';

const SMALLEST_LANDSCAPE: Device = {
  width: 568,
  height: 320,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const TABLET_LANDSCAPE: Device = { ...DEVICES['820x1180'], width: 1180, height: 820 };
const ALL_DEVICES = [...Object.values(DEVICES), SMALLEST_LANDSCAPE, TABLET_LANDSCAPE];

/** Returns the distance by which inner extends past the left or right edge of outer. */
async function measureHorizontalOverflow(inner: Locator, outer: Locator) {
  const [innerBox, outerBox] = await Promise.all([getBox(inner), getBox(outer)]);
  const rightOverflow = innerBox.x + innerBox.width - outerBox.x - outerBox.width;
  return Math.round(Math.max(0, outerBox.x - innerBox.x, rightOverflow));
}

it('resumes a match that was kept by touch after a relaunch', async () => {
  const page = await openApp();
  await tapTestId(page, 'open-match-day');
  for (const [team, name] of [
    ['home', 'Lions'],
    ['away', 'Tigers'],
  ]) {
    await tapTestId(page, `${team}-name-input`);
    await page.waitForFunction(() => document.getSelection()?.toString() !== '');
    await page.keyboard.type(name);
  }
  await tapControl(page, 'Start');
  await tapTestId(page, 'home-score-increment');
  await tapTestId(page, 'home-score');
  await tapTestId(page, 'away-score-increment');

  await relaunchApp(page);

  expect(await getByTestId(page, 'resume-card').textContent()).toMatch(/Live.*Lions.*2–1.*Tigers/);
});

it('records goals on both sides of half-time with their minutes', async () => {
  const page = await openApp();
  await tapTestId(page, 'open-match-day');
  await correctClock(page, '46', '10');
  await tapTestId(page, 'home-score-increment');
  await tapControl(page, 'Start 2nd half');
  await tapTestId(page, 'away-score-increment');

  const rows = getByTestId(page, 'match-event-row');

  expect(await rows.allTextContents()).toEqual(['46′Away1–1', '45+2′Home1–0']);
});

it('names a squad player as the scorer in three taps', async () => {
  const page = await openApp({ query: 'sample=season' });
  await tapTestId(page, 'resume-card');

  await tapControl(page, /Add scorer/);
  await tapControl(page, /Priya/);
  await tapControl(page, 'Save');

  expect(await getControl(page, /Priya, 2–1, goal for Lions/).count()).toBe(1);
});

it('does not add a goal on a tap at the lower edge of a team name', async () => {
  const page = await openApp();
  await tapTestId(page, 'open-match-day');
  const { x, y, width, height } = await getBox(getByTestId(page, 'home-name-input'));
  await waitForDoubleTapGuard(page);

  await page.touchscreen.tap(x + width / 2, y + height - 2);

  expect(await getByTestId(page, 'home-score').textContent()).toBe('0');
});

describe.each(ALL_DEVICES)('at $width × $height', device => {
  async function openLongestMatch() {
    const page = await openApp({ device, query: 'sample=long' });
    await tapTestId(page, 'resume-card');
    return page;
  }

  it('shows Pause above the bottom inset without scrolling', async () => {
    const page = await openLongestMatch();

    const { y, height } = await getBox(getControl(page, 'Pause'));

    expect(y + height).toBeLessThanOrEqual(device.height - device.insets.bottom);
  });

  it('keeps a 30-character name inside its box', async () => {
    const page = await openLongestMatch();
    const input = getByTestId(page, 'home-name-input');
    const label = input.locator('..').getByText(await input.inputValue());

    expect(await measureHorizontalOverflow(label, input)).toBe(0);
  });

  it.each([
    ['the Resume card', [], 'resume-card'],
    ['a History row', ['open-history', 'history-matches'], 'match-row'],
    ['Match Detail', ['open-history', 'history-matches', 'match-row'], 'match-summary'],
  ])('keeps a 30-character name inside %s', async (_description, pathTestIds, boxTestId) => {
    const page = await openApp({ device, query: 'sample=long' });
    for (const testID of pathTestIds) {
      await tapTestId(page, testID);
    }
    const box = getByTestId(page, boxTestId).first();

    expect(await measureHorizontalOverflow(box.getByText(/Wolverhampton/).first(), box)).toBe(0);
  });

  it('keeps a two-digit score inside its column', async () => {
    const page = await openLongestMatch();
    const score = getByTestId(page, 'away-score');

    expect(await measureHorizontalOverflow(score.getByText('10'), score)).toBe(0);
  });
});
