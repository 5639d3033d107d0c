import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { SPACING } from '@/constants/theme';

interface GiftIdeaLayoutProps {
  leading: ReactNode;
  trailing?: ReactNode;
  error: string | undefined;
  children: ReactNode;
}

/** Aligns the rows of the gift ideas card. */
export function GiftIdeaLayout({
  leading,
  trailing,
  error,
  children,
}: GiftIdeaLayoutProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        {children}
        {error && <FieldError message={error} />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  content: { flex: 1, paddingHorizontal: SPACING.xs },
});
