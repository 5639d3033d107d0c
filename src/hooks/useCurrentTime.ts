import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

/**
 * Returns the time of the latest refresh. It refreshes on resume, and after the delay that
 * `getRefreshDelayMs`, a stable function, returns.
 */
export function useCurrentTime(getRefreshDelayMs: () => number): Date {
  const { appLifecycle } = useServices().adapters;
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = (): void => setCurrentTime(new Date());
    const timer = setTimeout(refreshTime, getRefreshDelayMs());
    const unsubscribe = appLifecycle.subscribe('resume', refreshTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, currentTime, getRefreshDelayMs]);

  return currentTime;
}
