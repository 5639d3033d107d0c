import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { peopleTable } from '@/database/tables/birthdays';
import type {
  NotificationPermission,
  NotificationRequest,
} from '@/interfaces/NotificationScheduler';
import { createCoalescedTask } from '@/services/createCoalescedTask';
import type { ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';
import { planBirthdayNotifications } from '@/utils/birthdays/planBirthdayNotifications';
import { createFormatters } from '@/utils/createFormatters';

interface ReminderState {
  /** Null until the first synchronisation ends. */
  permission: NotificationPermission | null;
  /** Soonest first. These are scheduled when `permission` is granted. */
  plannedRequests: NotificationRequest[];
  hasSyncFailed: boolean;
}

export interface ReminderService {
  store: ReadableStore<ReminderState>;
  /** Reconciles the phone's pending notifications with the data. Never rejects. */
  syncNotifications: () => Promise<void>;
  requestPermission: () => Promise<void>;
}

/** Synchronises on creation, on resume and after each change to one of `sourceStores`. */
export function createReminderService(
  { database, notificationScheduler: scheduler, appLifecycle, locale }: ServiceContext,
  sourceStores: ReadableStore<unknown>[],
): ReminderService {
  const store = createStore<ReminderState>(() => ({
    permission: null,
    plannedRequests: [],
    hasSyncFailed: false,
  }));
  const formatters = createFormatters(locale, null);

  function planRequests(): NotificationRequest[] {
    return database
      .select()
      .from(peopleTable)
      .all()
      .flatMap((person) => planBirthdayNotifications(person, new Date(), formatters))
      .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
      .slice(0, scheduler.maxPendingCount);
  }

  async function applyPlan(plannedRequests: NotificationRequest[]): Promise<void> {
    const pendingRequests = await scheduler.getPendingRequests();
    const pendingById = new Map(pendingRequests.map((request) => [request.identifier, request]));
    const plannedIds = new Set(plannedRequests.map(({ identifier }) => identifier));
    for (const { identifier } of pendingRequests) {
      if (!plannedIds.has(identifier)) await scheduler.cancelRequest(identifier);
    }
    for (const request of plannedRequests) {
      if (!shallow(request, pendingById.get(request.identifier)))
        await scheduler.scheduleRequest(request);
    }
  }

  const syncNotifications = createCoalescedTask(async () => {
    try {
      const permission = await scheduler.getPermission();
      const plannedRequests = planRequests();
      if (permission === 'granted') await applyPlan(plannedRequests);
      store.setState({ permission, plannedRequests, hasSyncFailed: false });
    } catch {
      store.setState({ hasSyncFailed: true });
    }
  });

  for (const sourceStore of sourceStores) sourceStore.subscribe(syncNotifications);
  appLifecycle.subscribe('resume', syncNotifications);
  void syncNotifications();

  return {
    store,
    syncNotifications,
    async requestPermission() {
      if (store.getState().permission === 'granted') return;
      await scheduler.requestPermission();
      await syncNotifications();
    },
  };
}
