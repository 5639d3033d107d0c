import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import type { ServicesLoader } from '@/services/createServicesLoader';

import { handleWidgetTask } from './handleWidgetTask';
import { WidgetConfigurationRoot } from './WidgetConfigurationRoot';

/** Call synchronously from the entry file: Android starts a task as soon as the bundle has run. */
export function registerWidgets(loadServices: ServicesLoader): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(loadServices, task));
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <WidgetConfigurationRoot
      loadServices={loadServices}
      widgetId={String(widgetInfo.widgetId)}
      onFinish={setResult}
    />
  ));
}
