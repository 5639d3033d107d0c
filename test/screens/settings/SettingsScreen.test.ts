import { screen } from '@testing-library/react-native';

import { createFakeAdSlot } from '@dev/fakes/createFakeAdSlot';
import { createTestServices } from '@test/support/createTestDevice';
import { renderSettings } from '@test/support/renderSettings';
import { renderAppWithAds, startApp } from '@test/support/upgradeFixtures';
import { enterText, openTab, pressButton, pressControl, runInApp } from '@test/support/userActions';

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function setEveningReminderTime() {
  await pressButton(/^Default reminder time/);
  await enterText('Time', '18:30');
  await pressButton('Done');
}

async function selectDarkAppearance() {
  await pressButton(/^Appearance/);
  await pressControl('radio', 'Dark');
}

test('saves the default reminder time', async () => {
  await renderSettings();

  await setEveningReminderTime();

  expect(getButton('Default reminder time, 6:30 PM')).toBeOnTheScreen();
});

test('applies the dark appearance at once', async () => {
  await renderSettings();

  await selectDarkAppearance();

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#F2F2F2' });
});

test('applies the appearance to native dialogs', async () => {
  const { device } = await renderSettings();

  await selectDarkAppearance();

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

  test.each([
    ['reminder time', setEveningReminderTime],
    ['appearance', selectDarkAppearance],
  ])('reports a failure to save the %s', async (_name, changePreference) => {
    await changePreference();

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  test('shows the saved reminder time', async () => {
    await setEveningReminderTime();

    expect(getButton('Default reminder time, 9:00 AM')).toBeOnTheScreen();
  });

  test('keeps the saved appearance selected', async () => {
    await selectDarkAppearance();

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
