import type { Adapters } from '@/interfaces/Adapters';

import { createTestDevice } from './createTestDevice';
import { startApp } from './upgradeFixtures';
import { openTab } from './userActions';

export async function renderSettings(overrides: Partial<Adapters> = {}) {
  const services = await startApp(await createTestDevice(overrides));
  await openTab('Settings');
  return services;
}
