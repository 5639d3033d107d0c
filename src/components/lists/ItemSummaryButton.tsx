import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ListItem } from '@/schemas/lists';
import type { LocalDateTime } from '@/utils/lists/localDateTime';
import { type ReminderStatus, summarizeItem } from '@/utils/lists/summarizeItem';

import { AmountLayout } from './AmountLayout';

const REMINDER_COLORS: Record<ReminderStatus, ColorName> = {
  upcoming: 'accentText',
  overdue: 'danger',
  inactive: 'textSecondary',
};

interface ItemSummaryButtonProps extends AccessibilityProps {
  item: ListItem;
  hasAmounts: boolean;
  currentDateTime: LocalDateTime;
  onPress: () => void;
}

/** The name, quantity, note, reminder and line total of a row, as one touch target. */
export function ItemSummaryButton({
  item,
  hasAmounts,
  currentDateTime,
  ...touchableProps
}: ItemSummaryButtonProps): ReactNode {
  const formatters = useFormatters();
  const shownItem = hasAmounts ? item : { ...item, quantity: 1, unitPrice: null };
  const { quantityText, totalText, noteText, reminder } = summarizeItem(
    shownItem,
    currentDateTime,
    formatters,
  );
  const details = [quantityText, totalText, noteText, reminder?.text].filter(Boolean);
  const color = item.checked ? 'textSecondary' : 'text';
  return (
    <Touchable
      {...touchableProps}
      aria-label={[`Edit ${item.name}`, ...details].join(', ')}
      style={styles.button}
    >
      <AmountLayout
        amount={
          totalText !== null && (
            <AppText font={item.checked ? 'regular' : 'semibold'} color={color} isTabular>
              {totalText}
            </AppText>
          )
        }
      >
        <View style={styles.line}>
          <AppText
            variant="rowTitle"
            font="medium"
            color={color}
            style={[styles.text, item.checked && styles.checkedName]}
          >
            {item.name}
          </AppText>
          {quantityText !== null && <Badge label={quantityText} tint="grey" />}
        </View>
        {noteText !== null && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {noteText}
          </AppText>
        )}
        {reminder && (
          <View style={styles.line}>
            <Icon
              name={item.checked ? 'notifications-off' : 'notifications'}
              size={14}
              color={REMINDER_COLORS[reminder.status]}
            />
            <AppText variant="caption" color={REMINDER_COLORS[reminder.status]} style={styles.text}>
              {reminder.text}
            </AppText>
          </View>
        )}
      </AmountLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1, minWidth: 0 },
  checkedName: { textDecorationLine: 'line-through' },
});
