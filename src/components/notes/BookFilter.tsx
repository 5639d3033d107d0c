import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import type { Book } from '@/utils/notes/groupQuotesByBook';

import { BookChipList } from './BookChipList';

interface BookFilterProps {
  books: Book[];
  selectedBook: Book | undefined;
  onSelectBook: (bookKey: string | null) => void;
}

export function BookFilter({ books, selectedBook, onSelectBook }: BookFilterProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Filter by book" style={styles.filter}>
      <BookChipList
        books={books}
        leadingChip={
          <Chip
            role="radio"
            label="All books"
            isSelected={!selectedBook}
            onPress={() => onSelectBook(null)}
          />
        }
        renderChip={({ key, title }) => (
          <Chip
            role="radio"
            label={title}
            isSelected={key === selectedBook?.key}
            onPress={() => onSelectBook(key)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { marginTop: -SPACING.xs, marginBottom: SPACING.sm } });
