import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

interface ScannerHeaderProps {
  title: string;
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onClose: () => void;
}

/** The gradient keeps the title and the status bar readable over a white page. */
export function ScannerHeader({
  title,
  hasTorch,
  isTorchOn,
  onTorchChange,
  onClose,
}: ScannerHeaderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.header, colors.backdrop, colors.transparent]}
      locations={[0, 0.7, 1]}
      style={[styles.header, { paddingTop: Math.max(insets.top + SPACING.sm, SPACING.lg) }]}
    >
      <IconButton icon="close" label="Close scanner" variant="header" onPress={onClose} />
      <AppText
        role="heading"
        variant="title"
        color="textOnHeader"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.torch}>
        {hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
            variant={isTorchOn ? 'accent' : 'header'}
            onPress={() => onTorchChange(!isTorchOn)}
          />
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl,
  },
  title: { flex: 1 },
  torch: { width: MIN_TOUCH_SIZE },
});
