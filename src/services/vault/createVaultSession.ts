import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VaultDraft, VaultEntry } from '@/schemas/vault';
import type { ServiceContext } from '@/services/ServiceContext';

import { loadVaultContent } from './loadVaultContent';
import { type BackupKey, hasCurrentRecoveryBlock, writeRecoveryBlock } from './recoveryBlock';
import { createVaultCipher, type VaultCipher } from './vaultCipher';
import { deleteEntryRows, writeEntryRows } from './vaultQueries';

/** The arrays are empty while the vault is locked. */
export interface VaultState {
  isUnlocked: boolean;
  hasPassphrase: boolean;
  entries: VaultEntry[];
  unreadableIds: string[];
  drafts: VaultDraft[];
}

interface VaultChange {
  savedEntries?: VaultEntry[];
  deletedIds?: string[];
  newBackupKey?: BackupKey;
  /** Runs first in the same transaction. */
  writeOtherData?: () => void;
}

/** Holds the keys and the plaintext of an unlocked vault. */
export interface VaultSession {
  store: StoreApi<VaultState>;
  openSession: (dataKey: Uint8Array, readDrafts: (dataCipher: VaultCipher) => VaultDraft[]) => void;
  closeSession: () => void;
  /** Throws while the vault is locked. */
  getDataCipher: () => VaultCipher;
  /** Writes the rows and rebuilds the recovery block in one transaction, then updates the store. */
  commitChange: (change: VaultChange) => void;
  /** Returns a function that tells whether the session was closed after this call. */
  createAbortCheck: () => () => boolean;
}

const LOCKED_STATE = { isUnlocked: false, entries: [], unreadableIds: [], drafts: [] };

export function createVaultSession(context: ServiceContext): VaultSession {
  const { database, cryptoProvider } = context;
  const store = createStore<VaultState>(() => ({
    ...LOCKED_STATE,
    hasPassphrase: hasCurrentRecoveryBlock(database),
  }));
  let dataCipher: VaultCipher | null = null;
  let backupKey: BackupKey | null = null;
  let closeCount = 0;

  function getDataCipher(): VaultCipher {
    if (!dataCipher) throw new Error('The data key is unavailable while the vault is locked');
    return dataCipher;
  }

  function replaceBackupKey(nextKey: BackupKey | null): void {
    if (nextKey !== backupKey) backupKey?.backupCipher.key.fill(0);
    backupKey = nextKey;
  }

  return {
    store,
    getDataCipher,
    openSession(dataKey, readDrafts) {
      const cipher = createVaultCipher(cryptoProvider, dataKey);
      const { backupKey: storedBackupKey, ...content } = loadVaultContent(context, cipher);
      const drafts = readDrafts(cipher);
      dataCipher = cipher;
      replaceBackupKey(storedBackupKey);
      store.setState({ ...content, drafts, isUnlocked: true, hasPassphrase: backupKey !== null });
    },
    closeSession() {
      closeCount += 1;
      dataCipher?.key.fill(0);
      dataCipher = null;
      replaceBackupKey(null);
      store.setState(LOCKED_STATE);
    },
    commitChange({ savedEntries = [], deletedIds = [], newBackupKey, writeOtherData }) {
      const cipher = getDataCipher();
      const state = store.getState();
      const savedById = new Map(savedEntries.map((entry) => [entry.id, entry]));
      const replacedIds = new Set([...deletedIds, ...savedById.keys()]);
      const entries = [
        ...state.entries.filter(({ id }) => !replacedIds.has(id)),
        ...savedById.values(),
      ];
      const nextBackupKey = newBackupKey ?? backupKey;
      database.transaction(() => {
        writeOtherData?.();
        deleteEntryRows(database, deletedIds);
        writeEntryRows(database, cipher, savedEntries);
        if (nextBackupKey)
          writeRecoveryBlock(database, cipher, { entries, backupKey: nextBackupKey });
      });
      replaceBackupKey(nextBackupKey);
      store.setState({
        entries,
        unreadableIds: state.unreadableIds.filter((id) => !replacedIds.has(id)),
        hasPassphrase: backupKey !== null,
      });
    },
    createAbortCheck() {
      const initialCloseCount = closeCount;
      return () => closeCount !== initialCloseCount;
    },
  };
}
