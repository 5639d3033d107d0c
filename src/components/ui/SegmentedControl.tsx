import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  isOnHeader?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  isOnHeader = false,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const widthPercentage = 100 / options.length;
  const startPercentage = widthPercentage * options.findIndex((option) => option.value === value);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${startPercentage}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));
  const unselectedColor = isOnHeader ? 'textOnHeader' : 'text';
  return (
    <View role="radiogroup" style={[styles.track, isOnHeader && styles.trackOnHeader]}>
      <Animated.View style={[styles.indicator, { width: `${widthPercentage}%` }, indicatorStyle]}>
        <View style={styles.indicatorFill} />
      </Animated.View>
      {options.map((option) => {
        const color = option.value === value ? 'textOnAccent' : unselectedColor;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText font="medium" color={color} align="center" style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  trackOnHeader: { backgroundColor: colors.headerControl },
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  indicatorFill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  label: { flexShrink: 1 },
}));
