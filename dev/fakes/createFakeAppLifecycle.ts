import type { AppLifecycle, AppLifecycleEvent } from '@/interfaces/AppLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  emitEvent: (event: AppLifecycleEvent) => void;
  /** Simulates the end of the process, which discards its listeners. */
  removeAllListeners: () => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const subscriptions = new Set<{ event: AppLifecycleEvent; listener: () => void }>();
  return {
    subscribe(event, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emitEvent(emittedEvent) {
      for (const { event, listener } of [...subscriptions]) {
        if (event === emittedEvent) listener();
      }
    },
    removeAllListeners: () => subscriptions.clear(),
  };
}
