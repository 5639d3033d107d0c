import type { VaultEntry } from '@/schemas/vault';
import { createSearchFilter } from '@/utils/createSearchFilter';

function getSearchFields(entry: VaultEntry): string[] {
  switch (entry.type) {
    case 'bank':
      return [entry.title, entry.bankName, entry.notes];
    case 'login':
      return [entry.title, entry.username, entry.website, entry.notes];
    case 'note':
      return [entry.title, entry.notes];
  }
}

export const filterVaultEntries = createSearchFilter(getSearchFields);
