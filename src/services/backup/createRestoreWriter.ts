import type { BackupData, BackupFile } from '@/schemas/backup';
import type { RestoreRecord } from '@/schemas/backupState';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import { readPreferences } from '@/services/settings/preferenceQueries';
import type { DecryptedRecoveryBlock } from '@/services/vault/recoveryBlock';
import { readVaultRow } from '@/services/vault/vaultQueries';

import type { BackupContext } from './BackupContext';
import { replaceBackupData } from './backupQueries';
import { createRestoreHistory } from './createRestoreHistory';
import { writeVaultSnapshot } from './vaultSnapshot';

/** The synchronous part of a restore. Each write is one transaction, and throws when it fails. */
export interface RestoreWriter {
  /** The restores that can be undone, newest first. */
  historyStore: ReadableStore<RestoreRecord[]>;
  /** Leaves the vault untouched without `vaultContent`. */
  replaceData: (file: BackupFile, vaultContent?: DecryptedRecoveryBlock) => void;
  /** Returns the number of entries written. */
  mergeVault: (file: BackupFile, vaultContent: DecryptedRecoveryBlock) => number;
  /** False if the latest restore left the vault untouched, or the data key has changed since. */
  canRevertVault: () => boolean;
  revertLatestRestore: () => void;
  /** Deletes the snapshots, after which no restore can be undone. */
  clearRestoreHistory: () => void;
}

export function createRestoreWriter(context: BackupContext): RestoreWriter {
  const { database, vault, session, restorableServices } = context;
  const history = createRestoreHistory(context);
  const historyStore = createLazyStore(history.readRecords);

  // A connected phone keeps its weekly setting, so an old backup cannot turn backups off.
  function writeData(data: BackupData): void {
    const isConnected = session.store.getState().directory !== null;
    const { backupEnabled } = isConnected ? readPreferences(database) : data.preferences;
    replaceBackupData(database, { ...data, preferences: { ...data.preferences, backupEnabled } });
  }

  function invalidateStores(): void {
    for (const service of restorableServices) service.invalidateState();
    historyStore.invalidateState();
  }

  function canRevertVault(): boolean {
    const [record] = historyStore.getState();
    if (!record || record.scope === 'withoutVault') return false;
    return record.dataKeyId === readVaultRow(database)?.dataKeyId;
  }

  return {
    historyStore,
    canRevertVault,
    replaceData(file, vaultContent) {
      function writeOtherData(): void {
        history.pushSnapshot(vaultContent ? 'everything' : 'withoutVault', file.createdAt);
        writeData(file.data);
      }
      if (vaultContent) vault.replaceEntries(vaultContent, writeOtherData);
      else database.transaction(writeOtherData);
      session.recordOutcome({ isNewInstallation: false });
      invalidateStores();
    },
    mergeVault(file, vaultContent) {
      const entryCount = vault.mergeEntries(vaultContent, () =>
        history.pushSnapshot('vaultOnly', file.createdAt),
      );
      historyStore.invalidateState();
      return entryCount;
    },
    revertLatestRestore() {
      const shouldRevertVault = canRevertVault();
      database.transaction(() => {
        const snapshot = history.popSnapshot();
        if (snapshot.data) writeData(snapshot.data);
        if (snapshot.vault && shouldRevertVault) writeVaultSnapshot(context, snapshot.vault);
      });
      if (shouldRevertVault) vault.invalidateState();
      invalidateStores();
    },
    clearRestoreHistory() {
      database.transaction(history.deleteSnapshots);
      historyStore.invalidateState();
    },
  };
}
