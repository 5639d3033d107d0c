import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Rect, Svg } from 'react-native-svg';

import { type Colors, DARK_COLORS, LIGHT_COLORS, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { Preferences } from '@/schemas/settings';

const WIDTH = 76;
const HEIGHT = 128;
const CARD_Y_OFFSETS = [36, 62, 88];

interface AppearanceThumbnailProps {
  appearance: Preferences['appearance'];
  isSelected: boolean;
}

/** A miniature of the app. For `system`, its left half is light and its right half dark. */
export function AppearanceThumbnail({
  appearance,
  isSelected,
}: AppearanceThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
      <ThumbnailHalf xOffset={0} colors={appearance === 'dark' ? DARK_COLORS : LIGHT_COLORS} />
      <ThumbnailHalf
        xOffset={WIDTH / 2}
        colors={appearance === 'light' ? LIGHT_COLORS : DARK_COLORS}
      />
    </View>
  );
}

interface ThumbnailHalfProps {
  xOffset: number;
  colors: Colors;
}

function ThumbnailHalf({ xOffset, colors }: ThumbnailHalfProps): ReactNode {
  return (
    <Svg width={WIDTH / 2} height={HEIGHT} viewBox={`${xOffset} 0 ${WIDTH / 2} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
      <Rect y={-8} width={WIDTH} height={38} rx={8} fill={colors.header} />
      <Rect x={8} y={14} width={26} height={6} rx={3} fill={colors.textOnHeader} />
      <Circle cx={63} cy={17} r={5} fill={colors.accent} />
      {CARD_Y_OFFSETS.map((yOffset) => (
        <G key={yOffset} transform={`translate(6 ${yOffset})`}>
          <Rect width={64} height={21} rx={5} fill={colors.surface} />
          <Circle cx={11} cy={10.5} r={4} fill={colors.accent} />
          <Rect x={20} y={8.5} width={36} height={4} rx={2} fill={colors.border} />
        </G>
      ))}
      <Rect y={116} width={WIDTH} height={12} fill={colors.header} />
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: colors.divider,
  },
  selectedFrame: { borderColor: colors.accent },
}));
