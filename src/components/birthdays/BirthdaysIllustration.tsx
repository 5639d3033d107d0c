import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/ui/Illustration';
import { useTheme } from '@/providers/ThemeProvider';

const CANDLE_X_COORDINATES = [68, 90, 112];

/** A cake under a sun and a moon, for the two calendars. */
export function BirthdaysIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      {CANDLE_X_COORDINATES.map((x) => (
        <G key={x}>
          <Rect x={x - 3.5} y={58} width={7} height={28} rx={3.5} fill={colors.text} />
          <Path d={`M${x} 35c4 5 6 8 6 12a6 6 0 0 1-12 0c0-4 2-7 6-12z`} fill={colors.accent} />
        </G>
      ))}
      <Rect x={40} y={80} width={100} height={56} rx={14} fill={colors.header} />
      <Path
        d="M40 94a14 14 0 0 1 14-14h72a14 14 0 0 1 14 14v2a10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0z"
        fill={colors.accent}
      />
      <G strokeLinecap="round" strokeWidth={5}>
        <Path d="M60 120h.1M80 120h.1M100 120h.1M120 120h.1" stroke={colors.textOnHeader} />
        <Path d="M38 143h104" stroke={colors.text} />
      </G>
      <Circle cx={26} cy={44} r={11} fill={colors.warningOnHeader} />
      <Path d="M153 24a15 15 0 1 0 16 19 12.5 12.5 0 0 1-16-19z" fill={colors.infoText} />
    </Illustration>
  );
}
