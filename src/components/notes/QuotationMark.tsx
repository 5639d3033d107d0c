import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

/** An opening quotation mark in a 24 × 18 coordinate system. */
export const QUOTATION_MARK_PATH =
  'M6.5 0h4L7.6 8.1a5.2 5.2 0 1 1-6.7 2zM19.5 0h4l-2.9 8.1a5.2 5.2 0 1 1-6.7 2z';

interface QuotationMarkProps {
  color: ColorName;
}

export function QuotationMark({ color }: QuotationMarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={24} height={18} viewBox="0 0 24 18">
        <Path d={QUOTATION_MARK_PATH} fill={colors[color]} />
      </Svg>
    </View>
  );
}
