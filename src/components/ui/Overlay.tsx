import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import {
  Keyboard,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { OverlayPortal } from './OverlayHost';

interface OverlayProps {
  /** Called for a tap on the backdrop, Android's back action and VoiceOver's escape gesture. */
  onDismiss: () => void;
  isBackdropClear?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer with a backdrop. It is open while mounted, and shown while its screen has focus. */
export function Overlay({ onDismiss, ...backdropProps }: OverlayProps): ReactNode {
  const { backButton } = useServices().adapters;
  const isScreenFocused = useIsFocused();
  const dismissOverlay = useEffectEvent(onDismiss);

  // Runs before the portal content mounts, so a field with autoFocus still opens the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(
    () => (isScreenFocused ? backButton.subscribe(() => dismissOverlay()) : undefined),
    [backButton, isScreenFocused],
  );

  return (
    <OverlayPortal isVisible={isScreenFocused}>
      <OverlayBackdrop onDismiss={onDismiss} {...backdropProps} />
    </OverlayPortal>
  );
}

function OverlayBackdrop({ onDismiss, isBackdropClear, style, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      {!isBackdropClear && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
      )}
      {/* A flattened view would never receive the escape gesture. */}
      <View collapsable={false} onAccessibilityEscape={onDismiss} style={[styles.fill, style]}>
        <Pressable
          role="button"
          aria-label="Close"
          // The second tap of a double tap arrives while the overlay is still opening.
          onPress={() => progress.get() === 1 && onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
}));
