import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/components/ui/showToast';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

/** Offers a retry after a failed entitlement check. Renders nothing otherwise. */
export function EntitlementCheckBanner(): ReactNode {
  const { upgrade } = useServices();
  const checkStatus = useStoreState(upgrade.store, (state) => state.checkStatus);
  const { isRunning, runTask } = useExclusiveTask();
  if (checkStatus !== 'failed') return null;

  async function retryCheck(): Promise<void> {
    await upgrade.checkEntitlements();
    if (upgrade.store.getState().checkStatus !== 'failed') return;
    showToast({ outcome: 'error', message: 'Still no answer. Check your connection.' });
  }

  return (
    <Banner
      icon="cloud-offline"
      message="Couldn’t check your purchases with the store, so nothing has changed."
      action={{
        label: isRunning ? 'Checking…' : 'Check again',
        onPress: () => runTask(retryCheck),
      }}
    />
  );
}
