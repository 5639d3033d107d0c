import { type ReactNode, type Ref, useCallback } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { ReminderStatusBanner } from '@/components/reminders/ReminderStatusBanner';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useCurrentDateTime } from '@/hooks/lists/useCurrentDateTime';
import { useRowDrag } from '@/hooks/lists/useRowDrag';
import { useServices } from '@/providers/ServicesContext';
import type { List, ListItem } from '@/schemas/lists';
import { formatCount } from '@/utils/formatCount';
import { getVisibleItems } from '@/utils/lists/getVisibleItems';
import { getActiveReminderTimes } from '@/utils/lists/itemReminders';

import { ItemListEmptyState } from './ItemListEmptyState';
import { ItemRow } from './ItemRow';

const WINDOW_SIZE_IN_SCREENS = 5;

interface ItemListProps {
  list: List;
  items: ListItem[];
  listRef: Ref<FlatList<ListItem>>;
  /** Must keep its identity between renders, or every row renders again. */
  onEditItem: (itemId: string) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

export function ItemList({
  list,
  items,
  listRef,
  onEditItem,
  onContentSizeChange,
}: ItemListProps): ReactNode {
  const { lists, listItems } = useServices();
  const currentDateTime = useCurrentDateTime();
  const visibleItems = getVisibleItems(list, items);
  const hiddenCount = items.length - visibleItems.length;
  const firstItemId = visibleItems[0]?.id;
  const lastItemId = visibleItems.at(-1)?.id;

  /** Moves `item` by `rowOffset` visible rows, and returns whether the move was saved. */
  const moveItemBy = useCallback(
    (item: ListItem, rowOffset: number) => {
      const rows = getVisibleItems(list, listItems.getItems(list.id));
      const targetIndex = rows.findIndex(({ id }) => id === item.id) + rowOffset;
      const targetItem = rows[targetIndex];
      if (!targetItem) return false;
      return attemptWrite(() => {
        listItems.moveItem(item, targetItem.position);
        AccessibilityInfo.announceForAccessibility(`Moved to ${targetIndex + 1} of ${rows.length}`);
      });
    },
    [list, listItems],
  );

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<ListItem>) => (
      <ItemRow
        list={list}
        item={item}
        currentDateTime={currentDateTime}
        isFirst={item.id === firstItemId}
        isLast={item.id === lastItemId}
        isDragged={isActive}
        onEdit={onEditItem}
        onMove={moveItemBy}
        onDragStart={drag}
      />
    ),
    [list, currentDateTime, firstItemId, lastItemId, onEditItem, moveItemBy],
  );

  const { listKey, dragProps } = useRowDrag((sourceIndex, targetIndex) => {
    const item = visibleItems[sourceIndex];
    return item !== undefined && moveItemBy(item, targetIndex - sourceIndex);
  });

  const showCheckedAction = {
    label: `Show ${formatCount(hiddenCount, 'checked item')}`,
    onPress: () => attemptWrite(() => lists.updateList(list.id, { hideChecked: false })),
  };

  if (visibleItems.length === 0) {
    return (
      <ItemListEmptyState
        listKind={list.kind}
        showCheckedAction={hiddenCount > 0 ? showCheckedAction : null}
      />
    );
  }
  return (
    <DraggableFlatList
      key={listKey}
      ref={listRef}
      testID="item-list"
      data={visibleItems}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={
        // The empty last child adds a gap only when the banner is shown.
        <View style={styles.header}>
          {getActiveReminderTimes(items).length > 0 && <ReminderStatusBanner />}
          <View />
        </View>
      }
      ListFooterComponent={
        hiddenCount > 0 ? <Button {...showCheckedAction} variant="link" /> : null
      }
      windowSize={WINDOW_SIZE_IN_SCREENS}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onContentSizeChange={onContentSizeChange}
      {...dragProps}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md },
});
