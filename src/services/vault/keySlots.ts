import { KEY_BYTE_COUNT } from '@/constants/crypto';
import type { Database } from '@/database/Database';
import { vaultKeySlotsTable } from '@/database/tables/vault';
import type { KeySlotName, KeyStoreFailure } from '@/interfaces/KeyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import { createVaultCipher } from './vaultCipher';

export type KeySlotRow = typeof vaultKeySlotsTable.$inferSelect;
export type DataKeyResult = { status: 'success'; dataKey: Uint8Array } | KeyStoreFailure;

export function readKeySlotRows(database: Database): KeySlotRow[] {
  return database.select().from(vaultKeySlotsTable).all();
}

/** Stores a new wrapping key under a new alias, so no existing keystore entry is overwritten. */
export async function wrapDataKey(
  { cryptoProvider, keyStore }: ServiceContext,
  name: KeySlotName,
  dataKey: Uint8Array,
): Promise<{ status: 'success'; row: KeySlotRow } | KeyStoreFailure> {
  const alias = `tuckbox.vault.${cryptoProvider.createUuid()}`;
  const wrappingKey = cryptoProvider.getRandomBytes(KEY_BYTE_COUNT);
  const wrappedKey = createVaultCipher(cryptoProvider, wrappingKey).encryptBytes(dataKey, alias);
  const base64Key = cryptoProvider.convertBytesToText(wrappingKey, 'base64');
  wrappingKey.fill(0);
  const result = await keyStore.slots[name].writeKey(alias, base64Key);
  return result.status === 'success' ? { ...result, row: { name, alias, ...wrappedKey } } : result;
}

export async function unwrapDataKey(
  { cryptoProvider, keyStore }: ServiceContext,
  row: KeySlotRow,
): Promise<DataKeyResult> {
  const result = await keyStore.slots[row.name].readKey(row.alias);
  if (result.status !== 'success') return result;
  const wrappingKey = cryptoProvider.convertTextToBytes(result.base64Key, 'base64');
  const dataKey = createVaultCipher(cryptoProvider, wrappingKey).decryptBytes(row, row.alias);
  wrappingKey.fill(0);
  return dataKey ? { status: 'success', dataKey } : { status: 'failed' };
}

/** A key that cannot be deleted is harmless, because no row refers to it any more. */
export async function deleteWrappingKeys(
  { keyStore }: ServiceContext,
  rows: KeySlotRow[],
): Promise<void> {
  await Promise.allSettled(rows.map(({ name, alias }) => keyStore.slots[name].deleteKey(alias)));
}
