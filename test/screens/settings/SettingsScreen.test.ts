import { screen } from '@testing-library/react-native';

import type { Adapters } from '@/interfaces/Adapters';
import { createFakeAdSlot } from '@dev/fakes/createFakeAdSlot';
import { createTestDevice, createTestServices, TEST_LOCALE } from '@test/support/createTestDevice';
import { renderAppWithAds, startApp } from '@test/support/upgradeFixtures';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  runInApp,
  submitText,
} from '@test/support/userActions';

async function renderSettings(overrides: Partial<Adapters> = {}) {
  const services = await startApp(await createTestDevice(overrides));
  await openTab('Settings');
  return services;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('currency symbol', () => {
  test('defaults to the symbol of the phone', async () => {
    await renderSettings({ locale: { ...TEST_LOCALE, currencySymbol: '₪' } });

    expect(getButton('Currency symbol, ₪')).toBeOnTheScreen();
  });

  test('saves a common symbol with one tap', async () => {
    await renderSettings();
    await pressButton(/^Currency symbol/);

    await pressControl('radio', '€');

    expect(getButton('Currency symbol, €')).toBeOnTheScreen();
  });

  test('returns to the symbol of the phone', async () => {
    const { preferences } = await renderSettings();
    await runInApp(() => preferences.updatePreferences({ currencySymbol: '€' }));
    await pressButton(/^Currency symbol/);

    await pressControl('radio', 'Same as phone ($)');

    expect(preferences.store.getState().currencySymbol).toBeNull();
  });

  test('previews a price with the typed symbol', async () => {
    await renderSettings();
    await pressButton(/^Currency symbol/);

    await enterText('Another symbol', 'AED');

    expect(screen.getByText('Prices look like AED 12.50')).toBeOnTheScreen();
  });

  test('saves a custom symbol without surrounding spaces', async () => {
    const { preferences } = await renderSettings();
    await pressButton(/^Currency symbol/);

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
    await renderSettings();
    await pressButton(/^Currency symbol/);

    await submitText('Another symbol', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the return key in the unchanged field shows no error', async () => {
    await renderSettings();
    await pressButton(/^Currency symbol/);

    await submitText('Another symbol', '');

    expect(screen.queryByText('Enter a symbol')).toBeNull();
  });

  test('asks before it discards a typed symbol', async () => {
    await renderSettings();
    await pressButton(/^Currency symbol/);
    await enterText('Another symbol', 'Rp');

    await pressButton('Close');

    expect(getButton('Discard')).toBeOnTheScreen();
  });
});

test('saves the default reminder time', async () => {
  await renderSettings();
  await pressButton(/^Default reminder time/);

  await enterText('Time', '18:30');
  await pressButton('Done');

  expect(getButton('Default reminder time, 6:30 PM')).toBeOnTheScreen();
});

test('applies the dark appearance at once', async () => {
  await renderSettings();
  await pressButton(/^Appearance/);

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#F2F2F2' });
});

test('applies the appearance to native dialogs', async () => {
  const { device } = await renderSettings();
  await pressButton(/^Appearance/);

  await pressControl('radio', 'Dark');

  expect(device.fakes.latestCalls.getState().nativeAppearance).toBe('dark');
});

test('applies the saved appearance to native dialogs on start-up', async () => {
  const services = await createTestServices();
  services.preferences.updatePreferences({ appearance: 'light' });

  await startApp(services.device);

  expect(services.device.fakes.latestCalls.getState().nativeAppearance).toBe('light');
});

describe('with the disk full', () => {
  beforeEach(async () => {
    const { device } = await renderSettings();
    device.sqlite.store.setState({ isDiskFull: true });
  });

  test('reports the failure and keeps a typed symbol', async () => {
    await pressButton(/^Currency symbol/);

    await submitText('Another symbol', 'Rp');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Another symbol')).toHaveDisplayValue('Rp');
  });

  test('reports the failure and shows the saved reminder time', async () => {
    await pressButton(/^Default reminder time/);

    await enterText('Time', '18:30');
    await pressButton('Done');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getButton('Default reminder time, 9:00 AM')).toBeOnTheScreen();
  });

  test('reports the failure and keeps the saved appearance selected', async () => {
    await pressButton(/^Appearance/);

    await pressControl('radio', 'Dark');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('upgrade card', () => {
  test.each([
    ['Remove ads. Every feature stays free', { adSlot: createFakeAdSlot() }],
    ['Remove ads. Not available in this version', { adSlot: createFakeAdSlot(), billing: null }],
    ['No ads in this version. Every feature is free', { adSlot: null, billing: null }],
  ])('describes the connected vendors as "%s"', async (expectedName, overrides) => {
    await renderSettings(overrides);

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test('names the current plan', async () => {
    await renderAppWithAds(['yearly']);

    await openTab('Settings');

    expect(getButton('You’re ad-free. Yearly plan')).toBeOnTheScreen();
  });
});

describe('after a failed entitlement check', () => {
  async function renderFailedCheck() {
    const { upgrade, device } = await renderSettings();
    device.fakes.billing.store.setState({ response: 'fail' });
    await runInApp(upgrade.checkEntitlements);
    return device.fakes.billing;
  }

  test('a successful retry removes the warning', async () => {
    const billing = await renderFailedCheck();
    billing.store.setState({ response: 'succeed' });

    await pressButton('Check again');

    expect(screen.queryByText(/Couldn’t check your purchases/)).toBeNull();
  });

  test('a failed retry is reported', async () => {
    await renderFailedCheck();

    await pressButton('Check again');

    expect(screen.getByText(/Still no answer/)).toBeOnTheScreen();
  });
});
