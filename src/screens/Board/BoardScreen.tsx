import { useState, type ReactElement } from 'react';
import { createBoard } from '../../domain/board/createBoard';
import { Header, LoadingState, Screen } from '../../design-system';
import { useAppStores, useLaunchStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { BoardEditor } from './BoardEditor';
import { useDraftRecovery } from './hooks/useDraftRecovery';

function RecoverableBoard({ navigation, route }: ScreenProps<'Board'>): ReactElement {
  const { settingsStore } = useAppStores();
  const [newBoard] = useState(() => createBoard(settingsStore.getState().record.lastFormation));
  const { draft, isAwaitingAnswer } = useDraftRecovery(newBoard, navigation.goBack);
  return (
    <BoardEditor
      key={draft ? 'draft' : 'route'}
      tacticId={draft ? draft.tacticId : (route.params?.tacticId ?? null)}
      newBoard={newBoard}
      draftBoard={draft?.board}
      isPreview={isAwaitingAnswer}
      onBack={navigation.goBack}
    />
  );
}

export function BoardScreen(props: ScreenProps<'Board'>): ReactElement {
  const { draftStore } = useAppStores();
  const isHistoryLoaded = useLaunchStore(state => state.isHistoryLoaded);
  // A new board opens at once. A saved tactic, or a draft of one, waits for the tactics to load.
  const [isTacticRequired] = useState(() =>
    Boolean(props.route.params?.tacticId ?? draftStore.getState().draft?.tacticId),
  );

  if (isTacticRequired && !isHistoryLoaded) {
    return (
      <Screen header={<Header title="Tactics Board" onBack={props.navigation.goBack} />}>
        <LoadingState label="Opening your board" />
      </Screen>
    );
  }
  return <RecoverableBoard {...props} />;
}
