import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type TintName, TINTS } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint?: TintName;
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tint = 'green', shape = 'square' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TINTS[tint];
  return (
    <View style={[styles.tile, styles[shape], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={shape === 'square' ? 22 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 44, height: 44, borderRadius: RADIUS.field },
  circle: { width: 36, height: 36, borderRadius: RADIUS.pill },
});
