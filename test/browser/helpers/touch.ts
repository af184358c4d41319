import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';

export interface ViewportPoint {
  x: number;
  y: number;
}

/** Chromium treats a faster release as a fling and drops the next tap. */
const RELEASE_DELAY_MS = 150;

/** Earlier screens stay mounted and covered controls stay visible, so both are filtered out. */
function filterReachable(locator: Locator): Locator {
  return locator
    .filter({ visible: true })
    .and(locator.page().locator(':not([aria-hidden="true"] *)'));
}

export function getByTestId(page: Page, testID: string): Locator {
  return filterReachable(page.getByTestId(testID));
}

/** Finds the control or field whose accessible name is name. */
export function getControl(page: Page, name: string | RegExp): Locator {
  return filterReachable(page.getByLabel(name, { exact: true })).and(
    page.locator(':not([role$="dialog"], [role="radiogroup"])'),
  );
}

export function getByText(page: Page, text: string | RegExp): Locator {
  return filterReachable(page.getByText(text, { exact: true }));
}

/** Waits until the app accepts touches again after a change of screen, sheet or dialog. */
export async function waitForDoubleTapGuard(page: Page): Promise<void> {
  await page.waitForFunction(() => !document.querySelector('[data-testid="double-tap-guard"]'));
}

export async function tapTestId(page: Page, testID: string): Promise<void> {
  await waitForDoubleTapGuard(page);
  await getByTestId(page, testID).first().tap();
}

export async function tapControl(page: Page, name: string | RegExp): Promise<void> {
  await waitForDoubleTapGuard(page);
  await getControl(page, name).first().tap();
}

export async function getBox(
  locator: Locator,
): Promise<ViewportPoint & { width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
}

export async function getCenter(locator: Locator): Promise<ViewportPoint> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns moveCount + 1 evenly spaced points from start to end. */
export function createLine(
  start: ViewportPoint,
  end: ViewportPoint,
  moveCount = 10,
): ViewportPoint[] {
  return Array.from({ length: moveCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / moveCount,
    y: start.y + ((end.y - start.y) * index) / moveCount,
  }));
}

/** Presses at the first of points, moves through the others, waits holdMs and releases. */
export async function performGesture(
  page: Page,
  points: ViewportPoint[],
  holdMs = RELEASE_DELAY_MS,
): Promise<void> {
  await waitForDoubleTapGuard(page);
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function swipeLeft(locator: Locator): Promise<void> {
  const center = await getCenter(locator);
  await performGesture(
    locator.page(),
    createLine({ ...center, x: center.x + 70 }, { ...center, x: center.x - 70 }),
  );
}

/** Runs action and returns the first file that it exports, shares or saves. */
export async function receiveDownload(
  page: Page,
  action: () => Promise<void>,
): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
