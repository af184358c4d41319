import type { Scene } from '../helpers/scenes';
import { tapTestId } from '../helpers/touch';

export const scenes: Scene[] = [
  { name: 'first-launch' },
  { name: 'match-in-progress', query: 'sample=season' },
  { name: 'longest-names', query: 'sample=long' },
  { name: 'storage-notice', query: 'sample=damaged' },
  { name: 'loading', query: 'storage=loading' },
  { name: 'read-error', query: 'storage=read-error' },
  {
    name: 'write-error',
    query: 'storage=error',
    async open(page) {
      await tapTestId(page, 'open-match-day');
      await tapTestId(page, 'home-score-increment');
    },
  },
  {
    name: 'render-error',
    query: 'sample=season',
    async open(page) {
      // History reads the year while it renders, so removing the method makes it throw.
      await page.evaluate(() => Reflect.deleteProperty(Date.prototype, 'getFullYear'));
      await tapTestId(page, 'open-history');
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
