import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';

import type { KeyStore } from '@/interfaces/KeyStore';

import { biometricKeySlot } from './biometricKeySlot';
import { screenLockKeySlot } from './screenLockKeySlot';

export const keyStore: KeyStore = {
  async getDeviceSecurity() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'none';
    return canUseBiometricAuthentication() ? 'biometric' : 'screenLock';
  },
  slots: { biometric: biometricKeySlot, screenLock: screenLockKeySlot },
};
