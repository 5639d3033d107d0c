import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';

interface LogoProps {
  size: number;
}

/** The Tuckbox mark, for a black background. */
export function Logo({ size }: LogoProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none" strokeWidth={4.5}>
      <Path d="M15 18v-5a7 7 0 0 1 7-7h4a7 7 0 0 1 7 7v5" stroke={colors.textOnHeader} />
      <Rect x={3} y={16} width={42} height={29} rx={9} fill={colors.accent} />
      <Path
        d="m16.5 30.5 5.5 5.5 10-11"
        stroke={colors.textOnAccent}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
