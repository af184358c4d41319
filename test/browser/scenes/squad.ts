import type { Page } from 'playwright-core';
import type { Scene } from '../helpers/scenes';
import { previewList, SEVEN_A_SIDE_LIST } from '../helpers/squad';
import { getByTestId, getControl, swipeLeft, tapControl, tapTestId } from '../helpers/touch';

const MIXED_LIST = `Saturday squad:
9 Ruby
12 Ava
5 Zoë Martin
5 Ana de la Cruz
100 Kai O'Neil
Sam`;

function openSquad(page: Page) {
  return tapControl(page, 'Squad');
}

function createSquadScene(name: string, query?: string, continueScene?: Scene['open']): Scene {
  return {
    name,
    query,
    async open(page) {
      await openSquad(page);
      await continueScene?.(page);
    },
  };
}

export const scenes: Scene[] = [
  createSquadScene('empty'),
  createSquadScene('players', 'sample=season'),
  createSquadScene('full', 'sample=long'),
  createSquadScene('team-name-error', undefined, page =>
    getControl(page, 'Team name').fill('Borussia Mönchengladbach Juniors'),
  ),
  createSquadScene('swiped', 'sample=season', page =>
    swipeLeft(getByTestId(page, 'player-row').nth(1)),
  ),
  createSquadScene('add-player', 'sample=season', page => tapControl(page, 'Add player')),
  createSquadScene('number-taken', 'sample=season', async page => {
    await tapTestId(page, 'player-row');
    await getControl(page, 'Number').fill('9');
  }),
  createSquadScene('remove-player', 'sample=long', async page => {
    await tapTestId(page, 'player-row');
    await tapControl(page, 'Remove');
  }),
  createSquadScene('paste', undefined, page => tapTestId(page, 'squad-import')),
  createSquadScene('paste-error', undefined, page => previewList(page, '1\n2\n3')),
  createSquadScene('preview', undefined, page => previewList(page, SEVEN_A_SIDE_LIST)),
  createSquadScene('preview-marked', 'sample=season', page => previewList(page, MIXED_LIST)),
  createSquadScene('preview-numbered-list', undefined, page =>
    previewList(page, '1. Maya\n2. Ruby\n3. Ava'),
  ),
];
