import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useStoreState } from '@/hooks/useStoreState';
import { useVaultHealth } from '@/hooks/vault/useVaultHealth';
import { useServices } from '@/providers/ServicesContext';
import type { VaultEntry } from '@/schemas/vault';
import { getHealthWarning } from '@/utils/vault/getHealthWarning';

interface EntryHealthBannerProps {
  entry: VaultEntry;
}

export function EntryHealthBanner({ entry }: EntryHealthBannerProps): ReactNode {
  const entries = useStoreState(useServices().vault.store, (state) => state.entries);
  const warning = getHealthWarning(entry, useVaultHealth(entries));
  return warning && <Banner message={warning} />;
}
