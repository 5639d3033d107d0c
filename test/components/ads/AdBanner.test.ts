import { restartApp } from '@test/support/renderApp';
import {
  createAdDevice,
  queryMountedAds,
  queryVisibleAds,
  renderAppWithAds,
  startApp,
} from '@test/support/upgradeFixtures';
import { flushEffects, openTab, runInApp } from '@test/support/userActions';

async function renderAppWithLoadResponse(loadResponse: 'fail' | 'slow') {
  const { device, adSlot } = await createAdDevice();
  adSlot.store.setState({ loadResponse });
  await startApp(device);
  return adSlot;
}

describe('loading', () => {
  test('is mounted but hidden while the ad loads', async () => {
    await renderAppWithLoadResponse('slow');

    expect(queryMountedAds()).toHaveLength(1);
    expect(queryVisibleAds()).toHaveLength(0);
  });

  test('collapses after a failed load', async () => {
    await renderAppWithLoadResponse('fail');

    expect(queryMountedAds()).toHaveLength(0);
  });

  test.each([
    [4999, 1],
    [5000, 0],
    [8000, 0],
  ])('%i ms into an 8000 ms load, mounts %i banners', async (elapsedMs, expectedCount) => {
    await renderAppWithLoadResponse('slow');

    await flushEffects(elapsedMs);

    expect(queryMountedAds()).toHaveLength(expectedCount);
  });

  test('collapses when a displayed ad fails', async () => {
    const { adSlot } = await renderAppWithAds();

    await runInApp(adSlot.emitFailure);

    expect(queryMountedAds()).toHaveLength(0);
  });

  test('loads again when the screen regains focus after a failure', async () => {
    const adSlot = await renderAppWithLoadResponse('fail');
    adSlot.store.setState({ loadResponse: 'fill' });

    await openTab('Settings');
    await openTab('Lists');

    expect(queryVisibleAds()).toHaveLength(1);
  });

  test('mounts only the banner of the focused tab', async () => {
    await renderAppWithAds();

    await openTab('Birthdays');
    await openTab('Notes');

    expect(queryMountedAds()).toHaveLength(1);
  });
});

describe('vault', () => {
  test('unmounts when the vault is unlocked behind a focused home screen', async () => {
    const { services } = await renderAppWithAds();

    await runInApp(services.vault.unlock);

    expect(queryMountedAds()).toHaveLength(0);
  });

  test('locks the vault before it requests an ad for the next tab', async () => {
    const { adSlot, services } = await renderAppWithAds();
    await openTab('Vault');
    const unlockStatesAtLoad = [];
    adSlot.store.subscribe(() =>
      unlockStatesAtLoad.push(services.vault.store.getState().isUnlocked),
    );

    await openTab('Lists');

    expect(unlockStatesAtLoad).toEqual([false]);
  });
});

describe('upgrade', () => {
  test('unmounts as soon as a purchase completes', async () => {
    const { services } = await renderAppWithAds();

    await runInApp(() => services.upgrade.purchasePlan('monthly'));

    expect(queryMountedAds()).toHaveLength(0);
  });

  test('requests no ad when an upgraded user reinstalls the app', async () => {
    const { device, adSlot, billing } = await createAdDevice();
    billing.getEntitlements = () => new Promise((resolve) => setTimeout(resolve, 2000, ['yearly']));

    await startApp(device);
    await flushEffects(2000);

    expect(adSlot.store.getState().loadCount).toBe(0);
  });

  test('requests no ad when an upgraded user starts the app offline', async () => {
    const { device, adSlot, billing } = await renderAppWithAds(['yearly']);
    billing.store.setState({ response: 'fail' });

    await restartApp(device);

    expect(adSlot.store.getState().loadCount).toBe(0);
  });

  test('shows an ad to a free user whose entitlement check fails', async () => {
    const { device, billing } = await createAdDevice();
    billing.store.setState({ response: 'fail' });

    await startApp(device);

    expect(queryVisibleAds()).toHaveLength(1);
  });

  test('shows an ad when billing is null', async () => {
    const { device } = await createAdDevice();
    device.adapters.billing = null;

    await startApp(device);

    expect(queryVisibleAds()).toHaveLength(1);
  });

  test('returns on resume after a refund', async () => {
    const { device, billing } = await renderAppWithAds(['lifetime']);
    billing.store.setState({ entitlements: [] });

    await runInApp(() => device.fakes.appLifecycle.emitEvent('resume'));

    expect(queryVisibleAds()).toHaveLength(1);
  });
});
