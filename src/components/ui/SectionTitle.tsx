import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  variant?: 'title' | 'rowTitle';
  trailing?: ReactNode;
}

export function SectionTitle({ title, variant = 'title', trailing }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
