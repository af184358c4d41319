import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { Page } from 'playwright-core';
import { darkColors } from '../../../src/design-system/tokens/colors';

/** One screen, sheet, dialog or state. Each file of ../scenes exports an array named scenes. */
export interface Scene {
  name: string;
  query?: string;
  /** Navigates from the freshly launched app to the state, at every device size. */
  open?(page: Page): Promise<unknown>;
}

const SCENE_DIRECTORY = join(__dirname, '../scenes');

/** Returns every scene, with its file's name as a prefix of its name. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY).flatMap(fileName =>
    require(join(SCENE_DIRECTORY, fileName)).scenes.map((scene: Scene) => ({
      ...scene,
      name: `${parse(fileName).name}-${scene.name}`,
    })),
  );
}

export async function showScene(page: Page, scene: Scene) {
  await scene.open?.(page);
  // Lets entrance animations and deferred loading finish.
  await page.waitForTimeout(500);
}

/** Changes the system theme and waits until the app has rendered it. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // Only the dark background identifies the theme, since the result card is light in both.
  await page.waitForFunction(
    ({ darkBackground, isDarkExpected }) => {
      const { style } = document.createElement('div');
      style.backgroundColor = darkBackground;
      const isDark = Array.from(document.querySelectorAll('#root div')).some(
        element => getComputedStyle(element).backgroundColor === style.backgroundColor,
      );
      return isDark === isDarkExpected;
    },
    { darkBackground: darkColors.background, isDarkExpected: colorScheme === 'dark' },
  );
}
