import type { WidgetContent } from '@/interfaces/WidgetContent';
import type { WidgetInstance, WidgetName } from '@/interfaces/WidgetHost';
import { createCoalescedTask } from '@/services/createCoalescedTask';
import type { ServiceContext } from '@/services/ServiceContext';
import { readPreferences } from '@/services/settings/preferenceQueries';
import { createFormatters, type Formatters } from '@/utils/createFormatters';

interface WidgetUpdater {
  /** Draws each instance whose snapshot has changed. Never rejects. */
  updateInstances: () => Promise<void>;
  /** As `updateInstances`, but draws `widgetId` even if its snapshot is unchanged. */
  redrawInstance: (widgetId: string) => Promise<void>;
  redrawAllInstances: () => Promise<void>;
}

export function createWidgetUpdater(
  { database, locale, widgetHost }: ServiceContext,
  widgetName: WidgetName,
  readContent: (formatters: Formatters, widgetId: string) => WidgetContent,
): WidgetUpdater {
  // Each draw encodes two PNG files, so an unchanged snapshot is not drawn again.
  const drawnJsonByWidgetId = new Map<string, string>();

  async function updateInstance(instance: WidgetInstance): Promise<void> {
    const { appearance, currencySymbol } = readPreferences(database);
    const content = readContent(createFormatters(locale, currencySymbol), instance.id);
    const snapshot = { ...instance, appearance, content };
    const snapshotJson = JSON.stringify(snapshot);
    if (drawnJsonByWidgetId.get(instance.id) === snapshotJson) return;
    await widgetHost.drawWidget(widgetName, snapshot);
    drawnJsonByWidgetId.set(instance.id, snapshotJson);
  }

  const updateInstances = createCoalescedTask(async () => {
    try {
      for (const instance of await widgetHost.getInstances(widgetName)) {
        await updateInstance(instance);
      }
    } catch {
      // The write that triggered this update is committed. The next update retries the draw.
    }
  });

  return {
    updateInstances,
    redrawInstance(widgetId) {
      drawnJsonByWidgetId.delete(widgetId);
      return updateInstances();
    },
    redrawAllInstances() {
      drawnJsonByWidgetId.clear();
      return updateInstances();
    },
  };
}
