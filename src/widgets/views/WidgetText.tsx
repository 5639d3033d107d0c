'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { type ColorName, FONT_FAMILIES, FONT_SIZES } from '@/constants/theme';

import type { WidgetTheme } from './WidgetTheme';

interface WidgetTextProps {
  theme: WidgetTheme;
  text: string;
  color?: ColorName;
  font?: 'regular' | 'medium' | 'semibold';
  size?: keyof typeof FONT_SIZES;
  style?: TextWidgetStyle;
}

/** One line of text, scaled by the theme's limited font scale instead of the system's. */
export function WidgetText({
  theme: { colors, metrics },
  text,
  color = 'text',
  font = 'regular',
  size = 'body',
  style,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: colors[color],
        fontFamily: FONT_FAMILIES[font],
        fontSize: FONT_SIZES[size] * metrics.fontScale,
        ...style,
      }}
    />
  );
}
