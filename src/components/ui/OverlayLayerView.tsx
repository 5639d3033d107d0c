import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useServices } from '@/providers/ServicesContext';

const EXIT_DURATION_MS = 150;
const EXIT_ANIMATION = FadeOut.duration(EXIT_DURATION_MS);

interface OverlayLayerViewProps {
  isVisible: boolean;
  isTopLayer: boolean;
  children: ReactNode;
}

/** The full-screen view of one sheet or dialog. It fades out after it unmounts. */
export function OverlayLayerView({
  isVisible,
  isTopLayer,
  children,
}: OverlayLayerViewProps): ReactNode {
  const { appLifecycle } = useServices().adapters;
  const [wasInBackground, setWasInBackground] = useState(false);

  useEffect(
    () => appLifecycle.subscribe('background', () => setWasInBackground(true)),
    [appLifecycle],
  );

  return (
    <Animated.View
      aria-hidden={!isTopLayer}
      collapsable={false}
      // The vault can lock on resume, and a fading sheet would still show its content.
      exiting={wasInBackground ? undefined : EXIT_ANIMATION}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
