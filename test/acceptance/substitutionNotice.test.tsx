import { screen } from '@testing-library/react-native';
import { createLineupFixture, createSubstitutionFixture } from '../fixtures/lineup';
import { createMatchFixture } from '../fixtures/records';
import { launchMatchDetail } from '../helpers/history';
import { enterText, launchApp, pressTestId } from '../helpers/launchApp';

const NOTICE = 'Saving moves 1 substitution to an earlier time and changes minutes played for good';

/** Fifteen minutes are played, and Ava replaced Ruby after ten. */
const MATCH = createMatchFixture({
  elapsedMs: 900_000,
  lineup: createLineupFixture({
    starterIds: ['ruby'],
    substitutions: [createSubstitutionFixture(10, 'ruby', 'ava')],
  }),
});

async function openClockSheet() {
  await launchApp({ matches: [MATCH] });
  await pressTestId('resume-card');
  await pressTestId('match-clock');
}

describe.each([
  ['the clock sheet', openClockSheet],
  ['Match Detail', () => launchMatchDetail(MATCH)],
])('%s', (_description, openForm) => {
  it('says before Save that an earlier time moves a substitution', async () => {
    await openForm();

    await enterText('Minutes', '5');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('shows no notice for a time after the last substitution', async () => {
    await openForm();

    await enterText('Minutes', '12');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
