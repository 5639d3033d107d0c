import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { NoSearchResults } from '@/components/ui/NoSearchResults';
import { ScreenList } from '@/components/ui/ScreenList';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useScrollReset } from '@/hooks/useScrollReset';
import type { Quote } from '@/schemas/notes';
import { getQuoteOfTheDay } from '@/utils/notes/getQuoteOfTheDay';

import { QuoteCard } from './QuoteCard';
import { QuoteSheet } from './QuoteSheet';
import { QuotesIllustration } from './QuotesIllustration';

interface QuoteListProps {
  /** The quotes that match `query` or the book filter. */
  quotes: Quote[];
  query: string;
  hasQuoteOfTheDay: boolean;
  header: ReactElement | null;
  onAddQuote: () => void;
}

export function QuoteList({
  quotes,
  query,
  hasQuoteOfTheDay,
  header,
  onAddQuote,
}: QuoteListProps): ReactNode {
  const currentDate = useCurrentDate();
  const listRef = useScrollReset(query);
  const [openedQuote, setOpenedQuote] = useState<Quote | null>(null);
  const quoteOfTheDay = useMemo(
    () => (hasQuoteOfTheDay ? getQuoteOfTheDay(quotes, currentDate) : undefined),
    [hasQuoteOfTheDay, quotes, currentDate],
  );
  const orderedQuotes = useMemo(
    () =>
      quoteOfTheDay
        ? [quoteOfTheDay, ...quotes.filter((quote) => quote !== quoteOfTheDay)]
        : quotes,
    [quoteOfTheDay, quotes],
  );

  if (quotes.length === 0 && query !== '') return <NoSearchResults query={query} />;
  if (quotes.length === 0) {
    return (
      <EmptyState
        illustration={<QuotesIllustration />}
        title="No quotes yet"
        message="Type or scan the lines you love, with their book and page."
        action={{ label: 'Add a quote', icon: 'add', onPress: onAddQuote }}
      />
    );
  }
  return (
    <>
      <ScreenList
        ref={listRef}
        data={orderedQuotes}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <QuoteCard
            quote={item}
            query={query}
            isQuoteOfTheDay={item === quoteOfTheDay}
            onOpen={setOpenedQuote}
          />
        )}
      />
      {openedQuote && <QuoteSheet quote={openedQuote} onClose={() => setOpenedQuote(null)} />}
    </>
  );
}
