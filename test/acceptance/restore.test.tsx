import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { createBackupText, createDocumentFixture, readStoredFixture } from '../fixtures/backup';
import { createMatchFixture, createSquadFixture, createTacticFixture } from '../fixtures/records';
import { advanceTime, enterText, pressControl, pressTestId } from '../helpers/launchApp';
import { launchSettings } from '../helpers/settings';

const DOUBLE_TAP_INTERVAL_MS = 250;
const BACKUP_TEXT = readStoredFixture('backup-v1.json');
const TACTIC_TEXT = createBackupText({ tactics: [createTacticFixture()] });
const HUNDRED_TACTICS = Array.from({ length: 100 }, (_, index) =>
  createTacticFixture({ id: `id-${index}` }),
);

async function pickFile(services: FakeServices, text: string, rowTestId = 'restore') {
  services.documentPicker.pickDocument.mockResolvedValueOnce(createDocumentFixture(text));
  await pressTestId(rowTestId);
  await advanceTime(100);
}

/** Lets the next Store.set call succeed and blocks the one after it. Returns its unblock function. */
function blockSecondWrite({ store }: FakeServices) {
  const setEntries = store.set.bind(store);
  let unblockWrite = () => {};
  const unblocked = new Promise<void>(resolve => (unblockWrite = resolve));
  jest
    .spyOn(store, 'set')
    .mockImplementationOnce(setEntries)
    .mockImplementationOnce(entries => unblocked.then(() => setEntries(entries)));
  return unblockWrite;
}

describe('Restore', () => {
  it('shows what will change', async () => {
    const services = await launchSettings({
      tactics: [createTacticFixture({ id: 'corner', updatedAt: '2026-01-01T00:00:00.000Z' })],
      matches: [createMatchFixture({ id: 'final', status: 'finished' })],
    });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('1 new · 1 updated')).toBeOnTheScreen();
    expect(screen.getByText('1 new · 1 already here')).toBeOnTheScreen();
  });

  it('writes nothing if the preview is cancelled', async () => {
    const services = await launchSettings();
    await pickFile(services, BACKUP_TEXT);

    await pressControl('Cancel');

    expect(services.store.entries.size).toBe(0);
  });

  it('replaces typed text with the restored default name', async () => {
    const services = await launchSettings();
    await enterText('Away team', '');
    await pickFile(services, BACKUP_TEXT);

    await pressTestId('dialog-confirm');
    await pressControl('Done');

    expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Visitors');
  });

  it('applies the settings of an older backup beside a changed setting', async () => {
    const services = await launchSettings();
    await pressControl('Dark');
    await pickFile(services, BACKUP_TEXT);

    await pressTestId('dialog-confirm');

    expect(services.store.readRecord('settings')).toMatchObject({
      appearance: 'dark',
      halfLengthMinutes: 25,
    });
  });

  it('offers nothing to restore the second time', async () => {
    const services = await launchSettings();
    await pickFile(services, BACKUP_TEXT);
    await pressTestId('dialog-confirm');
    await pressControl('Done');

    await pickFile(services, BACKUP_TEXT);

    expect(
      screen.getByText('Everything in this file is already on this device.'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  });

  it('shows the progress between batches', async () => {
    const services = await launchSettings();
    await pickFile(services, createBackupText({ tactics: HUNDRED_TACTICS }));
    blockSecondWrite(services);

    await pressTestId('dialog-confirm');

    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('guards Stop against the second tap of a double tap on Restore', async () => {
    const services = await launchSettings();
    await pickFile(services, createBackupText({ tactics: HUNDRED_TACTICS }));
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    blockSecondWrite(services);

    await pressTestId('dialog-confirm');

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it('reports that a stopped restore is incomplete', async () => {
    const services = await launchSettings();
    const matches = [createMatchFixture()];
    await pickFile(services, createBackupText({ tactics: HUNDRED_TACTICS, matches }));
    const unblockWrite = blockSecondWrite(services);
    await pressTestId('dialog-confirm');

    await pressControl('Stop');
    unblockWrite();
    await advanceTime();

    expect(screen.getByText('Stopped part-way')).toBeOnTheScreen();
  });

  it('can be tried again after a failed write', async () => {
    const services = await launchSettings();
    await pickFile(services, BACKUP_TEXT);
    services.store.isWriteFailing = true;
    await pressTestId('dialog-confirm');
    services.store.isWriteFailing = false;

    await pressControl('Try again');

    expect(services.store.readRecords('match:')).toHaveLength(2);
  });

  it.each([
    ['', 'This file is empty'],
    [BACKUP_TEXT.slice(0, 500), 'This file is cut short or damaged'],
    ['{"teams":[]}', 'Not a Chalkwhistle file'],
    [createBackupText({ formatVersion: 2 }), 'Made by a newer version'],
  ])('names the cause for rejected file %#', async (text, title) => {
    const services = await launchSettings();

    await pickFile(services, text);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('names a damaged record in the result', async () => {
    const services = await launchSettings();
    await pickFile(services, BACKUP_TEXT.replace('"teamSize":7', '"teamSize":70'));

    await pressTestId('dialog-confirm');

    expect(
      screen.getByText('1 item is damaged and left out: “Corner à deux ⚽”.'),
    ).toBeOnTheScreen();
  });

  it('names the players that do not fit', async () => {
    const players = HUNDRED_TACTICS.slice(0, 39).map(({ id }) => ({ id, name: id, number: null }));
    const services = await launchSettings({ squad: createSquadFixture({ players }) });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('2 players do not fit in a squad of 40: Zoë, نور.')).toBeOnTheScreen();
  });

  it('warns that the backup’s unfinished match is restored as finished', async () => {
    const services = await launchSettings({ matches: [createMatchFixture()] });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText(/^Lions 0–0 Tigers is restored as finished/)).toBeOnTheScreen();
  });
});

describe('Import a tactic', () => {
  it('opens the imported tactic', async () => {
    const services = await launchSettings();
    await pickFile(services, TACTIC_TEXT, 'import-tactic');
    await pressControl('Import');

    await pressControl('Open tactic');

    expect(screen.getByLabelText('Edit on board')).toBeOnTheScreen();
  });

  it('warns before it replaces an older version', async () => {
    const tactic = createTacticFixture({ updatedAt: '2026-01-01T00:00:00.000Z' });
    const services = await launchSettings({ tactics: [tactic] });

    await pickFile(services, TACTIC_TEXT, 'import-tactic');

    expect(screen.getByText(/^This replaces your older version/)).toBeOnTheScreen();
  });

  it('takes only the tactics of a whole backup', async () => {
    const services = await launchSettings();
    await pickFile(services, BACKUP_TEXT, 'import-tactic');

    await pressControl('Import');

    expect(Array.from(services.store.entries.keys())).toEqual(['tactic:corner', 'tactic:press']);
  });

  it('rejects a file without tactics', async () => {
    const services = await launchSettings();

    await pickFile(services, createBackupText(), 'import-tactic');

    expect(screen.getByText('This file has no tactics')).toBeOnTheScreen();
  });
});
