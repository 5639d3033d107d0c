import { createStore } from 'zustand/vanilla';

import type { NotificationRequest } from '@/interfaces/NotificationScheduler';
import type { Permission } from '@/interfaces/Permission';
import { createCoalescedTask } from '@/services/createCoalescedTask';
import type { ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';
import { createFormatters } from '@/utils/createFormatters';
import { APP_URL } from '@/utils/deepLinks';
import {
  limitNotifications,
  planNotifications,
  type ReminderData,
} from '@/utils/reminders/planNotifications';

import { reconcileNotifications } from './reconcileNotifications';
import { readItemReminders, readReminderData } from './reminderQueries';

// Android can deliver an inexact alarm late, so a valid request stays pending this long.
const OVERDUE_RETENTION_MS = 24 * 60 * 60 * 1000;
const TEST_IDENTIFIER = 'test';
const TEST_DELAY_MS = 3000;

interface ReminderState {
  /** Null until the first synchronisation. */
  permission: Permission | null;
  /** Every future reminder, soonest first, including those beyond the platform's limit. */
  plannedRequests: NotificationRequest[];
  hasSyncFailed: boolean;
}

interface ReminderSources {
  listStores: ReadableStore<unknown>[];
  birthdayStore: ReadableStore<unknown>;
}

export interface ReminderService {
  store: ReadableStore<ReminderState>;
  /** Reconciles the phone's pending notifications with the data. Never rejects. */
  syncNotifications: () => Promise<void>;
  /** Makes the next synchronisation schedule every request again. */
  invalidateSchedule: () => void;
  /** Never rejects: `store` reports the outcome. */
  requestPermission: () => Promise<void>;
  sendTestNotification: () => Promise<{ status: 'success' | 'denied' }>;
}

/** Synchronises after start-up, on resume, and after each change that affects a reminder. */
export function createReminderService(
  { database, notificationScheduler: scheduler, appLifecycle, locale }: ServiceContext,
  { listStores, birthdayStore }: ReminderSources,
): ReminderService {
  const store = createStore<ReminderState>(() => ({
    permission: null,
    plannedRequests: [],
    hasSyncFailed: false,
  }));
  const formatters = createFormatters(locale, null);
  // Android's pending list survives a force stop, and its alarms do not.
  let isFullScheduleDue = true;
  let plannedItemsJson = '';

  function getRetainedIds(data: ReminderData): Set<string> {
    const nowMs = Date.now();
    const overdueIds = planNotifications(data, new Date(nowMs - OVERDUE_RETENTION_MS), formatters)
      .filter(({ triggerAtMs }) => triggerAtMs <= nowMs)
      .map(({ identifier }) => identifier);
    return new Set([...overdueIds, TEST_IDENTIFIER]);
  }

  async function applyPlan(): Promise<void> {
    const permission = await scheduler.getPermission();
    const data = readReminderData(database);
    plannedItemsJson = JSON.stringify(data.itemReminders);
    const plannedRequests = planNotifications(data, new Date(), formatters);
    store.setState({ permission, plannedRequests });
    await reconcileNotifications(scheduler, {
      requests:
        permission === 'granted'
          ? limitNotifications(plannedRequests, scheduler.maxPendingCount)
          : [],
      isFullSchedule: isFullScheduleDue,
      getRetainedIds: () => getRetainedIds(data),
    });
    isFullScheduleDue = false;
    store.setState({ hasSyncFailed: false });
  }

  function invalidateSchedule(): void {
    isFullScheduleDue = true;
  }

  function handleFailure(): void {
    // Android lists a request as pending even when setting its alarm failed.
    invalidateSchedule();
    store.setState({ hasSyncFailed: true });
  }

  const syncNotifications = createCoalescedTask(() => applyPlan().catch(handleFailure));

  // Most list changes affect no reminder, and planning takes time proportional to all birthdays.
  function handleListChange(): void {
    if (JSON.stringify(readItemReminders(database)) !== plannedItemsJson) void syncNotifications();
  }

  function requestPermission(): Promise<void> {
    return scheduler.requestPermission().then(syncNotifications, handleFailure);
  }

  for (const listStore of listStores) listStore.subscribe(handleListChange);
  birthdayStore.subscribe(syncNotifications);
  appLifecycle.subscribe('resume', syncNotifications);
  // The timer lets the first screen render before the first plan is computed.
  setTimeout(syncNotifications, 0);

  return {
    store,
    syncNotifications,
    requestPermission,
    invalidateSchedule,
    async sendTestNotification() {
      await requestPermission();
      if ((await scheduler.getPermission()) !== 'granted') return { status: 'denied' };
      await scheduler.scheduleRequest({
        identifier: TEST_IDENTIFIER,
        title: 'Reminders are working',
        body: 'This is how Tuckbox will remind you.',
        triggerAtMs: Date.now() + TEST_DELAY_MS,
        url: APP_URL,
      });
      return { status: 'success' };
    },
  };
}
