import { memo, type ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { attemptWrite } from '@/components/ui/attemptAction';
import { CardSegment } from '@/components/ui/CardSegment';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { List, ListItem } from '@/schemas/lists';
import type { LocalDateTime } from '@/utils/lists/localDateTime';

import { ItemSummaryButton } from './ItemSummaryButton';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

interface ItemRowProps {
  list: List;
  item: ListItem;
  currentDateTime: LocalDateTime;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  onEdit: (itemId: string) => void;
  onMove: (item: ListItem, rowOffset: number) => void;
  onDragStart: () => void;
}

export const ItemRow = memo(function ItemRow({
  list,
  item,
  currentDateTime,
  isFirst,
  isLast,
  isDragged,
  onEdit,
  onMove,
  onDragStart,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const { listItems } = useServices();
  const moveActions = [...(isFirst ? [] : [MOVE_UP_ACTION]), ...(isLast ? [] : [MOVE_DOWN_ACTION])];

  function runMoveAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === MOVE_UP_ACTION.name) onMove(item, -1);
    if (actionName === MOVE_DOWN_ACTION.name) onMove(item, 1);
  }

  return (
    <CardSegment isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
      <View
        style={[styles.row, list.isTemplate && styles.templateRow, isDragged && styles.draggedRow]}
      >
        {!list.isTemplate && (
          <Checkbox
            label={item.name}
            isChecked={item.checked}
            onChange={(isChecked) => attemptWrite(() => listItems.setItemChecked(item, isChecked))}
          />
        )}
        <ItemSummaryButton
          item={item}
          hasAmounts={list.kind === 'shopping'}
          currentDateTime={currentDateTime}
          accessibilityActions={moveActions}
          onAccessibilityAction={runMoveAction}
          onPress={() => onEdit(item.id)}
        />
        {/* Screen readers use the move actions instead of this handle. */}
        <Touchable
          aria-label={`Reorder ${item.name}`}
          accessible={false}
          importantForAccessibility="no-hide-descendants"
          tabIndex={-1}
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon name="reorder-two" color="border" />
        </Touchable>
      </View>
    </CardSegment>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', minHeight: 60, paddingHorizontal: SPACING.xs },
  templateRow: { paddingLeft: SPACING.lg },
  draggedRow: {
    borderRadius: RADIUS.card,
    boxShadow: `0 0 0 2px ${colors.accent}, ${SHADOWS.floating}`,
  },
  handle: { alignItems: 'center' },
}));
