'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { FONT_FAMILIES, FONT_SIZES } from '@/constants/theme';

interface WidgetTextProps {
  text: string;
  color: `#${string}`;
  font?: Exclude<keyof typeof FONT_FAMILIES, 'monospace'>;
  size?: keyof typeof FONT_SIZES;
  style?: TextWidgetStyle;
}

export function WidgetText({
  text,
  color,
  font = 'regular',
  size = 'body',
  style,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ color, fontFamily: FONT_FAMILIES[font], fontSize: FONT_SIZES[size], ...style }}
    />
  );
}
