import type { Scene } from '../helpers/scenes';
import { importSquad, openLineup } from '../helpers/squad';
import { getByTestId, tapControl, tapTestId } from '../helpers/touch';

function createLiveScene(name: string, query: string, continueScene?: Scene['open']): Scene {
  return {
    name,
    query,
    async open(page) {
      await openLineup(page, 'resume-card');
      await continueScene?.(page);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'no-squad', open: page => openLineup(page, 'open-match-day') },
  {
    name: 'team-sheet',
    async open(page) {
      await importSquad(page);
      await openLineup(page, 'open-match-day');
    },
  },
  {
    name: 'absent-and-withdrawn',
    async open(page) {
      await importSquad(page, '1 Maya\n9 Ruby\n8 Ava\n4 Priya');
      await openLineup(page, 'open-match-day');
      for (const name of ['Away', 'Maya starts', 'Ruby starts', 'Priya is here']) {
        await tapControl(page, name);
      }
      await tapTestId(page, 'lineup-save');
      await tapControl(page, /^Ava,/);
      await tapControl(page, 'Done for today');
    },
  },
  createLiveScene('live', 'sample=season'),
  createLiveScene('going-off', 'sample=season', page => tapControl(page, /^Ruby,/)),
  createLiveScene('going-on', 'sample=season', page =>
    getByTestId(page, 'lineup-row').last().tap(),
  ),
  createLiveScene('longest-names', 'sample=long', page => tapTestId(page, 'lineup-row')),
  createLiveScene('correction', 'sample=season', page => tapControl(page, 'Edit starting line-up')),
  createLiveScene('correction-longest-names', 'sample=long', page =>
    tapControl(page, 'Edit starting line-up'),
  ),
  createLiveScene('remove-dialog', 'sample=season', async page => {
    await tapControl(page, 'Edit starting line-up');
    await tapControl(page, 'Remove line-up');
  }),
  createLiveScene('repeat-starters', 'sample=season', async page => {
    await tapControl(page, 'Edit starting line-up');
    await tapControl(page, 'Remove line-up');
    await tapTestId(page, 'dialog-confirm');
  }),
  createLiveScene('drop-substitutions', 'sample=season', async page => {
    await tapControl(page, 'Edit starting line-up');
    await tapControl(page, 'Priya is here');
    await tapTestId(page, 'lineup-save');
  }),
];
