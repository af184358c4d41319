import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Header, Screen } from '../../design-system';
import type { Tactic } from '../../domain/tactic/schema';
import { useTacticStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { useDeleteTactic } from '../shared/tactic/useDeleteTactic';
import { TacticDetail } from './TacticDetail';

export function TacticDetailScreen({
  navigation,
  route,
}: ScreenProps<'TacticDetail'>): ReactElement {
  const { tacticId } = route.params;
  const storedTactic = useTacticStore(state => state.tacticsById.get(tacticId));
  const deleteTactic = useDeleteTactic();
  // The screen keeps showing a deleted tactic during its exit transition.
  const [deletedTactic, setDeletedTactic] = useState<Tactic | null>(null);
  const tactic = storedTactic ?? deletedTactic;

  function leaveDeletedTactic(): void {
    setDeletedTactic(tactic);
    navigation.goBack();
  }

  if (!tactic) {
    return (
      <Screen isScrollable header={<Header title="Tactic" onBack={navigation.goBack} />}>
        <EmptyState
          icon="search"
          title="Tactic not found"
          message="It is no longer on this device."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <TacticDetail
      tactic={tactic}
      onBack={navigation.goBack}
      onEdit={() => navigation.navigate('Board', { tacticId })}
      onOpenCopy={copyId => navigation.replace('TacticDetail', { tacticId: copyId })}
      onDelete={() => deleteTactic(tactic, leaveDeletedTactic)}
    />
  );
}
