import { screen } from '@testing-library/react-native';

import type { PlanId } from '@/schemas/upgrade';
import { createFakeAdSlot } from '@dev/fakes/createFakeAdSlot';

import { createTestDevice, createTestServices, type TestDevice } from './createTestDevice';
import { renderApp } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Returns a device with an ad vendor, whose store account owns `entitlements`. */
export async function createAdDevice(entitlements: PlanId[] = []) {
  const adSlot = createFakeAdSlot();
  const device = await createTestDevice({ adSlot });
  const { billing } = device.fakes;
  billing.store.setState({ entitlements });
  return { device, adSlot, billing };
}

export async function startApp(device: TestDevice) {
  return renderApp(await createTestServices(device));
}

export async function renderAppWithAds(entitlements: PlanId[] = []) {
  const fixture = await createAdDevice(entitlements);
  return { ...fixture, services: await startApp(fixture.device) };
}

export async function openUpgradeScreen() {
  await openTab('Settings');
  await pressButton(/^(Remove ads|You’re ad-free|No ads in this version)/);
}

export function queryVisibleAds() {
  return screen.queryAllByLabelText('Advertisement');
}

/** Includes banners that are still loading or belong to a screen without focus. */
export function queryMountedAds() {
  return screen.queryAllByLabelText('Advertisement', { includeHiddenElements: true });
}
