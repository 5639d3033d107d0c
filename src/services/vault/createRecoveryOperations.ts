import { PBKDF2_ITERATION_COUNT, SALT_BYTE_COUNT } from '@/constants/crypto';
import { passphraseSchema } from '@/schemas/passphrase';
import type { ServiceContext } from '@/services/ServiceContext';

import type { VaultSession } from './createVaultSession';
import {
  type BackupKey,
  type DecryptedRecoveryBlock,
  deriveBackupKey,
  readRecoveryBlockRow,
  type RecoveryBlock,
} from './recoveryBlock';
import { createVaultCipher } from './vaultCipher';
import { countEntryRows, readVaultRow } from './vaultQueries';

export interface RecoveryOperations {
  /** Sets or changes the passphrase. A lock during key derivation changes nothing. */
  setPassphrase: (passphrase: string) => Promise<{ status: 'success' | 'locked' }>;
  /** Needs no unlock. Null while no passphrase is set. */
  readRecoveryBlock: () => { vaultId: string; block: RecoveryBlock } | null;
  /** Needs no unlock. */
  countEntries: () => number;
  /**
   * Replaces all entries, and runs `writeOtherData` first in the same transaction. The backup's
   * passphrase is adopted only when none is set. Throws while the vault is locked.
   */
  replaceEntries: (backup: DecryptedRecoveryBlock, writeOtherData?: () => void) => void;
  /** As `replaceEntries`, but merges by id, and the newer entry wins. Returns the count written. */
  mergeEntries: (backup: DecryptedRecoveryBlock, writeOtherData?: () => void) => number;
}

export function createRecoveryOperations(
  { database, cryptoProvider }: ServiceContext,
  session: VaultSession,
): RecoveryOperations {
  // The session zeroes its key on lock, so it gets a copy of the caller's.
  function getKeyToAdopt(backupKey: BackupKey): BackupKey | undefined {
    if (session.store.getState().hasPassphrase) return undefined;
    return {
      ...backupKey,
      backupCipher: createVaultCipher(cryptoProvider, new Uint8Array(backupKey.backupCipher.key)),
    };
  }

  return {
    async setPassphrase(passphrase) {
      const isAborted = session.createAbortCheck();
      const newBackupKey = await deriveBackupKey(
        cryptoProvider,
        passphraseSchema.parse(passphrase),
        {
          salt: cryptoProvider.getRandomBytes(SALT_BYTE_COUNT),
          iterationCount: PBKDF2_ITERATION_COUNT,
        },
      );
      if (isAborted() || !session.store.getState().isUnlocked) {
        newBackupKey.backupCipher.key.fill(0);
        return { status: 'locked' };
      }
      session.commitChange({ newBackupKey });
      return { status: 'success' };
    },
    readRecoveryBlock() {
      const vaultRow = readVaultRow(database);
      const blockRow = readRecoveryBlockRow(database);
      if (!vaultRow || !blockRow) return null;
      const { isStale, ...block } = blockRow;
      return isStale ? null : { vaultId: vaultRow.id, block };
    },
    countEntries: () => countEntryRows(database),
    replaceEntries(backup, writeOtherData) {
      const { entries, unreadableIds } = session.store.getState();
      session.commitChange({
        deletedIds: [...entries.map(({ id }) => id), ...unreadableIds],
        savedEntries: backup.entries,
        newBackupKey: getKeyToAdopt(backup.backupKey),
        writeOtherData,
      });
    },
    mergeEntries(backup, writeOtherData) {
      const localEntries = new Map(
        session.store.getState().entries.map((entry) => [entry.id, entry]),
      );
      const savedEntries = backup.entries.filter(({ id, updatedAt }) => {
        const localEntry = localEntries.get(id);
        return !localEntry || Date.parse(updatedAt) > Date.parse(localEntry.updatedAt);
      });
      session.commitChange({
        savedEntries,
        newBackupKey: getKeyToAdopt(backup.backupKey),
        writeOtherData,
      });
      return savedEntries.length;
    },
  };
}
