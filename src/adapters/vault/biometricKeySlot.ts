import * as SecureStore from 'expo-secure-store';

import type { KeySlot, KeyStoreFailure } from '@/interfaces/KeyStore';

// expo-secure-store has no error codes. Android's code 5 is a prompt that the system dismissed,
// for example because the user left the app.
const CANCELLATION_MESSAGE_PATTERN = /User canceled|Timeout\.|\(code: 5\)/;

function createOptions(alias: string, promptText?: string): SecureStore.SecureStoreOptions {
  return {
    // Android keeps one keystore key per service, so each alias gets a key of its own.
    keychainService: alias,
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt: promptText,
  };
}

function convertError(error: unknown): KeyStoreFailure {
  return { status: CANCELLATION_MESSAGE_PATTERN.test(String(error)) ? 'cancelled' : 'failed' };
}

export const biometricKeySlot: KeySlot = {
  async readKey(alias) {
    try {
      const options = createOptions(alias, 'Unlock your vault');
      const base64Key = await SecureStore.getItemAsync(alias, options);
      return base64Key === null ? { status: 'failed' } : { status: 'success', base64Key };
    } catch (error) {
      return convertError(error);
    }
  },
  async writeKey(alias, base64Key) {
    try {
      const options = createOptions(alias, 'Turn on quick unlock for your vault');
      await SecureStore.setItemAsync(alias, base64Key, options);
      return { status: 'success' };
    } catch (error) {
      return convertError(error);
    }
  },
  deleteKey: (alias) => SecureStore.deleteItemAsync(alias, createOptions(alias)),
};
