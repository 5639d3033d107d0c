import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type TintName, TINTS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

import { AppText } from './AppText';

const AVATAR_TINTS: TintName[] = ['amber', 'violet', 'green'];

interface AvatarProps {
  name: string;
  shape?: 'square' | 'circle';
}

/** The initial of `name`, on a tint that the initial determines. */
export function Avatar({ name, shape = 'circle' }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '#';
  const tint = TINTS[AVATAR_TINTS[initial.charCodeAt(0) % AVATAR_TINTS.length] ?? 'green'];
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[shape], { backgroundColor: colors[tint.background] }]}
    >
      <AppText variant="rowTitle" color={tint.foreground} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: RADIUS.field },
  circle: { borderRadius: RADIUS.pill },
});
