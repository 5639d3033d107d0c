import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useScrollReset } from '@/hooks/useScrollReset';

import { CardSegment } from './CardSegment';
import { ScreenList } from './ScreenList';
import { SectionTitle } from './SectionTitle';

export interface ItemGroup<Item> {
  title?: string;
  items: Item[];
}

interface GroupedListProps<Item> {
  /** Groups without items are omitted. */
  groups: ItemGroup<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactElement | null;
  emptyState?: ReactElement;
  /** The list returns to its top when this value, such as a search query, changes. */
  scrollResetKey?: string;
}

/** A virtualised list that draws each group as one card under its title. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  scrollResetKey,
}: GroupedListProps<Item>): ReactNode {
  const listRef = useScrollReset(scrollResetKey);
  const rows = useMemo(
    () =>
      groups.flatMap(({ title, items }) =>
        items.map((item, index) => ({
          item,
          title,
          isFirst: index === 0,
          isLast: index === items.length - 1,
        })),
      ),
    [groups],
  );
  return (
    <ScreenList
      ref={listRef}
      data={rows}
      keyExtractor={({ item }) => getKey(item)}
      // The empty last child adds one gap below the header, and none when it renders nothing.
      ListHeaderComponent={
        <View style={styles.row}>
          {header}
          <View />
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { item, title, isFirst, isLast } }) => (
        <View style={[styles.row, isLast && styles.lastRow]}>
          {isFirst && title !== undefined && <SectionTitle title={title} />}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </CardSegment>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md },
  lastRow: { paddingBottom: SPACING.lg },
});
