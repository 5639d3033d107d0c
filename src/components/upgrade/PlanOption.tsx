import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { PLAN_LABELS } from '@/constants/upgrade';
import type { Plan } from '@/interfaces/Billing';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, isDisabled, onPress }: PlanOptionProps): ReactNode {
  const styles = useStyles();
  const { name, terms } = PLAN_LABELS[plan.id];
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${plan.formattedPrice}, ${terms}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <CheckCircle isChecked={isSelected} />
      <View style={styles.content}>
        <View>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {terms}
          </AppText>
        </View>
        <AppText variant="title">{plan.formattedPrice}</AppText>
      </View>
    </Touchable>
  );
}

export function PlanOptionSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.option}>
      <View style={[styles.placeholder, styles.circlePlaceholder]} />
      <View style={styles.content}>
        <View style={[styles.placeholder, styles.namePlaceholder]} />
        <View style={[styles.placeholder, styles.pricePlaceholder]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 74,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  selectedOption: { borderColor: colors.accent },
  // A long price, or a large font size, wraps the price below the name.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  placeholder: { borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  circlePlaceholder: { width: 26, height: 26 },
  namePlaceholder: { width: 110, height: 16 },
  pricePlaceholder: { width: 64, height: 22 },
}));
