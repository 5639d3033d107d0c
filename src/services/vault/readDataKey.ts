import { vaultKeySlotsTable } from '@/database/tables/vault';
import type { KeySlotName } from '@/interfaces/KeyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import {
  type DataKeyResult,
  deleteWrappingKeys,
  readKeySlotRows,
  unwrapDataKey,
  wrapDataKey,
} from './keySlots';

async function repairSlot(
  context: ServiceContext,
  name: KeySlotName,
  dataKey: Uint8Array,
  isAborted: () => boolean,
): Promise<void> {
  const replacedRows = readKeySlotRows(context.database).filter((row) => row.name === name);
  const result = await wrapDataKey(context, name, dataKey);
  if (result.status !== 'success') return;
  // After a lock, a later attempt may have replaced the data key.
  if (isAborted()) return deleteWrappingKeys(context, [result.row]);
  try {
    context.database
      .insert(vaultKeySlotsTable)
      .values(result.row)
      .onConflictDoUpdate({ target: vaultKeySlotsTable.name, set: result.row })
      .run();
  } catch {
    // A full disk must not prevent the unlock. The next unlock repeats the repair.
    return deleteWrappingKeys(context, [result.row]);
  }
  return deleteWrappingKeys(context, replacedRows);
}

/**
 * Reads the data key from the first of `slotNames` that works, then rewrites the slots that did
 * not. It shows no further prompt once `isAborted` returns true.
 */
export async function readDataKey(
  context: ServiceContext,
  slotNames: KeySlotName[],
  isAborted: () => boolean,
): Promise<DataKeyResult> {
  const [slotName, ...fallbackSlotNames] = slotNames;
  if (isAborted()) return { status: 'cancelled' };
  if (!slotName) return { status: 'failed' };

  const row = readKeySlotRows(context.database).find(({ name }) => name === slotName);
  const result = row && (await unwrapDataKey(context, row));
  if (result && result.status !== 'failed') return result;

  const fallbackResult = await readDataKey(context, fallbackSlotNames, isAborted);
  if (fallbackResult.status === 'success' && !isAborted())
    await repairSlot(context, slotName, fallbackResult.dataKey, isAborted);
  return fallbackResult;
}
