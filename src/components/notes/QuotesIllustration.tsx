import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration } from '@/components/ui/Illustration';
import { useTheme } from '@/providers/ThemeProvider';

import { QUOTATION_MARK_PATH } from './QuotationMark';

export function QuotesIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      <G transform="rotate(-7 90 90)" strokeLinecap="round">
        <Path
          d="M32 50h38q14 0 20 9 6-9 20-9h38q12 0 12 12v66q0 12-12 12h-38q-14 0-20 9-6-9-20-9H32q-12 0-12-12V62q0-12 12-12z"
          fill={colors.header}
        />
        <Path d="M90 68v68" stroke={colors.headerTrack} strokeWidth={3} />
        <Path
          d="M38 74h36M38 116h22M106 95h36M106 116h26"
          stroke={colors.textSecondaryOnHeaderField}
          strokeWidth={8}
        />
        <Path d="M38 95h36" stroke={colors.accent} strokeWidth={8} />
        <Path d="M106 74h22" stroke={colors.textOnHeader} strokeWidth={8} />
      </G>
      <Circle
        cx={146}
        cy={42}
        r={23}
        fill={colors.accent}
        stroke={colors.background}
        strokeWidth={5}
      />
      <Path d={QUOTATION_MARK_PATH} transform="translate(134 33)" fill={colors.textOnAccent} />
    </Illustration>
  );
}
