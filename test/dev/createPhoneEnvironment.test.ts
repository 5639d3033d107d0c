import { createPhoneEnvironment } from '@dev/phone/createPhoneEnvironment';

jest.mock('@/adapters/createDeviceAdapters', () => ({ createDeviceAdapters: () => ({}) }));
jest.mock('expo-dev-client', () => ({}));
jest.mock('expo-sqlite/localStorage/install', () => ({}));

beforeEach(() => {
  const valueByKey = new Map<string, string>();
  globalThis.localStorage = {
    getItem: (key) => valueByKey.get(key) ?? null,
    setItem: (key, value) => valueByKey.set(key, value),
  };
});

test('a purchase survives a restart', async () => {
  await createPhoneEnvironment().adapters.billing.purchase('lifetime');

  const { billing } = createPhoneEnvironment().adapters;

  expect(await billing.getEntitlements()).toEqual(['lifetime']);
});

test('a file in the drive survives a restart', async () => {
  const bytes = Uint8Array.from(Buffer.from('{"name":"Zoë"}'));
  const fileId = await createPhoneEnvironment().adapters.driveStore.put('/', 'a.json', bytes);

  const { driveStore } = createPhoneEnvironment().adapters;

  expect(Buffer.from(await driveStore.get(fileId)).toString()).toBe('{"name":"Zoë"}');
});
