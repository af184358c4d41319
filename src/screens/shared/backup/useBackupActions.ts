import { useMemo } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { createBackupActions, type BackupActions } from '../../../state/backupActions';
import { useAppStores } from '../../../state/hooks';

export function useBackupActions(): BackupActions {
  const stores = useAppStores();
  const services = useServices();
  return useMemo(() => createBackupActions(stores, services), [stores, services]);
}
