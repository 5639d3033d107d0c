import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface ScannerFooterProps {
  children: ReactNode;
}

export function ScannerFooter({ children }: ScannerFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.xl }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
}));
