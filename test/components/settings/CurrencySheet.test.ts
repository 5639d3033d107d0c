import { screen } from '@testing-library/react-native';

import { TEST_LOCALE } from '@test/support/createTestDevice';
import { renderSettings } from '@test/support/renderSettings';
import {
  enterText,
  pressBackdrop,
  pressButton,
  pressControl,
  runInApp,
  submitText,
} from '@test/support/userActions';

async function renderCurrencySheet() {
  const services = await renderSettings();
  await pressButton(/^Currency symbol/);
  return services;
}

test('defaults to the symbol of the phone', async () => {
  await renderSettings({ locale: { ...TEST_LOCALE, currencySymbol: '₪' } });

  expect(screen.getByRole('button', { name: 'Currency symbol, ₪' })).toBeOnTheScreen();
});

test('saves a common symbol with one tap', async () => {
  await renderCurrencySheet();

  await pressControl('radio', '€');

  expect(screen.getByRole('button', { name: 'Currency symbol, €' })).toBeOnTheScreen();
});

test('returns to the symbol of the phone', async () => {
  const { preferences } = await renderSettings();
  await runInApp(() => preferences.updatePreferences({ currencySymbol: '€' }));
  await pressButton(/^Currency symbol/);

  await pressControl('radio', 'Same as phone ($)');

  expect(preferences.store.getState().currencySymbol).toBeNull();
});

test('previews a price with the typed symbol', async () => {
  await renderCurrencySheet();

  await enterText('Another symbol', 'AED');

  expect(screen.getByText('Prices look like AED 12.50')).toBeOnTheScreen();
});

test('saves a custom symbol without surrounding spaces', async () => {
  const { preferences } = await renderCurrencySheet();

  await submitText('Another symbol', ' Rp ');

  expect(preferences.store.getState().currencySymbol).toBe('Rp');
});

test.each([
  [' ', 'Enter a symbol'],
  ['dollars', 'Use 6 characters or fewer'],
  ['10 kr', 'Enter the symbol without numbers'],
  ['١٠ kr', 'Enter the symbol without numbers'],
  ['.', 'That sign is used in amounts. Try another.'],
  ['-', 'That sign is used in amounts. Try another.'],
  ['x', 'That sign is used in amounts. Try another.'],
])('rejects %j with "%s"', async (text, expectedMessage) => {
  await renderCurrencySheet();

  await submitText('Another symbol', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the return key in the unchanged field shows no error', async () => {
  await renderCurrencySheet();

  await submitText('Another symbol', '');

  expect(screen.queryByText('Enter a symbol')).toBeNull();
});

test('asks before it discards a typed symbol', async () => {
  await renderCurrencySheet();
  await enterText('Another symbol', 'Rp');

  await pressBackdrop();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('typing a symbol clears the selected option', async () => {
  await renderCurrencySheet();

  await enterText('Another symbol', 'Rp');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

describe('saving with the disk full', () => {
  beforeEach(async () => {
    const { device } = await renderCurrencySheet();
    device.sqlite.store.setState({ isDiskFull: true });
    await submitText('Another symbol', 'Rp');
  });

  test('reports the failure', () => {
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  test('keeps the typed symbol', () => {
    expect(screen.getByLabelText('Another symbol')).toHaveDisplayValue('Rp');
  });
});
