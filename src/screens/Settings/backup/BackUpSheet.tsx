import type { ReactElement } from 'react';
import { Notice, Sheet, Text } from '../../../design-system';
import { BackupCard } from './BackupCard';
import { ERROR_MESSAGES } from './errorMessages';
import { formatFileSize } from './formatFileSize';
import { Outcome } from './Outcome';
import { ProgressBar } from './ProgressBar';
import { SheetActions, type SheetAction } from './SheetActions';
import type { BackUpFlow, Destination } from './useBackUp';

export function BackUpSheet({ flow }: { flow: BackUpFlow }): ReactElement | null {
  const { state, createFile, sendFile, closeFlow } = flow;
  const sheetProps = { title: 'Back up', onClose: closeFlow };
  const cancelAction = { label: 'Cancel', onPress: closeFlow };

  switch (state?.status) {
    case undefined:
      return null;

    case 'writing':
      return (
        <Sheet {...sheetProps} footer={<SheetActions secondary={cancelAction} />}>
          <ProgressBar label="Making your backup" progress={state.progress} />
        </Sheet>
      );

    case 'failed': {
      const retryAction = { label: 'Try again', onPress: createFile };
      return (
        <Sheet
          {...sheetProps}
          footer={<SheetActions secondary={cancelAction} primary={retryAction} />}
        >
          <Outcome isError {...ERROR_MESSAGES[state.errorCode]} />
        </Sheet>
      );
    }

    case 'ready': {
      const { file, pendingDestination, hasFailed } = state;
      const createAction = (label: string, destination: Destination): SheetAction => ({
        label,
        isBusy: pendingDestination === destination,
        isDisabled: pendingDestination !== undefined && pendingDestination !== destination,
        onPress: () => sendFile(file, destination),
      });
      return (
        <Sheet
          {...sheetProps}
          title="Backup ready"
          footer={
            <SheetActions
              secondary={createAction('Share', 'share-sheet')}
              primary={createAction('Save file', 'file')}
            />
          }
        >
          {hasFailed && (
            <Notice message="Couldn’t save or share the file. Check that there is free space, or choose another place." />
          )}
          <BackupCard
            fileName={file.fileName}
            detail={formatFileSize(file.byteCount)}
            backup={file.backup}
          />
          <Text color="textSubdued">
            Keep this file somewhere other than this device, such as your cloud drive or email.
          </Text>
        </Sheet>
      );
    }
  }
}
