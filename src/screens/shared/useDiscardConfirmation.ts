import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { DISCARD_CHANGES_REQUEST, useConfirmation } from '../../design-system';

/** Asks "Discard changes?" on every way out of the current screen while hasChanges is true. */
export function useDiscardConfirmation(hasChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await requestConfirmation(DISCARD_CHANGES_REQUEST)) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
