import { quotesTable } from '@/database/tables/notes';
import { createTestServices } from '@test/support/createTestDevice';
import { createQuote, createServicesWithNotes } from '@test/support/noteFixtures';

const QUOTE_INPUT = { text: 'Simplify.', book: 'Walden', author: 'Thoreau', page: 'xiv' };

test('an added quote exists after a restart', async () => {
  const { quotes, device } = await createTestServices();
  quotes.addQuote(QUOTE_INPUT);

  const restartedServices = await createTestServices(device);

  expect(restartedServices.quotes.store.getState()).toMatchObject([QUOTE_INPUT]);
});

test('trims each field', async () => {
  const { quotes } = await createTestServices();

  const quote = quotes.addQuote({
    text: 'Simplify.\n',
    book: 'Walden ',
    author: ' Thoreau',
    page: ' xiv ',
  });

  expect(quote).toMatchObject(QUOTE_INPUT);
});

test('an update keeps the id and createdAt', async () => {
  const { quotes } = await createServicesWithNotes({ quotes: [{}] });

  quotes.updateQuote('quote-0', QUOTE_INPUT);

  quotes.invalidateState();
  expect(quotes.store.getState()).toEqual([createQuote(QUOTE_INPUT)]);
});

test('undoing a deletion returns the quote to its index', async () => {
  const { quotes } = await createServicesWithNotes({ quotes: [{ text: 'Older' }] });
  quotes.addQuote({ ...QUOTE_INPUT, text: 'Newer' });
  const undoDeletion = quotes.deleteQuote('quote-0');

  undoDeletion();

  expect(quotes.store.getState().map(({ text }) => text)).toEqual(['Newer', 'Older']);
});

test('undoing a deletion does not overwrite a restored quote with the same id', async () => {
  const { quotes, device } = await createServicesWithNotes({ quotes: [{}] });
  const undoDeletion = quotes.deleteQuote('quote-0');
  device.database
    .insert(quotesTable)
    .values(createQuote({ text: 'Restored' }))
    .run();
  quotes.invalidateState();

  undoDeletion();

  expect(quotes.store.getState()).toMatchObject([{ text: 'Restored' }]);
});
