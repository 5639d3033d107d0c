import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, FONT_FAMILIES, FONT_SIZES } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

type TextVariant = keyof typeof FONT_SIZES;
type FontName = keyof typeof FONT_FAMILIES;

// Large variants scale less than body text, as they do in the system's own type ramps.
const VARIANTS: Record<TextVariant, { font: FontName; lineHeight: number; maxScale: number }> = {
  display: { font: 'semibold', lineHeight: 40, maxScale: 1.3 },
  title: { font: 'semibold', lineHeight: 28, maxScale: 1.6 },
  rowTitle: { font: 'semibold', lineHeight: 22, maxScale: 2 },
  body: { font: 'regular', lineHeight: 22, maxScale: 2 },
  caption: { font: 'regular', lineHeight: 18, maxScale: 2 },
  small: { font: 'medium', lineHeight: 16, maxScale: 2 },
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  font?: FontName;
  color?: ColorName;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  font = VARIANTS[variant].font,
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      // React Native maps aria-live on a View, but not on a Text.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[font],
          fontSize: FONT_SIZES[variant],
          lineHeight: VARIANTS[variant].lineHeight,
          textAlign: align,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
