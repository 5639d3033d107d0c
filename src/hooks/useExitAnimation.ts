import { useEffect, useState } from 'react';
import { type BaseAnimationBuilder, FadeOut, SlideOutDown } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';

const EXIT_ANIMATIONS = {
  fade: FadeOut.duration(ANIMATION_DURATION_MS),
  slide: SlideOutDown.duration(ANIMATION_DURATION_MS),
};

/**
 * Returns an overlay's `exiting` prop. An overlay that has been in the background has none: the
 * vault can lock on resume, and an animation would show its content after that.
 */
export function useExitAnimation(
  name: keyof typeof EXIT_ANIMATIONS,
): BaseAnimationBuilder | undefined {
  const { appLifecycle } = useServices().adapters;
  const [wasInBackground, setWasInBackground] = useState(false);
  useEffect(
    () => appLifecycle.subscribe('background', () => setWasInBackground(true)),
    [appLifecycle],
  );
  return wasInBackground ? undefined : EXIT_ANIMATIONS[name];
}
