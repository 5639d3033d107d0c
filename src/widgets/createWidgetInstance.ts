import { PixelRatio } from 'react-native';
import type { WidgetInfo } from 'react-native-android-widget';

import type { WidgetInstance } from '@/interfaces/WidgetHost';

export type NativeWidgetInfo = Omit<WidgetInfo, 'screenInfo'>;

export function createWidgetInstance({
  widgetId,
  width,
  height,
}: NativeWidgetInfo): WidgetInstance {
  return {
    id: String(widgetId),
    metrics: { widthDp: width, heightDp: height, fontScale: PixelRatio.getFontScale() },
  };
}
