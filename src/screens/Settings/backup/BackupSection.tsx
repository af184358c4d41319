import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon, ListGroup, ListRow, Text, type IconName } from '../../../design-system';
import { useLaunchStore } from '../../../state/hooks';
import { SettingsSection } from '../SettingsSection';
import { BackUpSheet } from './BackUpSheet';
import { RestoreSheet } from './RestoreSheet';
import { useBackUp } from './useBackUp';
import { useRestore } from './useRestore';

interface BackupRow {
  icon: IconName;
  label: string;
  description: string;
  testID: string;
  isBusy?: boolean;
  startFlow(): void;
}

export function BackupSection(): ReactElement {
  const isHistoryLoaded = useLaunchStore(state => state.isHistoryLoaded);
  const backUpFlow = useBackUp();
  const restoreFlow = useRestore('everything');
  const importFlow = useRestore('tactics');

  const rows: BackupRow[] = [
    {
      icon: 'backUp',
      label: 'Back up',
      description: 'Save everything in one file',
      testID: 'back-up',
      startFlow: backUpFlow.createFile,
    },
    {
      icon: 'restore',
      label: 'Restore',
      description: 'Add what a backup holds',
      testID: 'restore',
      isBusy: restoreFlow.isPicking,
      startFlow: restoreFlow.pickFile,
    },
    {
      icon: 'file',
      label: 'Import a tactic',
      description: 'Open a file from another coach',
      testID: 'import-tactic',
      isBusy: importFlow.isPicking,
      startFlow: importFlow.pickFile,
    },
  ];

  return (
    <SettingsSection title="Your data">
      <ListGroup>
        {rows.map(({ startFlow, ...row }) => (
          <ListRow
            key={row.label}
            {...row}
            trailing={<Icon name="forward" />}
            isDisabled={!isHistoryLoaded}
            onPress={() => {
              Keyboard.dismiss();
              startFlow();
            }}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSubdued">
        {isHistoryLoaded
          ? 'Back up before you change device or delete the app.'
          : 'Available once your history has loaded.'}
      </Text>
      <BackUpSheet flow={backUpFlow} />
      <RestoreSheet flow={restoreFlow} />
      <RestoreSheet flow={importFlow} />
    </SettingsSection>
  );
}
