import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { type BackupStatus, getBackupStatus } from '@/utils/backup/getBackupStatus';

export function useBackupStatus(): BackupStatus {
  const driveState = useStoreState(useServices().backup.store, (state) => state);
  return getBackupStatus(driveState, useCurrentDate());
}
