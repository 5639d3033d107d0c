import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', border: 'accent', foreground: 'textOnAccent' },
  secondary: { background: 'transparent', border: 'border', foreground: 'text' },
  danger: { background: 'danger', border: 'danger', foreground: 'textOnDanger' },
  link: { background: 'transparent', border: 'transparent', foreground: 'accentText' },
  dangerLink: { background: 'transparent', border: 'transparent', foreground: 'danger' },
  linkOnHeader: { background: 'transparent', border: 'transparent', foreground: 'accent' },
} satisfies Record<string, Record<'background' | 'border' | 'foreground', ColorName>>;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANTS[variant];
  const isLink = border === 'transparent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        (isCompact || isLink) && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isCompact || isLink ? 'body' : 'rowTitle'}
        font={isLink ? 'medium' : 'semibold'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1 },
});
