import { PNG } from 'pngjs';
import {
  convertToViewport,
  getPitchPosition,
  openBoard,
  saveBoard,
  tapControls,
} from './helpers/board';
import { openApp, relaunchApp } from './helpers/openApp';
import { openTactic } from './helpers/tactic';
import {
  createLine,
  getByTestId,
  getControl,
  performGesture,
  receiveDownload,
  tapControl,
  tapTestId,
} from './helpers/touch';

const WHITE = '#ffffff';
const HOME_BLUE = '#1f55d6';
const INK = '#14171a';
const SURROUND_METRES = 3.2;

function getPixel(image, x, y) {
  const offset = 4 * (Math.floor(y) * image.width + Math.floor(x));
  return `#${image.data.subarray(offset, offset + 3).toString('hex')}`;
}

/** Returns the colour at (x, y) in metres, in an image whose width is a full landscape board. */
function getLandscapePixel(image, x, y) {
  const scale = image.width / (105 + 2 * SURROUND_METRES);
  return getPixel(image, (x + SURROUND_METRES) * scale, (y + SURROUND_METRES) * scale);
}

/** The same for a full portrait board. */
function getPortraitPixel(image, x, y) {
  const scale = image.width / (68 + 2 * SURROUND_METRES);
  return getPixel(image, (y + SURROUND_METRES) * scale, (105 - x + SURROUND_METRES) * scale);
}

/** Saves a new board with a white arrow from (63, 17) to (84, 17) in metres, and returns to Home. */
async function saveBoardWithArrow(page) {
  await openBoard(page);
  await tapControls(page, 'Arrow');
  const start = await convertToViewport(page, { x: 0.6, y: 0.25 });
  const tip = await convertToViewport(page, { x: 0.8, y: 0.25 });
  await performGesture(page, createLine(start, tip));
  await saveBoard(page, 'Corner A');
  await relaunchApp(page);
}

async function receiveImage(page, controlName) {
  const { bytes } = await receiveDownload(page, () => tapControl(page, controlName));
  return PNG.sync.read(bytes);
}

async function readThumbnail(page) {
  const bytes = await getByTestId(page, 'tactic-thumbnail')
    .locator('img')
    .evaluate(async image =>
      Array.from(new Uint8Array(await (await fetch(image.src)).arrayBuffer())),
    );
  return PNG.sync.read(Buffer.from(bytes));
}

it('acceptance check 3: History shows a saved tactic with a thumbnail that includes its arrow', async () => {
  const page = await openApp();
  await saveBoardWithArrow(page);

  await tapTestId(page, 'open-history');

  expect(await getByTestId(page, 'tactic-row').innerText()).toContain('Corner A');
  expect(getLandscapePixel(await readThumbnail(page), 72, 17)).toBe(WHITE);
});

it.each([1, 3])(
  'acceptance check 10: Export adds a PNG of the board at pixel ratio %d',
  async deviceScaleFactor => {
    const page = await openApp({ deviceScaleFactor });
    await saveBoardWithArrow(page);
    await openTactic(page, 'Corner A');

    const image = await receiveImage(page, 'Export to Photos');

    expect({
      size: [image.width, image.height],
      arrow: getPortraitPixel(image, 72, 17),
      goalkeeper: getPortraitPixel(image, 5, 35.7),
      caption: getPixel(image, 5, 1740),
    }).toEqual({ size: [1080, 1746], arrow: WHITE, goalkeeper: HOME_BLUE, caption: INK });
  },
);

it('acceptance check 11: Export without permission shows the settings message', async () => {
  const page = await openApp({ query: 'sample=season&photos=denied' });
  await openTactic(page, 'Corner A');

  await tapControl(page, 'Export to Photos');

  expect(await page.getByRole('alertdialog').innerText()).toContain(
    'Allow Photos access in Settings to export',
  );
});

it('shares a tactic with steps as one storyboard that is 1080 pixels wide', async () => {
  const page = await openApp({ query: 'sample=season' });
  await openTactic(page, 'Right overlap');

  const image = await receiveImage(page, 'Share');

  expect([image.width, image.height]).toEqual([1080, 1894]);
});

it('plays a tactic to the positions of its last step', async () => {
  const page = await openApp({ query: 'sample=season' });
  await openTactic(page, 'Right overlap');

  await tapControl(page, 'Play');
  await getControl(page, 'Pause').waitFor();
  await getControl(page, 'Play').waitFor();

  expect(await getPitchPosition(page, 'token-home-2')).toEqual({ x: 0.89, y: 0.93 });
});

it('holds a token between two steps while paused', async () => {
  const page = await openApp({ query: 'sample=season' });
  await openTactic(page, 'Right overlap');
  await tapControls(page, 'Speed 1×', 'Speed 2×', 'Play');
  while ((await getPitchPosition(page, 'token-home-2')).x < 0.5) {
    await page.waitForTimeout(20);
  }

  await tapControls(page, 'Pause');
  const pausedPosition = await getPitchPosition(page, 'token-home-2');
  await page.waitForTimeout(500);

  expect(await getPitchPosition(page, 'token-home-2')).toEqual(pausedPosition);
});
