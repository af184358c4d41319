import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { openHistory, openMatchDetail } from './helpers/history';
import { openApp, relaunchApp } from './helpers/openApp';
import {
  createLine,
  getBox,
  getByTestId,
  getControl,
  performGesture,
  receiveDownload,
  swipeLeft,
  tapControl,
  tapTestId,
} from './helpers/touch';

const OAK_PARK_ROW = /^Oak Park 0–3 Lions,/;

async function openMatches(sample: string) {
  const page = await openApp({ query: `sample=${sample}` });
  await openHistory(page, 'Matches');
  await getByTestId(page, 'match-row').first().waitFor();
  return page;
}

function scrollDown(page: Page) {
  return performGesture(page, createLine({ x: 200, y: 760 }, { x: 210, y: 260 }));
}

async function shareScorelessCard(page: Page) {
  await tapControl(page, 'Share');
  await tapControl(page, /^Leave the score off/);
  return receiveDownload(page, () => tapControl(page, 'Share card'));
}

/**
 * Replaces narrowQuery in the focused field with a broad query and enters it again, with a growing
 * delay between the two, so that a keystroke interrupts each phase of the longer list's render.
 */
async function interruptListRenders(page: Page, narrowQuery: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.evaluate(async query => {
    async function enterQuery(text: string, delayMs: number) {
      document.execCommand('selectAll');
      document.execCommand('insertText', false, text);
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    await enterQuery(query, 200);
    for (let delayMs = 0; delayMs <= 50; delayMs += 5) {
      await enterQuery('r', delayMs);
      await enterQuery(query, 200);
    }
  }, narrowQuery);
}

describe('History', () => {
  it.each([
    ['Tactics', 'Search tactics', 'Corner A', 'tactic-row'],
    ['Matches', 'Search teams', 'Oak Park', 'match-row'],
  ])('lists the %s of the last query after fast typing', async (segment, label, name, testID) => {
    const page = await openApp({ query: 'sample=season' });
    await openHistory(page, segment);
    await tapControl(page, label);

    await interruptListRenders(page, name);

    await getByTestId(page, testID).nth(1).waitFor({ state: 'detached' });
    expect(await getByTestId(page, testID).allTextContents()).toEqual([
      expect.stringContaining(name),
    ]);
  });

  it('acceptance check 9: a match that is swiped and deleted stays deleted', async () => {
    const page = await openMatches('season');

    await swipeLeft(getControl(page, OAK_PARK_ROW));
    await tapTestId(page, 'row-delete');
    await tapTestId(page, 'dialog-confirm');
    await getByTestId(page, 'season-card').getByText(/4\sW/).waitFor();
    expect(await getControl(page, OAK_PARK_ROW).count()).toBe(0);

    await relaunchApp(page);
    await openHistory(page, 'Matches');
    await getControl(page, /^Lions 1–2 Harbour FC,/).waitFor();
    expect(await getControl(page, OAK_PARK_ROW).count()).toBe(0);
  });

  it('reveals no Delete button when the list is scrolled', async () => {
    const page = await openMatches('season');

    await scrollDown(page);

    expect(await getByTestId(page, 'row-delete').count()).toBe(0);
  });

  it('renders only the rows near the viewport of 2,000 matches', async () => {
    const page = await openMatches('large');

    await scrollDown(page);

    expect(await page.getByTestId('match-row').count()).toBeLessThan(50);
  });

  it('renders no more rows while another screen covers the list', async () => {
    const page = await openMatches('large');

    await tapTestId(page, 'season-card');
    await getByTestId(page, 'season-player-row').first().waitFor();

    expect(await page.getByTestId('match-row').count()).toBeLessThan(50);
  });

  it('returns to the start of the list when the query changes', async () => {
    const page = await openMatches('large');
    await scrollDown(page);

    await getControl(page, 'Search teams').fill('Lions');
    await getByTestId(page, 'season-card').waitFor({ state: 'detached' });

    expect((await getBox(getControl(page, /, Live$/))).y).toBeGreaterThan(200);
  });

  it('keeps the search field focused while the list returns to its start', async () => {
    const page = await openMatches('large');
    await scrollDown(page);

    await tapControl(page, 'Search teams');
    await page.keyboard.type('Oak', { delay: 200 });

    expect(await getControl(page, 'Search teams').inputValue()).toBe('Oak');
  });
});

describe('result card', () => {
  it('is a PNG of 1080 by 1080 pixels', async () => {
    const page = await openApp({ query: 'sample=season' });
    await openMatchDetail(page, 1);
    await tapControl(page, 'Share');

    const { bytes } = await receiveDownload(page, () => tapControl(page, 'Share card'));

    const { width, height } = PNG.sync.read(bytes);
    expect({ width, height }).toEqual({ width: 1080, height: 1080 });
  });

  it('has the same bytes for two results when the score is left off', async () => {
    const page = await openApp({ query: 'sample=season' });
    await openMatchDetail(page, 1);
    const firstCard = await shareScorelessCard(page);

    await getControl(page, 'Home score').fill('12');
    const secondCard = await shareScorelessCard(page);

    expect(secondCard.bytes.equals(firstCard.bytes)).toBe(true);
  });
});
