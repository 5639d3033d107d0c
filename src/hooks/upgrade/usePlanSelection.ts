import { useEffect, useState } from 'react';

import type { Plan } from '@/interfaces/Billing';
import { useServices } from '@/providers/ServicesContext';
import type { PlanId } from '@/schemas/upgrade';

export interface PlanSelection {
  status: 'loading' | 'loaded' | 'failed';
  offeredPlanIds: readonly PlanId[];
  /** Empty unless `status` is `loaded`. */
  plans: Plan[];
  selectedPlan: Plan | undefined;
  selectPlan: (planId: PlanId) => void;
  reloadPlans: () => void;
}

/** Loads the prices on mount and selects the first plan. `offeredPlanIds` must be a constant. */
export function usePlanSelection(offeredPlanIds: readonly PlanId[]): PlanSelection {
  const { upgrade } = useServices();
  const [status, setStatus] = useState<PlanSelection['status']>('loading');
  const [plans, setPlans] = useState<Plan[]>([]);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);

  useEffect(() => {
    if (status !== 'loading') return;
    upgrade.loadPlans(offeredPlanIds).then(
      (loadedPlans) => {
        setPlans(loadedPlans);
        setStatus('loaded');
      },
      () => setStatus('failed'),
    );
  }, [upgrade, offeredPlanIds, status]);

  return {
    status,
    offeredPlanIds,
    plans,
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans[0],
    selectPlan: setSelectedPlanId,
    reloadPlans: () => setStatus('loading'),
  };
}
