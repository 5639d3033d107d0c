import { MAX_BACKUP_BYTE_COUNT } from '@/constants/backup';
import type { DriveFile } from '@/interfaces/DriveStore';
import type { BackupFile } from '@/schemas/backup';
import type { UnlockStatus } from '@/services/vault/createLockOperations';
import { type DecryptedRecoveryBlock, decryptRecoveryBlock } from '@/services/vault/recoveryBlock';
import type { ParseBackupResult } from '@/utils/backup/parseBackupText';

import type { BackupContext } from './BackupContext';
import { parseBackupBytes } from './backupFile';
import { createCiphertextCodec } from './createCiphertextCodec';
import type { FailedResult } from './createFailedResult';
import { createRestoreWriter, type RestoreWriter } from './createRestoreWriter';
import { readDriveBackup } from './listDriveBackups';
import { replaceLostDataKey } from './replaceLostDataKey';

export interface VaultRestoreOptions {
  /** `vaultOnly` merges entries by id, the newer one winning, and changes no other data. */
  scope: 'everything' | 'vaultOnly';
  passphrase: string;
  /** Can erase a vault whose keys are lost. Set it only after the user confirms. */
  shouldReplaceLostKey?: boolean;
  /** Checked after each wait. Returning true cancels the restore. */
  isAborted?: () => boolean;
}

/** `failed` means that the keystore gave no data key, and `error` that a write failed. */
export type RestoreFailure = Exclude<UnlockStatus, 'success'> | 'invalidContent';

type VaultRestoreResult = { status: 'success'; entryCount: number } | { status: RestoreFailure };

export interface RestoreOperations extends Pick<
  RestoreWriter,
  'historyStore' | 'canRevertVault' | 'clearRestoreHistory'
> {
  readDriveBackup: (driveFile: DriveFile) => Promise<ParseBackupResult | FailedResult>;
  /** Rejects when the picked file cannot be read. */
  pickBackupFile: () => Promise<ParseBackupResult | { status: 'cancelled' }>;
  /** Throws when the write fails. */
  restoreWithoutVault: (file: BackupFile) => void;
  /** Decrypts the file's vault, unlocks, and only then writes. Never rejects. */
  restoreWithVault: (file: BackupFile, options: VaultRestoreOptions) => Promise<VaultRestoreResult>;
  /** Undoes the latest restore, after an unlock if that changes the vault. Never rejects. */
  undoRestore: () => Promise<{ status: UnlockStatus }>;
}

export function createRestoreOperations(context: BackupContext): RestoreOperations {
  const { cryptoProvider, filePicker, vault } = context;
  const writer = createRestoreWriter(context);

  async function unlockAndWrite(
    file: BackupFile,
    content: DecryptedRecoveryBlock,
    { scope, passphrase, shouldReplaceLostKey, isAborted }: VaultRestoreOptions,
  ): Promise<VaultRestoreResult> {
    if (isAborted?.()) return { status: 'cancelled' };
    const { status } = shouldReplaceLostKey
      ? await replaceLostDataKey(vault, passphrase)
      : await vault.unlock();
    if (status !== 'success') return { status };
    if (isAborted?.() || !vault.store.getState().isUnlocked) return { status: 'cancelled' };
    if (scope === 'vaultOnly') return { status, entryCount: writer.mergeVault(file, content) };
    writer.replaceData(file, content);
    return { status, entryCount: content.entries.length };
  }

  async function restoreWithVault(
    file: BackupFile,
    options: VaultRestoreOptions,
  ): Promise<VaultRestoreResult> {
    if (!file.vault) return { status: 'invalidContent' };
    const block = createCiphertextCodec(cryptoProvider).decodeBlock(file.vault);
    const result = await decryptRecoveryBlock(cryptoProvider, block, options.passphrase);
    if (result.status !== 'success') return result;
    return unlockAndWrite(file, result, options).finally(() =>
      result.backupKey.backupCipher.key.fill(0),
    );
  }

  async function undoRestore(): Promise<{ status: UnlockStatus }> {
    if (writer.canRevertVault()) {
      const result = await vault.unlock();
      if (result.status !== 'success') return result;
    }
    writer.revertLatestRestore();
    return { status: 'success' };
  }

  return {
    historyStore: writer.historyStore,
    canRevertVault: writer.canRevertVault,
    clearRestoreHistory: writer.clearRestoreHistory,
    readDriveBackup: (driveFile) => readDriveBackup(context, driveFile),
    async pickBackupFile() {
      const result = await filePicker.pickFile(MAX_BACKUP_BYTE_COUNT);
      if (result.status === 'cancelled') return result;
      if (result.status === 'tooLarge') return { status: 'invalid', problem: 'tooLarge' };
      return parseBackupBytes(context, result.bytes);
    },
    restoreWithoutVault: (file) => writer.replaceData(file),
    restoreWithVault: (file, options) =>
      restoreWithVault(file, options).catch(() => ({ status: 'error' })),
    undoRestore: () => undoRestore().catch(() => ({ status: 'error' })),
  };
}
