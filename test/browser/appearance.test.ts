import { openHistory } from './helpers/history';
import { openApp } from './helpers/openApp';
import { setColorScheme } from './helpers/scenes';
import { getByText } from './helpers/touch';

const SWITCH_PAIR_COUNT = 30;

it('follows every change of the system theme while thumbnails are captured', async () => {
  const page = await openApp({ query: 'sample=large' });
  await openHistory(page, 'Tactics');

  for (let index = 0; index < SWITCH_PAIR_COUNT; index++) {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 200);
    await setColorScheme(page, 'light');
    await setColorScheme(page, 'dark');
  }

  const titleColor = await getByText(page, 'History').evaluate(
    title => getComputedStyle(title).color,
  );
  expect(titleColor).toBe('rgb(243, 240, 231)');
});
