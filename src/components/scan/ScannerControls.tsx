import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/providers/ThemeProvider';

interface ScannerControlsProps {
  isReading: boolean;
  isCameraReady: boolean;
  onTakePhoto: () => void;
  onPickPhoto: () => void;
}

export function ScannerControls({
  isReading,
  isCameraReady,
  onTakePhoto,
  onPickPhoto,
}: ScannerControlsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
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
  );
}

const useStyles = createThemedStyles((colors) => ({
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
