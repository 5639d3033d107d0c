import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { ListItem } from '@/schemas/lists';
import { calculateTotals } from '@/utils/lists/calculateTotals';

interface TotalsFooterProps {
  items: ListItem[];
}

export function TotalsFooter({ items }: TotalsFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatCents } = useFormatters();
  const { checkedTotalCents, listTotalCents } = calculateTotals(items);
  const checkedCount = items.filter((item) => item.checked).length;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.xl }]}>
      <View style={styles.totals}>
        <View accessible aria-label={`Checked total ${formatCents(checkedTotalCents)}`}>
          <AppText variant="caption" color="textSecondaryOnHeader">
            Checked total
          </AppText>
          <AppText variant="display" color="accent" isTabular>
            {formatCents(checkedTotalCents)}
          </AppText>
        </View>
        <View accessible aria-label={`List total ${formatCents(listTotalCents)}`}>
          <AppText variant="caption" color="textSecondaryOnHeader" align="right">
            List total
          </AppText>
          <AppText variant="title" color="textOnHeader" align="right" isTabular>
            {formatCents(listTotalCents)}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label="Checked items"
        progress={checkedCount / Math.max(items.length, 1)}
        trackColor="headerTrack"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
