import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Toggle } from './Toggle';

export function ToggleField(props: ComponentProps<typeof Toggle>): ReactNode {
  return (
    <View style={styles.row}>
      <AppText aria-hidden font="medium" style={styles.label}>
        {props.label}
      </AppText>
      <Toggle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
