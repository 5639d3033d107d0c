import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { PLAN_LABELS } from '@/constants/upgrade';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { PlanId } from '@/schemas/upgrade';

import { EntitlementCheckBanner } from './EntitlementCheckBanner';
import { PurchaseView } from './PurchaseView';
import { UpgradeLayout } from './UpgradeLayout';

const SUBSCRIBER_OFFER: PlanId[] = ['lifetime'];

interface CurrentPlanViewProps {
  planId: PlanId;
}

export function CurrentPlanView({ planId }: CurrentPlanViewProps): ReactNode {
  const navigation = useNavigation();
  const { upgrade, adapters } = useServices();
  const hasOtherPlan = useStoreState(upgrade.store, (state) => state.entitlements.length > 1);
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const isSubscription = planId !== 'lifetime';
  const { name, terms } = PLAN_LABELS[planId];

  if (isOfferOpen) {
    return (
      <PurchaseView
        headline={{ prefix: 'Switch to ', highlight: 'Lifetime' }}
        message="Pay once, then cancel your subscription in your app store. It won’t stop by itself."
        offeredPlanIds={SUBSCRIBER_OFFER}
      />
    );
  }
  return (
    <UpgradeLayout
      headline={{ prefix: 'Thank ', highlight: 'you' }}
      message="The ads are gone, and your purchase supports the app."
      footer={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          {isSubscription && adapters.billing && (
            <Button
              label="Switch to Lifetime"
              variant="link"
              onPress={() => setIsOfferOpen(true)}
            />
          )}
        </>
      }
    >
      <RowGroup>
        <Row
          title={`${name} plan`}
          subtitle={isSubscription ? terms : 'Yours for good'}
          leading={<IconTile icon={isSubscription ? 'repeat' : 'infinite'} shape="circle" />}
          titleBadge={<Badge label="Active" icon="checkmark" />}
        />
        <SettingsRow icon="eye-off" title="No ads" subtitle="Anywhere in Tuckbox" />
        <SettingsRow
          icon="phone-portrait"
          title="On a new phone too"
          subtitle="With the same store account"
        />
      </RowGroup>
      <EntitlementCheckBanner />
      {hasOtherPlan && (
        <Banner message="You also have a subscription you no longer need. If you haven’t yet, cancel it under Subscriptions in your app store." />
      )}
      {isSubscription && (
        <Banner
          tint="grey"
          icon="information-circle"
          message="Change or cancel your plan under Subscriptions in your app store."
        />
      )}
    </UpgradeLayout>
  );
}
