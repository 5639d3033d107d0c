import { type ReactNode, type Ref, useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { ReminderStatusBanner } from '@/components/reminders/ReminderStatusBanner';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useCurrentDateTime } from '@/hooks/lists/useCurrentDateTime';
import { useServices } from '@/providers/ServicesContext';
import type { List, ListItem } from '@/schemas/lists';
import { formatCount } from '@/utils/formatCount';
import { getVisibleItems } from '@/utils/lists/getVisibleItems';
import { getActiveReminderTimes } from '@/utils/lists/itemReminders';

import { ItemListEmptyState } from './ItemListEmptyState';
import { ItemRow } from './ItemRow';

// Without a threshold, the list's pan gesture captures scrolling and the back swipe.
const DRAG_ACTIVATION_DISTANCE = 12;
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
  const { lists, listItems, adapters } = useServices();
  const currentDateTime = useCurrentDateTime();
  const [failedDragCount, setFailedDragCount] = useState(0);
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

  function saveDrag({ from, to }: DragEndParams<ListItem>): void {
    const item = visibleItems[from];
    if (item && from !== to && !moveItemBy(item, to - from))
      setFailedDragCount(failedDragCount + 1);
  }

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
      // The library leaves a row where it was dropped until the data changes. A remount resets it.
      key={failedDragCount}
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
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onContentSizeChange={onContentSizeChange}
      onDragBegin={adapters.haptics.playImpact}
      onDragEnd={saveDrag}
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
