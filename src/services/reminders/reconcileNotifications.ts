import { shallow } from 'zustand/vanilla/shallow';

import type {
  NotificationRequest,
  NotificationScheduler,
} from '@/interfaces/NotificationScheduler';

// iOS truncates the delay to seconds and rejects zero.
const MIN_TRIGGER_DELAY_MS = 1000;

interface Reconciliation {
  requests: NotificationRequest[];
  /** Schedules each request even when the pending list already has it. */
  isFullSchedule: boolean;
  /** Returns the identifiers that stay pending although they are not in `requests`. */
  getRetainedIds: () => Set<string>;
}

/** Cancels before it schedules, so the pending count stays within the platform's limit. */
export async function reconcileNotifications(
  scheduler: NotificationScheduler,
  { requests, isFullSchedule, getRetainedIds }: Reconciliation,
): Promise<void> {
  const pendingRequests = await scheduler.getPendingRequests();
  const pendingById = new Map(pendingRequests.map((request) => [request.identifier, request]));
  const plannedIds = new Set(requests.map(({ identifier }) => identifier));

  const unplannedIds = [...pendingById.keys()].filter((identifier) => !plannedIds.has(identifier));
  if (unplannedIds.length > 0) {
    const retainedIds = getRetainedIds();
    for (const identifier of unplannedIds) {
      if (!retainedIds.has(identifier)) await scheduler.cancelRequest(identifier);
    }
  }

  for (const request of requests) {
    const isPending = !isFullSchedule && shallow(request, pendingById.get(request.identifier));
    if (!isPending && request.triggerAtMs - Date.now() >= MIN_TRIGGER_DELAY_MS)
      await scheduler.scheduleRequest(request);
  }
}
