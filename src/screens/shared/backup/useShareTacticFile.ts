import { useState } from 'react';
import { showToast } from '../../../design-system';
import type { Tactic } from '../../../domain/tactic/schema';
import { useServices } from '../../../services/ServicesContext';
import { useBackupActions } from './useBackupActions';

interface TacticFileSharing {
  /** Opens the share sheet with tactic as a backup file. It reports a failure and never rejects. */
  shareTacticFile(tactic: Tactic): Promise<void>;
  isSharing: boolean;
}

export function useShareTacticFile(): TacticFileSharing {
  const { shareSheet } = useServices();
  const { createTacticFile } = useBackupActions();
  const [isSharing, setIsSharing] = useState(false);

  async function shareTacticFile(tactic: Tactic): Promise<void> {
    setIsSharing(true);
    try {
      const { fileName } = await createTacticFile(tactic);
      await shareSheet.shareFiles({
        fileNames: [fileName],
        mimeType: 'application/json',
        title: tactic.name,
      });
    } catch {
      showToast({
        tone: 'error',
        message: 'Couldn’t share this tactic. Check that your device has free space.',
      });
    } finally {
      setIsSharing(false);
    }
  }

  return { shareTacticFile, isSharing };
}
