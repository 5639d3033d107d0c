import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';
import { formatCount } from '@/utils/formatCount';

const CENTER = MIN_TOUCH_SIZE / 2;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: 15, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;
const WARNING_SECONDS = 5;

interface CountdownRingProps {
  remainingSeconds: number;
  periodSeconds: number;
}

export function CountdownRing({ remainingSeconds, periodSeconds }: CountdownRingProps): ReactNode {
  const { colors } = useTheme();
  const color = remainingSeconds <= WARNING_SECONDS ? 'danger' : 'accentText';
  return (
    <View
      accessible
      role="timer"
      aria-label={`New code in ${formatCount(remainingSeconds, 'second')}`}
      style={styles.ring}
    >
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.divider} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingSeconds / periodSeconds)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText
        variant="small"
        color={color}
        isTabular
        allowFontScaling={false}
        style={styles.label}
      >
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute' },
});
