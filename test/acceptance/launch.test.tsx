import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { createMatchFixture, createTacticFixture } from '../fixtures/records';
import {
  createStoreWithRecords,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../helpers/launchApp';

function launchWithEntry(key: string, text: string) {
  const store = createStoreWithRecords({ tactics: [createTacticFixture()] });
  store.entries.set(key, text);
  return renderApp(createFakeServices(store));
}

async function launchWithFailingRead() {
  const store = createStoreWithRecords({ tactics: [createTacticFixture()] });
  store.isReadFailing = true;
  return renderApp(createFakeServices(store));
}

describe('Home', () => {
  it.each(['Tactics Board', 'Match Day', 'History'])('has a %s button', async name => {
    await launchApp();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('counts the saved tactics and matches', async () => {
    const matches = ['a', 'b'].map(id => createMatchFixture({ id, status: 'finished' }));
    await launchApp({ tactics: [createTacticFixture()], matches });

    expect(screen.getByText('1 tactic · 2 matches')).toBeOnTheScreen();
  });
});

describe('launch', () => {
  it('writes nothing on a fresh install', async () => {
    const { store } = await launchApp();

    expect(store.entries.size).toBe(0);
  });

  it('shows a notice for an unreadable record', async () => {
    await launchWithEntry('tactic:damaged', '{"name":');

    expect(screen.getByText(/^1 saved item was damaged and set aside/)).toBeOnTheScreen();
  });

  it('does not repeat the notice after a relaunch', async () => {
    await relaunchApp(await launchWithEntry('tactic:damaged', '{"name":'));

    expect(screen.queryByText(/set aside/)).toBeNull();
  });

  it('asks for an update if a record has a newer format', async () => {
    await launchWithEntry('tactic:future', '{"formatVersion":2}');

    expect(
      screen.getByText('Update Chalkwhistle to open 1 item saved by a newer version.'),
    ).toBeOnTheScreen();
  });

  it('shows an error screen instead of an empty Home if the read fails', async () => {
    await launchWithFailingRead();

    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  });

  it('opens the records when Try again succeeds', async () => {
    const { store } = await launchWithFailingRead();
    store.isReadFailing = false;

    await pressControl('Try again');

    expect(screen.getByText('1 tactic')).toBeOnTheScreen();
  });
});
