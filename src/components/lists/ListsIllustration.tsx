import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/ui/Illustration';
import { useTheme } from '@/providers/ThemeProvider';

export function ListsIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      <G transform="rotate(-7 90 90)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={40} y={24} width={104} height={130} rx={18} fill={colors.header} />
        <Circle cx={65} cy={58} r={10} fill={colors.accent} />
        <Path d="m60.5 58 3.5 3.5 6-7" stroke={colors.textOnAccent} strokeWidth={2.5} />
        <Path d="M86 58h38" stroke={colors.textOnHeader} strokeWidth={8} />
        <Circle cx={65} cy={90} r={9} stroke={colors.border} strokeWidth={2.5} />
        <Circle cx={65} cy={122} r={9} stroke={colors.border} strokeWidth={2.5} />
        <Path d="M86 90h30M86 122h22" stroke={colors.textSecondaryOnHeaderField} strokeWidth={8} />
      </G>
      <Circle
        cx={148}
        cy={134}
        r={22}
        fill={colors.accent}
        stroke={colors.background}
        strokeWidth={5}
      />
      <Path
        d="M148 124v20M138 134h20"
        stroke={colors.textOnAccent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Illustration>
  );
}
