import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

/** Animates from 0 to 1 after mount. With reduced motion, `withTiming` jumps to 1. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return progress;
}
