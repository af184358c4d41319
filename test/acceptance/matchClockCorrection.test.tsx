import { screen } from '@testing-library/react-native';
import { createLineupFixture, createSubstitutionFixture } from '../fixtures/lineup';
import { createFinishedMatch, launchMatchDetail, openHistory } from '../helpers/history';
import {
  advanceTime,
  enterText,
  pressTestId,
  relaunchApp,
  START_TIME_MS,
} from '../helpers/launchApp';
import { resumeMatch } from '../helpers/matchDay';

/** Returns a line-up in which Ava replaces Ruby after substitutionMinutes. */
function createLineup(substitutionMinutes: number) {
  return createLineupFixture({
    starterIds: ['ruby'],
    substitutions: [createSubstitutionFixture(substitutionMinutes, 'ruby', 'ava')],
  });
}

async function correctClock(minutes: string) {
  await pressTestId('match-clock');
  await enterText('Minutes', minutes);
  await pressTestId('clock-save');
}

function expectMinutesPlayed(rubyMinutes: number, avaMinutes: number) {
  expect(screen.getByLabelText(new RegExp(`^Ruby, .*\\b${rubyMinutes} minutes`))).toBeOnTheScreen();
  expect(screen.getByLabelText(new RegExp(`^Ava, .*\\b${avaMinutes} minutes`))).toBeOnTheScreen();
}

describe('a mistyped time that is saved and then corrected', () => {
  it('restores minutes played in Match Day while the clock runs', async () => {
    await resumeMatch({
      status: 'live',
      runningSince: START_TIME_MS,
      elapsedMs: 2_400_000,
      lineup: createLineup(30),
    });
    await correctClock('4');
    await advanceTime(60_000);

    await correctClock('41');

    await pressTestId('open-lineup');
    expectMinutesPlayed(30, 11);
  });

  it('restores minutes played in Match Detail after a relaunch', async () => {
    const match = createFinishedMatch({ elapsedMs: 2_400_000, lineup: createLineup(30) });
    const services = await launchMatchDetail(match);
    await enterText('Minutes', '4');
    await pressTestId('match-save');
    await relaunchApp(services);
    await openHistory('Matches');
    await pressTestId('match-row');

    await enterText('Minutes', '40');

    expectMinutesPlayed(30, 10);
  });
});

describe('a forgotten pause', () => {
  it('counts a substitution from the corrected time, also past its recorded time', async () => {
    const services = await resumeMatch({ elapsedMs: 3_600_000, lineup: createLineup(58) });
    await correctClock('25');
    await pressTestId('clock-toggle');

    await relaunchApp(services, 2_400_000);

    await pressTestId('resume-card');
    await pressTestId('open-lineup');
    expectMinutesPlayed(25, 40);
  });
});
