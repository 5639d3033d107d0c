import 'expo-sqlite/localStorage/install';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createFakeBilling } from '@test/fakes/createFakeBilling';
import { registerDevMenuItems } from 'expo-dev-client';

import type { DevEnvironment } from '@dev/DevEnvironment';
import { createFakeAdSlot } from '@dev/fakes/createFakeAdSlot';
import { createFakeDriveStore } from '@dev/fakes/createFakeDriveStore';
import { persistStore } from '@dev/fakes/persistStore';
import { loadSampleData } from '@dev/sampleData/loadSampleData';

/** Uses the phone's real adapters, and fakes only the ad, billing and drive vendors. */
export function createPhoneEnvironment(): DevEnvironment {
  const billing = createFakeBilling();
  const driveStore = createFakeDriveStore();
  persistStore('billing', billing.store);
  persistStore('driveStore', driveStore.store);
  return {
    adapters: { ...createDeviceAdapters(), adSlot: createFakeAdSlot(), billing, driveStore },
    startTools(loadServices) {
      void registerDevMenuItems([
        {
          name: 'Load sample data',
          shouldCollapse: true,
          callback: async () => loadSampleData(await loadServices(), 'typical'),
        },
        {
          name: 'Refund purchases',
          shouldCollapse: true,
          async callback() {
            billing.store.setState({ entitlements: [] });
            const { upgrade } = await loadServices();
            await upgrade.checkEntitlements();
          },
        },
      ]);
    },
  };
}
