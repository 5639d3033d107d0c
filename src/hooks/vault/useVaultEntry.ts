import { useMemo } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { VaultEntry } from '@/schemas/vault';

export function useVaultEntry(entryId: string | undefined): VaultEntry | undefined {
  const entries = useStoreState(useServices().vault.store, (state) => state.entries);
  return useMemo(() => entries.find(({ id }) => id === entryId), [entries, entryId]);
}
