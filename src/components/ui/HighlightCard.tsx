import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface HighlightCardProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** A dark card that links to another screen. */
export function HighlightCard({
  icon,
  iconColor = 'accent',
  title,
  subtitle,
  onPress,
}: HighlightCardProps): ReactNode {
  return (
    <Card
      isInverse
      accessibilityLabel={`${title}. ${subtitle}`}
      onPress={onPress}
      style={styles.card}
    >
      <Icon name={icon} size={30} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="rowTitle" color="textOnHeader">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondaryOnHeader">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondaryOnHeader" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
