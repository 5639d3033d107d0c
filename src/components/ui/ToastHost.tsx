import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { CONTROL_HEIGHT, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { hideToast, type ToastContent } from './showToast';
import { toastClearanceStore } from './toastClearance';

// Clears the tab bar's disc and the main button of a sheet.
const BOTTOM_OFFSET = 92;

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still activate it.
  card: ({ isVisible, props }: ToastConfigParams<ToastCardProps>) =>
    isVisible && <ToastCard content={props.content} />,
  success: () => null,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const footerHeight = useStore(toastClearanceStore);
  const defaultOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(defaultOffset, footerHeight + SPACING.sm)}
    />
  );
}

interface ToastCardProps {
  content: ToastContent;
}

function ToastCard({ content }: ToastCardProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices().adapters;
  const { message, outcome, icon, action } = content;
  const isError = outcome === 'error';

  useEffect(() => haptics.playNotification(content.outcome ?? 'success'), [haptics, content]);

  return (
    <View style={[styles.card, isError && styles.errorCard]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'checkmark-circle')}
        color={isError ? 'dangerOnHeader' : 'accent'}
      />
      <AppText color="textOnHeader" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="linkOnHeader"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.lg,
    borderLeftWidth: 5,
    borderRadius: RADIUS.card,
    borderLeftColor: colors.accent,
    backgroundColor: colors.surfaceInverse,
    boxShadow: SHADOWS.floating,
  },
  errorCard: { borderLeftColor: colors.dangerOnHeader },
  message: { flex: 1, margin: SPACING.md },
}));
