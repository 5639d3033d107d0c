import { useEffect } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import type { NotificationRequest } from '@/interfaces/NotificationScheduler';
import { useServices } from '@/providers/ServicesContext';

// setTimeout fires at once when its delay exceeds a signed 32-bit integer.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Returns the planned notifications, soonest first, and plans again when the first one is due. */
export function useUpcomingRequests(): NotificationRequest[] {
  const { reminders } = useServices();
  const requests = useStoreState(reminders.store, (state) => state.plannedRequests);

  useEffect(() => {
    const [nextRequest] = requests;
    if (!nextRequest) return;
    const delayMs = Math.min(nextRequest.triggerAtMs - Date.now(), MAX_TIMER_DELAY_MS);
    const timer = setTimeout(reminders.syncNotifications, delayMs);
    return () => clearTimeout(timer);
  }, [reminders, requests]);

  return requests;
}
