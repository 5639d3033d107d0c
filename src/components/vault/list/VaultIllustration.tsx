import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/ui/Illustration';
import { useTheme } from '@/providers/ThemeProvider';

/** A safe with a card in front of it. */
export function VaultIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      <G transform="rotate(-7 90 90)" fill="none" strokeLinecap="round">
        <Path d="M54 140v8M120 140v8" stroke={colors.header} strokeWidth={12} />
        <Rect x={31} y={30} width={112} height={112} rx={20} fill={colors.header} />
        <Rect
          x={42}
          y={41}
          width={90}
          height={90}
          rx={12}
          stroke={colors.headerTrack}
          strokeWidth={3}
        />
        <Path d="M42 60v12M42 100v12" stroke={colors.textOnHeader} strokeWidth={6} />
        <Circle cx={88} cy={86} r={22} stroke={colors.accent} strokeWidth={6} />
        <Path d="m67 65 42 42m0-42-42 42" stroke={colors.accent} strokeWidth={6} />
        <Circle cx={88} cy={86} r={8} fill={colors.textOnHeader} />
      </G>
      <G transform="rotate(9 140 134)" strokeLinecap="round">
        <Rect
          x={107}
          y={111}
          width={66}
          height={46}
          rx={11}
          fill={colors.accent}
          stroke={colors.background}
          strokeWidth={5}
        />
        <Path d="M119 126h12M119 142h8m7 0h8m7 0h12" stroke={colors.textOnAccent} strokeWidth={4} />
      </G>
    </Illustration>
  );
}
