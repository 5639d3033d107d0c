import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { CurrentPlanView } from '@/components/upgrade/CurrentPlanView';
import { PurchaseView } from '@/components/upgrade/PurchaseView';
import { UpgradeLayout } from '@/components/upgrade/UpgradeLayout';
import { PLAN_IDS } from '@/constants/upgrade';
import { useCurrentPlanId } from '@/hooks/upgrade/useCurrentPlanId';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';

const HEADLINE = { prefix: 'Tuckbox, ', highlight: 'without\u00A0ads' };

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactNode {
  const { adSlot, billing } = useServices().adapters;
  const planId = useCurrentPlanId();
  const message = adSlot
    ? 'Every feature is free. Upgrading removes the ads and supports the app.'
    : 'Every feature is free, and this version shows no ads.';

  // The key closes a subscriber's Lifetime offer when that purchase changes the plan.
  if (planId) return <CurrentPlanView key={planId} planId={planId} />;
  if (billing) {
    return <PurchaseView headline={HEADLINE} message={message} offeredPlanIds={PLAN_IDS} />;
  }
  return (
    <UpgradeLayout
      headline={HEADLINE}
      message={message}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <EmptyState
        illustration={<IconIllustration icon="storefront" />}
        title="Purchases aren’t available"
        message="There’s nothing to buy or restore in this version of Tuckbox."
      />
    </UpgradeLayout>
  );
}
