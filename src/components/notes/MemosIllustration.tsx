import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/ui/Illustration';
import { useTheme } from '@/providers/ThemeProvider';

export function MemosIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      <G transform="rotate(-7 90 90)" strokeLinecap="round">
        <Rect x={36} y={26} width={104} height={128} rx={18} fill={colors.header} />
        <Path d="M106 26h18v30l-9-7-9 7z" fill={colors.accent} />
        <Path d="M56 58h34" stroke={colors.textOnHeader} strokeWidth={8} />
        <Path
          d="M56 84h62M56 104h50M56 124h28"
          stroke={colors.textSecondaryOnHeaderField}
          strokeWidth={8}
        />
      </G>
      <G transform="rotate(38 138 118)" strokeLinejoin="round">
        <Path
          d="M126 84a8 8 0 0 1 8-8h8a8 8 0 0 1 8 8v56l-12 22-12-22z"
          fill={colors.accent}
          stroke={colors.background}
          strokeWidth={5}
        />
        <Path d="M128.5 92h19M128.5 138h19" stroke={colors.textOnAccent} strokeWidth={3} />
      </G>
    </Illustration>
  );
}
