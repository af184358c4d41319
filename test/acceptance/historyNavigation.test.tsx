import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { openHistory } from '../helpers/history';
import { DECEMBER_MATCH, LIVE_MATCH, TACTICS } from '../helpers/historyRecords';
import {
  createStoreWithRecords,
  launchApp,
  pressControl,
  pressTestId,
  renderApp,
} from '../helpers/launchApp';

describe('acceptance check 1: first launch', () => {
  it.each([
    ['Tactics', 'No saved tactics yet'],
    ['Matches', 'No matches yet'],
  ] as const)('shows the empty state of %s', async (segment, expectedTitle) => {
    await launchApp();

    await openHistory(segment);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows no resume card on Home', async () => {
    await launchApp();

    expect(screen.queryByTestId('resume-card')).toBeNull();
  });
});

describe('opening a tool', () => {
  it.each([
    ['Tactics', 'Open Tactics Board', {}, 'board-area'],
    ['Matches', 'Open Match Day', {}, 'home-score-increment'],
    ['Tactics', 'New tactic', { tactics: TACTICS }, 'board-area'],
    ['Matches', 'New match', { matches: [DECEMBER_MATCH] }, 'home-score-increment'],
  ] as const)('in %s, "%s" opens its screen', async (segment, label, records, expectedTestId) => {
    await launchApp(records);
    await openHistory(segment);

    await pressControl(label);

    expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
  });

  it('asks about the unfinished match before starting a new one', async () => {
    await launchApp({ matches: [LIVE_MATCH] });
    await openHistory('Matches');

    await pressControl('New match');

    expect(screen.getByText('Finish it and start a new one')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a loading state, not an empty state, until the records are read', async () => {
    const store = createStoreWithRecords({ tactics: TACTICS });
    const getEntries = store.get.bind(store);
    store.get = keys => (keys.includes('tactic:corner') ? new Promise(() => {}) : getEntries(keys));
    await renderApp(createFakeServices(store));

    await pressTestId('open-history');

    expect(screen.getByText('Loading your history')).toBeOnTheScreen();
  });
});
