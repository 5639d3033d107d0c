import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';

interface IconIllustrationProps {
  icon: IconName;
  tint?: 'green' | 'amber';
}

/** The illustration of error, permission and no-results states. */
export function IconIllustration({ icon, tint = 'green' }: IconIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const color = tint === 'green' ? 'accent' : 'warningOnHeader';
  return (
    <View>
      <Illustration tint={tint}>
        <Rect
          x={42}
          y={42}
          width={96}
          height={96}
          rx={24}
          fill={colors.header}
          transform="rotate(-7 90 90)"
        />
        <Circle cx={148} cy={44} r={8} fill={colors[color]} />
        <Circle cx={30} cy={128} r={5} fill={colors[color]} />
      </Illustration>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={48} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center', justifyContent: 'center' } });
