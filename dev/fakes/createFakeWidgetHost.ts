import type {
  WidgetHost,
  WidgetInstance,
  WidgetName,
  WidgetSnapshot,
} from '@/interfaces/WidgetHost';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakeWidgetHostState {
  instancesByName: Record<WidgetName, WidgetInstance[]>;
  /** The last snapshot that was drawn. Like a launcher's image, it outlives the app's process. */
  snapshotByWidgetId: Record<string, WidgetSnapshot>;
}

export interface FakeWidgetHost extends WidgetHost {
  store: StoreApi<FakeWidgetHostState>;
}

export function createFakeWidgetHost(): FakeWidgetHost {
  const store = createStore<FakeWidgetHostState>(() => ({
    instancesByName: { ChecklistWidget: [], BirthdaysWidget: [] },
    snapshotByWidgetId: {},
  }));
  return {
    store,
    getInstances: async (widgetName) => store.getState().instancesByName[widgetName],
    async drawWidget(widgetName, snapshot) {
      const { instancesByName, snapshotByWidgetId } = store.getState();
      if (!instancesByName[widgetName].some(({ id }) => id === snapshot.id)) return;
      store.setState({ snapshotByWidgetId: { ...snapshotByWidgetId, [snapshot.id]: snapshot } });
    },
  };
}
