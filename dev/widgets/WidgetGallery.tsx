import type { WidgetMetrics } from '@/interfaces/WidgetHost';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { PanelProps } from '@dev/panel/PanelProps';
import { SAMPLE_WIDGET_CONTENTS } from '@dev/sampleData/sampleWidgetContents';

import type { WidgetNodeProps } from './buildNativeTree';
import { createFakeLauncher, type LauncherWidget } from './createFakeLauncher';
import { BIRTHDAYS_WIDGET, CHECKLIST_WIDGET } from './launcherWidgets';
import { WidgetView } from './WidgetView';

const LAUNCHER_WIDGETS = [CHECKLIST_WIDGET, BIRTHDAYS_WIDGET];

interface WidgetGalleryProps extends Pick<PanelProps, 'fakes' | 'loadServices'> {
  metrics: WidgetMetrics;
  colorScheme: 'light' | 'dark';
  /** Replaces the two live widgets with one sample of each state. */
  showsSamples: boolean;
  onOpenApp: () => void;
}

export function WidgetGallery({
  fakes,
  loadServices,
  metrics,
  colorScheme,
  showsSamples,
  onOpenApp,
}: WidgetGalleryProps): ReactNode {
  const launcher = useMemo(() => createFakeLauncher(fakes, loadServices), [fakes, loadServices]);
  const { snapshotByWidgetId } = useStore(fakes.widgetHost.store);

  useEffect(() => {
    for (const widget of LAUNCHER_WIDGETS) void launcher.putWidget(widget, metrics);
  }, [launcher, metrics]);

  function clickNode(widget: LauncherWidget, props: WidgetNodeProps): void {
    if (props.clickAction === 'OPEN_URI') onOpenApp();
    void launcher.clickNode(widget, props);
  }

  if (showsSamples) {
    return Object.entries(SAMPLE_WIDGET_CONTENTS).map(([stateName, content]) => (
      <WidgetView
        key={stateName}
        label={stateName}
        snapshot={{ id: stateName, metrics, appearance: 'system', content }}
        colorScheme={colorScheme}
        onClick={() => undefined}
      />
    ));
  }
  return LAUNCHER_WIDGETS.map((widget) => {
    const snapshot = snapshotByWidgetId[widget.id];
    if (!snapshot) return null;
    return (
      <WidgetView
        key={widget.id}
        label={widget.name}
        snapshot={snapshot}
        colorScheme={colorScheme}
        onClick={(props) => clickNode(widget, props)}
      />
    );
  });
}
