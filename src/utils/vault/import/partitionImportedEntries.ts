import { VAULT_FIELD_LABELS } from '@/constants/vaultFieldLabels';
import type { VaultEntryInput } from '@/schemas/vault';

export interface EntryPartition {
  newEntries: VaultEntryInput[];
  duplicateEntries: VaultEntryInput[];
}

const CONTENT_FIELD_NAMES = ['type', ...Object.keys(VAULT_FIELD_LABELS)];

function getContentKey(entry: VaultEntryInput): string {
  return JSON.stringify(entry, CONTENT_FIELD_NAMES);
}

/** An entry is a duplicate only when every field is equal, so omitting it loses nothing. */
export function partitionImportedEntries(
  importedEntries: VaultEntryInput[],
  existingEntries: VaultEntryInput[],
): EntryPartition {
  const knownKeys = new Set(existingEntries.map(getContentKey));
  const partition: EntryPartition = { newEntries: [], duplicateEntries: [] };
  for (const entry of importedEntries) {
    const key = getContentKey(entry);
    if (knownKeys.has(key)) partition.duplicateEntries.push(entry);
    else partition.newEntries.push(entry);
    knownKeys.add(key);
  }
  return partition;
}
