import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { usePlanSelection } from '@/hooks/upgrade/usePlanSelection';
import { type PurchaseNotice, usePurchaseFlow } from '@/hooks/upgrade/usePurchaseFlow';
import type { Plan } from '@/interfaces/Billing';
import type { PlanId } from '@/schemas/upgrade';

import { PlanSelector } from './PlanSelector';
import { type UpgradeHeading, UpgradeLayout } from './UpgradeLayout';

const NOTICE_BANNERS: Record<PurchaseNotice, ComponentProps<typeof Banner>> = {
  purchaseFailed: {
    tint: 'red',
    icon: 'alert-circle',
    message:
      'The store didn’t confirm the purchase. Try again, or use Restore purchases if you were charged.',
  },
  purchasePending: {
    icon: 'time',
    message: 'Your payment is waiting for approval. Your plan starts once the store confirms it.',
  },
  restoreFailed: {
    tint: 'red',
    icon: 'alert-circle',
    message: 'Couldn’t restore your purchases. Check your connection, then try again.',
  },
  nothingToRestore: {
    tint: 'grey',
    icon: 'information-circle',
    message: 'No purchases found. Check that you’re signed in to the store account you paid with.',
  },
};

interface PurchaseViewProps extends UpgradeHeading {
  offeredPlanIds: readonly PlanId[];
}

export function PurchaseView({ offeredPlanIds, ...heading }: PurchaseViewProps): ReactNode {
  const selection = usePlanSelection(offeredPlanIds);
  const { status, selectedPlan, reloadPlans } = selection;
  const isSubscription = selectedPlan && selectedPlan.id !== 'lifetime';
  const { isPurchasing, isRestoring, notice, purchasePlan, restorePurchases } = usePurchaseFlow({
    onRestored: () => showToast({ message: 'Purchase restored' }),
  });
  return (
    <UpgradeLayout
      {...heading}
      notice={notice ? <Banner {...NOTICE_BANNERS[notice]} /> : isSubscription && <RenewalTerms />}
      footer={
        <>
          {status === 'failed' && <Button label="Retry" icon="refresh" onPress={reloadPlans} />}
          {selectedPlan && (
            <Button
              label={isPurchasing ? 'Waiting for the store…' : getPurchaseLabel(selectedPlan)}
              isBusy={isPurchasing}
              isDisabled={isRestoring}
              onPress={() => purchasePlan(selectedPlan.id)}
            />
          )}
          <Button
            label="Restore purchases"
            variant="link"
            isBusy={isRestoring}
            isDisabled={isPurchasing}
            onPress={restorePurchases}
          />
        </>
      }
    >
      <PlanSelector selection={selection} isLocked={isPurchasing} />
    </UpgradeLayout>
  );
}

function RenewalTerms(): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      Renews until you cancel it in your app store.
    </AppText>
  );
}

function getPurchaseLabel({ id, formattedPrice }: Plan): string {
  if (id === 'lifetime') return `Buy for ${formattedPrice}`;
  return `Subscribe for ${formattedPrice} a ${id === 'yearly' ? 'year' : 'month'}`;
}
