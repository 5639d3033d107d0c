import { RETAINED_BACKUP_COUNT } from '@/constants/backup';
import type { BackupSummary } from '@/schemas/backupState';

/**
 * Returns this installation's backups beyond the retained count, except the newest of each vaultId.
 * `backups` is sorted newest first. `newBackup` ranks first even if the clock has moved back.
 */
export function selectBackupsToDelete(
  backups: BackupSummary[],
  newBackup: BackupSummary,
): BackupSummary[] {
  const earlierBackups = backups.filter(
    ({ fileId, isFromThisInstallation }) => isFromThisInstallation && fileId !== newBackup.fileId,
  );
  const rankedBackups = [newBackup, ...earlierBackups];

  function isNewestOfVault(backup: BackupSummary): boolean {
    if (backup.vaultId === null) return false;
    return backup === rankedBackups.find(({ vaultId }) => vaultId === backup.vaultId);
  }

  return rankedBackups.slice(RETAINED_BACKUP_COUNT).filter((backup) => !isNewestOfVault(backup));
}
