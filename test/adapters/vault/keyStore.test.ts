import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import { keyStore } from '@/adapters/vault/keyStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  canUseBiometricAuthentication: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' },
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const { biometric, screenLock } = keyStore.slots;

beforeEach(() => {
  jest.mocked(Keychain.getGenericPassword).mockReset();
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: true });
});

test.each([
  [0, false, 'none'],
  [1, false, 'screenLock'],
  [2, false, 'screenLock'],
  [3, true, 'biometric'],
])(
  'enrolled level %i with strong biometrics %s is %s',
  async (level, canUseBiometrics, expectedSecurity) => {
    jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(level);
    jest.mocked(SecureStore.canUseBiometricAuthentication).mockReturnValue(canUseBiometrics);

    expect(await keyStore.getDeviceSecurity()).toBe(expectedSecurity);
  },
);

test('a biometric key is stored so that reading it requires authentication', async () => {
  await biometric.writeKey('alias', 'a2V5');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'alias',
    'a2V5',
    expect.objectContaining({ requireAuthentication: true }),
  );
});

test('an invalidated biometric key fails to read', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  expect(await biometric.readKey('alias')).toEqual({ status: 'failed' });
});

test.each([
  ['Could not Authenticate the user: User canceled the authentication. Cancel', 'cancelled'],
  ['User canceled the operation.', 'cancelled'],
  ['Could not Authenticate the user: Unknown error (code: 5). Vorgang abgebrochen', 'cancelled'],
  ['Could not Authenticate the user: Timeout. Zeitüberschreitung', 'cancelled'],
  ['Could not Authenticate the user: Lockout. Too many attempts', 'failed'],
])('the secure-store error "%s" is %s', async (message, status) => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error(message));

  expect(await biometric.readKey('alias')).toEqual({ status });
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_INVALIDATED', 'failed'],
  ['E_INTERNAL_ERROR', 'failed'],
])('the keychain error %s is %s', async (code, status) => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await screenLock.readKey('alias')).toEqual({ status });
});

test('a cancelled screen-lock prompt does not write the keychain', async () => {
  jest
    .mocked(LocalAuthentication.authenticateAsync)
    .mockResolvedValue({ success: false, error: 'user_cancel' });

  await screenLock.writeKey('alias', 'a2V5');

  expect(Keychain.setGenericPassword).not.toHaveBeenCalled();
});

test('a cancelled screen-lock prompt does not read the keychain', async () => {
  jest
    .mocked(LocalAuthentication.authenticateAsync)
    .mockResolvedValue({ success: false, error: 'user_cancel' });

  await screenLock.readKey('alias');

  expect(Keychain.getGenericPassword).not.toHaveBeenCalled();
});

test.each([
  ['user_cancel', 'cancelled'],
  ['timeout', 'cancelled'],
  ['lockout', 'failed'],
] as const)('the screen-lock prompt error %s is %s', async (error, status) => {
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await screenLock.readKey('alias')).toEqual({ status });
});

test('a screen-lock prompt that never settled does not block the next one', async () => {
  const authenticate = jest.mocked(LocalAuthentication.authenticateAsync);
  authenticate.mockResolvedValue({ success: false, error: 'app_cancel' });
  jest.mocked(LocalAuthentication.cancelAuthenticate).mockImplementationOnce(async () => {
    authenticate.mockResolvedValue({ success: true });
  });

  await screenLock.readKey('alias');

  expect(Keychain.getGenericPassword).toHaveBeenCalled();
});

test.each([
  [29, 'weak', undefined],
  [30, 'strong', 'BiometryAnyOrDevicePasscode'],
])(
  'API %i requests only authenticators that it supports',
  async (apiLevel, biometricsSecurityLevel, accessControl) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await screenLock.readKey('alias');

    expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ biometricsSecurityLevel }),
    );
    expect(Keychain.getGenericPassword).toHaveBeenCalledWith(
      expect.objectContaining({ accessControl, storage: 'KeystoreAESGCM' }),
    );
  },
);
