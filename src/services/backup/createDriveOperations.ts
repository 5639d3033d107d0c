import type { DriveDirectory } from '@/interfaces/DriveStore';
import type { BackupProblem } from '@/utils/backup/parseBackupText';

import type { BackupContext } from './BackupContext';
import { DISCONNECTED_STATE } from './createDriveSession';
import { createFailedResult, type FailedResult } from './createFailedResult';
import { refreshListing } from './refreshListing';

export type RefreshResult = { status: 'success'; problems: BackupProblem[] } | FailedResult;

type ConnectResult = RefreshResult | { status: 'cancelled' };

export interface DriveOperations {
  /** Asks for a directory and lists it. The first connection turns weekly backups on. */
  connectDrive: () => Promise<ConnectResult>;
  /** Turns weekly backups off and deletes no file. Rejects when the write fails. */
  disconnectDrive: () => Promise<void>;
  refreshBackups: () => Promise<RefreshResult>;
}

export function createDriveOperations(context: BackupContext): DriveOperations {
  const { driveStore, preferences, session } = context;

  async function refreshBackups(): Promise<RefreshResult> {
    const { directory } = session.store.getState();
    if (!directory) return { status: 'success', problems: [] };
    const { problems, readFailure } = await refreshListing(context, directory.uri);
    return readFailure ?? { status: 'success', problems };
  }

  function storeDirectory(directory: DriveDirectory): void {
    const previousUri = session.store.getState().directory?.uri;
    // The new object tells subscribers that access to the same directory was renewed.
    if (directory.uri === previousUri) session.writeState({ directory: { ...directory } });
    else session.writeState({ ...DISCONNECTED_STATE, directory });
    if (!previousUri) preferences.updatePreferences({ backupEnabled: true });
  }

  async function connectDrive(): Promise<ConnectResult> {
    const result = await driveStore.signIn(session.store.getState().directory?.uri);
    if (result.status === 'cancelled') return result;
    return session.enqueueTask(() => {
      storeDirectory(result.directory);
      return refreshBackups();
    });
  }

  return {
    connectDrive: () => connectDrive().catch(createFailedResult),
    disconnectDrive: () =>
      session.enqueueTask(async () => {
        session.writeState(DISCONNECTED_STATE);
        preferences.updatePreferences({ backupEnabled: false });
      }),
    refreshBackups: () => session.enqueueTask(refreshBackups).catch(createFailedResult),
  };
}
