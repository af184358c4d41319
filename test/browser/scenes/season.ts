import type { Scene } from '../helpers/scenes';
import { openSeason } from '../helpers/squad';
import { getByTestId, getControl, tapControl, tapTestId } from '../helpers/touch';

function createPlayersScene(name: string, query: string): Scene {
  return {
    name,
    query,
    async open(page) {
      await openSeason(page);
      await tapControl(page, 'Sort by goals');
      await getByTestId(page, 'season-player-row').nth(6).scrollIntoViewIfNeeded();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'record', query: 'sample=season', open: openSeason },
  { name: 'longest-names', query: 'sample=long', open: openSeason },
  createPlayersScene('players', 'sample=season'),
  createPlayersScene('players-longest-names', 'sample=long'),
  {
    name: 'no-results',
    query: 'sample=season',
    async open(page) {
      await openSeason(page);
      await tapTestId(page, 'season-start');
      await getControl(page, 'Season start').fill('2099-01-01');
      await tapControl(page, 'Done');
    },
  },
];
