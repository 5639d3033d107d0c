import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Badge } from '@/components/ui/Badge';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/providers/ServicesContext';
import type { ListItem } from '@/schemas/lists';
import { calculateLineTotalCents } from '@/utils/lists/calculateTotals';

interface ItemRowProps {
  item: ListItem;
  onDragStart: () => void;
}

export function ItemRow({ item, onDragStart }: ItemRowProps): ReactNode {
  const { listItems } = useServices();
  const { formatCents, formatNumber } = useFormatters();
  const color = item.checked ? 'textSecondary' : 'text';
  return (
    <View style={styles.row}>
      <Checkbox
        label={item.name}
        isChecked={item.checked}
        onChange={(isChecked) => attemptWrite(() => listItems.setItemChecked(item, isChecked))}
      />
      <View style={styles.nameLine}>
        <AppText
          variant="rowTitle"
          font="medium"
          color={color}
          style={[styles.name, item.checked && styles.checkedName]}
        >
          {item.name}
        </AppText>
        {item.quantity !== 1 && <Badge label={`×${formatNumber(item.quantity)}`} tint="grey" />}
      </View>
      {item.unitPrice !== null && (
        <AppText font="semibold" color={color} isTabular>
          {formatCents(calculateLineTotalCents(item.quantity, item.unitPrice))}
        </AppText>
      )}
      <Touchable aria-label={`Reorder ${item.name}`} onPressIn={onDragStart} style={styles.handle}>
        <Icon name="reorder-two" color="border" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: SPACING.xs },
  nameLine: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  name: { flexShrink: 1 },
  checkedName: { textDecorationLine: 'line-through' },
  handle: { alignItems: 'center' },
});
