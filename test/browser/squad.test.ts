import { DEVICES } from './helpers/browser';
import { openApp, relaunchApp } from './helpers/openApp';
import { importSquad, openLineup, openSeason } from './helpers/squad';
import {
  getByTestId,
  getByText,
  getCenter,
  getControl,
  swipeLeft,
  tapControl,
  tapTestId,
} from './helpers/touch';

const STARTER_NAMES = ['Maya', 'Ruby', 'Ava', 'Zoë', 'Noor', 'Lena', 'Isla'];

it('keeps a pasted squad after a relaunch', async () => {
  const page = await openApp();
  await importSquad(page);

  await relaunchApp(page);
  await tapControl(page, 'Squad');

  await getControl(page, '2 Zoë').waitFor();
  expect(await getByTestId(page, 'player-row').count()).toBe(10);
});

it('removes a player with a swipe', async () => {
  const page = await openApp({ query: 'sample=season' });
  await tapControl(page, 'Squad');

  await swipeLeft(getControl(page, '3 Noor'));
  await tapTestId(page, 'row-delete');
  await tapTestId(page, 'dialog-confirm');

  await getControl(page, '3 Noor').waitFor({ state: 'detached' });
  expect(await getByTestId(page, 'player-row').count()).toBe(9);
});

it('keeps a two-tap substitution of a 7-a-side line-up after a relaunch', async () => {
  const page = await openApp();
  await importSquad(page);
  await openLineup(page, 'open-match-day');
  await tapTestId(page, 'lineup-side-home');
  for (const name of STARTER_NAMES) {
    await tapControl(page, `${name} starts`);
  }
  await tapControl(page, 'Save with 7 starters');

  await tapControl(page, /^Ruby,/);
  await tapControl(page, /^Priya,/);
  await relaunchApp(page);
  await openLineup(page, 'resume-card');

  expect(await getByText(page, /on for/).textContent()).toBe('Priya on for Ruby · 00:00');
});

it('does not undo a substitution on a double tap in landscape', async () => {
  const page = await openApp({ query: 'sample=season', device: DEVICES['844x390'] });
  await openLineup(page, 'resume-card');
  await tapControl(page, /^Ruby,/);
  const { x, y } = await getCenter(getControl(page, 'No one comes on'));

  await page.touchscreen.tap(x, y);
  await getControl(page, 'Undo').waitFor();
  await page.touchscreen.tap(x, y);

  expect(await getByText(page, /^On the pitch/).textContent()).toBe('On the pitch · 6');
});

it('shows the top scorer first after a tap on the Goals column', async () => {
  const page = await openApp({ query: 'sample=season' });
  await openSeason(page);

  await tapControl(page, 'Sort by goals');

  const label = await getByTestId(page, 'season-player-row').first().getAttribute('aria-label');
  expect(label).toMatch(/^Ruby, .* 6 goals/);
});
