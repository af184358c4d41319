import type { Page } from 'playwright-core';
import {
  dragFromPiece,
  drawCornerRoutine,
  longPressPiece,
  openBoard,
  revealLineTypes,
  saveBoard,
  tapControls,
} from '../helpers/board';
import type { Scene } from '../helpers/scenes';
import { openTactic } from '../helpers/tactic';
import { getByTestId, getControl } from '../helpers/touch';

/** Opens a new board, taps the named controls, then runs finishScene. */
function createBoardScene(
  name: string,
  controlNames: string[],
  finishScene?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    async open(page) {
      await openBoard(page);
      await tapControls(page, ...controlNames);
      await finishScene?.(page);
    },
  };
}

function longPressStriker(page: Page) {
  return longPressPiece(getByTestId(page, 'token-home-9'));
}

/** Waits for the debounced write of the draft, relaunches at url and opens the board. */
async function reopenWithDraft(page: Page, url: string) {
  await page.waitForTimeout(700);
  await page.goto(url);
  await page.getByTestId('open-board').tap();
}

export const scenes: Scene[] = [
  createBoardScene('new', []),
  createBoardScene('draw', ['Add away team', 'Draw', 'Yellow', 'Thick'], page =>
    dragFromPiece(page, 'token-home-7', { x: 0.7, y: 0.95 }),
  ),
  createBoardScene('line-types', ['Arrow', 'Steps'], revealLineTypes),
  createBoardScene('erase', ['More', 'Free kick', 'Erase']),
  createBoardScene('half-pitch', ['More', 'Defending corner', 'More', 'Own half']),
  createBoardScene('attacking-half', ['More', 'Attacking corner', 'More', 'Attacking half']),
  createBoardScene('seven-a-side-goal-kick', [
    ...['Formation 4-4-2', '7 a side', '2-3-1'],
    ...['More', 'Goal kick', 'More', 'Build-out lines'],
  ]),
  createBoardScene(
    'equipment',
    ['More', 'Zone', 'More', 'Ball', 'More', 'Cone', 'More', 'Mini goal', 'More', 'Note'],
    async page => {
      await getControl(page, 'Text').fill('Press here');
      await tapControls(page, 'Add note');
    },
  ),
  { name: 'steps', open: drawCornerRoutine },
  {
    name: 'playback-paused',
    async open(page) {
      await drawCornerRoutine(page);
      await tapControls(page, 'Play');
      await tapControls(page, 'Pause');
    },
  },
  createBoardScene('step-sheet', ['Steps', '+ Step', 'Step options']),
  createBoardScene('step-limit', ['Steps', ...Array(20).fill('+ Step')]),
  createBoardScene('formation-sheet', ['Formation 4-4-2']),
  createBoardScene('formation-sheet-away', ['Formation 4-4-2', 'Away', '4 a side']),
  createBoardScene('more-sheet', ['More']),
  createBoardScene('note-sheet-error', ['More', 'Note'], page =>
    getControl(page, 'Text').fill('Attack the near post, then peel off to the far one'),
  ),
  createBoardScene('item-sheet', ['More', 'Ball'], page =>
    longPressPiece(getByTestId(page, 'ball')),
  ),
  createBoardScene('token-sheet-error', [], async page => {
    await longPressStriker(page);
    await getControl(page, 'Number').fill('100');
    await getControl(page, 'Label').fill('ST');
  }),
  { ...createBoardScene('token-sheet-squad', [], longPressStriker), query: 'sample=season' },
  { ...createBoardScene('token-sheet-full-squad', [], longPressStriker), query: 'sample=long' },
  createBoardScene('save-sheet', ['Save']),
  createBoardScene('saved-longest-name', [], page =>
    saveBoard(page, 'Wolverhampton Wanderers away, high press'),
  ),
  createBoardScene('discard-dialog', ['+ Token', 'Back']),
  createBoardScene('restore-dialog', ['More', 'Free kick'], async page => {
    await reopenWithDraft(page, page.url());
    await page.getByText('Restore unsaved board?').waitFor();
  }),
  {
    name: 'loading',
    query: 'sample=season',
    async open(page) {
      await openTactic(page, 'Corner A');
      await tapControls(page, 'Edit on board', '+ Token');
      await reopenWithDraft(page, `${page.url()}&storage=history-loading`);
      await page.getByText('Opening your board').waitFor();
    },
  },
  {
    name: 'save-failed',
    query: 'storage=error',
    async open(page) {
      await openBoard(page);
      await tapControls(page, 'Save');
      await getByTestId(page, 'tactic-name-input').fill('Corner A');
      await tapControls(page, 'Save');
    },
  },
];
