import type { BackupSummary } from '@/schemas/backupState';
import { selectBackupsToDelete } from '@/utils/backup/selectBackupsToDelete';

import type { BackupContext } from './BackupContext';
import { createFailedResult, type FailedResult } from './createFailedResult';
import { summarizeBackup } from './refreshListing';
import { serializeBackup } from './serializeBackup';

export type BackupStep = 'preparing' | 'writing' | 'verifying' | 'pruning';

export type WriteResult = { status: 'success' } | FailedResult;

async function verifyFile(
  { cryptoProvider, driveStore }: BackupContext,
  fileId: string,
  expectedBytes: Uint8Array,
): Promise<WriteResult> {
  const bytes = await driveStore.get(fileId);
  // Encoding is native on a phone, whereas Hermes would interpret a loop over the bytes.
  const isIdentical =
    cryptoProvider.convertBytesToText(bytes, 'base64') ===
    cryptoProvider.convertBytesToText(expectedBytes, 'base64');
  return isIdentical ? { status: 'success' } : { status: 'failed', failure: 'mismatch' };
}

async function deleteOldBackups(
  { driveStore, session }: BackupContext,
  newBackup: BackupSummary,
): Promise<void> {
  const { store, recordOutcome } = session;
  for (const { fileId } of selectBackupsToDelete(store.getState().backups, newBackup)) {
    await driveStore.delete(fileId);
    recordOutcome({ backups: store.getState().backups.filter((other) => other.fileId !== fileId) });
  }
}

/** Writes a new file, reads it back, and only then deletes old backups. Needs a current listing. */
export async function writeDriveBackup(
  context: BackupContext,
  directoryUri: string,
  reportStep: (step: BackupStep) => void,
): Promise<WriteResult> {
  const { driveStore, session } = context;
  reportStep('writing');
  const serialized = serializeBackup(context);
  if (serialized.status === 'failed') return serialized;
  const { file, name, bytes } = serialized;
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
  await deleteOldBackups(context, newBackup).catch(() => undefined);
  return result;
}
