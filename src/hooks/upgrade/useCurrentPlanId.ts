import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { PlanId } from '@/schemas/upgrade';

/** Returns the active plan of the highest rank, or null for a user who has not upgraded. */
export function useCurrentPlanId(): PlanId | null {
  return useStoreState(useServices().upgrade.store, (state) => state.entitlements[0] ?? null);
}
