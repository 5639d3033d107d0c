import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

interface AmountLayoutProps {
  amount: ReactNode;
  children: ReactNode;
}

/** Shows `amount` beside `children`, or below them when it needs more than half of the width. */
export function AmountLayout({ amount, children }: AmountLayoutProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.description}>{children}</View>
      {amount}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  description: { flexGrow: 1, flexBasis: '50%' },
});
