import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { type TintName, TINTS } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/providers/ThemeProvider';

interface IllustrationProps {
  tint?: TintName;
  /** SVG elements in a 180 × 180 coordinate system. */
  children: ReactNode;
}

/** The tinted disc behind each empty-state drawing. */
export function Illustration({ tint = 'green', children }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const size = useIsShortWindow() ? 120 : 180;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 180 180">
        <Circle cx={90} cy={90} r={84} fill={colors[TINTS[tint].background]} />
        {children}
      </Svg>
    </View>
  );
}
