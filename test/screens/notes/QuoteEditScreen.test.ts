import { fireEvent, screen } from '@testing-library/react-native';

import { getTexts } from '@test/support/getTexts';
import { renderQuotes } from '@test/support/renderNotes';
import { enterText, pressButton, pressControl, runInApp } from '@test/support/userActions';

const QUOTES = [
  { text: 'Simplify.', book: 'Walden', author: 'Henry David Thoreau', page: '89' },
  { text: 'Badly done!', book: 'Emma', author: 'Jane Austen', page: '295' },
];

async function openNewQuote() {
  const services = await renderQuotes(QUOTES);
  await pressButton('New quote');
  return services;
}

async function openStoredQuote() {
  const services = await renderQuotes(QUOTES);
  await pressButton(/Simplify/);
  await pressButton('Edit quote');
  return services;
}

test('saves the text, book, author and page', async () => {
  const { quotes } = await renderQuotes();
  await pressButton('Add a quote');
  await enterText('Quote', 'Call me Ishmael.');
  await enterText('Book', 'Moby-Dick');
  await enterText('Author', 'Melville');
  await enterText('Page', 'xiv');

  await pressButton('Save');

  expect(quotes.store.getState()).toMatchObject([
    { text: 'Call me Ishmael.', book: 'Moby-Dick', author: 'Melville', page: 'xiv' },
  ]);
});

test.each([
  ['Quote', ' ', 'Enter the quote'],
  ['Page', '1'.repeat(31), 'Use 30 characters or fewer'],
])('rejects the %s "%s"', async (label, text, expectedMessage) => {
  await openStoredQuote();
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a double tap on Save adds one quote', async () => {
  const { quotes } = await openNewQuote();
  await enterText('Quote', 'Call me Ishmael.');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runInApp(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(quotes.store.getState()).toHaveLength(3);
});

test('suggests the last book used first', async () => {
  await openNewQuote();

  expect(getTexts(/Walden|Emma/)).toEqual(['Emma', 'Walden']);
});

test('suggests only the books that match the Book field', async () => {
  await openNewQuote();

  await enterText('Book', 'wal');

  expect(getTexts(/Walden|Emma/)).toEqual(['Walden']);
});

test('a suggestion fills the book and the author', async () => {
  await openNewQuote();

  await pressButton('Use Walden');

  expect(screen.getByLabelText('Book')).toHaveDisplayValue('Walden');
  expect(screen.getByLabelText('Author')).toHaveDisplayValue('Henry David Thoreau');
});

test('"Save and add another" opens an empty form for the same book', async () => {
  await openNewQuote();
  await enterText('Quote', 'Call me Ishmael.');
  await enterText('Book', 'Moby-Dick');

  await pressButton('Save and add another');

  expect(screen.getByLabelText('Quote')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Book')).toHaveDisplayValue('Moby-Dick');
});

test('a new quote starts with the book of the filter', async () => {
  await renderQuotes(QUOTES);
  await pressControl('radio', 'Walden');

  await pressButton('New quote');

  expect(screen.getByLabelText('Book')).toHaveDisplayValue('Walden');
});

test.each([
  ['The mass of men lead', 'lives of quiet des-\nperation.'],
  ['The mass of men lead lives of qui-', 'et des-\nperation.'],
])('continues "%s" with a scanned paragraph', async (typedText, scannedText) => {
  const { device } = await openNewQuote();
  device.fakes.textRecognizer.setReader(async () => scannedText);
  await enterText('Quote', typedText);
  await pressButton('Scan a page');
  await pressButton('Take photo');
  await pressButton('Select all');

  await pressButton('Use 2 lines');

  expect(screen.getByLabelText('Quote')).toHaveDisplayValue(
    'The mass of men lead lives of quiet desperation.',
  );
});

test('confirms the save of a quote that the book filter hides', async () => {
  await renderQuotes(QUOTES);
  await pressControl('radio', 'Walden');
  await pressButton('New quote');
  await enterText('Quote', 'Call me Ishmael.');
  await enterText('Book', 'Moby-Dick');

  await pressButton('Save');

  expect(screen.getByText('Quote saved')).toBeOnTheScreen();
});

test('the list shows an edit', async () => {
  await openStoredQuote();
  await enterText('Quote', 'Simplify, simplify.');

  await pressButton('Save');

  expect(getTexts(/Simplify/)).toEqual(['Simplify, simplify.']);
});

test('copies the fields as they are typed', async () => {
  const { device } = await openStoredQuote();
  await enterText('Author', 'Thoreau');

  await pressButton('Copy');

  expect(device.fakes.latestCalls.getState().copiedText).toBe(
    '“Simplify.”\n— Thoreau, Walden, p. 89',
  );
});

test('deletes the quote', async () => {
  await openStoredQuote();

  await pressButton('Delete quote');

  expect(getTexts(/Simplify|Badly/)).toEqual(['Badly done!']);
});

test('asks before leaving a changed form', async () => {
  await openNewQuote();
  await enterText('Quote', 'Call me Ishmael.');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('with a full disk it shows an error and keeps the input', async () => {
  const { device } = await openNewQuote();
  await enterText('Quote', 'Call me Ishmael.');
  device.sqlite.store.setState({ isDiskFull: true });

  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quote')).toHaveDisplayValue('Call me Ishmael.');
});
