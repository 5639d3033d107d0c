import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  title: ReactNode;
  titleFont?: 'medium';
  subtitle?: ReactNode;
  titleBadge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control after the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  titleFont,
  subtitle,
  titleBadge,
  leading,
  trailing,
  action,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const maxLineCount = useLargeText() ? 4 : 2;
  const contentStyle = [styles.content, action !== undefined && styles.contentBeforeAction];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="rowTitle"
            font={titleFont}
            numberOfLines={maxLineCount}
            style={styles.title}
          >
            {title}
          </AppText>
          {titleBadge}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  contentBeforeAction: { paddingRight: 0 },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
