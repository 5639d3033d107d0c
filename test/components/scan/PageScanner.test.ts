import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { openTab, pressButton, pressControl } from '@test/support/userActions';

const PAGE_TEXT = 'WALDEN\nto front only the es-\nsential facts\nof life';

async function scanPage() {
  const { fakes } = (await renderApp()).device;
  fakes.textRecognizer.setReader(async () => PAGE_TEXT);
  await openTab('Notes');
  await pressControl('radio', 'Quotes');
  await pressButton('New quote');
  await pressButton('Scan a page');
  await pressButton('Take photo');
  return fakes;
}

test('fills the quote with the lines from the first to the last selected one', async () => {
  await scanPage();

  await pressControl('checkbox', 'to front only the es-');
  await pressControl('checkbox', 'of life');
  await pressButton('Use 3 lines');

  expect(screen.getByDisplayValue('to front only the essential facts of life')).toBeOnTheScreen();
});

test('selects all lines', async () => {
  await scanPage();

  await pressButton('Select all');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
});

test('needs at least one selected line', async () => {
  await scanPage();

  expect(screen.getByRole('button', { name: 'Use lines' })).toBeDisabled();
});

test('deletes the photo before the lines are selected', async () => {
  const { cachedPhotos } = await scanPage();

  expect(cachedPhotos.size).toBe(0);
});
