import { useMemo } from 'react';

import { useCurrentDate } from '@/hooks/useCurrentDate';
import type { VaultEntry } from '@/schemas/vault';
import { checkVaultHealth, type VaultHealth } from '@/utils/vault/checkVaultHealth';

export function useVaultHealth(entries: VaultEntry[]): VaultHealth {
  const currentDate = useCurrentDate();
  return useMemo(() => checkVaultHealth(entries, currentDate), [entries, currentDate]);
}
