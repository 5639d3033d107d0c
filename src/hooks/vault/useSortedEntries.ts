import { useMemo } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { VaultEntry } from '@/schemas/vault';
import { sortVaultEntries } from '@/utils/vault/sortVaultEntries';

export function useSortedEntries(): VaultEntry[] {
  const entries = useStoreState(useServices().vault.store, (state) => state.entries);
  return useMemo(() => sortVaultEntries(entries), [entries]);
}
