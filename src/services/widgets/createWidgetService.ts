import { z } from 'zod';

import { createDeviceValue } from '@/database/createDeviceValue';
import type { WidgetContent } from '@/interfaces/WidgetContent';
import { idSchema } from '@/schemas/common';
import type { BirthdayService } from '@/services/birthdays/createBirthdayService';
import type { ListItemService } from '@/services/lists/createListItemService';
import type { ListService } from '@/services/lists/createListService';
import type { ServiceContext } from '@/services/ServiceContext';
import type { PreferenceService } from '@/services/settings/createPreferenceService';
import type { Formatters } from '@/utils/createFormatters';

import { createWidgetUpdater } from './createWidgetUpdater';
import { readItem, readWidgetBirthdays, readWidgetList } from './widgetQueries';

const listIdByWidgetIdSchema = z.record(idSchema, idSchema);

interface SourceServices {
  birthdays: BirthdayService;
  listItems: ListItemService;
  lists: ListService;
  preferences: PreferenceService;
}

export interface WidgetService {
  /** The selection outlives its list, so an undo or a restore reconnects the widget. */
  getSelectedListId: (widgetId: string) => string | null;
  selectList: (widgetId: string, listId: string) => void;
  /** Never throws. */
  deleteSelection: (widgetId: string) => void;
  /** Idempotent. A write failure is shown in widget `widgetId` at its next update. */
  checkItem: (widgetId: string, itemId: string) => void;
  /** Draws `widgetId` even if its content is unchanged. Never rejects. */
  redrawWidget: (widgetName: string, widgetId: string) => Promise<void>;
}

/** Updates the widgets on creation, on resume and after each change to the data that they show. */
export function createWidgetService(
  context: ServiceContext,
  { birthdays, listItems, lists, preferences }: SourceServices,
): WidgetService {
  const { database, appLifecycle } = context;
  const selections = createDeviceValue(database, 'listIdByWidgetId', listIdByWidgetIdSchema);
  const failedSaveWidgetIds = new Set<string>();

  function getSelectedListId(widgetId: string): string | null {
    return selections.read()?.[widgetId] ?? null;
  }

  function readChecklistContent(formatters: Formatters, widgetId: string): WidgetContent {
    const listId = getSelectedListId(widgetId);
    if (!listId) return { type: 'listNotSelected' };
    const list = readWidgetList(database, listId, formatters);
    if (!list) return { type: 'listDeleted' };
    return { type: 'list', ...list, hasSaveFailed: failedSaveWidgetIds.has(widgetId) };
  }

  function readBirthdaysContent(formatters: Formatters): WidgetContent {
    return { type: 'birthdays', birthdays: readWidgetBirthdays(database, formatters) };
  }

  const checklistUpdater = createWidgetUpdater(context, 'ChecklistWidget', readChecklistContent);
  const birthdaysUpdater = createWidgetUpdater(context, 'BirthdaysWidget', readBirthdaysContent);

  async function redrawAllWidgets(): Promise<void> {
    await Promise.all([
      checklistUpdater.redrawAllInstances(),
      birthdaysUpdater.redrawAllInstances(),
    ]);
  }

  listItems.store.subscribe(() => failedSaveWidgetIds.clear());
  listItems.store.subscribe(checklistUpdater.updateInstances);
  lists.store.subscribe(checklistUpdater.updateInstances);
  birthdays.store.subscribe(birthdaysUpdater.updateInstances);
  preferences.store.subscribe(redrawAllWidgets);
  // Android does not report a failed draw, such as an image that a full disk could not store.
  appLifecycle.subscribe('resume', redrawAllWidgets);
  void redrawAllWidgets();

  return {
    getSelectedListId,
    selectList(widgetId, listId) {
      selections.write(listIdByWidgetIdSchema.parse({ ...selections.read(), [widgetId]: listId }));
      void checklistUpdater.updateInstances();
    },
    deleteSelection(widgetId) {
      try {
        const { [widgetId]: listId, ...otherSelections } = selections.read() ?? {};
        if (listId) selections.write(otherSelections);
      } catch {
        // Android does not reuse a widget id, so a selection that remains has no effect.
      }
    },
    checkItem(widgetId, itemId) {
      try {
        // Android queues each tap, so the item can be deleted before the tap is handled.
        const item = readItem(database, itemId);
        if (item && !item.checked) listItems.setItemChecked(item, true);
      } catch {
        failedSaveWidgetIds.add(widgetId);
      }
    },
    redrawWidget(widgetName, widgetId) {
      const updater = widgetName === 'BirthdaysWidget' ? birthdaysUpdater : checklistUpdater;
      return updater.redrawInstance(widgetId);
    },
  };
}
