import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { AdBanner } from '@/components/ads/AdBanner';
import { BookFilter } from '@/components/notes/BookFilter';
import { MemoList } from '@/components/notes/MemoList';
import { QuoteList } from '@/components/notes/QuoteList';
import { SearchToggleButton } from '@/components/search/SearchToggleButton';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingBody } from '@/components/ui/KeyboardAvoidingBody';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useBooks } from '@/hooks/notes/useBooks';
import { useVisibleNotes } from '@/hooks/notes/useVisibleNotes';
import { useHeaderSearch } from '@/hooks/search/useHeaderSearch';

export function NotesScreen(): ReactNode {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<'memos' | 'quotes'>('memos');
  const [selectedBookKey, setSelectedBookKey] = useState<string | null>(null);
  const search = useHeaderSearch();
  const query = search.deferredQuery;
  const hasQuery = query !== '';
  const books = useBooks();
  // A query searches every book, so it suspends the book filter.
  const selectedBook = hasQuery ? undefined : books.find(({ key }) => key === selectedBookKey);
  const { memos, quotes } = useVisibleNotes(query, selectedBook);

  // The query could hide the new note, so adding one closes the search.
  function addNote(): void {
    search.closeSearch();
    if (segment === 'memos') navigation.navigate('MemoEdit', {});
    else navigation.navigate('QuoteEdit', { bookQuoteId: selectedBook?.quotes[0]?.id });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Notes"
        actions={
          <>
            <SearchToggleButton label="Search notes" search={search} />
            <IconButton
              icon="add"
              label={segment === 'memos' ? 'New memo' : 'New quote'}
              variant="accent"
              onPress={addNote}
            />
          </>
        }
      >
        {search.isOpen && (
          <SearchField
            label="Search memos and quotes"
            query={search.query}
            autoFocus
            onChangeQuery={search.setQuery}
          />
        )}
        <SegmentedControl
          isOnHeader
          options={[
            { value: 'memos', label: hasQuery ? `Memos (${memos.length})` : 'Memos' },
            { value: 'quotes', label: hasQuery ? `Quotes (${quotes.length})` : 'Quotes' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </ScreenHeader>
      <KeyboardAvoidingBody>
        {segment === 'memos' && <MemoList memos={memos} query={query} onAddMemo={addNote} />}
        {segment === 'quotes' && (
          <QuoteList
            quotes={quotes}
            query={query}
            hasQuoteOfTheDay={!hasQuery && !selectedBook}
            header={
              hasQuery ? null : (
                <BookFilter
                  books={books}
                  selectedBook={selectedBook}
                  onSelectBook={setSelectedBookKey}
                />
              )
            }
            onAddQuote={addNote}
          />
        )}
      </KeyboardAvoidingBody>
      <AdBanner />
    </Screen>
  );
}
