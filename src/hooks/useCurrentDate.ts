import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { type CalendarDate, getCalendarDate } from '@/utils/calendarDate';

/** Returns today's date, updated at midnight and on resume. */
export function useCurrentDate(): CalendarDate {
  const { appLifecycle } = useServices().adapters;
  const [refreshTime, setRefreshTime] = useState(() => new Date());

  useEffect(() => {
    const refreshDate = (): void => setRefreshTime(new Date());
    const timer = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
    const unsubscribe = appLifecycle.subscribe('resume', refreshDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, refreshTime]);

  return getCalendarDate(refreshTime);
}
