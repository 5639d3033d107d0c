import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ListItem } from '@/schemas/lists';
import { formatCount } from '@/utils/formatCount';
import { calculateProgress } from '@/utils/lists/calculateProgress';
import { calculateTotals } from '@/utils/lists/calculateTotals';
import { getBudgetStatus } from '@/utils/lists/getBudgetStatus';
import { formatProgress } from '@/utils/lists/summarizeList';

interface ShoppingTotalsProps {
  items: ListItem[];
  budgetCents: number | null;
  isCompact: boolean;
}

export function ShoppingTotals({ items, budgetCents, isCompact }: ShoppingTotalsProps): ReactNode {
  const formatters = useFormatters();
  const totals = calculateTotals(items);
  const totalsRow = (
    <View style={styles.totals}>
      <Total
        label="Checked total"
        cents={totals.checkedTotalCents}
        isPrimary
        isCompact={isCompact}
      />
      <Total label="List total" cents={totals.listTotalCents} isCompact={isCompact} />
    </View>
  );
  if (isCompact) return totalsRow;

  const budget = budgetCents === null ? null : getBudgetStatus(budgetCents, totals, formatters);
  const unpricedCount = items.filter((item) => item.unitPrice === null).length;
  return (
    <>
      {totalsRow}
      <ProgressBar
        label={budget ? 'Budget used' : 'Checked items'}
        progress={budget?.usedFraction ?? calculateProgress(items).checkedFraction}
        color={budget?.isExceeded ? 'dangerOnHeader' : 'accent'}
        trackColor="headerTrack"
      />
      <View style={styles.totals}>
        <AppText
          variant="caption"
          color={budget?.isExceeded ? 'dangerOnHeader' : 'textSecondaryOnHeader'}
        >
          {budget?.message ?? formatProgress(items)}
        </AppText>
        {unpricedCount > 0 && (
          <AppText variant="caption" color="textSecondaryOnHeader">
            {formatCount(unpricedCount, 'item has', 'items have')} no price
          </AppText>
        )}
      </View>
    </>
  );
}

interface TotalProps {
  label: string;
  cents: number;
  isPrimary?: boolean;
  isCompact: boolean;
}

function Total({ label, cents, isPrimary = false, isCompact }: TotalProps): ReactNode {
  const amount = useFormatters().formatCents(cents);
  const fullVariant = isPrimary ? 'display' : 'title';
  return (
    <View
      accessible
      aria-label={`${label} ${amount}`}
      style={[styles.total, !isPrimary && styles.secondaryTotal, isCompact && styles.compactTotal]}
    >
      <AppText variant={isCompact ? 'small' : 'caption'} color="textSecondaryOnHeader">
        {label}
      </AppText>
      <AppText
        variant={isCompact ? 'rowTitle' : fullVariant}
        color={isPrimary ? 'accent' : 'textOnHeader'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  total: { maxWidth: '100%' },
  secondaryTotal: { alignItems: 'flex-end', gap: SPACING.xs, marginLeft: 'auto' },
  compactTotal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
