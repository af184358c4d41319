import type { Browser, Page } from 'playwright-core';
import { createTouchPage, launchBrowser, loadApp, type PageOptions } from './browser';

export const PREVIEW_ORIGIN = process.env.PREVIEW_ORIGIN!;

let browser: Browser;
let pageErrors: string[] = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  await Promise.all(browser.contexts().map(context => context.close()));
  const uncaughtErrors = pageErrors;
  pageErrors = [];
  expect(uncaughtErrors).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the app as a fresh install. An uncaught page error fails the test. */
export async function openApp(options: PageOptions = {}) {
  const page = await createTouchPage(browser, options);
  page.on('pageerror', error => pageErrors.push(error.message));
  await loadApp(page, PREVIEW_ORIGIN, options.query);
  return page;
}

/** Reloads the page, which drops everything but the stored data. */
export async function relaunchApp(page: Page) {
  await page.reload();
  await page.getByTestId('open-board').waitFor();
}
