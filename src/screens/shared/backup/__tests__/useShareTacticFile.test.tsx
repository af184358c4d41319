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

function renderSharing(services: FakeServices) {
  const stores = createAppStores(services);
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <AppStoresContext value={stores}>{children}</AppStoresContext>
      </ServicesContext>
    );
  }
  return renderHook(useShareTacticFile, { wrapper: Providers }).result.current;
}

async function shareTactic(services: FakeServices) {
  const { shareTacticFile } = renderSharing(services);
  await act(() => shareTacticFile(TACTIC));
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

it('opens one share sheet for two calls before a render', async () => {
  const services = createFakeServices();
  const { shareTacticFile } = renderSharing(services);

  await act(() => Promise.all([shareTacticFile(TACTIC), shareTacticFile(TACTIC)]));

  expect(services.shareSheet.shareFiles).toHaveBeenCalledTimes(1);
});

it('reports a failed write', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await shareTactic(services);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Couldn’t share this tactic'),
  );
});
