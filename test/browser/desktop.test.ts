import { launchBrowser } from './helpers/browser';
import { getCenter } from './helpers/touch';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function openDesktopPreview() {
  const page = await browser.newPage({ viewport: { width: 1440, height: 900 } });
  await page.goto(`${process.env.PREVIEW_ORIGIN}/?sample=season`);
  return { page, app: page.frameLocator('iframe') };
}

it('gives the app a landscape phone window after Rotate', async () => {
  const { page, app } = await openDesktopPreview();

  await page.getByRole('button', { name: 'Rotate' }).click();

  expect(await app.locator('#root').boundingBox()).toMatchObject({ width: 844, height: 390 });
});

it('keeps Delete revealed after a swipe with the mouse', async () => {
  const { page, app } = await openDesktopPreview();
  await app.getByTestId('open-history').click();
  const row = app.getByTestId('tactic-row').first();
  await row.hover();
  const { x, y } = await getCenter(row);

  await page.mouse.move(x + 60, y);
  await page.mouse.down();
  await page.mouse.move(x - 50, y, { steps: 10 });
  await page.mouse.up();
  await page.waitForTimeout(300);

  expect(await app.getByTestId('row-delete').count()).toBe(1);
});
