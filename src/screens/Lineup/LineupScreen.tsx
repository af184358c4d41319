import { useState, type ReactElement } from 'react';
import { Button, DoubleTapGuard, EmptyState, Screen } from '../../design-system';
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
  const { lineup } = match;
  const isRotationShown = lineup !== null && !isEditing;
  // The key discards unsaved choices when the line-up is removed.
  const editorKey = lineup === null ? 'new' : 'correction';
  return (
    <>
      {isRotationShown ? (
        <RotationView
          match={match}
          lineup={lineup}
          squadPlayers={squadPlayers}
          onEdit={() => setIsEditing(true)}
        />
      ) : (
        <TeamSheetEditor key={editorKey} onClose={() => setIsEditing(false)} />
      )}
      <DoubleTapGuard contentKey={isRotationShown ? 'rotation' : 'editor'} />
    </>
  );
}
