import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import type { DeviceSecurity, KeySlotName } from '@/interfaces/KeyStore';
import { useServices } from '@/providers/ServicesContext';

export type LockViewStatus = 'locked' | 'noScreenLock' | 'keyUnavailable' | 'error';

export interface VaultUnlock {
  status: LockViewStatus;
  isUnlocking: boolean;
  hasBiometrics: boolean;
  unlockVault: (preferredSlot?: KeySlotName) => void;
}

/** The state of the lock view. Prompts once by itself when the vault is opened or times out. */
export function useVaultUnlock(): VaultUnlock {
  const { vault, adapters } = useServices();
  const { keyStore, appLifecycle, haptics } = adapters;
  const isFocused = useIsFocused();
  const { isUnlocking, isPromptDue, unlockFailure } = useStoreState(
    vault.lockStore,
    (state) => state,
  );
  const [security, setSecurity] = useState<DeviceSecurity | null>(null);

  function unlockVault(preferredSlot?: KeySlotName): void {
    void vault
      .unlock(preferredSlot)
      .then(({ status }) => status === 'success' && haptics.playImpact());
  }

  function getStatus(): LockViewStatus {
    if (security === 'none') return 'noScreenLock';
    if (unlockFailure === 'failed') return 'keyUnavailable';
    return unlockFailure ?? 'locked';
  }

  const showPrompt = useEffectEvent(() => unlockVault());
  useEffect(() => {
    if (isFocused && isPromptDue) showPrompt();
  }, [isFocused, isPromptDue]);

  useEffect(() => {
    // `unlock` makes the same call, and reports its failure as the status `error`.
    const readSecurity = (): void =>
      void keyStore.getDeviceSecurity().then(setSecurity, () => setSecurity(null));
    readSecurity();
    return appLifecycle.subscribe('resume', readSecurity);
  }, [keyStore, appLifecycle, isUnlocking]);

  return { status: getStatus(), isUnlocking, hasBiometrics: security === 'biometric', unlockVault };
}
