import { screen } from '@testing-library/react-native';
import { isUnfinished } from '../../src/domain/match/match';
import { createMatchFixture } from '../fixtures/records';
import {
  advanceTime,
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
  suspendApp,
} from '../helpers/launchApp';
import { createFinishedMatch, launchMatchDetail } from '../helpers/history';
import { openNewMatch, readStoredMatch, resumeMatch } from '../helpers/matchDay';

describe('Finish', () => {
  it('is disabled until the match exists', async () => {
    await openNewMatch();

    expect(screen.getByLabelText('Finish')).toBeDisabled();
  });

  it('stores the match as finished with its clock stopped', async () => {
    const services = await openNewMatch();
    await pressControl('Start');
    await advanceTime(5_000);

    await pressControl('Finish');
    await pressTestId('dialog-confirm');

    expect(readStoredMatch(services)).toMatchObject({
      status: 'finished',
      elapsedMs: 5_000,
      runningSince: null,
    });
  });

  it('returns from Match Detail to Home, which has no resume card', async () => {
    await resumeMatch();
    await pressControl('Finish');
    await pressTestId('dialog-confirm');

    await pressControl('Back');

    expect(screen.getByTestId('open-match-day')).toBeOnTheScreen();
    expect(screen.queryByTestId('resume-card')).toBeNull();
  });

  it('leaves the match unfinished if it is cancelled', async () => {
    const services = await resumeMatch();

    await pressControl('Finish');
    await pressTestId('dialog-cancel');

    expect(readStoredMatch(services).status).toBe('paused');
  });
});

describe('Match Day from Home with an unfinished match', () => {
  async function openChoice() {
    const services = await launchApp({
      matches: [createMatchFixture({ homeScore: 2, half: '2' })],
    });
    await pressTestId('open-match-day');
    return services;
  }

  it('shows that match on "Resume it"', async () => {
    await openChoice();

    await pressControl('Resume it');

    expect(screen.getByLabelText('Lions score: 2')).toBeOnTheScreen();
  });

  it('stays on Home on Cancel', async () => {
    await openChoice();

    await pressControl('Cancel');

    expect(screen.queryByTestId('match-clock')).toBeNull();
  });

  it('leaves one unfinished match after starting a new one', async () => {
    const { store } = await openChoice();

    await pressControl('Finish it and start a new one');
    await pressControl('Start');

    expect(store.readRecords('match:').map(match => match.status)).toEqual(['finished', 'live']);
  });

  it('starts the new match in the 1st half after one that ended in the 2nd', async () => {
    await openChoice();

    await pressControl('Finish it and start a new one');

    expect(screen.getByLabelText('1st')).toBeChecked();
  });
});

describe('Reopen with another unfinished match', () => {
  async function chooseOption(name: string) {
    const currentMatch = createMatchFixture({ id: 'current', homeName: 'Rovers' });
    const { store } = await launchMatchDetail(createFinishedMatch({ id: 'earlier' }), currentMatch);
    await pressControl('Reopen match');
    await pressControl(name);
    return store
      .readRecords('match:')
      .filter(isUnfinished)
      .map(match => match.id);
  }

  it.each([
    ['Finish it and reopen this one', 'earlier'],
    ['Resume it', 'current'],
    ['Cancel', 'current'],
  ])('on "%s" leaves only the %s match unfinished', async (name, expectedId) => {
    expect(await chooseOption(name)).toEqual([expectedId]);
  });
});

it('resumes the same match after a wake and a relaunch, without an empty copy', async () => {
  const firstServices = await openNewMatch();
  await pressControl('Start');
  await suspendApp(60_000);

  const { store } = await relaunchApp(firstServices, 60_000);
  await pressTestId('resume-card');
  await pressTestId('home-score-increment');

  expect(store.readRecords('match:')).toMatchObject([{ status: 'live', homeScore: 1 }]);
});

it.each([
  [0, 'Not started'],
  [1_000, '1st half'],
])('at an elapsedMs of %i the resume card reads "%s"', async (elapsedMs, expectedText) => {
  await launchApp({ matches: [createMatchFixture({ elapsedMs })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
