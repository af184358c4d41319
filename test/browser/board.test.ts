import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import {
  convertToViewport,
  dragFromPiece,
  drawCornerRoutine,
  getPitchPosition,
  longPressPiece,
  openBoard,
  saveBoard,
  tapControls,
  waitForMotion,
} from './helpers/board';
import { DEVICES } from './helpers/browser';
import { openApp, relaunchApp } from './helpers/openApp';
import {
  createLine,
  getBox,
  getByTestId,
  getByText,
  getCenter,
  getControl,
  performGesture,
  receiveDownload,
  tapControl,
  tapTestId,
  waitForDoubleTapGuard,
  type ViewportPoint,
} from './helpers/touch';

async function openNewBoard(options?: Parameters<typeof openApp>[0]) {
  const page = await openApp(options);
  await openBoard(page);
  return page;
}

/** Returns a function that resolves with the number of touches since this call. */
async function startCountingTouches(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { touchCount: 0 };
    addEventListener('touchstart', () => state.touchCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.touchCount);
}

/** Returns a function that sends one touch event and waits until the page has drawn it. */
async function createTouchDispatcher(page: Page) {
  await waitForDoubleTapGuard(page);
  const session = await page.context().newCDPSession(page);
  return async (type, ...touchPoints: (ViewportPoint & { id?: number })[]) => {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() =>
      new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)),
    );
  };
}

it('sets up a corner, saves it, finds it after a relaunch, edits it and exports it', async () => {
  const page = await openNewBoard();
  await tapControls(page, 'More', 'Attacking corner', 'Arrow');
  await dragFromPiece(page, 'ball', { x: 0.89, y: 0.45 });
  await saveBoard(page, 'Corner A');

  await relaunchApp(page);
  await tapTestId(page, 'open-history');
  await tapControl(page, /^Corner A/);
  await tapControls(page, 'Edit on board');
  await dragFromPiece(page, 'token-home-9', { x: 0.7, y: 0.2 });
  await saveBoard(page, 'Corner A');
  await tapControls(page, 'Back');
  const { fileName, bytes } = await receiveDownload(page, () =>
    tapControl(page, 'Export to Photos'),
  );

  expect(await getPitchPosition(page, 'token-home-9')).toEqual({ x: 0.7, y: 0.2 });
  expect(await getByTestId(page, 'stroke').count()).toBe(1);
  expect([fileName, PNG.sync.read(bytes).width]).toEqual(['Corner A.png', 1080]);
});

it('takes a three-step corner routine from Home to playing in under 20 touches', async () => {
  const page = await openApp();
  const getTouchCount = await startCountingTouches(page);

  await drawCornerRoutine(page);
  await tapTestId(page, 'step-play');

  await getControl(page, 'Pause').waitFor();
  expect(await getControl(page, /^Step \d$/).count()).toBe(3);
  expect(await getTouchCount()).toBe(18);
});

it('makes a 7-a-side board in 3 touches', async () => {
  const page = await openNewBoard();
  const getTouchCount = await startCountingTouches(page);

  await tapControls(page, 'Formation 4-4-2', '7 a side', '2-3-1');

  expect(await page.getByTestId(/^token-home-/).count()).toBe(7);
  expect(await getTouchCount()).toBe(3);
});

it('plays to the last step and stops', async () => {
  const page = await openNewBoard();
  await tapControls(page, 'Arrow', 'Steps');
  await dragFromPiece(page, 'token-home-9', { x: 0.8, y: 0.5 });
  await tapControls(page, '+ Step', 'Step 1', 'Play');

  await getByTestId(page, 'step-add').waitFor();

  expect(await getPitchPosition(page, 'token-home-9')).toEqual({ x: 0.8, y: 0.5 });
});

it('acceptance check 2: a token dragged past the touchline touches it from inside', async () => {
  const page = await openNewBoard();
  const token = getByTestId(page, 'token-home-9');
  const start = await getCenter(token);

  await performGesture(page, createLine(start, { x: 389, y: start.y }));
  await waitForMotion(page);

  const [tokenBox, pitchBox] = [await getBox(token), await getBox(getByTestId(page, 'pitch'))];
  expect(tokenBox.x + tokenBox.width).toBeCloseTo(pitchBox.x + pitchBox.width, 0);
});

it('acceptance check 12: a rotation keeps the pitch position of a token', async () => {
  const page = await openNewBoard();
  await dragFromPiece(page, 'token-home-9', { x: 0.8, y: 0.3 });

  await page.setViewportSize({ width: 844, height: 390 });
  await waitForMotion(page);

  expect(await getPitchPosition(page, 'token-home-9')).toEqual({ x: 0.8, y: 0.3 });
});

it('keeps a token under the finger across other tokens and lines', async () => {
  const page = await openNewBoard();
  await tapControls(page, 'Draw');
  await dragFromPiece(page, 'token-home-4', { x: 0.6, y: 0.45 });
  await tapControls(page, 'Move');
  const token = getByTestId(page, 'token-home-9');
  const [start, ...moves] = createLine(
    await getCenter(token),
    await convertToViewport(page, { x: 0.44, y: 0.1 }),
    6,
  );
  const dispatchTouch = await createTouchDispatcher(page);

  await dispatchTouch('touchStart', start);

  for (const point of moves) {
    await dispatchTouch('touchMove', point);
    expect(await getCenter(token)).toEqual({
      x: expect.closeTo(point.x, 0),
      y: expect.closeTo(point.y, 0),
    });
  }
});

it('returns a token to its start when the system cancels the drag', async () => {
  const page = await openNewBoard();
  const start = await getCenter(getByTestId(page, 'token-home-9'));
  const dispatchTouch = await createTouchDispatcher(page);

  await dispatchTouch('touchStart', start);
  await dispatchTouch('touchMove', { x: start.x, y: start.y - 100 });
  await dispatchTouch('touchCancel');
  await waitForMotion(page);

  expect(await getPitchPosition(page, 'token-home-9')).toEqual({ x: 0.44, y: 0.66 });
  expect(await getControl(page, 'Undo').isDisabled()).toBe(true);
});

it('finishes a stroke when the first of two fingers lifts', async () => {
  const page = await openNewBoard();
  await tapControls(page, 'Draw');
  const dispatchTouch = await createTouchDispatcher(page);
  const secondFinger = { id: 1, x: 300, y: 500 };

  await dispatchTouch('touchStart', { id: 0, x: 100, y: 250 });
  await dispatchTouch('touchStart', { id: 0, x: 100, y: 250 }, secondFinger);
  await dispatchTouch('touchMove', { id: 0, x: 200, y: 250 }, secondFinger);
  await dispatchTouch('touchEnd', { id: 0, x: 200, y: 250 });
  await dispatchTouch('touchMove', { ...secondFinger, y: 600 });

  expect((await getBox(page.getByTestId('stroke'))).height).toBeLessThan(10);
});

it('keeps the token sheet open when the finger lifts from a long press', async () => {
  const page = await openNewBoard();

  await longPressPiece(getByTestId(page, 'token-home-9'));
  await waitForMotion(page);

  expect(await getByText(page, 'Home 9').count()).toBe(1);
});

it.each(Object.keys(DEVICES))('keeps the pitch still when the mode changes at %s', async size => {
  const page = await openNewBoard({ device: DEVICES[size] });
  const initialBox = await getBox(getByTestId(page, 'pitch'));

  for (const mode of ['Draw', 'Arrow', 'Erase']) {
    await tapControl(page, mode);
    expect(await getBox(getByTestId(page, 'pitch'))).toEqual(initialBox);
  }
});

it('shares the board as a PNG', async () => {
  const page = await openNewBoard();
  await tapControls(page, 'More');

  const { fileName } = await receiveDownload(page, () => tapControl(page, 'Share'));

  expect(fileName).toBe('New tactic.png');
});
