import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { SecureClipboard } from '@/interfaces/SecureClipboard';

/** Defined in modules/secure-clipboard. */
const nativeModule = requireNativeModule<SecureClipboard>('SecureClipboard');

export const secureClipboard: SecureClipboard = {
  writeSecret: (text, timeoutMs) => nativeModule.writeSecret(text, timeoutMs),
  async clearSecret() {
    // An iOS pasteboard item expires on time by itself.
    if (Platform.OS === 'android') await nativeModule.clearSecret();
  },
};
