import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, Plan, PurchaseResult } from '@/interfaces/Billing';
import type { PlanId } from '@/schemas/upgrade';

interface FakeBillingState {
  /** Applies to every method. With `timeout` a call never settles. */
  response: 'succeed' | 'fail' | 'timeout';
  purchaseStatus: PurchaseResult['status'];
  plans: Plan[];
  /** The active plans of the store account. Removing one simulates a refund or an expiry. */
  entitlements: PlanId[];
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
}

export function createFakeBilling(): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({
    response: 'succeed',
    purchaseStatus: 'purchased',
    // App stores return products in no particular order.
    plans: [
      { id: 'monthly', formattedPrice: '$0.99' },
      { id: 'lifetime', formattedPrice: '$14.99' },
      { id: 'yearly', formattedPrice: '$5.99' },
    ],
    entitlements: [],
  }));

  async function requestState(): Promise<FakeBillingState> {
    const state = store.getState();
    if (state.response === 'fail') throw new Error('Billing request failed: response is "fail"');
    if (state.response === 'timeout') return new Promise(() => undefined);
    return state;
  }

  async function getEntitlements(): Promise<PlanId[]> {
    return (await requestState()).entitlements;
  }

  return {
    store,
    getEntitlements,
    restore: getEntitlements,
    getPlans: async () => (await requestState()).plans,
    async purchase(planId) {
      const { entitlements, purchaseStatus: status } = await requestState();
      if (entitlements.includes(planId)) throw new Error(`planId "${planId}" is already owned`);
      if (status === 'purchased') store.setState({ entitlements: [...entitlements, planId] });
      return { status };
    },
  };
}
