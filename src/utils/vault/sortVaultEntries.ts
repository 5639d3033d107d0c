import type { VaultEntry } from '@/schemas/vault';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

const PADDED_NUMBER_LENGTH = 12;

const sortKeyCache = new WeakMap<VaultEntry, string>();

// On Hermes each Intl.Collator comparison is a native call, so plain string keys are compared.
function getSortKey(entry: VaultEntry): string {
  let sortKey = sortKeyCache.get(entry);
  if (sortKey === undefined) {
    const title = normalizeSearchText(entry.title).replace(/\d+/g, (digits) =>
      digits.padStart(PADDED_NUMBER_LENGTH, '0'),
    );
    sortKey = [title, entry.type === 'login' ? entry.username : '', entry.id].join('\0');
    sortKeyCache.set(entry, sortKey);
  }
  return sortKey;
}

/** Orders by title, ignoring case and accents and comparing numbers by value, then by username. */
export function sortVaultEntries(entries: VaultEntry[]): VaultEntry[] {
  return entries
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}
