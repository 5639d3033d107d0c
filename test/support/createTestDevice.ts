import * as nodeCrypto from 'node:crypto';
import initSqlJs from 'sql.js';

import { createCryptoProvider } from '@/adapters/createCryptoProvider';
import type { Adapters } from '@/interfaces/Adapters';
import { createServices } from '@/services/createServices';
import { createFakes } from '@dev/fakes/createFakes';
import { createSqlJsDatabase } from '@dev/sqlite/createSqlJsDatabase';

export const TEST_LOCALE = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  currencySymbol: '$',
  uses24HourClock: false,
} as const;

export const nodeCryptoProvider = createCryptoProvider<Buffer>({
  ...nodeCrypto,
  Buffer,
  // Fake timers do not wait for the thread pool, so the same derivation runs on this thread.
  pbkdf2: (password, salt, iterationCount, keyByteCount, digest, callback) =>
    callback(null, nodeCrypto.pbkdf2Sync(password, salt, iterationCount, keyByteCount, digest)),
});

/** The state of one phone, which outlives restarts of the app. It imports no React Native code. */
export async function createTestDevice(overrides: Partial<Adapters> = {}) {
  const sqlite = createSqlJsDatabase(await initSqlJs());
  const fakes = createFakes();
  const adapters: Adapters = {
    ...fakes,
    adSlot: null,
    openDatabase: sqlite.openDatabase,
    cryptoProvider: nodeCryptoProvider,
    locale: TEST_LOCALE,
    DateTimePicker: () => null,
    ...overrides,
  };
  return { adapters, fakes, sqlite, database: sqlite.openDatabase() };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Starts the services on a new device, or restarts them on `existingDevice`. */
export async function createTestServices(existingDevice?: TestDevice) {
  const device = existingDevice ?? (await createTestDevice());
  device.fakes.appLifecycle.removeAllListeners();
  return { ...(await createServices(device.adapters)), device };
}
