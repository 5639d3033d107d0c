import { screen } from '@testing-library/react-native';

import { getTexts } from '@test/support/getTexts';
import { renderApp } from '@test/support/renderApp';
import { createSearchableServices } from '@test/support/searchFixtures';
import { enterText, pressButton, submitText } from '@test/support/userActions';

async function renderSearch(query: string) {
  await renderApp(await createSearchableServices());
  await pressButton('Search');
  await enterText('Search Tuckbox', query);
}

test('explains what it searches before a query is typed', async () => {
  await renderSearch('');

  expect(screen.getByText(/Your vault is never searched/)).toBeOnTheScreen();
});

test('groups the results by kind', async () => {
  await renderSearch('lemon');

  expect(getTexts(/^(Lists|Items|People|Gift ideas|Memos|Quotes)$/)).toEqual([
    'Lists',
    'Items',
    'People',
    'Gift ideas',
    'Memos',
    'Quotes',
  ]);
});

test('has a no-results state', async () => {
  await renderSearch('zebra');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test.each([
  ['a list', 'lemonade'],
  ['an item', 'unwaxed'],
])('%s opens the list screen', async (_, query) => {
  await renderSearch(query);

  await pressButton(/lemon/i);

  expect(screen.getByRole('heading', { name: 'Lemonade stand' })).toBeOnTheScreen();
});

test.each([
  ['a person', 'liz', 'Liz Lemon'],
  ['a gift idea', 'squeezer', 'Liz Lemon'],
  ['a memo', 'soup', 'Add the lemon last'],
  ['a quote', 'goethe', 'Where the lemon trees bloom'],
])('%s opens its editor', async (_, query, expectedValue) => {
  await renderSearch(query);

  await pressButton(/lemon/i);

  expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
});

test('removes a result that an edit stopped from matching', async () => {
  await renderSearch('soup');
  await pressButton(/Soup/);
  await enterText('Title', 'Stew');

  await pressButton('Done');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('shows an item that was added in an opened list', async () => {
  await renderSearch('lemonade');
  await pressButton(/Lemonade stand/);
  await submitText('New item', 'Lemonade jug');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Lemonade jug/ })).toBeOnTheScreen();
});

test('shows a deleted result again after Undo', async () => {
  await renderSearch('soup');
  await pressButton(/Soup/);
  await pressButton('Delete memo');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /Soup/ })).toBeOnTheScreen();
});
