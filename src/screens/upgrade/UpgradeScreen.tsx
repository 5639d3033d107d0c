import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { CurrentPlanView } from '@/components/upgrade/CurrentPlanView';
import { PurchaseForm } from '@/components/upgrade/PurchaseForm';
import { UpgradeLayout } from '@/components/upgrade/UpgradeLayout';
import { PLAN_IDS } from '@/constants/upgrade';
import { useCurrentPlanId } from '@/hooks/upgrade/useCurrentPlanId';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactNode {
  const { adSlot, billing } = useServices().adapters;
  const planId = useCurrentPlanId();
  // The key closes a subscriber's Lifetime offer when that purchase changes the plan.
  if (planId) return <CurrentPlanView key={planId} planId={planId} />;
  return (
    <UpgradeLayout
      headline={{ prefix: 'Tuckbox, ', highlight: 'without\u00A0ads' }}
      message={
        adSlot
          ? 'Every feature is free. Upgrading removes the ads and supports the app.'
          : 'Every feature is free, and this version shows no ads.'
      }
    >
      {billing ? (
        <PurchaseForm offeredPlanIds={PLAN_IDS} />
      ) : (
        <EmptyState
          illustration={<IconTile icon="storefront" />}
          title="Purchases aren’t available"
          message="There’s nothing to buy or restore in this version of Tuckbox."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      )}
    </UpgradeLayout>
  );
}
