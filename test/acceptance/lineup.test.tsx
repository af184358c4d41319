import { screen } from '@testing-library/react-native';
import * as playerLineModule from '../../src/components/squad/PlayerLine';
import type { Match } from '../../src/domain/match/schema';
import { createLineupFixture, createSubstitutionFixture } from '../fixtures/lineup';
import { createMatchFixture, createSquadFixture } from '../fixtures/records';
import {
  advanceTime,
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
  START_TIME_MS,
  suspendApp,
} from '../helpers/launchApp';

const MINUTE_MS = 60_000;

async function resumeLineup() {
  await pressTestId('resume-card');
  await pressControl('Line-up');
}

/** Opens a match that has been live for 10 minutes, in which Maya and Ruby started. */
async function openLiveLineup(overrides: Partial<Match> = {}) {
  const match = createMatchFixture({
    status: 'live',
    runningSince: START_TIME_MS - 10 * MINUTE_MS,
    lineup: createLineupFixture(),
    ...overrides,
  });
  const services = await launchApp({ squad: createSquadFixture(), matches: [match] });
  await resumeLineup();
  return services;
}

async function pressPlayers(...names: string[]) {
  for (const name of names) {
    await pressControl(new RegExp(`^${name}, number`));
  }
}

/** Returns for example "Ava 0 Next on" for each row, from the top. */
function getRowSummaries() {
  return screen
    .getAllByTestId('lineup-row')
    .map(row => row.props.accessibilityLabel.replace(/, number \d+| minutes?|,/g, ''));
}

describe('choosing a line-up', () => {
  it('opens Squad if there is no squad', async () => {
    await launchApp();
    await pressTestId('open-match-day');
    await pressControl('Line-up');

    await pressControl('Add your squad');

    expect(screen.getByText('No players yet')).toBeOnTheScreen();
  });

  it('preselects the side that has the team name', async () => {
    await openLiveLineup({ homeName: 'Tigers', awayName: 'LIONS', lineup: null });

    expect(screen.getByTestId('lineup-side-away')).toBeChecked();
  });

  it('cannot be saved without a side', async () => {
    await openLiveLineup({ homeName: 'Rovers', lineup: null });

    await pressControl('Maya starts');

    expect(screen.getByTestId('lineup-save')).toBeDisabled();
  });

  it('counts starters from kick-off and omits absent players', async () => {
    await openLiveLineup({ lineup: null });

    await pressControl('Ruby starts');
    await pressControl('Priya is here');
    await pressTestId('lineup-save');

    expect(getRowSummaries()).toEqual(['Ruby 10', 'Maya 0 Next on', 'Ava 0']);
  });

  it('repeats the starters of the previous match', async () => {
    const previousMatch = createMatchFixture({ status: 'finished', lineup: createLineupFixture() });
    await launchApp({ squad: createSquadFixture(), matches: [previousMatch] });
    await pressTestId('open-match-day');
    await pressControl('Line-up');

    await pressControl('Same starters as last time');

    expect(screen.getByLabelText('Ruby starts')).toBeChecked();
  });

  it('moves the minutes to a corrected starter', async () => {
    await openLiveLineup();
    await pressControl('Edit starting line-up');

    await pressControl('Ruby starts');
    await pressControl('Ava starts');
    await pressTestId('lineup-save');

    expect(getRowSummaries()).toEqual(['Maya 10', 'Ava 10', 'Priya 0 Next on', 'Ruby 0']);
  });

  it('asks before a correction drops a substitution', async () => {
    const substitutions = [createSubstitutionFixture(5, 'ruby', 'ava')];
    await openLiveLineup({ lineup: createLineupFixture({ substitutions }) });
    await pressControl('Edit starting line-up');

    await pressControl('Ruby starts');
    await pressTestId('lineup-save');

    expect(screen.getByText('Drop 1 substitution?')).toBeOnTheScreen();
  });

  it('returns from a correction to the minutes on Back', async () => {
    await openLiveLineup();
    await pressControl('Edit starting line-up');

    await pressControl('Back');

    expect(screen.getByText('On the pitch · 2')).toBeOnTheScreen();
  });
});

describe('substitutions', () => {
  it('guards Undo against a double tap on the team sheet’s Save', async () => {
    await openLiveLineup();
    await pressControl('Edit starting line-up');
    await advanceTime(1_000);

    await pressTestId('lineup-save');

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it.each([
    ['outgoing', ['Ruby', 'Ava']],
    ['incoming', ['Ava', 'Ruby']],
  ])('takes two taps, with the %s player first', async (_, names) => {
    await openLiveLineup();

    await pressPlayers(...names);
    await suspendApp(5 * MINUTE_MS);

    expect(getRowSummaries()).toEqual(['Maya 15', 'Ava 5', 'Priya 0 Next on', 'Ruby 10']);
  });

  it('offers the player who is next on as the second tap', async () => {
    await openLiveLineup();

    await pressPlayers('Ruby');
    await pressControl('Bring on Priya');

    expect(screen.getByText('Priya on for Ruby · 10:00')).toBeOnTheScreen();
  });

  it('resumes the minutes of a player who comes back on', async () => {
    await openLiveLineup();
    await pressPlayers('Ruby', 'Ava');
    await suspendApp(5 * MINUTE_MS);

    await pressPlayers('Maya', 'Ruby');
    await suspendApp(3 * MINUTE_MS);

    expect(getRowSummaries()).toEqual(['Ruby 13', 'Ava 8', 'Priya 0 Next on', 'Maya 15']);
  });

  it('restores the minutes on Undo', async () => {
    await openLiveLineup();
    await pressPlayers('Ruby', 'Ava');
    await suspendApp(2 * MINUTE_MS);

    await pressControl('Undo');

    expect(getRowSummaries()).toEqual(['Maya 12', 'Ruby 12', 'Priya 0 Next on', 'Ava 0']);
  });

  it('takes a player off without a replacement', async () => {
    await openLiveLineup();

    await pressPlayers('Ruby');
    await pressControl('No one comes on');

    expect(screen.getByText('On the pitch · 1')).toBeOnTheScreen();
  });

  it('does not mark a player who is done for today as next on', async () => {
    await openLiveLineup();

    await pressPlayers('Priya');
    await pressControl('Done for today');

    expect(getRowSummaries()).toEqual(['Maya 10', 'Ruby 10', 'Ava 0 Next on', 'Priya 0']);
  });

  it('adds a late arrival to the bench', async () => {
    const players = createSquadFixture().players.slice(0, 2);
    await openLiveLineup({ lineup: createLineupFixture({ players }) });

    await pressControl('8 Ava has arrived');

    expect(getRowSummaries()).toEqual(['Maya 10', 'Ruby 10', 'Ava 0 Next on']);
  });
});

describe('live minutes', () => {
  it('advance with the clock', async () => {
    await openLiveLineup();

    await advanceTime(MINUTE_MS);

    expect(screen.getAllByText('11′')).toHaveLength(2);
  });

  it('re-render no player line', async () => {
    const playerLineSpy = jest.spyOn(playerLineModule, 'PlayerLine');
    await openLiveLineup();
    const renderCount = playerLineSpy.mock.calls.length;

    await advanceTime(MINUTE_MS);

    expect(renderCount).toBeGreaterThan(0);
    expect(playerLineSpy).toHaveBeenCalledTimes(renderCount);
    playerLineSpy.mockRestore();
  });

  it('exclude a pause', async () => {
    await openLiveLineup();
    await pressControl('Back');
    await pressControl('Pause');
    await suspendApp(15 * MINUTE_MS);
    await pressControl('Start');
    await suspendApp(2 * MINUTE_MS);

    await pressControl('Line-up');

    expect(getRowSummaries()[0]).toBe('Maya 12');
  });

  it('include time in the background', async () => {
    await openLiveLineup();

    await suspendApp(10 * MINUTE_MS);

    expect(getRowSummaries()[0]).toBe('Maya 20');
  });

  it('persist after a kill right after a substitution', async () => {
    const services = await openLiveLineup();
    await pressPlayers('Ruby', 'Ava');

    await relaunchApp(services, 7 * MINUTE_MS);
    await resumeLineup();

    expect(getRowSummaries()).toEqual(['Maya 17', 'Ava 7', 'Priya 0 Next on', 'Ruby 10']);
  });
});
