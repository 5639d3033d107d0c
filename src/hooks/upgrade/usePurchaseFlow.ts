import { useState } from 'react';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/providers/ServicesContext';
import type { PlanId } from '@/schemas/upgrade';

export type PurchaseNotice =
  'purchaseFailed' | 'purchasePending' | 'restoreFailed' | 'nothingToRestore';

interface PurchaseFlowOptions {
  onRestored: () => void;
}

interface PurchaseFlow {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Describes the latest attempt. Null after a success or a cancellation. */
  notice: PurchaseNotice | null;
  purchasePlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function usePurchaseFlow({ onRestored }: PurchaseFlowOptions): PurchaseFlow {
  const { upgrade, adapters } = useServices();
  const purchaseTask = useExclusiveTask();
  const restoreTask = useExclusiveTask();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function purchasePlan(planId: PlanId): Promise<void> {
    setNotice(null);
    try {
      const { status } = await upgrade.purchasePlan(planId);
      if (status === 'purchased') adapters.haptics.playNotification('success');
      if (status === 'pending') setNotice('purchasePending');
    } catch {
      setNotice('purchaseFailed');
    }
  }

  async function restorePurchases(): Promise<void> {
    setNotice(null);
    try {
      const { status } = await upgrade.restorePurchases();
      if (status === 'restored') onRestored();
      else setNotice('nothingToRestore');
    } catch {
      setNotice('restoreFailed');
    }
  }

  return {
    isPurchasing: purchaseTask.isRunning,
    isRestoring: restoreTask.isRunning,
    notice,
    purchasePlan: (planId) => purchaseTask.runTask(() => purchasePlan(planId)),
    restorePurchases: () => restoreTask.runTask(restorePurchases),
  };
}
