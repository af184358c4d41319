import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { createMatchFixture, createSquadFixture, createTacticFixture } from '../fixtures/records';
import { createFinishedMatch, getRowTitles, openHistory } from '../helpers/history';
import {
  advanceTime,
  createStoreWithRecords,
  enterText,
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
  renderApp,
  resizeWindow,
  START_TIME_MS,
  suspendApp,
} from '../helpers/launchApp';

const DAY_MS = 86_400_000;

const tactics = [
  createTacticFixture({ id: 'corner', name: 'Corner A' }),
  createTacticFixture({
    id: 'press',
    name: 'Pressão alta',
    updatedAt: new Date(START_TIME_MS).toISOString(),
  }),
];

const decemberMatch = createFinishedMatch({
  id: 'december',
  awayName: 'Rovers',
  playedAt: new Date(2026, 11, 12, 10).toISOString(),
});

const liveMatch = createMatchFixture({
  id: 'live',
  awayName: 'Oak Park',
  status: 'live',
  elapsedMs: 60_000,
  runningSince: START_TIME_MS,
  playedAt: new Date(2027, 0, 1, 10).toISOString(),
});

/** The swipe gesture itself is tested in Chromium; its accessibility action has the same handler. */
async function requestRowDeletion(testID: string) {
  fireEvent(screen.getAllByTestId(testID)[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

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
    ['Tactics', 'New tactic', { tactics }, 'board-area'],
    ['Matches', 'New match', { matches: [decemberMatch] }, 'home-score-increment'],
  ] as const)('in %s, "%s" opens its screen', async (segment, label, records, expectedTestId) => {
    await launchApp(records);
    await openHistory(segment);

    await pressControl(label);

    expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
  });

  it('asks about the unfinished match before starting a new one', async () => {
    await launchApp({ matches: [liveMatch] });
    await openHistory('Matches');

    await pressControl('New match');

    expect(screen.getByText('Finish it and start a new one')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('shows a loading state, not an empty state, until the records are read', async () => {
    const store = createStoreWithRecords({ tactics });
    const getEntries = store.get.bind(store);
    store.get = keys => (keys.includes('tactic:corner') ? new Promise(() => {}) : getEntries(keys));
    await renderApp(createFakeServices(store));

    await pressTestId('open-history');

    expect(screen.getByText('Loading your history')).toBeOnTheScreen();
  });
});

describe('tactics', () => {
  it('lists the last modified first', async () => {
    await launchApp({ tactics });

    await openHistory('Tactics');

    expect(getRowTitles('tactic-row')).toEqual(['Pressão alta', 'Corner A']);
  });

  it('shows the step count of a play', async () => {
    const step = { tokens: [], strokes: [], items: [] };
    await launchApp({ tactics: [createTacticFixture({ laterSteps: [step, step] })] });

    await openHistory('Tactics');

    expect(screen.getByTestId('tactic-row')).toHaveTextContent(/· 3 steps/);
  });

  it('changes "Today" to "Yesterday" after a night in the background', async () => {
    await launchApp({ tactics: [tactics[1]] });
    await openHistory('Tactics');

    await suspendApp(DAY_MS);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('opens Tactic Detail from a row', async () => {
    await launchApp({ tactics });
    await openHistory('Tactics');

    await pressControl(/^Corner A,/);

    expect(screen.getByText('Edit on board')).toBeOnTheScreen();
  });

  it('removes the record of a deleted tactic', async () => {
    const { store } = await launchApp({ tactics });
    await openHistory('Tactics');

    await requestRowDeletion('tactic-row');
    await pressTestId('dialog-confirm');

    expect(store.readRecords('tactic:').map(tactic => tactic.id)).toEqual(['corner']);
  });
});

describe('matches', () => {
  it('opens on Matches for a user who has no tactics', async () => {
    await launchApp({ matches: [decemberMatch] });

    await pressTestId('open-history');

    expect(screen.getByRole('radio', { name: 'Matches' })).toBeChecked();
  });

  it('shows the result, elapsed time, date and status in a row', async () => {
    const playedAt = new Date(START_TIME_MS - DAY_MS).toISOString();
    await launchApp({ matches: [createFinishedMatch({ playedAt })] });

    await openHistory('Matches');

    const row = within(screen.getByTestId('match-row'));
    expect(row.getByText('Lions 2–1 Tigers')).toBeOnTheScreen();
    expect(row.getByText('92:14 · Yesterday')).toBeOnTheScreen();
    expect(row.getByText('Finished')).toBeOnTheScreen();
  });

  it('shows a shoot-out apart from the score', async () => {
    const shootOutKicks = [{ team: 'away' as const, isScored: true }];
    await launchApp({ matches: [createFinishedMatch({ shootOutKicks })] });

    await openHistory('Matches');

    expect(screen.getByTestId('match-row')).toHaveTextContent(/0–1 on penalties/);
  });

  it('lists the unfinished match first, then the newest', async () => {
    await launchApp({ matches: [decemberMatch, createFinishedMatch(), liveMatch] });

    await openHistory('Matches');

    expect(getRowTitles('match-row')).toEqual([
      'Lions 0–0 Oak Park',
      'Lions 2–1 Tigers',
      'Lions 2–1 Rovers',
    ]);
  });

  it('shows one heading per month', async () => {
    await launchApp({ matches: [decemberMatch, createFinishedMatch(), liveMatch] });

    await openHistory('Matches');

    expect(screen.getAllByRole('heading', { name: /202[67]/ })).toHaveLength(2);
  });

  it('runs the clock of a live match', async () => {
    await launchApp({ matches: [liveMatch] });
    await openHistory('Matches');

    await advanceTime(5_000);

    expect(screen.getByTestId('match-row')).toHaveTextContent(/01:05/);
  });

  it('shows the season card to a user with a squad', async () => {
    await launchApp({ matches: [decemberMatch], squad: createSquadFixture() });

    await openHistory('Matches');

    expect(screen.getByTestId('season-card')).toHaveTextContent(/1\sW · 0\sD · 0\sL/);
  });

  it('acceptance check 9: a deleted match does not return after a relaunch', async () => {
    const services = await launchApp({ matches: [decemberMatch, createFinishedMatch()] });
    await openHistory('Matches');

    await requestRowDeletion('match-row');
    await pressTestId('dialog-confirm');
    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);

    await relaunchApp(services);
    await openHistory('Matches');
    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('keeps a match whose deletion is cancelled', async () => {
    await launchApp({ matches: [decemberMatch] });
    await openHistory('Matches');

    await requestRowDeletion('match-row');
    await pressTestId('dialog-cancel');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });
});

describe('search', () => {
  async function searchTactics(query: string) {
    await launchApp({ tactics, matches: [decemberMatch] });
    await openHistory('Tactics');
    await enterText('Search tactics', query);
  }

  it('filters tactics by name', async () => {
    await searchTactics('PRESSAO');

    expect(getRowTitles('tactic-row')).toEqual(['Pressão alta']);
  });

  it('filters matches by team', async () => {
    await launchApp({ matches: [decemberMatch, createFinishedMatch()] });
    await openHistory('Matches');

    await enterText('Search teams', 'rov');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('says when nothing is found', async () => {
    await searchTactics('throw-in');

    expect(screen.getByText('No tactics found')).toBeOnTheScreen();
  });

  it.each(['Show all', 'Clear search'])('lists every tactic again after "%s"', async label => {
    await searchTactics('throw-in');

    await pressControl(label);

    expect(getRowTitles('tactic-row')).toHaveLength(2);
  });

  it('does not carry a query over to the other segment', async () => {
    await searchTactics('corner');

    await pressControl('Matches');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('keeps the query through a rotation', async () => {
    await searchTactics('corner');

    await resizeWindow(844, 390);

    expect(getRowTitles('tactic-row')).toEqual(['Corner A']);
  });
});
