import type { Page } from 'playwright-core';
import { dragFromPiece, openBoard, saveBoard, tapControls } from './helpers/board';
import { openApp, relaunchApp } from './helpers/openApp';
import { openLineup, openSeason, previewList, SEVEN_A_SIDE_LIST } from './helpers/squad';
import { openTactic } from './helpers/tactic';
import { getByTestId, getControl, receiveDownload, tapControl, tapTestId } from './helpers/touch';

const KICK_OFF_MS = new Date(2027, 0, 9, 10).getTime();
const STARTER_NAMES = ['Maya', 'Zoë', 'Noor', 'Lena', 'Ava', 'Ruby', 'Isla'];

/** Fixes the device clock at minutes after kick-off, so that the results are exact. */
function setDeviceTime(page: Page, minutes: number) {
  return page.clock.setFixedTime(KICK_OFF_MS + minutes * 60_000);
}

function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function lockPhoneUntil(page: Page, minutes: number) {
  await setVisibility(page, 'hidden');
  await setDeviceTime(page, minutes);
  await setVisibility(page, 'visible');
}

function getLabels(page: Page, testID: string) {
  return getByTestId(page, testID).evaluateAll(rows => rows.map(row => row.ariaLabel));
}

/** From a fresh install: the squad, then a line-up of Lions against Tigers without Grace. */
async function prepareTeam(page: Page) {
  await tapControl(page, 'Squad');
  await getControl(page, 'Team name').fill('Lions');
  await previewList(page, SEVEN_A_SIDE_LIST);
  await tapControls(page, 'Add 10 players', 'Back');

  await openLineup(page, 'open-match-day');
  await tapControls(page, 'Home', 'Grace is here', ...STARTER_NAMES.map(name => `${name} starts`));
  await tapControls(page, 'Save with 7 starters', 'Back');
  await getByTestId(page, 'away-name-input').fill('Tigers');
  await tapTestId(page, 'half-length');
  await getByTestId(page, 'half-length-input').fill('25');
  await tapTestId(page, 'half-length-save');
  await tapControl(page, 'Back');
}

/** From Home: saves a set-piece preset with one arrow from the ball under the preset's name. */
async function saveSetPlay(page: Page, presetName: string, ...formationControls: string[]) {
  await openBoard(page);
  await tapControls(page, ...formationControls, 'More', presetName, 'Arrow');
  await dragFromPiece(page, 'ball', { x: 0.85, y: 0.45 });
  await saveBoard(page, presetName);
  await tapControl(page, 'Back');
}

/** From Home: returns the name of the image file that sharing the tactic produces. */
async function shareTactic(page: Page, name: string) {
  await openTactic(page, name);
  const { fileName } = await receiveDownload(page, () => tapControl(page, 'Share'));
  await tapControls(page, 'Back', 'Back');
  return fileName;
}

function substitutePlayer(page: Page, outgoingName: string, incomingName: string) {
  const playerRows = [outgoingName, incomingName].map(name => new RegExp(`^${name},`));
  return tapControls(page, 'Line-up', ...playerRows, 'Back');
}

async function recordHomeGoal(page: Page, scorerName: string) {
  await tapTestId(page, 'home-score-increment');
  await tapControls(page, /Add scorer/, new RegExp(`^${scorerName},`), 'Save');
}

/** Ruby scores, a goal and a substitution are taken back, and Priya replaces Ruby. */
async function playFirstHalf(page: Page) {
  await tapTestId(page, 'resume-card');
  await setDeviceTime(page, 0);
  await tapControl(page, 'Start');

  await setDeviceTime(page, 7.5);
  await tapTestId(page, 'away-score-increment');
  await tapTestId(page, 'away-score-decrement');
  await recordHomeGoal(page, 'Ruby');

  await lockPhoneUntil(page, 12);
  await tapControls(page, 'Line-up', /^Maya,/, /^Priya,/, 'Undo', 'Back');
  await substitutePlayer(page, 'Ruby', 'Priya');

  await lockPhoneUntil(page, 25);
  await tapControl(page, 'Pause');
}

/** After a 5-minute break and a kill: Elif and Ruby come on, and a goal is credited to Ava. */
async function playSecondHalf(page: Page) {
  await substitutePlayer(page, 'Isla', 'Elif');
  await setDeviceTime(page, 30);
  await tapControl(page, 'Start 2nd half');

  await lockPhoneUntil(page, 40);
  await relaunchApp(page);
  await tapTestId(page, 'resume-card');
  await substitutePlayer(page, 'Lena', 'Ruby');

  await setDeviceTime(page, 45.5);
  await recordHomeGoal(page, 'Ava');

  await lockPhoneUntil(page, 55);
  await tapControl(page, 'Finish');
  await tapTestId(page, 'dialog-confirm');
}

/** In Match Detail: credits Ava's goal to Elif and adds a missed goal of the away team. */
async function correctResult(page: Page) {
  await tapControls(page, /^41′.*Ava/, /^Elif,/);
  await tapTestId(page, 'event-save');
  await tapTestId(page, 'away-score-increment');
  await tapTestId(page, 'match-save');
}

it('shares two set plays of a 7-a-side team that is prepared from a fresh install', async () => {
  const page = await openApp();
  await prepareTeam(page);
  await saveSetPlay(page, 'Attacking corner', 'Formation 4-4-2', '7 a side', '2-3-1');
  await saveSetPlay(page, 'Free kick');

  const fileNames = [
    await shareTactic(page, 'Attacking corner'),
    await shareTactic(page, 'Free kick'),
  ];

  expect(fileNames).toEqual(['Attacking corner.png', 'Free kick.png']);
});

it('counts a match with wrong taps, a locked phone and a correction in the season', async () => {
  // Animations read the device clock, which this test fixes.
  const page = await openApp({ isMotionReduced: true });
  await setDeviceTime(page, -60);
  await prepareTeam(page);
  await playFirstHalf(page);
  await playSecondHalf(page);
  await correctResult(page);

  await relaunchApp(page);
  await openSeason(page);

  expect(await getByTestId(page, 'form-row').textContent()).toMatch(/^WTigers.*2–1$/);
  expect(await getLabels(page, 'season-player-row')).toEqual([
    'Maya, 1 appearance, 50 minutes, 0 goals, 0 assists',
    'Zoë, 1 appearance, 50 minutes, 0 goals, 0 assists',
    'Noor, 1 appearance, 50 minutes, 0 goals, 0 assists',
    'Ava, 1 appearance, 50 minutes, 0 goals, 0 assists',
    'Priya, 1 appearance, 38 minutes, 0 goals, 0 assists',
    'Lena, 1 appearance, 35 minutes, 0 goals, 0 assists',
    'Ruby, 1 appearance, 27 minutes, 1 goal, 0 assists',
    'Elif, 1 appearance, 25 minutes, 1 goal, 0 assists',
    'Isla, 1 appearance, 25 minutes, 0 goals, 0 assists',
    'Grace, 0 appearances, 0 minutes, 0 goals, 0 assists',
  ]);
});
