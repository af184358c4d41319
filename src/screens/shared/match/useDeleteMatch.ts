import { useCallback } from 'react';
import { useConfirmation } from '../../../design-system';
import { formatMatchTitle } from '../../../domain/match/result';
import type { Match } from '../../../domain/match/schema';
import { useMatchStore } from '../../../state/hooks';

/** Returns a function that deletes a match once the user confirms. */
export function useDeleteMatch(): (match: Match) => Promise<void> {
  const requestConfirmation = useConfirmation();
  const deleteMatch = useMatchStore(state => state.deleteMatch);

  return useCallback(
    async match => {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this match?',
        message: `${formatMatchTitle(match)} will be deleted, with its timeline and minutes played. This cannot be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteMatch(match.id);
      }
    },
    [requestConfirmation, deleteMatch],
  );
}
