import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';

interface DetailRowProps {
  label: string;
  actions: ReactNode;
  /** Spans the row's width, below the value and `actions`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A label above a value, with buttons beside them. */
export function DetailRow({ label, actions, footer, children }: DetailRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          {children}
        </View>
        {actions}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, alignSelf: 'center', gap: 2, paddingVertical: 2 },
  footer: { paddingRight: SPACING.md, paddingBottom: SPACING.xs },
});
