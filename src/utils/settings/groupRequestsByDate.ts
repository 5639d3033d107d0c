import type { NotificationRequest } from '@/interfaces/NotificationScheduler';
import { type CalendarDate, getCalendarDate } from '@/utils/calendarDate';

interface RequestGroup {
  date: CalendarDate;
  requests: NotificationRequest[];
}

/** Groups `sortedRequests` by their delivery date in the phone's time zone. */
export function groupRequestsByDate(sortedRequests: NotificationRequest[]): RequestGroup[] {
  const groups: RequestGroup[] = [];
  for (const request of sortedRequests) {
    const date = getCalendarDate(new Date(request.triggerAtMs));
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date) lastGroup.requests.push(request);
    else groups.push({ date, requests: [request] });
  }
  return groups;
}
