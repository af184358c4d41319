// Usage: npm run screenshots -- [--scene <regular expression>] [--size 390x844] [--theme light] [--scale 1]
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { createTouchPage, DEVICES, launchBrowser, loadApp } from './helpers/browser';
import { startPreviewServer } from './helpers/previewServer';
import { loadScenes, setColorScheme, showScene, type Scene } from './helpers/scenes';

const OUTPUT_DIRECTORY = 'screenshots';
const WORKER_COUNT = 3;

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    size: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    scale: { type: 'string', default: '1' },
  },
});

/** Writes `<size>/<scene>-<theme>.png` for each theme. */
async function captureScene(browser: Browser, origin: string, scene: Scene, size: string) {
  const page = await createTouchPage(browser, {
    device: DEVICES[size],
    deviceScaleFactor: Number(options.scale),
  });
  try {
    await loadApp(page, origin, scene.query);
    await showScene(page, scene);
    await mkdir(`${OUTPUT_DIRECTORY}/${size}`, { recursive: true });
    for (const theme of options.theme) {
      await setColorScheme(page, theme);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${size}/${scene.name}-${theme}.png` });
    }
  } catch (error) {
    console.error(`Scene ${scene.name} failed at ${size}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await page.context().close();
  }
}

async function takeScreenshots() {
  const scenes = loadScenes().filter(scene => new RegExp(options.scene).test(scene.name));
  const jobs = scenes.flatMap(scene => options.size.map(size => ({ scene, size }))).values();
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  const workers = Array.from({ length: WORKER_COUNT }, async () => {
    for (const { scene, size } of jobs) {
      await captureScene(browser, server.origin, scene, size);
    }
  });
  await Promise.all(workers);
  await browser.close();
  server.stop();
  console.log(`Rendered ${scenes.length} scenes into ${OUTPUT_DIRECTORY}/`);
}

takeScreenshots();
