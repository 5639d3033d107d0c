import { vaultEntriesTable, vaultRecoveryBlocksTable } from '@/database/tables/vault';
import type { KeySlotName } from '@/interfaces/KeyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import { createDataKey } from './createDataKey';
import type { DataKeyResult } from './keySlots';
import { readDataKey } from './readDataKey';
import { decryptRecoveryBlock, readRecoveryBlockRow, writeRecoveryBlock } from './recoveryBlock';
import { createVaultCipher } from './vaultCipher';
import { readVaultRow, writeEntryRows } from './vaultQueries';

export interface UnlockAttempt {
  hasBiometrics: boolean;
  /** True once the vault was locked after the attempt began. */
  isAborted: () => boolean;
}

export type DataKeySourceResult = DataKeyResult | { status: 'wrongPassphrase' };

/** Only a database without a vault gets a new key: an invalidated keystore looks like an empty one. */
export function getKeyFromKeyStore(
  context: ServiceContext,
  attempt: UnlockAttempt,
  preferredSlot: KeySlotName,
): Promise<DataKeyResult> {
  if (!readVaultRow(context.database)) return createKeyForEmptyVault(context, attempt);
  const otherSlot = preferredSlot === 'biometric' ? 'screenLock' : 'biometric';
  return readDataKey(
    context,
    attempt.hasBiometrics ? [preferredSlot, otherSlot] : ['screenLock'],
    attempt.isAborted,
  );
}

export function createKeyForEmptyVault(
  context: ServiceContext,
  attempt: UnlockAttempt,
): Promise<DataKeyResult> {
  const { database, cryptoProvider } = context;
  return createDataKey(context, {
    ...attempt,
    vaultId: cryptoProvider.createUuid(),
    writeContent() {
      database.delete(vaultEntriesTable).run();
      database.delete(vaultRecoveryBlocksTable).run();
    },
  });
}

export async function createKeyFromRecoveryBlock(
  context: ServiceContext,
  attempt: UnlockAttempt,
  passphrase: string,
): Promise<DataKeySourceResult> {
  const { database, cryptoProvider } = context;
  const vaultRow = readVaultRow(database);
  const block = readRecoveryBlockRow(database);
  if (!vaultRow || !block) return { status: 'failed' };
  const result = await decryptRecoveryBlock(cryptoProvider, block, passphrase);
  if (result.status === 'wrongPassphrase') return result;
  if (result.status === 'invalidContent') return { status: 'failed' };
  return createDataKey(context, {
    ...attempt,
    vaultId: vaultRow.id,
    writeContent(dataKey) {
      const dataCipher = createVaultCipher(cryptoProvider, dataKey);
      writeEntryRows(database, dataCipher, result.entries);
      writeRecoveryBlock(database, dataCipher, result);
    },
  }).finally(() => result.backupKey.backupCipher.key.fill(0));
}
