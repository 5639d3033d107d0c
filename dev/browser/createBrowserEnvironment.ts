import type { DevEnvironment } from '@dev/DevEnvironment';
import { createFakeAdSlot } from '@dev/fakes/createFakeAdSlot';
import { createFakes } from '@dev/fakes/createFakes';
import { persistStore } from '@dev/fakes/persistStore';
import { mountPanel } from '@dev/panel/mountPanel';

import { browserCryptoProvider } from './browserCryptoProvider';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { loadPersistedDatabase } from './browserStorage';
import { chooseBrowserFile } from './chooseBrowserFile';
import { connectBackupFakes } from './connectBackupFakes';
import { connectBrowserEvents } from './connectBrowserEvents';
import { getBrowserLocale } from './getBrowserLocale';
import { prioritizeDragGesture } from './prioritizeDragGesture';
import { createBrowserScanAdapters } from './scan/createBrowserScanAdapters';
import { areVendorFakesEnabled } from './vendorFakes';
import './phoneFrame.css';

export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const sqlite = await loadPersistedDatabase();
  const fakes = createFakes();
  const adSlot = createFakeAdSlot();
  fakes.keyStore.store.setState({ promptResponse: 'ask' });
  fakes.filePicker.setChooser(chooseBrowserFile);
  persistStore('adSlot', adSlot.store);
  persistStore('billing', fakes.billing.store);
  persistStore('keyStore', fakes.keyStore.store);
  persistStore('notificationScheduler', fakes.notificationScheduler.store);
  persistStore('sqlite', sqlite.store);
  await connectBackupFakes(fakes);
  connectBrowserEvents(fakes);
  prioritizeDragGesture();
  return {
    adapters: {
      ...fakes,
      ...createBrowserScanAdapters(fakes),
      adSlot: areVendorFakesEnabled() ? adSlot : null,
      billing: areVendorFakesEnabled() ? fakes.billing : null,
      openDatabase: sqlite.openDatabase,
      cryptoProvider: browserCryptoProvider,
      locale: getBrowserLocale(),
      DateTimePicker: BrowserDateTimePicker,
    },
    startTools: (loadServices) => mountPanel({ fakes, adSlot, sqlite, loadServices }),
  };
}
