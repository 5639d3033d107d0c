import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

// A title shares its line with buttons. A tab's title is already twice the size of body text.
const MAX_NESTED_TITLE_SCALE = 1.15;

interface ScreenHeaderProps {
  title: ReactNode;
  /** Adds a back button, and selects the smaller title of a nested screen. */
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top + SPACING.sm, SPACING.lg) }]}>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton icon="chevron-back" label="Back" variant="header" onPress={onBack} />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant={onBack ? 'title' : 'display'}
              color="textOnHeader"
              maxFontSizeMultiplier={onBack ? MAX_NESTED_TITLE_SCALE : 1}
              numberOfLines={onBack ? 2 : 1}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
}));
