import { authenticateAsync, cancelAuthenticate } from 'expo-local-authentication';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import type { KeySlot, KeyStoreFailure } from '@/interfaces/KeyStore';

const PROMPT_TEXT = 'Unlock your vault';
const ANDROID_11_API_LEVEL = 30;
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel', 'timeout'];

// Android below API 30 rejects a prompt that combines strong biometrics with the credential.
function supportsCombinedPrompt(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= ANDROID_11_API_LEVEL;
}

function createOptions(alias: string): Keychain.SetOptions {
  return {
    service: alias,
    // Without an explicit storage, Android can select a cipher that needs no authentication.
    storage: Keychain.STORAGE_TYPE.AES_GCM,
    accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    accessControl: supportsCombinedPrompt()
      ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : undefined,
    authenticationPrompt: { title: PROMPT_TEXT },
  };
}

/**
 * Android authorises the key for 5 seconds after any authentication, including unlocking the
 * phone, and iOS writes without a prompt. Both therefore need an explicit one.
 */
async function authenticateUser(): Promise<{ status: 'success' } | KeyStoreFailure> {
  // An Android prompt requested in the background never settles, and blocks all later ones.
  if (Platform.OS === 'android') await cancelAuthenticate();
  const result = await authenticateAsync({
    promptMessage: PROMPT_TEXT,
    biometricsSecurityLevel: supportsCombinedPrompt() ? 'strong' : 'weak',
  });
  if (result.success) return { status: 'success' };
  return { status: CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed' };
}

function convertError(error: unknown): KeyStoreFailure {
  const isCancelled =
    error instanceof Error && 'code' in error && error.code === Keychain.ERROR_CODE.AUTH_CANCELED;
  return { status: isCancelled ? 'cancelled' : 'failed' };
}

export const screenLockKeySlot: KeySlot = {
  async readKey(alias) {
    try {
      // The iOS keychain shows its own prompt for a read.
      if (Platform.OS === 'android') {
        const authentication = await authenticateUser();
        if (authentication.status !== 'success') return authentication;
      }
      const credentials = await Keychain.getGenericPassword(createOptions(alias));
      if (!credentials) return { status: 'failed' };
      return { status: 'success', base64Key: credentials.password };
    } catch (error) {
      return convertError(error);
    }
  },
  async writeKey(alias, base64Key) {
    try {
      const authentication = await authenticateUser();
      if (authentication.status !== 'success') return authentication;
      const result = await Keychain.setGenericPassword(alias, base64Key, createOptions(alias));
      return { status: result ? 'success' : 'failed' };
    } catch (error) {
      return convertError(error);
    }
  },
  async deleteKey(alias) {
    await Keychain.resetGenericPassword({ service: alias });
  },
};
