import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';

interface FieldWarningProps {
  message: string;
}

export function FieldWarning({ message }: FieldWarningProps): ReactNode {
  return (
    <View style={styles.warning}>
      <Icon name="alert-circle" size={18} color="warningText" />
      <AppText aria-live="polite" variant="caption" color="warningText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: SPACING.xs, paddingTop: SPACING.xs },
  message: { flex: 1 },
});
