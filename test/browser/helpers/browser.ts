import { execFileSync } from 'node:child_process';
import { chromium, type Browser, type Page } from 'playwright-core';

export interface Device {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

export const DEVICES = {
  '320x568': { width: 320, height: 568, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  '844x390': { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
} satisfies Record<string, Device>;

export interface PageOptions {
  /** For example "sample=season&photos=denied". */
  query?: string;
  device?: Device;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  isMotionReduced?: boolean;
}

/** Launches CHROMIUM_PATH, or chromium on PATH. It can resolve no host but 127.0.0.1. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

/** Opens a blank touch page with empty storage. Close it with page.context().close(). */
export async function createTouchPage(browser: Browser, options: PageOptions = {}): Promise<Page> {
  const {
    device = DEVICES['390x844'],
    colorScheme,
    deviceScaleFactor = 1,
    isMotionReduced,
  } = options;
  const context = await browser.newContext({
    viewport: { width: device.width, height: device.height },
    deviceScaleFactor,
    colorScheme,
    reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  return page;
}

/** Loads the app, keeping what page has stored. Calling it again is a relaunch. */
export async function loadApp(page: Page, origin: string, query = ''): Promise<void> {
  await page.goto(`${origin}/?${query}`);
  await page.locator('#root > *').first().waitFor();
}
