import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Touchable } from './Touchable';

interface CardProps {
  /** Selects the dark highlight card. Its text uses the header colours. */
  isInverse?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  isInverse = false,
  accessibilityLabel,
  onPress,
  onLongPress,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isInverse && styles.inverse, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  inverse: { backgroundColor: colors.surfaceInverse },
}));
