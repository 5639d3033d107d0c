import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { SheetScrollView } from './SheetScrollView';

const DRAG_ACTIVATION_DISTANCE = 10;
const DRAG_DISMISS_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls to its end each time this changes to a number. */
  scrollToEndKey?: number;
  onClose: () => void;
  children: ReactNode;
}

/** The visible part of a `Sheet`. Dragging its header down calls `onClose`. */
export function SheetPanel({
  title,
  subtitle,
  headerAction,
  footer,
  scrollToEndKey,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` as const },
      { translateY: dragOffset.get() },
    ],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }, isCompleted) => {
      dragOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (isCompleted && translationY > DRAG_DISMISS_DISTANCE) onClose();
    });
  useAnnouncement(title);
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <View style={styles.titleText}>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {headerAction}
          </View>
        </View>
      </GestureDetector>
      <SheetScrollView scrollToEndKey={scrollToEndKey} contentStyle={styles.content}>
        {children}
      </SheetScrollView>
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  titleText: { flex: 1, paddingTop: SPACING.xs, paddingRight: SPACING.md },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
