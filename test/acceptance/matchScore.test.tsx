import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressControl,
  pressTestId,
  relaunchApp,
  setAppState,
} from '../helpers/launchApp';
import { openNewMatch, readStoredMatch, resumeMatch } from '../helpers/matchDay';

describe('scores', () => {
  it('acceptance check 5: − at 0 is disabled and the score stays 0', async () => {
    await openNewMatch();

    await pressTestId('home-score-decrement');

    expect(screen.getByTestId('home-score')).toHaveTextContent('0');
    expect(screen.getByTestId('home-score-decrement')).toBeDisabled();
  });

  it('adds a goal on a tap on the score', async () => {
    await openNewMatch();

    await pressTestId('away-score');

    expect(screen.getByTestId('away-score')).toHaveTextContent('1');
  });

  it('disables + at 99', async () => {
    await resumeMatch({ homeScore: 99 });

    expect(screen.getByTestId('home-score-increment')).toBeDisabled();
  });

  it('ignores a tap on the score at 99', async () => {
    await resumeMatch({ homeScore: 99 });

    await pressTestId('home-score');

    expect(screen.getByTestId('home-score')).toHaveTextContent('99');
  });

  it('plays a haptic for a goal but not for its removal', async () => {
    const { haptics } = await openNewMatch();

    await pressTestId('home-score-increment');
    await pressTestId('home-score-decrement');

    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });
});

describe('team names', () => {
  it('starts with the default names of the settings', async () => {
    await openNewMatch({ settings: { defaultHomeName: 'Rovers' } });

    expect(screen.getByTestId('home-name-input')).toHaveDisplayValue('Rovers');
  });

  it.each([
    ['', 'Enter a name'],
    ['a'.repeat(31), 'Use 30 characters or fewer'],
  ])('shows an inline error for "%s"', async (name, expectedError) => {
    await resumeMatch();

    await enterText('Home team', name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the last valid name stored while the field is empty', async () => {
    const services = await resumeMatch();

    await enterText('Home team', '');
    await advanceTime(500);

    expect(readStoredMatch(services).homeName).toBe('Lions');
  });

  it('keeps a trailing space while typing', async () => {
    await resumeMatch();

    await enterText('Home team', 'Oak ');

    expect(screen.getByTestId('home-name-input')).toHaveDisplayValue('Oak ', {
      normalizer: text => text,
    });
  });

  it('shows the trimmed name after editing ends', async () => {
    await resumeMatch();

    await enterText('Home team', ' Oak Park ');
    fireEvent(screen.getByTestId('home-name-input'), 'blur');

    expect(screen.getByTestId('home-name-input').props.value).toBe('Oak Park');
  });
});

describe('autosave', () => {
  it('acceptance check 7: a relaunch resumes Lions 2–1 Tigers with its time', async () => {
    const services = await openNewMatch();
    await enterText('Home team', 'Lions');
    await enterText('Away team', 'Tigers');
    await pressControl('Start');
    await advanceTime(20_000);
    await pressTestId('home-score-increment');
    await pressTestId('home-score-increment');
    await pressTestId('away-score-increment');

    await relaunchApp(services, 10_000);

    expect(screen.getByTestId('resume-card')).toHaveTextContent(/Live.*00:30.*Lions.*2–1.*Tigers/);
  });

  it('creates no match when Match Day opens', async () => {
    const { store } = await openNewMatch();

    await advanceTime(1_000);

    expect(store.readRecords('match:')).toEqual([]);
  });

  it('creates no match when the selected half is tapped again', async () => {
    const { store } = await openNewMatch();

    await pressControl('1st');

    expect(store.readRecords('match:')).toEqual([]);
  });

  it.each(['Add goal for Home', 'Start', '2nd'])(
    'creates and writes the match at once on "%s"',
    async name => {
      const { store } = await openNewMatch();

      await pressControl(name);

      expect(store.readRecords('match:')).toHaveLength(1);
    },
  );

  it('writes only the match record for a goal', async () => {
    const { store } = await resumeMatch();

    await pressTestId('home-score-increment');

    expect(store.writtenBatches.flatMap(Object.keys)).toEqual(['match:match-1']);
  });

  it('does not write on every keystroke', async () => {
    const { store } = await resumeMatch();

    await enterText('Home team', 'O');
    await enterText('Home team', 'Oak');
    await advanceTime(500);

    expect(store.writtenBatches).toHaveLength(1);
  });

  it('writes within 500 ms while typing continues', async () => {
    const services = await resumeMatch();

    for (const name of ['R', 'Ro', 'Rov', 'Rove', 'Rover']) {
      await enterText('Home team', name);
      await advanceTime(100);
    }

    expect(readStoredMatch(services).homeName).toMatch(/^Rove/);
  });

  it('writes pending typing when the app leaves the foreground', async () => {
    const services = await resumeMatch();

    await enterText('Home team', 'Rovers');
    await setAppState('background');

    expect(readStoredMatch(services).homeName).toBe('Rovers');
  });

  it('stores a goal whose write failed with the next change', async () => {
    const services = await resumeMatch();
    services.store.isWriteFailing = true;
    await pressTestId('home-score-increment');
    services.store.isWriteFailing = false;

    await pressTestId('away-score-increment');

    expect(readStoredMatch(services)).toMatchObject({ homeScore: 1, awayScore: 1 });
  });
});
