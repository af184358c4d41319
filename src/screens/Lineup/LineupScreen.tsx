import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../design-system';
import { useSquadStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import { LineupHeader } from './LineupHeader';
import { RotationView } from './RotationView';
import { TeamSheetEditor } from './TeamSheetEditor';

export function LineupScreen({ navigation }: ScreenProps<'Lineup'>): ReactElement {
  const { match } = useCurrentMatch();
  const squadPlayers = useSquadStore(state => state.record.players);
  const [isEditing, setIsEditing] = useState(false);

  if (match.lineup === null && squadPlayers.length === 0) {
    return (
      <Screen header={<LineupHeader match={match} />} isScrollable>
        <EmptyState
          icon="substitution"
          title="No squad yet"
          message="Add your players once. Then pick who starts, make substitutions and see everyone’s minutes."
        >
          <Button
            label="Add your squad"
            icon="squad"
            onPress={() => navigation.navigate('Squad')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (match.lineup === null || isEditing) {
    // The key discards unsaved choices when the line-up is removed.
    const key = match.lineup === null ? 'new' : 'correction';
    return <TeamSheetEditor key={key} onClose={() => setIsEditing(false)} />;
  }
  return (
    <RotationView
      match={match}
      lineup={match.lineup}
      squadPlayers={squadPlayers}
      onEdit={() => setIsEditing(true)}
    />
  );
}
