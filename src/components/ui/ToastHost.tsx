import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { ANIMATION_DURATION_MS, CONTROL_HEIGHT, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { hideToast, type ToastContent } from './showToast';
import { toastClearanceStore } from './toastClearance';
import { Touchable } from './Touchable';

// Clears the tab bar's disc and the main button of a sheet.
const BOTTOM_OFFSET = 92;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still activate it.
  card: ({ isVisible, props }: ToastConfigParams<ToastCardProps>) =>
    isVisible && <ToastCard content={props.content} />,
  success: () => null,
};

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const footerHeight = useStore(toastClearanceStore);
  const defaultOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    // The library reads bottomOffset once for each toast, so it would not follow the keyboard.
    <View style={[styles.area, { bottom: Math.max(defaultOffset, footerHeight + SPACING.sm) }]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={0}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS }}
      />
    </View>
  );
}

interface ToastCardProps {
  content: ToastContent;
}

function ToastCard({ content }: ToastCardProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const { message, outcome, icon, action } = content;
  const maxLineCount = useLargeText() ? 8 : 4;
  const isError = outcome === 'error';

  useEffect(() => haptics.playNotification(content.outcome ?? 'success'), [haptics, content]);

  return (
    <View style={[styles.card, isError && styles.errorCard]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'checkmark-circle')}
        color={isError ? 'dangerOnHeader' : 'accent'}
      />
      <AppText color="textOnHeader" numberOfLines={maxLineCount} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          // Otherwise the library's swipe handler cancels a tap that moves by more than 2 dp.
          cancelable={false}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText font="medium" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.lg,
    // In the dark theme, only the outline separates a toast from the cards behind it.
    borderWidth: 1,
    borderColor: colors.border,
    borderLeftWidth: 5,
    borderRadius: RADIUS.card,
    borderLeftColor: colors.accent,
    backgroundColor: colors.surfaceInverse,
    boxShadow: SHADOWS.floating,
  },
  errorCard: { borderLeftColor: colors.dangerOnHeader },
  message: { flex: 1, margin: SPACING.md },
  action: { paddingLeft: SPACING.sm, paddingRight: SPACING.xl },
}));
