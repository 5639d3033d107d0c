import type { ReactNode } from 'react';

import { attemptDeviceAction } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import type { VaultUnlock } from '@/hooks/vault/useVaultUnlock';
import { useServices } from '@/providers/ServicesContext';

interface UnlockActionsProps {
  unlock: VaultUnlock;
}

export function UnlockActions({ unlock }: UnlockActionsProps): ReactNode {
  const { systemSettings } = useServices().adapters;
  const { status, isUnlocking, hasBiometrics, unlockVault } = unlock;
  if (status === 'noScreenLock') {
    return (
      <Button
        label="Open settings"
        icon="settings-outline"
        onPress={() =>
          attemptDeviceAction(
            systemSettings.openSecuritySettings,
            'Open your phone’s Settings app to set a screen lock.',
          )
        }
      />
    );
  }
  if (status !== 'locked')
    return <Button label="Retry" icon="refresh" isBusy={isUnlocking} onPress={unlockVault} />;
  return (
    <>
      <Button
        label="Unlock"
        icon={hasBiometrics ? 'finger-print' : 'keypad'}
        isBusy={isUnlocking}
        onPress={unlockVault}
      />
      {hasBiometrics && (
        <Button
          label="Use screen lock"
          variant="linkOnHeader"
          onPress={() => unlockVault('screenLock')}
        />
      )}
    </>
  );
}
