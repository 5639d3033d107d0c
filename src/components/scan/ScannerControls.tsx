import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

interface ScannerControlsProps {
  isReading: boolean;
  isCameraReady: boolean;
  onTakePhoto: () => void;
  onPickPhoto: () => void;
  /** Shown above the buttons. */
  children: ReactNode;
}

export function ScannerControls({
  isReading,
  isCameraReady,
  onTakePhoto,
  onPickPhoto,
  children,
}: ScannerControlsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.xl }]}>
      <View style={styles.status}>{children}</View>
      <View style={styles.buttons}>
        <IconButton
          icon="images-outline"
          label="Choose a photo"
          variant="header"
          isDisabled={isReading}
          onPress={onPickPhoto}
        />
        <Touchable
          aria-label="Take photo"
          aria-busy={isReading}
          disabled={!isCameraReady}
          onPress={onTakePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isReading && <ActivityIndicator color={colors.textOnAccent} />}
          </View>
        </Touchable>
        <View style={styles.spacer} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  status: { minHeight: 44, justifyContent: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutterRing: {
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.textOnHeader,
  },
  shutter: {
    width: 62,
    height: 62,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  spacer: { width: MIN_TOUCH_SIZE },
}));
