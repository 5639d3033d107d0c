import type { ReactNode } from 'react';

import { attemptDeviceAction } from '@/components/ui/attemptAction';
import { Banner } from '@/components/ui/Banner';
import type { ButtonAction } from '@/components/ui/Button';
import { useServices } from '@/providers/ServicesContext';
import type { RestoreFailure } from '@/services/backup/createRestoreOperations';

export type BannerFailure = Exclude<RestoreFailure, 'wrongPassphrase'>;

const MESSAGES: Record<BannerFailure, string> = {
  cancelled: 'The vault wasn’t unlocked, so nothing was restored.',
  noScreenLock:
    'The vault needs a screen lock on this phone. Set one, or restore without the vault and add it later.',
  failed:
    'The vault on this phone wouldn’t unlock, so nothing was restored. Try again. If that keeps failing, start a new vault from this backup.',
  invalidContent: 'The vault in this backup is damaged. You can still restore without it.',
  error: 'Couldn’t restore. Free up some storage and try again.',
};

interface RestoreFailureBannerProps {
  failure: BannerFailure;
  onReplaceVault: () => void;
}

export function RestoreFailureBanner({
  failure,
  onReplaceVault,
}: RestoreFailureBannerProps): ReactNode {
  const { systemSettings } = useServices().adapters;
  const actions: Partial<Record<BannerFailure, ButtonAction>> = {
    noScreenLock: {
      label: 'Open settings',
      onPress: () =>
        attemptDeviceAction(systemSettings.openSecuritySettings, 'Couldn’t open the Settings app.'),
    },
    failed: { label: 'Start a new vault', onPress: onReplaceVault },
  };
  return <Banner message={MESSAGES[failure]} action={actions[failure]} />;
}
