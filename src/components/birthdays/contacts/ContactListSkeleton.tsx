import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

const NAME_WIDTHS = ['55%', '40%', '65%', '45%', '60%'] as const;

export function ContactListSkeleton(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-busy aria-live="polite" style={styles.content}>
      <SectionTitle
        title="Looking for birthdays…"
        trailing={<ActivityIndicator aria-label="Loading" color={colors.accentText} />}
      />
      <RowGroup>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[styles.shape, { width }]} />
              <View style={[styles.shape, styles.date]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.md, padding: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: 62,
    paddingHorizontal: SPACING.lg,
  },
  lines: { flex: 1, gap: SPACING.sm },
  shape: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  avatar: { width: 44, height: 44 },
  date: { width: '28%' },
}));
