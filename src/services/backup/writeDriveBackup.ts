import type { BackupSummary } from '@/schemas/backupState';
import { selectBackupsToDelete } from '@/utils/backup/selectBackupsToDelete';

import type { BackupContext } from './BackupContext';
import { serializeBackup } from './backupFile';
import { createFailedResult, type FailedResult } from './createFailedResult';
import { listDriveBackups, summarizeBackup } from './listDriveBackups';

export type BackupStep = 'preparing' | 'writing' | 'verifying' | 'pruning';

export type WriteResult = { status: 'success' } | FailedResult;

async function verifyFile(
  { driveStore }: BackupContext,
  fileId: string,
  expectedBytes: Uint8Array,
): Promise<WriteResult> {
  const bytes = await driveStore.get(fileId);
  const isIdentical =
    bytes.length === expectedBytes.length &&
    bytes.every((byte, index) => byte === expectedBytes[index]);
  return isIdentical ? { status: 'success' } : { status: 'failed', failure: 'mismatch' };
}

async function deleteOldBackups(
  context: BackupContext,
  directoryUri: string,
  newBackup: BackupSummary,
): Promise<void> {
  // The earlier files are read again, so one that was damaged does not count as retained.
  const { backups } = await listDriveBackups(context, directoryUri, [newBackup]);
  const { store, recordOutcome } = context.session;
  for (const { fileId } of selectBackupsToDelete(backups, newBackup)) {
    await context.driveStore.delete(fileId);
    recordOutcome({ backups: store.getState().backups.filter((other) => other.fileId !== fileId) });
  }
}

/** Writes a new file, reads it back, and only then deletes old backups. */
export async function writeDriveBackup(
  context: BackupContext,
  directoryUri: string,
  reportStep: (step: BackupStep) => void,
): Promise<WriteResult> {
  const { driveStore, session } = context;
  reportStep('writing');
  const { file, name, bytes } = serializeBackup(context);
  const fileId = await driveStore.put(directoryUri, name, bytes);

  reportStep('verifying');
  const result = await verifyFile(context, fileId, bytes).catch(createFailedResult);
  if (result.status === 'failed') {
    // The verification failure is the one to report. A remaining file is validated when listed.
    await driveStore.delete(fileId).catch(() => undefined);
    return result;
  }
  const newBackup = summarizeBackup(context, { fileId, byteCount: bytes.length }, file);
  session.recordOutcome({
    lastBackup: newBackup,
    backups: [newBackup, ...session.store.getState().backups],
    isNewInstallation: false,
  });

  reportStep('pruning');
  // The backup is complete, and the next one deletes what this one could not.
  await deleteOldBackups(context, directoryUri, newBackup).catch(() => undefined);
  return result;
}
