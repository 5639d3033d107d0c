import { screen } from '@testing-library/react-native';

import { restartApp } from '@test/support/renderApp';
import {
  openUpgradeScreen,
  queryMountedAds,
  queryVisibleAds,
  renderAppWithAds,
} from '@test/support/upgradeFixtures';
import { openTab, pressButton } from '@test/support/userActions';

const AD_TAB_NAMES = ['Lists', 'Birthdays', 'Notes'];

test.each(AD_TAB_NAMES)('check 12: %s shows one ad before an upgrade', async (tabName) => {
  await renderAppWithAds();

  await openTab(tabName);

  expect(queryVisibleAds()).toHaveLength(1);
});

test.each([...AD_TAB_NAMES, 'Vault', 'Settings'])(
  'check 12: %s has no ad after a lifetime purchase and a restart',
  async (tabName) => {
    const { device } = await renderAppWithAds();
    await openUpgradeScreen();
    await pressButton('Buy for $14.99');

    await restartApp(device);
    await openTab(tabName);

    expect(queryMountedAds()).toHaveLength(0);
  },
);

test('check 8: no ad is mounted while the vault is unlocked', async () => {
  await renderAppWithAds();

  await openTab('Vault');

  expect(screen.getByRole('button', { name: 'Lock vault' })).toBeOnTheScreen();
  expect(queryMountedAds()).toHaveLength(0);
});

test('check 8: no ad is mounted while the lock screen shows', async () => {
  const { device } = await renderAppWithAds();
  device.fakes.keyStore.store.setState({ promptResponse: 'cancel' });

  await openTab('Vault');

  expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
  expect(queryMountedAds()).toHaveLength(0);
});

test('check 8: no ad is mounted while the passphrase screen shows', async () => {
  await renderAppWithAds();
  await openTab('Settings');

  await pressButton(/^Vault passphrase/);

  expect(screen.getByLabelText('New passphrase')).toBeOnTheScreen();
  expect(queryMountedAds()).toHaveLength(0);
});

test('check 8: no ad is requested during a visit to the vault', async () => {
  const { adSlot } = await renderAppWithAds();
  adSlot.store.setState({ loadCount: 0 });

  await openTab('Vault');
  await pressButton('New entry');
  await pressButton('Login');
  await pressButton('Back');
  await pressButton('Lock vault');

  expect(adSlot.store.getState().loadCount).toBe(0);
});
