import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { SPACING } from '@/constants/theme';
import type { PlanSelection } from '@/hooks/upgrade/usePlanSelection';

import { PlanOption, PlanOptionSkeleton } from './PlanOption';

interface PlanSelectorProps {
  selection: PlanSelection;
  /** Disables every plan except the selected one. */
  isLocked: boolean;
}

export function PlanSelector({ selection, isLocked }: PlanSelectorProps): ReactNode {
  if (selection.status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading plans" style={styles.options}>
        {selection.offeredPlanIds.map((planId) => (
          <PlanOptionSkeleton key={planId} />
        ))}
      </View>
    );
  }
  if (selection.status === 'failed') {
    return (
      <EmptyState
        illustration={<IconIllustration icon="cloud-offline" tint="amber" />}
        title="Plans didn’t load"
        message="Check your connection."
      />
    );
  }
  return (
    <View role="radiogroup" style={styles.options}>
      {selection.plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selection.selectedPlan}
          isDisabled={isLocked && plan !== selection.selectedPlan}
          onPress={() => selection.selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.md } });
