import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type TintName, TINTS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon?: IconName;
  tint?: TintName;
  action?: ButtonAction;
}

export function Banner({
  message,
  icon = 'warning',
  tint = 'amber',
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TINTS[tint];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        <AppText aria-live="polite" variant="caption" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText
              variant="caption"
              font="semibold"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, paddingTop: 1 },
  action: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
});
