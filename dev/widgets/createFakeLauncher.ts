import type { WidgetInstance, WidgetMetrics, WidgetName } from '@/interfaces/WidgetHost';
import type { ServicesLoader } from '@/services/createServicesLoader';
import { handleWidgetTask, type WidgetTask } from '@/widgets/handleWidgetTask';

import type { Fakes } from '@dev/fakes/createFakes';

import type { WidgetNodeProps } from './buildNativeTree';

export interface LauncherWidget {
  name: WidgetName;
  id: string;
}

type WidgetEvent = Omit<WidgetTask, 'widgetInfo' | 'renderWidget'>;

/** Each function resolves when the headless task that it starts has ended. */
export interface FakeLauncher {
  /** Adds `widget`, or resizes it when it is on the home screen already. */
  putWidget: (widget: LauncherWidget, metrics: WidgetMetrics) => Promise<void>;
  removeWidget: (widget: LauncherWidget) => Promise<void>;
  /** Simulates the update that Android sends periodically and after a reboot. */
  sendUpdate: (widget: LauncherWidget) => Promise<void>;
  clickNode: (widget: LauncherWidget, props: WidgetNodeProps) => Promise<void>;
}

/** Sends the events of Android's launcher to the app's real task handler. */
export function createFakeLauncher(
  { linkSource, widgetHost }: Fakes,
  loadServices: ServicesLoader,
): FakeLauncher {
  function replaceInstance({ name, id }: LauncherWidget, replacements: WidgetInstance[]): void {
    const { instancesByName } = widgetHost.store.getState();
    const otherInstances = instancesByName[name].filter((instance) => instance.id !== id);
    widgetHost.store.setState({
      instancesByName: { ...instancesByName, [name]: [...otherInstances, ...replacements] },
    });
  }

  // The handler uses the size and renderWidget only when the services fail to load.
  function runTask({ name, id }: LauncherWidget, event: WidgetEvent): Promise<void> {
    const widgetInfo = { widgetName: name, widgetId: Number(id), width: 0, height: 0 };
    return handleWidgetTask(loadServices, { ...event, widgetInfo, renderWidget: () => undefined });
  }

  return {
    putWidget(widget, metrics) {
      replaceInstance(widget, [{ id: widget.id, metrics }]);
      return runTask(widget, { widgetAction: 'WIDGET_RESIZED' });
    },
    removeWidget(widget) {
      replaceInstance(widget, []);
      return runTask(widget, { widgetAction: 'WIDGET_DELETED' });
    },
    sendUpdate: (widget) => runTask(widget, { widgetAction: 'WIDGET_UPDATE' }),
    async clickNode(widget, { clickAction, clickActionData }) {
      if (clickAction === 'OPEN_URI') linkSource.openUrl(String(clickActionData?.uri));
      else await runTask(widget, { widgetAction: 'WIDGET_CLICK', clickAction, clickActionData });
    },
  };
}
