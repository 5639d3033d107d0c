import { MAX_BACKUP_BYTE_COUNT } from '@/constants/backup';
import type { DriveFile } from '@/interfaces/DriveStore';
import type { BackupFile } from '@/schemas/backup';
import type { BackupSummary } from '@/schemas/backupState';
import { parseBackupBytes } from '@/utils/backup/parseBackupBytes';
import type { BackupProblem, ParseBackupResult } from '@/utils/backup/parseBackupText';

import type { BackupContext } from './BackupContext';
import { createFailedResult, type FailedResult } from './createFailedResult';

// The directory can also hold files that were never backups, such as a drive's own metadata.
const OTHER_FILE_PROBLEMS: BackupProblem[] = ['notBackup', 'notUtf8'];

interface DriveListing {
  /** Newest first. */
  backups: BackupSummary[];
  /** One for each file that looks like a backup and cannot be restored. */
  problems: BackupProblem[];
  /** Not null when a file could not be downloaded, so `backups` can be incomplete. */
  readFailure: FailedResult | null;
}

export function summarizeBackup(
  { session }: BackupContext,
  driveFile: DriveFile,
  file: BackupFile,
): BackupSummary {
  return {
    ...driveFile,
    createdAt: file.createdAt,
    isFromThisInstallation: file.installationId === session.getInstallationId(),
    vaultId: file.vaultId ?? null,
    vaultSalt: file.vault?.salt ?? null,
  };
}

export async function readDriveBackup(
  context: BackupContext,
  { fileId, byteCount }: DriveFile,
): Promise<ParseBackupResult | FailedResult> {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) return { status: 'invalid', problem: 'tooLarge' };
  return context.driveStore.get(fileId).then(parseBackupBytes).catch(createFailedResult);
}

/** Identifies backups by content, so it downloads each file whose id or size is not known. */
async function listDriveBackups(
  context: BackupContext,
  directoryUri: string,
  knownBackups: BackupSummary[],
): Promise<DriveListing> {
  const listing: DriveListing = { backups: [], problems: [], readFailure: null };
  for (const driveFile of await context.driveStore.list(directoryUri)) {
    const knownBackup = knownBackups.find(
      ({ fileId, byteCount }) => fileId === driveFile.fileId && byteCount === driveFile.byteCount,
    );
    if (knownBackup) {
      listing.backups.push(knownBackup);
      continue;
    }
    const result = await readDriveBackup(context, driveFile);
    if (result.status === 'success')
      listing.backups.push(summarizeBackup(context, driveFile, result.file));
    else if (result.status === 'failed') listing.readFailure = result;
    else if (!OTHER_FILE_PROBLEMS.includes(result.problem)) listing.problems.push(result.problem);
  }
  listing.backups.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return listing;
}

/** Lists the directory and publishes its backups. A last backup that is gone stops counting. */
export async function refreshListing(
  context: BackupContext,
  directoryUri: string,
): Promise<DriveListing> {
  const { store, recordOutcome } = context.session;
  const { backups: knownBackups, lastBackup } = store.getState();
  const listing = await listDriveBackups(context, directoryUri, knownBackups);
  const { backups, readFailure } = listing;
  const isLastBackupGone =
    !readFailure && !backups.some(({ createdAt }) => createdAt === lastBackup?.createdAt);
  const newestOwnBackup = backups.find((backup) => backup.isFromThisInstallation) ?? null;
  recordOutcome({ backups, lastBackup: isLastBackupGone ? newestOwnBackup : lastBackup });
  return listing;
}
