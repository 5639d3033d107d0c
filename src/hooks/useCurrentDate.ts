import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { type CalendarDate, getCalendarDate } from '@/utils/calendarDate';

import { useRefreshedTime } from './useRefreshedTime';

/** Returns today's date, updated at midnight and on resume. */
export function useCurrentDate(): CalendarDate {
  return getCalendarDate(useRefreshedTime(startOfTomorrow));
}
