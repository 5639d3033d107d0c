import { BACKUP_INTERVAL_DAY_COUNT } from '@/constants/backup';
import type { BackupFailure, BackupSummary, DriveState } from '@/schemas/backupState';
import { type CalendarDate, countDaysBetween, getCalendarDate } from '@/utils/calendarDate';

export type BackupStatus =
  | { name: 'notConnected' | 'onDeviceOnly' | 'noBackup' }
  | { name: 'restoreOffered'; offeredBackup: BackupSummary }
  | { name: 'failed'; failure: BackupFailure }
  | { name: 'current' | 'overdue'; lastBackup: BackupSummary };

/** The backup that a new installation offers to restore. Automatic backups wait while one exists. */
export function findOfferedBackup(state: DriveState): BackupSummary | undefined {
  if (!state.isNewInstallation) return undefined;
  return state.backups.find((backup) => !backup.isFromThisInstallation);
}

export function getBackupStatus(state: DriveState, currentDate: CalendarDate): BackupStatus {
  const { directory, failure, lastBackup } = state;
  if (!directory) return { name: 'notConnected' };
  if (failure) return { name: 'failed', failure };
  const offeredBackup = findOfferedBackup(state);
  if (offeredBackup) return { name: 'restoreOffered', offeredBackup };
  if (directory.isOnDevice) return { name: 'onDeviceOnly' };
  if (!lastBackup) return { name: 'noBackup' };
  const backupDate = getCalendarDate(new Date(lastBackup.createdAt));
  const isOverdue = countDaysBetween(backupDate, currentDate) > BACKUP_INTERVAL_DAY_COUNT;
  return { name: isOverdue ? 'overdue' : 'current', lastBackup };
}
