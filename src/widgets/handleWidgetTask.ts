import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import type { ServicesLoader } from '@/services/createServicesLoader';

import { CHECK_ITEM_ACTION } from './clickActions';
import { createWidgetElements } from './createWidgetElements';
import { createWidgetInstance, type NativeWidgetInfo } from './createWidgetInstance';

export interface WidgetTask extends Omit<WidgetTaskHandlerProps, 'widgetInfo'> {
  widgetInfo: NativeWidgetInfo;
}

/**
 * Runs with or without the app's UI. Android can end the process once the promise resolves.
 * It never rejects: React Native does not report a rejected task as finished.
 */
export async function handleWidgetTask(
  loadServices: ServicesLoader,
  { widgetInfo, widgetAction, clickAction, clickActionData, renderWidget }: WidgetTask,
): Promise<void> {
  const instance = createWidgetInstance(widgetInfo);
  const services = await loadServices().catch(() => null);
  if (!services) {
    renderWidget(
      createWidgetElements({
        ...instance,
        appearance: 'system',
        content: { type: 'startupFailed' },
      }),
    );
    return;
  }

  const { reminders, widgets } = services;
  if (widgetAction === 'WIDGET_DELETED') widgets.deleteSelection(instance.id);
  if (clickAction === CHECK_ITEM_ACTION) {
    widgets.checkItem(instance.id, String(clickActionData?.itemId));
  }
  await widgets.redrawWidget(widgetInfo.widgetName, instance.id);
  await reminders.syncNotifications();
}
