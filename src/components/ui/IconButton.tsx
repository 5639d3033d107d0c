import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'textSecondary' },
  plainOnHeader: { background: 'transparent', foreground: 'textSecondaryOnHeader' },
  danger: { background: 'transparent', foreground: 'danger' },
  header: { background: 'headerControl', foreground: 'textOnHeader' },
  accent: { background: 'accent', foreground: 'textOnAccent' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isDisabled,
  onPress,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADIUS.pill } });
