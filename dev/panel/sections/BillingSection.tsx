import { PLAN_IDS } from '@/constants/upgrade';
import type { PlanId } from '@/schemas/upgrade';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CheckboxControl, Section, SelectControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';

export function BillingSection({ fakes }: PanelProps): ReactNode {
  const { store } = fakes.billing;
  const state = useStore(store);

  function setPlanOwned(planId: PlanId, isOwned: boolean): void {
    const otherPlanIds = state.entitlements.filter((id) => id !== planId);
    store.setState({ entitlements: isOwned ? [...otherPlanIds, planId] : otherPlanIds });
  }

  return (
    <Section title="Billing" statusText={state.entitlements.join(', ')}>
      <SelectControl
        label="Billing calls"
        options={['succeed', 'fail', 'timeout']}
        value={state.response}
        onChange={(response) => store.setState({ response })}
      />
      <SelectControl
        label="Purchase result"
        options={['purchased', 'pending', 'cancelled']}
        value={state.purchaseStatus}
        onChange={(purchaseStatus) => store.setState({ purchaseStatus })}
      />
      {PLAN_IDS.map((planId) => (
        <CheckboxControl
          key={planId}
          label={`Owns ${planId}`}
          isChecked={state.entitlements.includes(planId)}
          onChange={(isOwned) => setPlanOwned(planId, isOwned)}
        />
      ))}
      <p>For a refund or an expiry, clear a plan, then press Resume under System.</p>
    </Section>
  );
}
