import type { Locator, Page } from 'playwright-core';
import {
  createLine,
  getBox,
  getByTestId,
  getCenter,
  getControl,
  performGesture,
  tapControl,
  tapTestId,
  type ViewportPoint,
} from './touch';

/** Fractions of the full pitch: x from the home goal, y from the home team's left touchline. */
export interface PitchPosition {
  x: number;
  y: number;
}

/** Longer than the animation of a token and than the entrance of a sheet. */
const ANIMATION_DELAY_MS = 400;
const LONG_PRESS_HOLD_MS = 800;

export function waitForMotion(page: Page) {
  return page.waitForTimeout(ANIMATION_DELAY_MS);
}

export async function openBoard(page: Page) {
  await tapTestId(page, 'open-board');
  await getByTestId(page, 'pitch').waitFor();
}

export async function tapControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await tapControl(page, name);
  }
  await waitForMotion(page);
}

/** Requires the full pitch view. */
export async function convertToViewport(
  page: Page,
  { x, y }: PitchPosition,
): Promise<ViewportPoint> {
  const pitch = await getBox(getByTestId(page, 'pitch'));
  return pitch.height > pitch.width
    ? { x: pitch.x + y * pitch.width, y: pitch.y + (1 - x) * pitch.height }
    : { x: pitch.x + x * pitch.width, y: pitch.y + y * pitch.height };
}

/** Returns the position of a piece to 2 decimals. Requires the full pitch view. */
export async function getPitchPosition(page: Page, testID: string): Promise<PitchPosition> {
  const pitch = await getBox(getByTestId(page, 'pitch'));
  const center = await getCenter(getByTestId(page, testID));
  const right = Math.round((100 * (center.x - pitch.x)) / pitch.width);
  const down = Math.round((100 * (center.y - pitch.y)) / pitch.height);
  return pitch.height > pitch.width
    ? { x: (100 - down) / 100, y: right / 100 }
    : { x: right / 100, y: down / 100 };
}

/** Drags the piece in Move mode, and draws from it in Draw and Arrow mode. */
export async function dragFromPiece(page: Page, testID: string, destination: PitchPosition) {
  const start = await getCenter(getByTestId(page, testID));
  await performGesture(page, createLine(start, await convertToViewport(page, destination)));
}

export async function longPressPiece(piece: Locator) {
  await performGesture(piece.page(), [await getCenter(piece)], LONG_PRESS_HOLD_MS);
}

export async function saveBoard(page: Page, name: string) {
  await tapControl(page, 'Save');
  await getByTestId(page, 'tactic-name-input').fill(name);
  await tapTestId(page, 'dialog-confirm');
  await page.getByText('Saved', { exact: true }).waitFor();
}

/** A tablet always shows the line types; a phone has a button that reveals them. */
export async function revealLineTypes(page: Page) {
  if (await getControl(page, /^Line type: /).isVisible()) {
    await tapControl(page, /^Line type: /);
  }
}

async function selectLineType(page: Page, label: string) {
  await revealLineTypes(page);
  await tapControl(page, label);
}

/** From Home: a cross with a run to meet it, a knock-down and a shot, in three steps. */
export async function drawCornerRoutine(page: Page) {
  await openBoard(page);
  await tapControls(page, 'More', 'Attacking corner', 'Arrow', 'Steps');
  await dragFromPiece(page, 'ball', { x: 0.865, y: 0.49 });
  await selectLineType(page, 'Run');
  await dragFromPiece(page, 'token-home-9', { x: 0.865, y: 0.49 });
  await tapControls(page, '+ Step');
  await selectLineType(page, 'Pass');
  await dragFromPiece(page, 'ball', await getPitchPosition(page, 'token-home-8'));
  await tapControls(page, '+ Step');
  await selectLineType(page, 'Shot');
  await dragFromPiece(page, 'ball', { x: 1, y: 0.46 });
}
