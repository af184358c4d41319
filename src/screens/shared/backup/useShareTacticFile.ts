import type { Tactic } from '../../../domain/tactic/schema';
import { useServices } from '../../../services/ServicesContext';
import { useExclusiveAction } from '../useExclusiveAction';
import { useBackupActions } from './useBackupActions';

const FAILURE_MESSAGES = {
  share: 'Couldn’t share this tactic. Check that your device has free space.',
};

interface TacticFileSharing {
  /** Opens the share sheet with tactic as a backup file. It reports a failure and never rejects. */
  shareTacticFile(tactic: Tactic): Promise<void>;
  isSharing: boolean;
}

export function useShareTacticFile(): TacticFileSharing {
  const { shareSheet } = useServices();
  const { createTacticFile } = useBackupActions();
  const { busyAction, runAction } = useExclusiveAction(FAILURE_MESSAGES);

  async function shareTacticFile(tactic: Tactic): Promise<void> {
    await runAction('share', async () => {
      const { fileName } = await createTacticFile(tactic);
      await shareSheet.shareFiles({
        fileNames: [fileName],
        mimeType: 'application/json',
        title: tactic.name,
      });
    });
  }

  return { shareTacticFile, isSharing: busyAction !== null };
}
