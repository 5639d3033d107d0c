import { vaultEntriesTable, vaultRecoveryBlocksTable } from '@/database/tables/vault';
import type { VaultEntry } from '@/schemas/vault';
import type { ServiceContext } from '@/services/ServiceContext';

import {
  type BackupKey,
  readRecoveryBlockRow,
  type RecoveryBlock,
  writeRecoveryBlock,
} from './recoveryBlock';
import { createVaultCipher, type VaultCipher } from './vaultCipher';
import { readSecret, writeEntryRows } from './vaultQueries';

interface VaultContent {
  entries: VaultEntry[];
  /** Rows that fail to decrypt and have no copy in the recovery block. */
  unreadableIds: string[];
  backupKey: BackupKey | null;
}

function decryptRows(
  { database }: ServiceContext,
  dataCipher: VaultCipher,
): Omit<VaultContent, 'backupKey'> {
  const entries: VaultEntry[] = [];
  const unreadableIds: string[] = [];
  // values() returns the columns in table order, without the cost of Drizzle's row mapping.
  for (const [id, iv, cipher] of database.select().from(vaultEntriesTable).values()) {
    const entry = dataCipher.decryptJson<VaultEntry>({ iv, cipher }, id);
    if (entry) entries.push(entry);
    else unreadableIds.push(id);
  }
  return { entries, unreadableIds };
}

function readBackupKey(
  { database, cryptoProvider }: ServiceContext,
  dataCipher: VaultCipher,
  { salt, iterationCount }: RecoveryBlock,
): BackupKey | null {
  const secret = readSecret(database, 'backupKey');
  const key = secret && dataCipher.decryptBytes(secret, 'backupKey');
  return key
    ? { salt, iterationCount, backupCipher: createVaultCipher(cryptoProvider, key) }
    : null;
}

function attemptRepair({ database }: ServiceContext, writeRepair: () => void): void {
  try {
    database.transaction(writeRepair);
  } catch {
    // A full disk must not prevent the unlock. The content in memory is complete, so a later
    // rebuild of the block loses nothing, and the next unlock repeats the repair.
  }
}

/** Decrypts all entries. Repairs damaged rows from the recovery block, or the block from the rows. */
export function loadVaultContent(context: ServiceContext, dataCipher: VaultCipher): VaultContent {
  const { database } = context;
  const { entries, unreadableIds } = decryptRows(context, dataCipher);
  const block = readRecoveryBlockRow(database);
  if (!block) return { entries, unreadableIds, backupKey: null };

  const backupKey = readBackupKey(context, dataCipher, block);
  if (!backupKey) {
    attemptRepair(context, () =>
      database.update(vaultRecoveryBlocksTable).set({ isStale: true }).run(),
    );
    return { entries, unreadableIds, backupKey };
  }
  if (!backupKey.backupCipher.decryptBytes(block)) {
    attemptRepair(context, () => writeRecoveryBlock(database, dataCipher, { entries, backupKey }));
    return { entries, unreadableIds, backupKey };
  }
  if (unreadableIds.length === 0) return { entries, unreadableIds, backupKey };

  const readableIds = new Set(entries.map(({ id }) => id));
  const blockEntries = backupKey.backupCipher.decryptJson<VaultEntry[]>(block) ?? [];
  const repairedEntries = blockEntries.filter(({ id }) => !readableIds.has(id));
  const repairedIds = new Set(repairedEntries.map(({ id }) => id));
  attemptRepair(context, () => writeEntryRows(database, dataCipher, repairedEntries));
  return {
    entries: [...entries, ...repairedEntries],
    unreadableIds: unreadableIds.filter((id) => !repairedIds.has(id)),
    backupKey,
  };
}
