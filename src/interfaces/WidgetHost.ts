import type { Preferences } from '@/schemas/settings';

import type { WidgetContent } from './WidgetContent';

/** The provider class names that app.config.ts declares. Renaming one removes users' widgets. */
export type WidgetName = 'ChecklistWidget' | 'BirthdaysWidget';

export interface WidgetMetrics {
  widthDp: number;
  heightDp: number;
  fontScale: number;
}

/** One widget on the home screen. */
export interface WidgetInstance {
  id: string;
  metrics: WidgetMetrics;
}

/** Everything that determines a widget's image and tap targets. */
export interface WidgetSnapshot extends WidgetInstance {
  appearance: Preferences['appearance'];
  content: WidgetContent;
}

export interface WidgetHost {
  /** Resolves to an empty array on iOS. */
  getInstances: (widgetName: WidgetName) => Promise<WidgetInstance[]>;
  /** Also resolves when the widget has been removed or the native draw fails. */
  drawWidget: (widgetName: WidgetName, snapshot: WidgetSnapshot) => Promise<void>;
}
