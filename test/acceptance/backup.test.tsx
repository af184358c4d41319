import { screen } from '@testing-library/react-native';
import type { RecordSet } from '../../dev/samples/storeEntries';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createBackupText, createDocumentFixture, readStoredFixture } from '../fixtures/backup';
import { createMatchFixture, createSquadFixture, createTacticFixture } from '../fixtures/records';
import {
  advanceTime,
  createStoreWithRecords,
  enterText,
  launchApp,
  pressControl,
  pressTestId,
  renderApp,
} from '../helpers/launchApp';

const BACKUP_TEXT = readStoredFixture('backup-v1.json');
const BACKUP_FILE_NAME = 'Chalkwhistle backup 2027-01-09.json';
const TACTIC_TEXT = createBackupText({ tactics: [createTacticFixture()] });
const MANY_TACTICS = Array.from({ length: 100 }, (_, index) =>
  createTacticFixture({ id: `id-${index}` }),
);

async function openSettings(records?: RecordSet) {
  const services = await launchApp(records);
  await pressControl('Settings');
  return services;
}

async function pickFile(services: FakeServices, text: string, rowTestId = 'restore') {
  services.documentPicker.pickDocument.mockResolvedValueOnce(createDocumentFixture(text));
  await pressTestId(rowTestId);
  await advanceTime(100);
}

/** Lets the next Store.set call succeed and holds the one after it. Returns its release. */
function holdSecondWrite({ store }: FakeServices) {
  const setEntries = store.set.bind(store);
  let releaseWrite = () => {};
  const release = new Promise<void>(resolve => (releaseWrite = resolve));
  jest
    .spyOn(store, 'set')
    .mockImplementationOnce(setEntries)
    .mockImplementationOnce(entries => release.then(() => setEntries(entries)));
  return releaseWrite;
}

it.each(['back-up', 'restore', 'import-tactic'])(
  'disables %s until the history is loaded',
  async testID => {
    const services = createFakeServices(createStoreWithRecords({ tactics: MANY_TACTICS }));
    const getEntries = services.store.get.bind(services.store);
    services.store.get = keys => (keys.length > 1 ? new Promise(() => {}) : getEntries(keys));
    await renderApp(services);

    await pressControl('Settings');

    expect(screen.getByTestId(testID)).toBeDisabled();
  },
);

describe('Back up', () => {
  it('shows what the file holds', async () => {
    await openSettings({ tactics: MANY_TACTICS, squad: createSquadFixture() });

    await pressTestId('back-up');

    expect(screen.getByLabelText('100 tactics')).toBeTruthy();
    expect(screen.getByLabelText('4 players')).toBeTruthy();
  });

  it('hands the file to the save dialog', async () => {
    const { documentPicker } = await openSettings();
    await pressTestId('back-up');

    await pressControl('Save file');

    expect(documentPicker.saveDocument).toHaveBeenCalledWith(BACKUP_FILE_NAME);
    expect(screen.getByText('Backup saved')).toBeTruthy();
  });

  it('hands the file to the share sheet', async () => {
    const { shareSheet } = await openSettings();
    await pressTestId('back-up');

    await pressControl('Share');

    expect(shareSheet.shareFiles).toHaveBeenCalledWith(
      expect.objectContaining({ fileNames: [BACKUP_FILE_NAME], mimeType: 'application/json' }),
    );
  });

  it('claims no success if the save dialog is cancelled', async () => {
    const { documentPicker } = await openSettings();
    documentPicker.saveDocument.mockResolvedValue('cancelled');
    await pressTestId('back-up');

    await pressControl('Save file');

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('reports a failure of the save dialog', async () => {
    const { documentPicker } = await openSettings();
    documentPicker.saveDocument.mockRejectedValue(new Error('ENOSPC'));
    await pressTestId('back-up');

    await pressControl('Save file');

    expect(screen.getByText(/^Couldn’t save or share the file/)).toBeTruthy();
  });

  it('can be tried again after a failed write', async () => {
    const { fileStorage } = await openSettings();
    jest.spyOn(fileStorage, 'appendText').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressTestId('back-up');

    await pressControl('Try again');

    expect(screen.getByText('Backup ready')).toBeTruthy();
  });
});

describe('Restore', () => {
  it('shows what will change', async () => {
    const services = await openSettings({
      tactics: [createTacticFixture({ id: 'corner', updatedAt: '2026-01-01T00:00:00.000Z' })],
      matches: [createMatchFixture({ id: 'final', status: 'finished' })],
    });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('1 new · 1 updated')).toBeTruthy();
    expect(screen.getByText('1 new · 1 already here')).toBeTruthy();
  });

  it('writes nothing if the preview is cancelled', async () => {
    const services = await openSettings();
    await pickFile(services, BACKUP_TEXT);

    await pressControl('Cancel');

    expect(services.store.entries.size).toBe(0);
  });

  it('replaces typed text with the restored default name', async () => {
    const services = await openSettings();
    await enterText('Away team', '');
    await pickFile(services, BACKUP_TEXT);

    await pressTestId('dialog-confirm');
    await pressControl('Done');

    expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Visitors');
  });

  it('offers nothing to restore the second time', async () => {
    const services = await openSettings();
    await pickFile(services, BACKUP_TEXT);
    await pressTestId('dialog-confirm');
    await pressControl('Done');

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('Everything in this file is already on this device.')).toBeTruthy();
    expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  });

  it('shows the progress between batches', async () => {
    const services = await openSettings();
    await pickFile(services, createBackupText({ tactics: MANY_TACTICS }));
    holdSecondWrite(services);

    await pressTestId('dialog-confirm');

    expect(screen.getByRole('progressbar', { name: 'Restoring' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('reports that a stopped restore is incomplete', async () => {
    const services = await openSettings();
    const matches = [createMatchFixture()];
    await pickFile(services, createBackupText({ tactics: MANY_TACTICS, matches }));
    const releaseWrite = holdSecondWrite(services);
    await pressTestId('dialog-confirm');

    await pressControl('Stop');
    releaseWrite();
    await advanceTime();

    expect(screen.getByText('Stopped part-way')).toBeTruthy();
  });

  it('can be tried again after a failed write', async () => {
    const services = await openSettings();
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
    const services = await openSettings();

    await pickFile(services, text);

    expect(screen.getByText(title)).toBeTruthy();
  });

  it('names a damaged record in the result', async () => {
    const services = await openSettings();
    await pickFile(services, BACKUP_TEXT.replace('"teamSize":7', '"teamSize":70'));

    await pressTestId('dialog-confirm');

    expect(screen.getByText('1 item is damaged and left out: “Corner à deux ⚽”.')).toBeTruthy();
  });

  it('names the players that do not fit', async () => {
    const players = MANY_TACTICS.slice(0, 39).map(({ id }) => ({ id, name: id, number: null }));
    const services = await openSettings({ squad: createSquadFixture({ players }) });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('2 players do not fit in a squad of 40: Zoë, نور.')).toBeTruthy();
  });

  it('warns that the backup’s unfinished match yields to the device’s', async () => {
    const services = await openSettings({ matches: [createMatchFixture()] });

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText(/^Lions 0–0 Tigers is restored as finished/)).toBeTruthy();
  });
});

describe('Import a tactic', () => {
  it('opens the imported tactic', async () => {
    const services = await openSettings();
    await pickFile(services, TACTIC_TEXT, 'import-tactic');
    await pressControl('Import');

    await pressControl('Open tactic');

    expect(screen.getByLabelText('Edit on board')).toBeTruthy();
  });

  it('warns before it replaces an older version', async () => {
    const tactic = createTacticFixture({ updatedAt: '2026-01-01T00:00:00.000Z' });
    const services = await openSettings({ tactics: [tactic] });

    await pickFile(services, TACTIC_TEXT, 'import-tactic');

    expect(screen.getByText(/^This replaces your older version/)).toBeTruthy();
  });

  it('takes only the tactics of a whole backup', async () => {
    const services = await openSettings();
    await pickFile(services, BACKUP_TEXT, 'import-tactic');

    await pressControl('Import');

    expect(Array.from(services.store.entries.keys())).toEqual(['tactic:corner', 'tactic:press']);
  });

  it('says so if the file has no tactics', async () => {
    const services = await openSettings();

    await pickFile(services, createBackupText(), 'import-tactic');

    expect(screen.getByText('This file has no tactics')).toBeTruthy();
  });
});
