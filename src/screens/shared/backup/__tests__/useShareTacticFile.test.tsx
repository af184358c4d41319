import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../../../../test/fakes/createFakeServices';
import { createDocumentFixture } from '../../../../../test/fixtures/backup';
import { createTacticFixture } from '../../../../../test/fixtures/records';
import { ServicesContext } from '../../../../services/ServicesContext';
import { createAppStores } from '../../../../state/appStores';
import { readBackupFile } from '../../../../state/backupActions';
import { AppStoresContext } from '../../../../state/hooks';
import { useShareTacticFile } from '../useShareTacticFile';

const TACTIC = createTacticFixture({ name: 'Corner 1/2: short' });
const FILE_NAME = 'Corner 1 2 short.chalkwhistle.json';

async function shareTactic(services: FakeServices) {
  const stores = createAppStores(services);
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <AppStoresContext value={stores}>{children}</AppStoresContext>
      </ServicesContext>
    );
  }
  const { result } = renderHook(useShareTacticFile, { wrapper: Providers });
  await act(() => result.current.shareTacticFile(TACTIC));
}

it('shares a file that is named after the tactic', async () => {
  const services = createFakeServices();

  await shareTactic(services);

  expect(services.shareSheet.shareFiles).toHaveBeenCalledWith({
    fileNames: [FILE_NAME],
    mimeType: 'application/json',
    title: 'Corner 1/2: short',
  });
});

it('writes a backup of that tactic alone', async () => {
  const services = createFakeServices();

  await shareTactic(services);

  const document = createDocumentFixture(services.fileStorage.files.get(FILE_NAME)!);
  const { backup } = await readBackupFile(document);
  expect(backup).toMatchObject({ tactics: [TACTIC], matches: [], squad: null, settings: null });
});

it('reports a failed write', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await shareTactic(services);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Couldn’t share this tactic'),
  );
});
