import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { useBooks } from '@/hooks/notes/useBooks';
import type { QuoteInput } from '@/schemas/notes';
import { createSearchFilter } from '@/utils/createSearchFilter';
import type { Book } from '@/utils/notes/groupQuotesByBook';

import { BookChipList } from './BookChipList';

const filterBooks = createSearchFilter<Book>(({ title, author }) => [title, author]);

interface BookSuggestionsProps {
  form: UseFormReturn<QuoteInput>;
}

/** The books that match the Book field, except the one that the form already holds. */
export function BookSuggestions({ form }: BookSuggestionsProps): ReactNode {
  const [enteredTitle, enteredAuthor] = useWatch({
    control: form.control,
    name: ['book', 'author'],
  });
  const suggestedBooks = filterBooks(useBooks(), enteredTitle).filter(
    ({ title, author }) => title !== enteredTitle || (author !== '' && author !== enteredAuthor),
  );

  function selectBook({ title, author }: Book): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('book', title, options);
    form.setValue('author', author, options);
    form.setFocus(form.getValues('text') === '' ? 'text' : 'page');
  }

  return (
    <BookChipList
      books={suggestedBooks}
      renderChip={(book) => (
        <Chip
          label={book.title}
          accessibilityLabel={`Use ${book.title}`}
          icon="book-outline"
          onPress={() => selectBook(book)}
        />
      )}
    />
  );
}
