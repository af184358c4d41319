import { openBoard, tapControls } from './helpers/board';
import { DEVICES } from './helpers/browser';
import { openHistory } from './helpers/history';
import { openApp } from './helpers/openApp';
import { getBox, getByTestId, getControl } from './helpers/touch';

it('fits the longest options of Move into a width of 320 points', async () => {
  const page = await openApp({ device: DEVICES['320x568'] });
  await openBoard(page);

  await tapControls(page, 'Add away team', 'Formation 4-4-2', '4-2-3-1');

  const firstOption = await getBox(getControl(page, 'Formation 4-2-3-1'));
  const lastOption = await getBox(getControl(page, 'Remove away team'));
  expect(lastOption.x + lastOption.width - firstOption.x).toBeLessThanOrEqual(312);
});

it.each([
  ['Own half', 'token-home-1'],
  ['Attacking half', 'token-away-1'],
])('keeps a goalkeeper at the same screen position in the view "%s"', async (label, testID) => {
  const page = await openApp({ isMotionReduced: true });
  await openBoard(page);
  await tapControls(page, 'Add away team');
  const fullPitchBox = await getBox(getByTestId(page, testID));

  await tapControls(page, 'More', label);

  expect((await getBox(getByTestId(page, testID))).y).toBeCloseTo(fullPitchBox.y, 0);
});

it('lists tactics in two columns on a phone in landscape', async () => {
  const page = await openApp({ query: 'sample=season', device: DEVICES['844x390'] });

  await openHistory(page, 'Tactics');

  const secondRow = await getBox(getByTestId(page, 'tactic-row').nth(1));
  expect(secondRow.x).toBeGreaterThan(844 / 2);
});
