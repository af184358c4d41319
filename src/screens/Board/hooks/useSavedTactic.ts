import { useEffect, useState } from 'react';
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
}

export function useSavedTactic(initialTacticId: string | null, newBoard: Board): SavedTactic {
  const { clock, idGenerator } = useServices();
  const { tacticStore, writeQueue } = useAppStores();
  const [tacticId, setTacticId] = useState(initialTacticId);
  const tactic = useTacticStore(({ tacticsById }) =>
    tacticId === null ? undefined : tacticsById.get(tacticId),
  );
  const [savedBoard, setSavedBoard] = useState(() => extractBoard(tactic ?? newBoard));
  // The board of a failed save. Its write stays queued, so a later retry can still store it.
  const [queuedBoard, setQueuedBoard] = useState<Board | null>(null);

  useEffect(
    () =>
      writeQueue.subscribe(event => {
        if (event === 'recovered' && queuedBoard) {
          setSavedBoard(queuedBoard);
        }
      }),
    [writeQueue, queuedBoard],
  );

  async function saveTactic(name: string, board: Board, orientation: Orientation): Promise<void> {
    const content = { name, orientation, ...board };
    const nextTactic = tactic
      ? updateTactic(tactic, content, clock.getNowMs())
      : createTactic(content, idGenerator.createId(), clock.getNowMs());
    // The id is kept even if the write fails, so that saving again creates no second record.
    setTacticId(nextTactic.id);
    const isStored = await tacticStore.getState().saveTactics([nextTactic]);
    setQueuedBoard(isStored ? null : board);
    if (isStored) {
      setSavedBoard(board);
      showToast({ message: 'Saved', tone: 'success' });
    }
  }

  return { tactic, savedBoard, saveTactic };
}
