import type { VaultEntryInput } from '@/schemas/vault';

export interface EntryPartition {
  newEntries: VaultEntryInput[];
  duplicateEntries: VaultEntryInput[];
}

function getContentFields(entry: VaultEntryInput): string[] {
  switch (entry.type) {
    case 'login':
      return [entry.website, entry.username, entry.password, entry.otpSecret];
    case 'bank':
      return [
        entry.bankName,
        entry.holder,
        entry.accountNumber,
        entry.sortOrRouting,
        entry.iban,
        entry.cardNumber,
        entry.expiry,
        entry.pin,
      ];
    case 'note':
      return [];
  }
}

function getContentKey(entry: VaultEntryInput): string {
  return JSON.stringify([entry.title, entry.notes, ...getContentFields(entry)]);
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
