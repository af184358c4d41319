import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Sheet } from '../../../design-system';
import { hasChanges } from '../../../state/backupActions';
import { ERROR_MESSAGES } from './errorMessages';
import { Outcome } from './Outcome';
import { ProgressBar } from './ProgressBar';
import { getSoleTactic, RestorePreview, RestoreResult } from './RestoreSummary';
import { SheetActions, type SheetAction } from './SheetActions';
import type { RestoreFlow, RestoreState } from './useRestore';

const LABELS = {
  everything: {
    title: 'Restore',
    confirm: 'Restore',
    progress: 'Restoring',
    result: 'Restore complete',
  },
  tactics: {
    title: 'Import a tactic',
    confirm: 'Import',
    progress: 'Importing',
    result: 'Import complete',
  },
};

interface SheetParts {
  content: ReactElement;
  secondary?: SheetAction;
  primary?: SheetAction;
}

export function RestoreSheet({ flow }: { flow: RestoreFlow }): ReactElement | null {
  const navigation = useNavigation();
  const { isPicking, pickFile, restoreFile, closeFlow } = flow;
  const labels = LABELS[flow.scope];
  const cancelAction = { label: 'Cancel', onPress: closeFlow };
  const doneAction = { label: 'Done', onPress: closeFlow };

  function openTactic(tacticId: string): void {
    closeFlow();
    navigation.navigate('TacticDetail', { tacticId });
  }

  function getSheetParts(state: RestoreState): SheetParts {
    switch (state.status) {
      case 'reading':
        return {
          content: <ProgressBar label="Checking the file" progress={state.progress} />,
          secondary: cancelAction,
        };
      case 'rejected':
        return {
          content: <Outcome isError {...ERROR_MESSAGES[state.errorCode]} />,
          secondary: cancelAction,
          primary: { label: 'Pick a file', isBusy: isPicking, onPress: pickFile },
        };
      case 'reviewing': {
        const content = <RestorePreview review={state.review} />;
        const confirmAction = { label: labels.confirm, onPress: () => restoreFile(state.review) };
        return hasChanges(state.review.plan)
          ? { content, secondary: cancelAction, primary: confirmAction }
          : { content, secondary: doneAction };
      }
      case 'restoring':
        return {
          content: <ProgressBar label={labels.progress} progress={state.progress} />,
          secondary: { label: 'Stop', onPress: closeFlow },
        };
      case 'failed':
        return {
          content: <Outcome isError {...ERROR_MESSAGES[state.errorCode]} />,
          secondary: cancelAction,
          primary: { label: 'Try again', onPress: () => restoreFile(state.review) },
        };
      case 'restored': {
        const content = <RestoreResult review={state.review} title={labels.result} />;
        const tactic = getSoleTactic(state.review);
        return tactic
          ? {
              content,
              secondary: doneAction,
              primary: { label: 'Open tactic', onPress: () => openTactic(tactic.id) },
            }
          : { content, primary: doneAction };
      }
    }
  }

  if (!flow.state) {
    return null;
  }
  const { content, ...actions } = getSheetParts(flow.state);
  return (
    <Sheet title={labels.title} onClose={closeFlow} footer={<SheetActions {...actions} />}>
      {content}
    </Sheet>
  );
}
