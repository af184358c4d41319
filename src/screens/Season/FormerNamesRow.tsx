import type { ReactElement } from 'react';
import { ListGroup, ListRow, useConfirmation } from '../../design-system';
import { findFormerNamesInUse, type SquadResult } from '../../domain/season/results';
import { useSquadStore } from '../../state/hooks';

/** Names the former team names under which results count, and offers to stop counting them. */
export function FormerNamesRow({ results }: { results: SquadResult[] }): ReactElement | null {
  const requestConfirmation = useConfirmation();
  const formerTeamNames = useSquadStore(state => state.record.formerTeamNames);
  const updateSquad = useSquadStore(state => state.updateRecord);
  const nameList = findFormerNamesInUse(results, formerTeamNames ?? []).join(', ');
  if (nameList === '') {
    return null;
  }

  async function clearFormerNames(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Leave these matches out?',
      message: `Matches as ${nameList} then count only if they have your line-up. They all stay in History.`,
      confirmLabel: 'Leave out',
    });
    if (isConfirmed) {
      updateSquad({ formerTeamNames: undefined });
    }
  }

  return (
    <ListGroup>
      <ListRow
        label={`Includes matches as ${nameList}`}
        description="Tap if that was a different team"
        icon="rename"
        onPress={clearFormerNames}
      />
    </ListGroup>
  );
}
