import { fireEvent, screen } from '@testing-library/react-native';

import { getTexts } from '@test/support/getTexts';
import { renderNotes, renderQuotes } from '@test/support/renderNotes';
import { enterText, pressButton, pressControl, runInApp } from '@test/support/userActions';

const SEARCH_LABEL = 'Search memos and quotes';
const WALDEN_QUOTE = { text: 'Simplify.', book: 'Walden', author: 'Thoreau', page: '89' };
const EMMA_QUOTE = { text: 'Badly done!', book: 'Emma', author: 'Austen', page: '295' };

async function searchNotes(query: string) {
  await pressButton('Search notes');
  await enterText(SEARCH_LABEL, query);
}

function openMemoMenu(name: RegExp) {
  return runInApp(() => fireEvent(screen.getByRole('button', { name }), 'longPress'));
}

test.each([
  ['Memos', 'No memos yet'],
  ['Quotes', 'No quotes yet'],
])('%s has an empty state', async (segment, expectedTitle) => {
  await renderNotes();

  await pressControl('radio', segment);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe('memos', () => {
  test('a memo without a title shows its first line', async () => {
    await renderNotes({ memos: [{ body: 'Parking\nLevel 3' }] });

    expect(getTexts(/Parking|Level/)).toEqual(['Parking', 'Level 3']);
  });

  test.each([
    ['Pin to top', 'Pinned'],
    ['Delete', 'No memos yet'],
  ])('the long-press action "%s" results in "%s"', async (actionName, expectedText) => {
    await renderNotes({ memos: [{ title: 'Soup' }] });
    await openMemoMenu(/Soup/);

    await pressButton(actionName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('quotes', () => {
  test('the quote of the day is first, and is listed once', async () => {
    await renderQuotes([WALDEN_QUOTE, EMMA_QUOTE]);

    expect(getTexts(/of the day|Simplify|Badly/)).toEqual([
      'Quote of the day',
      'Badly done!',
      'Simplify.',
    ]);
  });

  test('the quote of the day changes on the next day', async () => {
    const { device } = await renderQuotes([WALDEN_QUOTE, EMMA_QUOTE]);

    jest.setSystemTime(new Date('2027-01-09T08:00'));
    await runInApp(() => device.fakes.appLifecycle.emitEvent('resume'));

    expect(getTexts(/Simplify|Badly/)).toEqual(['Simplify.', 'Badly done!']);
  });

  test('a book filter shows that book in page order', async () => {
    const waldenQuotes = ['10', 'xiv', '12-13', '9'].map((page) => ({ book: 'Walden', page }));
    await renderQuotes([...waldenQuotes, EMMA_QUOTE]);

    await pressControl('radio', 'Walden');

    expect(getTexts(/^pp?\. /)).toEqual(['p. xiv', 'p. 9', 'p. 10', 'pp. 12-13']);
  });

  test('deleting the last quote of the filtered book selects all books', async () => {
    await renderQuotes([WALDEN_QUOTE, EMMA_QUOTE]);
    await pressControl('radio', 'Walden');
    await pressButton(/Simplify/);

    await pressButton('Delete quote');

    expect(screen.getByRole('radio', { name: 'All books' })).toBeChecked();
  });

  test.each([
    ['Copy', 'copiedText'],
    ['Share', 'sharedText'],
  ])('%s includes the citation', async (buttonName, callName) => {
    const { device } = await renderQuotes([WALDEN_QUOTE]);
    await pressButton(/Simplify/);

    await pressButton(buttonName);

    expect(device.fakes.latestCalls.getState()).toHaveProperty(
      callName,
      '“Simplify.”\n— Thoreau, Walden, p. 89',
    );
  });

  test('Undo restores a deleted quote', async () => {
    await renderQuotes([WALDEN_QUOTE]);
    await pressButton(/Simplify/);
    await pressButton('Delete quote');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /Simplify/ })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('filters memos by title and body', async () => {
    await renderNotes({
      memos: [{ title: 'Bank', body: 'Crédit Agricole' }, { title: 'Bank holiday' }],
    });

    await searchNotes('credit bank');

    expect(screen.getByRole('button', { name: /Bank/ })).toHaveTextContent(/Crédit Agricole/);
  });

  test('searches every book while a book filter is set', async () => {
    await renderQuotes([WALDEN_QUOTE, EMMA_QUOTE]);
    await pressControl('radio', 'Walden');

    await searchNotes('austen');

    expect(getTexts(/Simplify|Badly/)).toEqual(['Badly done!']);
  });

  test('counts the matches of both segments', async () => {
    await renderNotes({ memos: [{ title: 'Soup' }], quotes: [WALDEN_QUOTE] });

    await searchNotes('walden');

    expect(getTexts(/\(\d\)/)).toEqual(['Memos (0)', 'Quotes (1)']);
  });

  test.each(['Memos', 'Quotes'])('%s has a no-results state', async (segment) => {
    await renderNotes({ memos: [{ title: 'Soup' }], quotes: [WALDEN_QUOTE] });
    await pressControl('radio', segment);

    await searchNotes('zebra');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('Android back closes the search', async () => {
    const { device } = await renderNotes();
    await searchNotes('zebra');

    await runInApp(device.fakes.backButton.pressButton);

    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
  });

  test('a memo added during a search is visible', async () => {
    await renderNotes();
    await searchNotes('zebra');
    await pressButton('New memo');
    await enterText('Memo', 'Level 3');

    await pressButton('Done');

    expect(screen.getByText('Level 3')).toBeOnTheScreen();
  });
});

describe('with 5,000 notes', () => {
  const notes = {
    memos: Array.from({ length: 2500 }, (_, index) => ({ title: `Café ${index}` })),
    quotes: Array.from({ length: 2500 }, (_, index) => ({ text: `Café ${index}` })),
  };

  test.each(['Memos', 'Quotes'])('%s renders only the first rows', async (segment) => {
    await renderNotes(notes);

    await pressControl('radio', segment);

    expect(getTexts(/^Café \d/)).toHaveLength(10);
  });

  test('a further keystroke normalises only the query', async () => {
    await renderNotes(notes);
    await searchNotes('caf');
    const normalize = jest.spyOn(String.prototype, 'normalize');

    await enterText(SEARCH_LABEL, 'café');

    const normalizedTexts = new Set(normalize.mock.contexts.map(String));
    normalize.mockRestore();
    expect(normalizedTexts).toEqual(new Set(['café']));
  });
});
