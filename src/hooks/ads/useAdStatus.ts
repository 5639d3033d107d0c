import { useEffect, useState } from 'react';

import type { AdSlot } from '@/interfaces/AdSlot';
import { rejectAfterTimeout } from '@/utils/rejectAfterTimeout';

const AD_LOAD_TIMEOUT_MS = 5000;

type AdStatus = 'loading' | 'loaded' | 'failed';

/** Loads one ad on mount. `failed` is final, so a late ad never moves the content. */
export function useAdStatus(adSlot: AdSlot): AdStatus {
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const unsubscribe = adSlot.onFail(() => setHasFailed(true));
    rejectAfterTimeout(adSlot.load(), AD_LOAD_TIMEOUT_MS).then(
      () => setIsLoaded(true),
      () => setHasFailed(true),
    );
    return unsubscribe;
  }, [adSlot]);

  if (hasFailed) return 'failed';
  return isLoaded ? 'loaded' : 'loading';
}
