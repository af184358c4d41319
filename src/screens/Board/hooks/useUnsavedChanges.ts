import { useEffect, useMemo } from 'react';
import { isSameBoard } from '../../../domain/board/isSameBoard';
import type { Board } from '../../../domain/board/schema';
import type { Draft } from '../../../domain/tactic/schema';
import { useAppStores } from '../../../state/hooks';
import { useDiscardConfirmation } from '../../shared/useDiscardConfirmation';

/**
 * While board differs from savedBoard, stores it as the draft and asks before the screen closes.
 * If isEnabled is false, it leaves the stored draft alone and asks nothing.
 */
export function useUnsavedChanges(
  { tacticId, board }: Draft,
  savedBoard: Board,
  isEnabled: boolean,
  onDiscard: () => void,
): void {
  const { saveDraft, clearDraft } = useAppStores().draftStore.getState();
  const hasChanges = useMemo(() => !isSameBoard(board, savedBoard), [board, savedBoard]);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    if (hasChanges) {
      saveDraft({ tacticId, board });
    } else {
      clearDraft();
    }
  }, [board, clearDraft, hasChanges, isEnabled, saveDraft, tacticId]);

  useDiscardConfirmation(isEnabled && hasChanges, () => {
    clearDraft();
    onDiscard();
  });
}
