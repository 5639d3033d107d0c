import { BILLING_PROMPT_TIMEOUT_MS, BILLING_QUERY_TIMEOUT_MS } from '@/constants/upgrade';
import type { Billing, Plan, PurchaseResult } from '@/interfaces/Billing';
import type { PlanId } from '@/schemas/upgrade';
import type { ServiceContext } from '@/services/ServiceContext';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

import { createEntitlementTracker, type EntitlementTracker } from './createEntitlementTracker';

interface RestoreResult {
  status: 'restored' | 'notFound';
}

/**
 * The methods declared here reject when `billing` is null, fails or times out. A purchase or a
 * restore that completes after its timeout still updates the entitlements.
 */
export interface UpgradeService extends Pick<EntitlementTracker, 'store' | 'checkEntitlements'> {
  /** Keeps the order of `planIds`. Also rejects when the app store sells none of them. */
  loadPlans: (planIds: readonly PlanId[]) => Promise<Plan[]>;
  purchasePlan: (planId: PlanId) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<RestoreResult>;
}

export function createUpgradeService(context: ServiceContext): UpgradeService {
  const { store, checkEntitlements, setEntitlements } = createEntitlementTracker(context);

  function getBilling(): Billing {
    if (!context.billing) throw new Error('adapters.billing is null');
    return context.billing;
  }

  async function loadPlans(planIds: readonly PlanId[]): Promise<Plan[]> {
    const storePlans = await getBilling().getPlans();
    const plans = planIds.flatMap((planId) => storePlans.find(({ id }) => id === planId) ?? []);
    if (plans.length === 0) throw new Error(`getPlans returned none of ${planIds.join(', ')}`);
    return plans;
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    const result = await getBilling().purchase(planId);
    if (result.status === 'purchased') setEntitlements([...store.getState().entitlements, planId]);
    return result;
  }

  async function restorePurchases(): Promise<RestoreResult> {
    const planIds = await getBilling().restore();
    setEntitlements(planIds);
    return { status: planIds.length > 0 ? 'restored' : 'notFound' };
  }

  return {
    store,
    checkEntitlements,
    loadPlans: (planIds) => rejectAfterTimeout(loadPlans(planIds), BILLING_QUERY_TIMEOUT_MS),
    purchasePlan: (planId) => rejectAfterTimeout(purchasePlan(planId), BILLING_PROMPT_TIMEOUT_MS),
    restorePurchases: () => rejectAfterTimeout(restorePurchases(), BILLING_PROMPT_TIMEOUT_MS),
  };
}
