import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import type { WidgetHost } from '@/interfaces/WidgetHost';
import { createWidgetElements } from '@/widgets/createWidgetElements';
import { createWidgetInstance } from '@/widgets/createWidgetInstance';

export const widgetHost: WidgetHost = {
  getInstances: async (widgetName) => (await getWidgetInfo(widgetName)).map(createWidgetInstance),
  // requestWidgetUpdate resolves before it draws, so a headless task could end too early with it.
  drawWidget: (widgetName, snapshot) =>
    requestWidgetUpdateById({
      widgetName,
      widgetId: Number(snapshot.id),
      renderWidget: () => createWidgetElements(snapshot),
    }),
};
