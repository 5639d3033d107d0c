import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

/** Returns the current time, read again at `getNextRefreshTime()` and on resume. */
export function useRefreshedTime(getNextRefreshTime: () => Date): Date {
  const { appLifecycle } = useServices().adapters;
  const [time, setTime] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = (): void => setTime(new Date());
    const timer = setTimeout(refreshTime, getNextRefreshTime().getTime() - Date.now());
    const unsubscribe = appLifecycle.subscribe('resume', refreshTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, getNextRefreshTime, time]);

  return time;
}
