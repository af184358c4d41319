import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { openApp } from './helpers/openApp';
import { loadScenes, setColorScheme, showScene } from './helpers/scenes';

/** Returns a line for each element with a serious or critical finding. */
async function findSeriousViolations(page: Page, colorScheme: 'light' | 'dark') {
  await setColorScheme(page, colorScheme);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${html} ${failureSummary}`),
    );
}

it.each(loadScenes())('$name has no serious axe-core finding in either theme', async scene => {
  const page = await openApp({ query: scene.query, isMotionReduced: true });
  await showScene(page, scene);
  await page.addScriptTag({ content: axe.source });

  const violations = [
    ...(await findSeriousViolations(page, 'light')),
    ...(await findSeriousViolations(page, 'dark')),
  ];

  expect(violations).toEqual([]);
});
