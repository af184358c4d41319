import { useEffect, useEffectEvent, useState } from 'react';
import { useChoice } from '../../../design-system';
import { extractBoard } from '../../../domain/board/extractBoard';
import { isSameBoard } from '../../../domain/board/isSameBoard';
import type { Board } from '../../../domain/board/schema';
import type { Draft, Tactic } from '../../../domain/tactic/schema';
import { useAppStores } from '../../../state/hooks';

interface DraftRecovery {
  /** The draft to open, or null if there is none or the user has discarded it. */
  draft: Draft | null;
  isAwaitingAnswer: boolean;
}

/** Offers the draft that a killed app left. Cancelling keeps the draft and calls onCancel. */
export function useDraftRecovery(newBoard: Board, onCancel: () => void): DraftRecovery {
  const { draftStore, tacticStore } = useAppStores();
  const requestChoice = useChoice();

  function findTactic({ tacticId }: Draft): Tactic | undefined {
    return tacticId === null ? undefined : tacticStore.getState().tacticsById.get(tacticId);
  }

  const [recovery, setRecovery] = useState<DraftRecovery>(() => {
    const { draft } = draftStore.getState();
    const hasUnsavedWork =
      draft !== null && !isSameBoard(draft.board, extractBoard(findTactic(draft) ?? newBoard));
    return { draft: hasUnsavedWork ? draft : null, isAwaitingAnswer: hasUnsavedWork };
  });

  const offerDraft = useEffectEvent(async (draft: Draft) => {
    const tactic = findTactic(draft);
    const choice = await requestChoice({
      title: 'Restore unsaved board?',
      message: `The app closed before ${
        tactic ? `your changes to “${tactic.name}” were` : 'this board was'
      } saved.`,
      options: [
        { value: 'restore', label: 'Restore' },
        { value: 'discard', label: 'Discard', variant: 'secondaryDestructive' },
      ],
    });
    if (choice === null) {
      onCancel();
    } else {
      setRecovery({ draft: choice === 'restore' ? draft : null, isAwaitingAnswer: false });
    }
  });

  useEffect(() => {
    if (recovery.draft && recovery.isAwaitingAnswer) {
      offerDraft(recovery.draft);
    }
  }, [recovery]);

  return recovery;
}
