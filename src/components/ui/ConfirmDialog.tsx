import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A centred question that is open while mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay onDismiss={props.onCancel} style={styles.overlay}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const progress = useEntranceProgress();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.92 + 0.08 * progress.get() }],
  }));
  useAnnouncement(`${title} ${message}`);
  return (
    <Animated.View role="alertdialog" aria-label={title} style={[styles.panel, scaleStyle]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  panel: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xxl },
  message: { marginBottom: SPACING.md },
}));
