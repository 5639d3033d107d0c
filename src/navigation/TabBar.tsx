import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

import type { TabParamList } from './routes';

/** In the order of the navigator's screens. */
const TABS: { name: keyof TabParamList; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Lists', icon: 'checkbox-outline', activeIcon: 'checkbox' },
  { name: 'Vault', icon: 'lock-closed-outline', activeIcon: 'lock-closed' },
  { name: 'Birthdays', icon: 'gift-outline', activeIcon: 'gift' },
  { name: 'Notes', icon: 'document-text-outline', activeIcon: 'document-text' },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];
const TAB_WIDTH_PERCENTAGE = 100 / TABS.length;
// At a larger scale "Birthdays" exceeds a fifth of a 320 dp screen.
const MAX_LABEL_SCALE = 1.15;
// iOS has no trait for a tab, so VoiceOver would not present it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const activeTab = TABS[state.index];
  const discOffsetPercentage = state.index * TAB_WIDTH_PERCENTAGE;
  const discPositionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${discOffsetPercentage}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      <Animated.View style={[styles.discSlot, discPositionStyle]}>
        <View style={styles.disc}>
          {activeTab && <Icon name={activeTab.activeIcon} size={26} color="textOnAccent" />}
        </View>
      </Animated.View>
      {TABS.map((tab) => (
        <Touchable
          key={tab.name}
          role={TAB_ROLE}
          aria-label={tab.name}
          aria-selected={tab === activeTab}
          onPress={() => navigation.navigate(tab.name)}
          style={styles.tab}
        >
          {tab !== activeTab && <Icon name={tab.icon} size={25} color="textOnHeader" />}
          <AppText
            variant="small"
            color={tab === activeTab ? 'accent' : 'textOnHeader'}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            numberOfLines={1}
          >
            {tab.name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.headerControl,
    backgroundColor: colors.header,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs, height: 60 },
  discSlot: {
    position: 'absolute',
    top: -16,
    alignItems: 'center',
    width: `${TAB_WIDTH_PERCENTAGE}%`,
  },
  disc: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    borderColor: colors.header,
    backgroundColor: colors.accent,
  },
}));
