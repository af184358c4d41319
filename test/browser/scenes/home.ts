import type { Scene } from '../helpers/scenes';

export const scenes: Scene[] = [
  { name: 'first-launch' },
  { name: 'match-in-progress', query: 'sample=season' },
  { name: 'longest-names', query: 'sample=long' },
  { name: 'storage-notice', query: 'sample=damaged' },
  { name: 'loading', query: 'storage=loading' },
  { name: 'read-error', query: 'storage=read-error' },
];
