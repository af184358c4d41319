import { useEffect, useMemo, useState } from 'react';
import { showToast } from '../../../design-system';
import { extractBoard } from '../../../domain/board/extractBoard';
import type { Board } from '../../../domain/board/schema';
import type { Orientation, Tactic } from '../../../domain/tactic/schema';
import { createTactic, updateTactic } from '../../../domain/tactic/tactic';
import { useServices } from '../../../services/ServicesContext';
import { useAppStores, useTacticStore } from '../../../state/hooks';

interface SavedTactic {
  /** Undefined until a new board is saved. */
  tactic: Tactic | undefined;
  /** The board that was last stored, or newBoard if none was. */
  savedBoard: Board;
  saveTactic(name: string, board: Board, orientation: Orientation): Promise<void>;
  /** Replaces the queued write of a failed save with the stored state, if there is such a write. */
  revertFailedSave(): void;
}

export function useSavedTactic(initialTacticId: string | null, newBoard: Board): SavedTactic {
  const { clock, idGenerator } = useServices();
  const { tacticStore, writeQueue } = useAppStores();
  const [tacticId, setTacticId] = useState(initialTacticId);
  const tactic = useTacticStore(({ tacticsById }) =>
    tacticId === null ? undefined : tacticsById.get(tacticId),
  );
  const [storedTactic, setStoredTactic] = useState(tactic);
  // The tactic of a failed save. Its write stays queued, so a later retry can still store it.
  const [queuedTactic, setQueuedTactic] = useState<Tactic | null>(null);
  const savedBoard = useMemo(
    () => extractBoard(storedTactic ?? newBoard),
    [storedTactic, newBoard],
  );

  useEffect(
    () =>
      writeQueue.subscribe(event => {
        if (event === 'recovered' && queuedTactic) {
          setStoredTactic(queuedTactic);
          setQueuedTactic(null);
        }
      }),
    [writeQueue, queuedTactic],
  );

  async function saveTactic(name: string, board: Board, orientation: Orientation): Promise<void> {
    const content = { name, orientation, ...board };
    const nextTactic = tactic
      ? updateTactic(tactic, content, clock.getNowMs())
      : createTactic(content, idGenerator.createId(), clock.getNowMs());
    // The id is kept even if the write fails, so that saving again creates no second record.
    setTacticId(nextTactic.id);
    const isStored = await tacticStore.getState().saveTactics([nextTactic]);
    setQueuedTactic(isStored ? null : nextTactic);
    if (isStored) {
      setStoredTactic(nextTactic);
      showToast({ message: 'Saved', tone: 'success' });
    }
  }

  function revertFailedSave(): void {
    if (!queuedTactic) {
      return;
    }
    const { saveTactics, deleteTactic } = tacticStore.getState();
    if (storedTactic) {
      saveTactics([storedTactic]);
    } else {
      deleteTactic(queuedTactic.id);
    }
  }

  return { tactic, savedBoard, saveTactic, revertFailedSave };
}
