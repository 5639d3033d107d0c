import type { BackupData, BackupFile } from '@/schemas/backup';
import type { RestoreRecord, RestoreScope } from '@/schemas/backupState';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import { readPreferences } from '@/services/settings/preferenceQueries';
import type { UnlockStatus } from '@/services/vault/createLockOperations';
import type { DecryptedRecoveryBlock } from '@/services/vault/recoveryBlock';
import { readVaultRow } from '@/services/vault/vaultQueries';

import type { BackupContext } from './BackupContext';
import { replaceBackupData } from './backupQueries';
import { createRestoreHistory } from './createRestoreHistory';
import { writeVaultSnapshot } from './vaultSnapshot';

export interface VaultRestore {
  file: BackupFile;
  /** `vaultOnly` merges entries by id, the newer one winning, and changes no other data. */
  scope: Exclude<RestoreScope, 'withoutVault'>;
  content: DecryptedRecoveryBlock;
}

/** Each write is one transaction. The synchronous ones throw when it fails. */
export interface RestoreWriter {
  /** The restores that can be undone, newest first. */
  historyStore: ReadableStore<RestoreRecord[]>;
  restoreWithoutVault: (file: BackupFile) => void;
  /** Returns the number of entries written. */
  restoreIntoUnlockedVault: (restore: VaultRestore) => number;
  /** Erases a locked vault in the restore's transaction. Call it only after the user confirms. */
  restoreIntoNewVault: (restore: VaultRestore) => Promise<UnlockStatus>;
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

  function writeSnapshotAndData(file: BackupFile, scope: RestoreScope): void {
    history.pushSnapshot(scope, file.createdAt);
    if (scope !== 'vaultOnly') writeData(file.data);
  }

  function invalidateStores(): void {
    for (const service of restorableServices) service.invalidateState();
    historyStore.invalidateState();
  }

  function publishRestore(scope: RestoreScope): void {
    if (scope !== 'vaultOnly') session.recordOutcome({ isNewInstallation: false });
    invalidateStores();
  }

  function canRevertVault(): boolean {
    const [record] = historyStore.getState();
    if (!record || record.scope === 'withoutVault') return false;
    return record.dataKeyId === readVaultRow(database)?.dataKeyId;
  }

  return {
    historyStore,
    canRevertVault,
    restoreWithoutVault(file) {
      database.transaction(() => writeSnapshotAndData(file, 'withoutVault'));
      publishRestore('withoutVault');
    },
    restoreIntoUnlockedVault({ file, scope, content }) {
      const writeOtherData = (): void => writeSnapshotAndData(file, scope);
      let entryCount = content.entries.length;
      if (scope === 'everything') vault.replaceEntries(content, writeOtherData);
      else entryCount = vault.mergeEntries(content, writeOtherData);
      publishRestore(scope);
      return entryCount;
    },
    async restoreIntoNewVault({ file, scope, content }) {
      const previousVaultId = readVaultRow(database)?.id;
      const { status } = await vault.createNewVault({
        backup: content,
        writeOtherData: () => writeSnapshotAndData(file, scope),
      });
      // `status` describes the unlock, which a lock can still cancel after the commit.
      if (readVaultRow(database)?.id === previousVaultId) return status;
      publishRestore(scope);
      return 'success';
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
