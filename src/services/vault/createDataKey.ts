import { KEY_BYTE_COUNT } from '@/constants/crypto';
import { vaultKeySlotsTable, vaultSecretsTable, vaultsTable } from '@/database/tables/vault';
import type { ServiceContext } from '@/services/ServiceContext';

import { type DataKeyResult, deleteWrappingKeys, readKeySlotRows, wrapDataKey } from './keySlots';

interface DataKeyOptions {
  vaultId: string;
  hasBiometrics: boolean;
  isAborted: () => boolean;
  /** Writes the vault's content under the new key, in the transaction that stores the key. */
  writeContent: (dataKey: Uint8Array) => void;
}

/**
 * Creates a data key and replaces the existing one, if any. The old keystore entries are deleted
 * last, so an interruption leaves either the old vault or the new one.
 */
export async function createDataKey(
  context: ServiceContext,
  { vaultId, hasBiometrics, isAborted, writeContent }: DataKeyOptions,
): Promise<DataKeyResult> {
  const { database, cryptoProvider } = context;
  if (isAborted()) return { status: 'cancelled' };
  const dataKey = cryptoProvider.getRandomBytes(KEY_BYTE_COUNT);
  const screenLockResult = await wrapDataKey(context, 'screenLock', dataKey);
  if (screenLockResult.status !== 'success') return screenLockResult;

  const newRows = [screenLockResult.row];
  if (hasBiometrics && !isAborted()) {
    const biometricResult = await wrapDataKey(context, 'biometric', dataKey);
    if (biometricResult.status === 'success') newRows.push(biometricResult.row);
  }
  if (isAborted()) {
    await deleteWrappingKeys(context, newRows);
    return { status: 'cancelled' };
  }

  const replacedRows = readKeySlotRows(database);
  database.transaction(() => {
    database.delete(vaultsTable).run();
    database.delete(vaultKeySlotsTable).run();
    database.delete(vaultSecretsTable).run();
    database
      .insert(vaultsTable)
      .values({ id: vaultId, dataKeyId: cryptoProvider.createUuid() })
      .run();
    database.insert(vaultKeySlotsTable).values(newRows).run();
    writeContent(dataKey);
  });
  await deleteWrappingKeys(context, replacedRows);
  return { status: 'success', dataKey };
}
