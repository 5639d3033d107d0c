import { MAX_BACKUP_BYTE_COUNT } from '@/constants/backup';
import type { DriveFile } from '@/interfaces/DriveStore';
import type { BackupFile } from '@/schemas/backup';
import type { UnlockStatus } from '@/services/vault/createLockOperations';
import { decryptRecoveryBlock } from '@/services/vault/recoveryBlock';
import { parseBackupBytes } from '@/utils/backup/parseBackupBytes';
import type { ParseBackupResult } from '@/utils/backup/parseBackupText';

import type { BackupContext } from './BackupContext';
import { createCiphertextCodec } from './createCiphertextCodec';
import type { FailedResult } from './createFailedResult';
import { createRestoreWriter, type RestoreWriter, type VaultRestore } from './createRestoreWriter';
import { readDriveBackup } from './refreshListing';

export interface VaultRestoreOptions {
  scope: VaultRestore['scope'];
  passphrase: string;
  /**
   * For a vault whose keys are lost. Its entries survive if `passphrase` is also the local one, and
   * are erased otherwise, so set it only after the user confirms.
   */
  shouldReplaceLostKey?: boolean;
  /** Checked after the key derivation and after the unlock. Returning true cancels the restore. */
  isAborted?: () => boolean;
}

/** `failed` means that the keystore gave no data key, and `error` that a write failed. */
export type RestoreFailure = Exclude<UnlockStatus, 'success'> | 'invalidContent';

type VaultRestoreResult = { status: 'success'; entryCount: number } | { status: RestoreFailure };

export interface RestoreOperations extends Pick<
  RestoreWriter,
  'historyStore' | 'restoreWithoutVault' | 'canRevertVault' | 'clearRestoreHistory'
> {
  readDriveBackup: (driveFile: DriveFile) => Promise<ParseBackupResult | FailedResult>;
  /** Rejects when the picked file cannot be read. */
  pickBackupFile: () => Promise<ParseBackupResult | { status: 'cancelled' }>;
  /** Decrypts the file's vault, unlocks, and only then writes. Never rejects. */
  restoreWithVault: (file: BackupFile, options: VaultRestoreOptions) => Promise<VaultRestoreResult>;
  /** Undoes the latest restore, after an unlock if that changes the vault. Never rejects. */
  undoRestore: () => Promise<{ status: UnlockStatus }>;
}

export function createRestoreOperations(context: BackupContext): RestoreOperations {
  const { cryptoProvider, filePicker, vault } = context;
  const writer = createRestoreWriter(context);

  async function unlockAndWrite(
    restore: VaultRestore,
    { passphrase, shouldReplaceLostKey, isAborted }: VaultRestoreOptions,
  ): Promise<VaultRestoreResult> {
    const { status } = shouldReplaceLostKey
      ? await vault.recoverWithPassphrase(passphrase)
      : await vault.unlock();
    if (isAborted?.()) return { status: 'cancelled' };
    const { hasPassphrase, isUnlocked } = vault.store.getState();
    const isUnrecoverable = status === 'wrongPassphrase' || (status === 'failed' && !hasPassphrase);
    if (shouldReplaceLostKey && isUnrecoverable) {
      const entryCount = restore.content.entries.length;
      return { status: await writer.restoreIntoNewVault(restore), entryCount };
    }
    if (status !== 'success') return { status };
    if (!isUnlocked) return { status: 'cancelled' };
    return { status, entryCount: writer.restoreIntoUnlockedVault(restore) };
  }

  async function restoreWithVault(
    file: BackupFile,
    options: VaultRestoreOptions,
  ): Promise<VaultRestoreResult> {
    if (!file.vault) return { status: 'invalidContent' };
    const block = createCiphertextCodec(cryptoProvider).decodeBlock(file.vault);
    const result = await decryptRecoveryBlock(cryptoProvider, block, options.passphrase);
    if (result.status !== 'success') return result;
    try {
      if (options.isAborted?.()) return { status: 'cancelled' };
      return await unlockAndWrite({ file, scope: options.scope, content: result }, options);
    } finally {
      result.backupKey.backupCipher.key.fill(0);
    }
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
      return parseBackupBytes(result.bytes);
    },
    restoreWithoutVault: writer.restoreWithoutVault,
    restoreWithVault: (file, options) =>
      restoreWithVault(file, options).catch(() => ({ status: 'error' })),
    undoRestore: () => undoRestore().catch(() => ({ status: 'error' })),
  };
}
