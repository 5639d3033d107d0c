import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Logo } from './Logo';

export function Wordmark(): ReactNode {
  return (
    <View style={styles.row}>
      <Logo size={36} />
      <AppText variant="title" color="textOnHeader" allowFontScaling={false} style={styles.name}>
        tuckbox
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { fontSize: 26, lineHeight: 32 },
});
