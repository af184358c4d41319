import { openApp } from './helpers/openApp';
import {
  getByTestId,
  getCenter,
  getControl,
  tapTestId,
  waitForDoubleTapGuard,
} from './helpers/touch';

it('keeps a dialog open when a double tap opens it', async () => {
  const page = await openApp({ query: 'sample=season' });
  await tapTestId(page, 'resume-card');
  const { x, y } = await getCenter(getControl(page, 'Finish'));
  await waitForDoubleTapGuard(page);
  // Stops the page's timers, so that no time passes between the taps on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x, y);
  await getByTestId(page, 'dialog-confirm').waitFor();
  await page.touchscreen.tap(x, y);

  expect(await getByTestId(page, 'dialog-confirm').count()).toBe(1);
});
