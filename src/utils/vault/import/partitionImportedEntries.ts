import { VAULT_FIELD_LABELS } from '@/constants/vaultFieldLabels';
import type { VaultEntryInput } from '@/schemas/vault';

export interface EntryPartition {
  newEntries: VaultEntryInput[];
  /** Equal to an entry in the vault. */
  duplicateEntries: VaultEntryInput[];
  /** Equal to one of `newEntries`. */
  repeatedEntries: VaultEntryInput[];
}

const CONTENT_FIELD_NAMES = ['type', ...Object.keys(VAULT_FIELD_LABELS)];

function getContentKey(entry: VaultEntryInput): string {
  return JSON.stringify(entry, CONTENT_FIELD_NAMES);
}

/** Two entries are equal only when every field is, so omitting one loses nothing. */
export function partitionImportedEntries(
  importedEntries: VaultEntryInput[],
  existingEntries: VaultEntryInput[],
): EntryPartition {
  const existingKeys = new Set(existingEntries.map(getContentKey));
  const importedKeys = new Set<string>();
  const partition: EntryPartition = { newEntries: [], duplicateEntries: [], repeatedEntries: [] };
  for (const entry of importedEntries) {
    const key = getContentKey(entry);
    if (existingKeys.has(key)) partition.duplicateEntries.push(entry);
    else if (importedKeys.has(key)) partition.repeatedEntries.push(entry);
    else partition.newEntries.push(entry);
    importedKeys.add(key);
  }
  return partition;
}
