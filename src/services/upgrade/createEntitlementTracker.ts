import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { BILLING_QUERY_TIMEOUT_MS, PLAN_IDS } from '@/constants/upgrade';
import { createDeviceValue } from '@/database/createDeviceValue';
import { entitlementsSchema, type PlanId } from '@/schemas/upgrade';
import type { ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

interface EntitlementState {
  /** The last known active plans, highest rank first. Any of them removes the ads. */
  entitlements: PlanId[];
  /** The outcome of the latest check. Null until the first check after start-up ends. */
  checkStatus: 'success' | 'failed' | null;
}

export interface EntitlementTracker {
  store: ReadableStore<EntitlementState>;
  /** Asks the app store for the active plans. A failure keeps the last known ones. Never rejects. */
  checkEntitlements: () => Promise<void>;
  /** Records plans that the app store confirmed, and discards the result of a check in progress. */
  setEntitlements: (planIds: PlanId[]) => void;
}

/** Checks the entitlements on creation and on resume. */
export function createEntitlementTracker({
  database,
  billing,
  appLifecycle,
}: ServiceContext): EntitlementTracker {
  const cache = createDeviceValue(database, 'entitlements', entitlementsSchema);
  const readCache = (): PlanId[] => cache.read() ?? [];
  const store = createStore<EntitlementState>(() => ({
    entitlements: readCache(),
    checkStatus: billing ? null : 'success',
  }));
  // Closing Android's payment sheet resumes the app, so a check can start before a purchase ends
  // and answer after it. A check applies its result only while its revision is the latest.
  let latestRevision = 0;

  function setEntitlements(planIds: PlanId[]): void {
    latestRevision += 1;
    const entitlements = PLAN_IDS.filter((planId) => planIds.includes(planId));
    store.setState({ entitlements, checkStatus: 'success' });
    try {
      if (!shallow(entitlements, readCache())) cache.write(entitlements);
    } catch {
      // The app store holds the purchase, so a full disk must not fail it. The next check retries.
    }
  }

  async function checkEntitlements(): Promise<void> {
    if (!billing) return;
    latestRevision += 1;
    const revision = latestRevision;
    try {
      const planIds = await rejectAfterTimeout(billing.getEntitlements(), BILLING_QUERY_TIMEOUT_MS);
      if (revision === latestRevision) setEntitlements(planIds);
    } catch {
      if (revision === latestRevision) store.setState({ checkStatus: 'failed' });
    }
  }

  appLifecycle.subscribe('resume', checkEntitlements);
  void checkEntitlements();

  return { store, checkEntitlements, setEntitlements };
}
