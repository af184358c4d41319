import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { version } from '../../app.json';
import licences from '../../src/screens/Settings/about/licences.json';
import {
  advanceTime,
  enterText,
  pressControl,
  pressTestId,
  relaunchApp,
} from '../helpers/launchApp';
import { launchSettings } from '../helpers/settings';

describe('default team names', () => {
  it('are stored trimmed within 500 ms', async () => {
    const { store } = await launchSettings();

    await enterText('Home team', ' Lions ');
    await advanceTime(500);

    expect(store.readRecord('settings').defaultHomeName).toBe('Lions');
  });

  it('keep a trailing space while the user types', async () => {
    await launchSettings();

    await enterText('Away team', 'Real ');

    expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Real ', {
      normalizer: text => text,
    });
  });

  it.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(31), 'Use 30 characters or fewer'],
  ])('show an inline error for "%s"', async (text, message) => {
    await launchSettings();

    await enterText('Home team', text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keep the last valid name stored while the field is invalid', async () => {
    const { store } = await launchSettings({ settings: { defaultHomeName: 'Lions' } });

    await enterText('Home team', '');
    await advanceTime(500);

    expect(store.readRecord('settings').defaultHomeName).toBe('Lions');
  });

  it('name the teams of a new match', async () => {
    await launchSettings();
    await enterText('Away team', 'Tigers');
    await pressControl('Back');

    await pressTestId('open-match-day');

    expect(screen.getByTestId('away-name-input')).toHaveDisplayValue('Tigers');
  });
});

it('keeps the selected appearance after a relaunch', async () => {
  const services = await launchSettings();
  await pressControl('Dark');

  await relaunchApp(services);
  await pressControl('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

describe('About', () => {
  it('shows the version of app.json', async () => {
    await launchSettings();

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('states that all data stays on the device', async () => {
    await launchSettings();

    expect(screen.getByText('All data stays on this device')).toBeOnTheScreen();
  });

  it('opens a licence with its copyright notice', async () => {
    await launchSettings();

    await pressControl(/^Barlow fonts/);

    expect(screen.getByText(/^Copyright 2017 The Barlow Project Authors/)).toBeOnTheScreen();
  });

  it.each([
    ['Barlow fonts', '@expo-google-fonts/barlow/LICENSE_FONT'],
    ['Barlow fonts', '@expo-google-fonts/barlow-condensed/LICENSE_FONT'],
    ['Lucide icons', 'lucide-react-native/LICENSE'],
  ])('has for %s the whole text of %s', (subject, path) => {
    const installedText = readFileSync(`${__dirname}/../../node_modules/${path}`, 'utf8');

    const licence = licences.find(candidate => candidate.subject === subject);

    expect(licence?.paragraphs.join(' ')).toBe(installedText.replace(/(\s|-{3,})+/g, ' ').trim());
  });
});
