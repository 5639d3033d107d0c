import type { BackupSummary, DriveState } from '@/schemas/backupState';
import type { ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import type { BackupContext, BackupDependencies } from './BackupContext';
import { countLocalData, type DataCounts, readVaultSalt } from './backupQueries';
import { type BackupOperations, createBackupOperations } from './createBackupOperations';
import { createDriveOperations, type DriveOperations } from './createDriveOperations';
import { createDriveSession } from './createDriveSession';
import { createRestoreOperations, type RestoreOperations } from './createRestoreOperations';

export interface BackupService extends DriveOperations, BackupOperations, RestoreOperations {
  store: ReadableStore<DriveState>;
  countLocalData: () => DataCounts;
  /** True when the vault has entries that a backup would omit. */
  isPassphraseNeeded: () => boolean;
  /** Records the choice to back up without the vault, so the omission raises no alert. */
  acceptVaultOmission: () => void;
  hasEarlierPassphrase: (backup: BackupSummary) => boolean;
}

/** Calls `listener` once when the passphrase differs from the one in the last backup. */
function subscribeToPassphraseChange(context: BackupContext, listener: () => void): void {
  let reportedSalt: string | null = null;
  context.vault.store.subscribe(() => {
    const { lastBackup } = context.session.store.getState();
    if (!lastBackup) return;
    const salt = readVaultSalt(context);
    if (salt === lastBackup.vaultSalt || salt === reportedSalt) return;
    reportedSalt = salt;
    listener();
  });
}

/** Runs a due backup on resume and after a passphrase change. `StartupBackup` runs one on start. */
export function createBackupService(
  serviceContext: ServiceContext,
  dependencies: BackupDependencies,
): BackupService {
  const session = createDriveSession(serviceContext);
  const context = { ...serviceContext, ...dependencies, session };
  const { database, appLifecycle, vault } = context;
  const backupOperations = createBackupOperations(context);

  appLifecycle.subscribe('resume', backupOperations.runDueBackup);
  subscribeToPassphraseChange(context, backupOperations.runDueBackup);

  return {
    store: session.store,
    ...backupOperations,
    ...createDriveOperations(context),
    ...createRestoreOperations(context),
    countLocalData: () => countLocalData(database),
    isPassphraseNeeded: () => !vault.store.getState().hasPassphrase && vault.countEntries() > 0,
    acceptVaultOmission: () => session.recordOutcome({ isVaultOmissionAccepted: true }),
    hasEarlierPassphrase: ({ isFromThisInstallation, vaultSalt }) =>
      isFromThisInstallation && vaultSalt !== null && vaultSalt !== readVaultSalt(context),
  };
}
