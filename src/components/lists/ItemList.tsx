import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { attemptWrite } from '@/components/ui/attemptAction';
import { CardSegment } from '@/components/ui/CardSegment';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import type { ListItem } from '@/schemas/lists';

import { ItemRow } from './ItemRow';

// Without a threshold, the list's pan gesture captures scrolling and the back swipe.
const DRAG_ACTIVATION_DISTANCE = 12;

interface ItemListProps {
  items: ListItem[];
}

export function ItemList({ items }: ItemListProps): ReactNode {
  const { listItems, adapters } = useServices();
  const lastPosition = items.length - 1;

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<ListItem>) => (
      <CardSegment
        isFirst={isActive || item.position === 0}
        isLast={isActive || item.position === lastPosition}
      >
        <ItemRow item={item} onDragStart={drag} />
      </CardSegment>
    ),
    [lastPosition],
  );

  function moveItem({ from, to }: DragEndParams<ListItem>): void {
    const item = items[from];
    if (item && from !== to) attemptWrite(() => listItems.moveItem(item, to));
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      keyboardShouldPersistTaps="handled"
      onDragBegin={adapters.haptics.playImpact}
      onDragEnd={moveItem}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, content: { padding: SPACING.lg } });
