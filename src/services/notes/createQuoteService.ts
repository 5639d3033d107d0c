import { desc, eq, sql } from 'drizzle-orm';

import { quotesTable } from '@/database/tables/notes';
import { type Quote, type QuoteInput, quoteSchema } from '@/schemas/notes';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';
import { compareStrings } from '@/utils/compareStrings';

export interface QuoteService {
  /** Newest first. */
  store: ReadableStore<Quote[]>;
  addQuote: (input: QuoteInput) => Quote;
  updateQuote: (quoteId: string, input: QuoteInput) => void;
  /** Returns the undo function. */
  deleteQuote: (quoteId: string) => () => void;
  invalidateState: () => void;
}

function compareQuotes(first: Quote, second: Quote): number {
  return compareStrings(second.createdAt, first.createdAt);
}

export function createQuoteService({ database, cryptoProvider }: ServiceContext): QuoteService {
  const store = createLazyStore<Quote[]>(() =>
    database
      .select()
      .from(quotesTable)
      .orderBy(desc(sql`rowid`))
      .all()
      .sort(compareQuotes),
  );

  function findQuote(quoteId: string): Quote | undefined {
    return store.getState().find(({ id }) => id === quoteId);
  }

  function getQuote(quoteId: string): Quote {
    const quote = findQuote(quoteId);
    if (!quote) throw new RangeError(`No quote has quoteId ${quoteId}`);
    return quote;
  }

  function insertRow(quote: Quote): void {
    database.insert(quotesTable).values(quote).run();
    store.updateState((quotes) => [quote, ...quotes].sort(compareQuotes));
  }

  return {
    store,
    addQuote(input) {
      const quote = quoteSchema.parse({
        ...input,
        id: cryptoProvider.createUuid(),
        createdAt: new Date().toISOString(),
      });
      insertRow(quote);
      return quote;
    },
    updateQuote(quoteId, input) {
      const updatedQuote = quoteSchema.parse({ ...getQuote(quoteId), ...input });
      database.update(quotesTable).set(updatedQuote).where(eq(quotesTable.id, quoteId)).run();
      store.updateState((quotes) =>
        quotes.map((quote) => (quote.id === quoteId ? updatedQuote : quote)),
      );
    },
    deleteQuote(quoteId) {
      const quote = getQuote(quoteId);
      database.delete(quotesTable).where(eq(quotesTable.id, quoteId)).run();
      store.updateState((quotes) => quotes.filter(({ id }) => id !== quoteId));
      return () => {
        if (!findQuote(quoteId)) insertRow(quote);
      };
    },
    invalidateState: store.invalidateState,
  };
}
