import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { useToastClearance } from './toastClearance';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Holds a screen's main button below its scrolling body. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
