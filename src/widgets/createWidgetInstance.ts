import { PixelRatio } from 'react-native';
import type { WidgetInfo } from 'react-native-android-widget';

import type { WidgetInstance } from '@/interfaces/WidgetHost';

export type WidgetBounds = Pick<WidgetInfo, 'widgetId' | 'width' | 'height'>;

export function createWidgetInstance({ widgetId, width, height }: WidgetBounds): WidgetInstance {
  return {
    id: String(widgetId),
    metrics: { widthDp: width, heightDp: height, fontScale: PixelRatio.getFontScale() },
  };
}
