import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSquadFixture, createTacticFixture } from '../fixtures/records';
import { createStoreWithRecords, pressControl, pressTestId, renderApp } from '../helpers/launchApp';
import { launchSettings } from '../helpers/settings';

const BACKUP_FILE_NAME = 'Chalkwhistle backup 2027-01-09.json';
const HUNDRED_TACTICS = Array.from({ length: 100 }, (_, index) =>
  createTacticFixture({ id: `id-${index}` }),
);

it.each(['back-up', 'restore', 'import-tactic'])(
  'disables %s until the history is loaded',
  async testID => {
    const services = createFakeServices(createStoreWithRecords({ tactics: HUNDRED_TACTICS }));
    const getEntries = services.store.get.bind(services.store);
    services.store.get = keys => (keys.length > 1 ? new Promise(() => {}) : getEntries(keys));
    await renderApp(services);

    await pressControl('Settings');

    expect(screen.getByTestId(testID)).toBeDisabled();
  },
);

describe('Back up', () => {
  it('shows what the file holds', async () => {
    await launchSettings({ tactics: HUNDRED_TACTICS, squad: createSquadFixture() });

    await pressTestId('back-up');

    expect(screen.getByLabelText('100 tactics')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 players')).toBeOnTheScreen();
  });

  it('hands the file to the save dialog', async () => {
    const { documentPicker } = await launchSettings();
    await pressTestId('back-up');

    await pressControl('Save file');

    expect(documentPicker.saveDocument).toHaveBeenCalledWith(BACKUP_FILE_NAME);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  it('hands the file to the share sheet', async () => {
    const { shareSheet } = await launchSettings();
    await pressTestId('back-up');

    await pressControl('Share');

    expect(shareSheet.shareFiles).toHaveBeenCalledWith(
      expect.objectContaining({ fileNames: [BACKUP_FILE_NAME], mimeType: 'application/json' }),
    );
  });

  it('shows no toast if the save dialog is cancelled', async () => {
    const { documentPicker } = await launchSettings();
    documentPicker.saveDocument.mockResolvedValue('cancelled');
    await pressTestId('back-up');

    await pressControl('Save file');

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  it('reports a failure of the save dialog', async () => {
    const { documentPicker } = await launchSettings();
    documentPicker.saveDocument.mockRejectedValue(new Error('ENOSPC'));
    await pressTestId('back-up');

    await pressControl('Save file');

    expect(screen.getByText(/^Couldn’t save or share the file/)).toBeOnTheScreen();
  });

  it('can be tried again after a failed write', async () => {
    const { fileStorage } = await launchSettings();
    jest.spyOn(fileStorage, 'appendText').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressTestId('back-up');

    await pressControl('Try again');

    expect(screen.getByText('Backup ready')).toBeOnTheScreen();
  });
});
