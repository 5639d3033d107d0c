import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Book } from '@/utils/notes/groupQuotesByBook';

const MAX_CHIP_WIDTH = 220;

interface BookChipListProps {
  books: Book[];
  leadingChip?: ReactElement;
  renderChip: (book: Book) => ReactNode;
}

/** A virtualised row of chips that scrolls to the edges of a padded screen. */
export function BookChipList({ books, leadingChip, renderChip }: BookChipListProps): ReactNode {
  if (books.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={books}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      ListHeaderComponent={leadingChip}
      ListHeaderComponentStyle={styles.chip}
      renderItem={({ item }) => <View style={styles.chip}>{renderChip(item)}</View>}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  chip: { maxWidth: MAX_CHIP_WIDTH, marginRight: SPACING.sm },
});
