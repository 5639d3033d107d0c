import * as SecureStore from 'expo-secure-store';

import type { KeySlot, KeyStoreFailure } from '@/interfaces/KeyStore';

function createOptions(alias: string, promptText?: string): SecureStore.SecureStoreOptions {
  return {
    // Android keeps one keystore key per service, so each alias gets a key of its own.
    keychainService: alias,
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt: promptText,
  };
}

// expo-secure-store has no error code for a cancellation; both platforms use this phrase.
function convertError(error: unknown): KeyStoreFailure {
  return String(error).includes('User canceled') ? { status: 'cancelled' } : { status: 'failed' };
}

export const biometricKeySlot: KeySlot = {
  async readKey(alias) {
    try {
      const options = createOptions(alias, 'Unlock your vault');
      const base64Key = await SecureStore.getItemAsync(alias, options);
      return base64Key === null ? { status: 'missing' } : { status: 'success', base64Key };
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
