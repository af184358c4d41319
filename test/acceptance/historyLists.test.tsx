import { screen, within } from '@testing-library/react-native';
import { formatMonthHeading } from '../../src/domain/history/dates';
import { createSquadFixture, createTacticFixture } from '../fixtures/records';
import {
  createFinishedMatch,
  getRowTitles,
  openHistory,
  requestRowDeletion,
} from '../helpers/history';
import { DECEMBER_MATCH, LIVE_MATCH, TACTICS } from '../helpers/historyRecords';
import {
  advanceTime,
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
  START_TIME_MS,
  suspendApp,
} from '../helpers/launchApp';

const DAY_MS = 86_400_000;

describe('tactics', () => {
  it('lists the last modified first', async () => {
    await launchApp({ tactics: TACTICS });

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
    await launchApp({ tactics: [TACTICS[1]] });
    await openHistory('Tactics');

    await suspendApp(DAY_MS);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('opens Tactic Detail from a row', async () => {
    await launchApp({ tactics: TACTICS });
    await openHistory('Tactics');

    await pressControl(/^Corner A,/);

    expect(screen.getByText('Edit on board')).toBeOnTheScreen();
  });

  it('removes the record of a deleted tactic', async () => {
    const { store } = await launchApp({ tactics: TACTICS });
    await openHistory('Tactics');

    await requestRowDeletion('tactic-row');
    await pressTestId('dialog-confirm');

    expect(store.readRecords('tactic:').map(tactic => tactic.id)).toEqual(['corner']);
  });
});

describe('matches', () => {
  it('opens on Matches for a user who has no tactics', async () => {
    await launchApp({ matches: [DECEMBER_MATCH] });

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
    await launchApp({ matches: [DECEMBER_MATCH, createFinishedMatch(), LIVE_MATCH] });

    await openHistory('Matches');

    expect(getRowTitles('match-row')).toEqual([
      'Lions 0–0 Oak Park',
      'Lions 2–1 Tigers',
      'Lions 2–1 Rovers',
    ]);
  });

  it('shows one heading per month', async () => {
    await launchApp({ matches: [DECEMBER_MATCH, createFinishedMatch(), LIVE_MATCH] });

    await openHistory('Matches');

    for (const { playedAt } of [DECEMBER_MATCH, LIVE_MATCH]) {
      expect(screen.getAllByRole('heading', { name: formatMonthHeading(playedAt) })).toHaveLength(
        1,
      );
    }
  });

  it('runs the clock of a live match', async () => {
    await launchApp({ matches: [LIVE_MATCH] });
    await openHistory('Matches');

    await advanceTime(5_000);

    expect(screen.getByTestId('match-row')).toHaveTextContent(/01:05/);
  });

  it('shows the season card to a user with a squad', async () => {
    await launchApp({ matches: [DECEMBER_MATCH], squad: createSquadFixture() });

    await openHistory('Matches');

    expect(screen.getByTestId('season-card')).toHaveTextContent(/1\sW · 0\sD · 0\sL/);
  });

  it('acceptance check 9: a deleted match does not return after a relaunch', async () => {
    const services = await launchApp({ matches: [DECEMBER_MATCH, createFinishedMatch()] });
    await openHistory('Matches');

    await requestRowDeletion('match-row');
    await pressTestId('dialog-confirm');
    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);

    await relaunchApp(services);
    await openHistory('Matches');
    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('keeps a match whose deletion is cancelled', async () => {
    await launchApp({ matches: [DECEMBER_MATCH] });
    await openHistory('Matches');

    await requestRowDeletion('match-row');
    await pressTestId('dialog-cancel');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });
});
