import { fireEvent, screen } from '@testing-library/react-native';
import { LONG_SQUAD } from '../../dev/samples/squad';
import { createSquadFixture } from '../fixtures/records';
import {
  advanceTime,
  enterText,
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
} from '../helpers/launchApp';

async function openSquad(squad?: ReturnType<typeof createSquadFixture>) {
  const services = await launchApp({ squad });
  await pressControl('Squad');
  return services;
}

function getPlayerLabels() {
  return screen.queryAllByTestId('player-row').map(row => row.props.accessibilityLabel);
}

async function previewList(text: string) {
  await pressTestId('squad-import');
  await enterText('Your list', text);
  await pressControl('Preview');
}

describe('Squad', () => {
  it('shows an empty state on a fresh install', async () => {
    await openSquad();

    expect(screen.getByText('No players yet')).toBeOnTheScreen();
  });

  it('keeps the team name after a kill', async () => {
    const services = await openSquad();
    await enterText('Team name', ' Oak Park ');
    await advanceTime(500);

    await relaunchApp(services);
    await pressControl('Squad');

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Oak Park');
  });

  it('keeps an added player after a kill', async () => {
    const services = await openSquad();
    await pressControl('Add player');
    await enterText('Name', 'Zoë');
    await enterText('Number', '07');
    await pressControl('Save');

    await relaunchApp(services);
    await pressControl('Squad');

    expect(getPlayerLabels()).toEqual(['7 Zoë']);
  });

  it('adds several players from one sheet', async () => {
    await openSquad();
    await pressControl('Add player');
    await enterText('Name', 'Zoë');
    await pressControl('Add another');
    await enterText('Name', 'Ana');
    await pressControl('Save');

    expect(getPlayerLabels()).toEqual(['Ana', 'Zoë']);
  });

  it('refuses a number that another player has', async () => {
    await openSquad(createSquadFixture());
    await pressControl('1 Maya');

    await enterText('Number', '9');

    expect(screen.getByText('Ruby already has number 9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('removes a player through the accessibility action of the row', async () => {
    await openSquad(createSquadFixture());

    fireEvent(screen.getByLabelText('9 Ruby'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pressTestId('dialog-confirm');

    expect(getPlayerLabels()).toEqual(['1 Maya', '4 Priya', '8 Ava']);
  });

  it('disables Add player at 40 players', async () => {
    await openSquad(LONG_SQUAD);

    expect(screen.getByLabelText('Add player')).toBeDisabled();
  });
});

describe('Paste a list', () => {
  it('stores nothing during the preview', async () => {
    const services = await openSquad();

    await previewList('7 Zoë');
    await advanceTime(500);

    expect(services.store.entries.has('squad')).toBe(false);
  });

  it('creates no duplicates from the same list twice', async () => {
    await openSquad();

    for (const saveLabel of ['Add 2 players', 'Done, nothing to add']) {
      await previewList('Saturday squad:\n7 Zoë\nAna');
      await pressControl(saveLabel);
    }

    expect(getPlayerLabels()).toEqual(['7 Zoë', 'Ana']);
  });

  it('blocks saving while a row is marked with its cause', async () => {
    await openSquad();

    await previewList('7 Zoë\n7 Ana');

    expect(screen.getByText('Zoë already has number 7')).toBeOnTheScreen();
    expect(screen.getByTestId('squad-import-save')).toBeDisabled();
  });

  it('saves a marked row after it is corrected', async () => {
    await openSquad();
    await previewList('7 Zoë\n100 Ana');

    await pressControl(/^Edit 100 Ana/);
    await enterText('Number', '10');
    await pressControl('Save');
    await pressTestId('squad-import-save');

    expect(getPlayerLabels()).toEqual(['7 Zoë', '10 Ana']);
  });

  it('saves the other rows after the marked ones are left out', async () => {
    await openSquad();
    await previewList('7 Zoë\n100 Ana');

    await pressControl('Leave out marked rows');
    await pressTestId('squad-import-save');

    expect(getPlayerLabels()).toEqual(['7 Zoë']);
  });

  it('includes a name that was taken for a title', async () => {
    await openSquad();
    await previewList('Friday\n7 Zoë');

    await pressControl('Include Friday');
    await pressTestId('squad-import-save');

    expect(getPlayerLabels()).toEqual(['7 Zoë', 'Friday']);
  });

  it('drops list numbering on request', async () => {
    await openSquad();
    await previewList('1. Zoë\n2. Ana\n3. Kai');

    await pressControl(/^Not shirt numbers\?/);
    await pressTestId('squad-import-save');

    expect(getPlayerLabels()).toEqual(['Ana', 'Kai', 'Zoë']);
  });

  it('returns from the preview to the pasted text', async () => {
    await openSquad();
    await previewList('7 Zoë');

    await pressControl('Back');

    expect(screen.getByLabelText('Your list')).toHaveDisplayValue('7 Zoë');
  });

  it('refuses an oversized paste and keeps the earlier text', async () => {
    await openSquad();
    await pressTestId('squad-import');
    await enterText('Your list', '7 Zoë');

    await enterText('Your list', 'x'.repeat(1_000_000));

    expect(screen.getByText(/^That is too long for a squad list/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your list')).toHaveDisplayValue('7 Zoë');
  });
});
