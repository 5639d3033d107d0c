import { MAX_UNDOABLE_RESTORE_COUNT } from '@/constants/backup';
import { createDeviceValue, type DeviceValue } from '@/database/createDeviceValue';
import {
  type RestoreRecord,
  restoreRecordSchema,
  type RestoreScope,
  type RestoreSnapshot,
  restoreSnapshotSchema,
} from '@/schemas/backupState';
import type { ServiceContext } from '@/services/ServiceContext';
import { readVaultRow } from '@/services/vault/vaultQueries';

import { readBackupData } from './backupQueries';
import { readVaultSnapshot } from './vaultSnapshot';

/** A stack of what each restore replaced. The caller supplies the transaction of each write. */
export interface RestoreHistory {
  /** Newest first. */
  readRecords: () => RestoreRecord[];
  /** Copies the data that a restore of `scope` is about to change. */
  pushSnapshot: (scope: RestoreScope, backupCreatedAt: string) => void;
  /** Throws when the stack is empty. */
  popSnapshot: () => RestoreSnapshot;
  deleteSnapshots: () => void;
}

export function createRestoreHistory(context: ServiceContext): RestoreHistory {
  const { database, cryptoProvider } = context;
  const storedRecords = createDeviceValue(database, 'restoreRecords', restoreRecordSchema.array());
  const readRecords = (): RestoreRecord[] => storedRecords.read() ?? [];

  function getStoredSnapshot({ snapshotId }: RestoreRecord): DeviceValue<RestoreSnapshot> {
    return createDeviceValue(database, `restoreSnapshot.${snapshotId}`, restoreSnapshotSchema);
  }

  function replaceRecords(keptRecords: RestoreRecord[], deletedRecords: RestoreRecord[]): void {
    for (const record of deletedRecords) getStoredSnapshot(record).clear();
    storedRecords.write(keptRecords);
  }

  return {
    readRecords,
    pushSnapshot(scope, backupCreatedAt) {
      const record = {
        snapshotId: cryptoProvider.createUuid(),
        scope,
        restoredAt: new Date().toISOString(),
        backupCreatedAt,
        dataKeyId: readVaultRow(database)?.dataKeyId ?? null,
      };
      getStoredSnapshot(record).write({
        data: scope === 'vaultOnly' ? null : readBackupData(database),
        vault: scope === 'withoutVault' ? null : readVaultSnapshot(context),
      });
      const records = [record, ...readRecords()];
      replaceRecords(
        records.slice(0, MAX_UNDOABLE_RESTORE_COUNT),
        records.slice(MAX_UNDOABLE_RESTORE_COUNT),
      );
    },
    popSnapshot() {
      const [record, ...earlierRecords] = readRecords();
      const snapshot = record && getStoredSnapshot(record).read();
      if (!snapshot) throw new Error('The restore history has no snapshot');
      replaceRecords(earlierRecords, [record]);
      return snapshot;
    },
    deleteSnapshots: () => replaceRecords([], readRecords()),
  };
}
