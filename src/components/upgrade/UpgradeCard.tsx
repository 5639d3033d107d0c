import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HighlightCard } from '@/components/ui/HighlightCard';
import { PLAN_LABELS } from '@/constants/upgrade';
import { useCurrentPlanId } from '@/hooks/upgrade/useCurrentPlanId';
import type { Adapters } from '@/interfaces/Adapters';
import { useServices } from '@/providers/ServicesContext';
import type { PlanId } from '@/schemas/upgrade';

interface CardText {
  title: string;
  subtitle: string;
}

function getCardText(planId: PlanId | null, { adSlot, billing }: Adapters): CardText {
  if (planId) return { title: 'You’re ad-free', subtitle: `${PLAN_LABELS[planId].name} plan` };
  if (!adSlot) return { title: 'No ads in this version', subtitle: 'Every feature is free' };
  if (!billing) return { title: 'Remove ads', subtitle: 'Not available in this version' };
  return { title: 'Remove ads', subtitle: 'Every feature stays free' };
}

export function UpgradeCard(): ReactNode {
  const navigation = useNavigation();
  const { adapters } = useServices();
  const planId = useCurrentPlanId();
  return (
    <HighlightCard
      icon={planId ? 'heart' : 'sparkles'}
      {...getCardText(planId, adapters)}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
