import { useConfirmation } from '../../../design-system';
import type { Tactic } from '../../../domain/tactic/schema';
import { useTacticStore } from '../../../state/hooks';

/** Returns a function that asks for confirmation, calls onConfirm, then deletes tactic. */
export function useDeleteTactic(): (tactic: Tactic, onConfirm?: () => void) => Promise<void> {
  const requestConfirmation = useConfirmation();
  const deleteTactic = useTacticStore(state => state.deleteTactic);
  return async (tactic, onConfirm) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this tactic?',
      message: `“${tactic.name}” will be deleted. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm?.();
      await deleteTactic(tactic.id);
    }
  };
}
