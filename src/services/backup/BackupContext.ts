import type { ServiceContext } from '@/services/ServiceContext';
import type { PreferenceService } from '@/services/settings/createPreferenceService';
import type { VaultService } from '@/services/vault/createVaultService';

import type { DriveSession } from './createDriveSession';

export interface BackupDependencies {
  vault: VaultService;
  preferences: PreferenceService;
  /** Every service that caches data which a restore replaces, except the vault. */
  restorableServices: { invalidateState: () => void }[];
}

export interface BackupContext extends ServiceContext, BackupDependencies {
  session: DriveSession;
}
