import { createDeviceValue } from '@/database/createDeviceValue';
import { type DriveState, driveStateSchema } from '@/schemas/backupState';
import { idSchema } from '@/schemas/common';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

export const DISCONNECTED_STATE = { directory: null, backups: [], lastBackup: null, failure: null };

const INITIAL_STATE: DriveState = {
  ...DISCONNECTED_STATE,
  isNewInstallation: true,
  isVaultOmissionAccepted: false,
};

/** What this installation knows about its drive. None of it enters a backup's data. */
export interface DriveSession {
  store: ReadableStore<DriveState>;
  /** Stores a choice of the user's. Throws, and changes nothing, when the write fails. */
  writeState: (changes: Partial<DriveState>) => void;
  /** Publishes the result of a drive call, even when it cannot be stored. */
  recordOutcome: (changes: Partial<DriveState>) => void;
  /** Creates and stores the id on first use. */
  getInstallationId: () => string;
  /** Runs `task` after all earlier tasks have settled. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createDriveSession({ database, cryptoProvider }: ServiceContext): DriveSession {
  const storedState = createDeviceValue(database, 'driveState', driveStateSchema);
  const storedInstallationId = createDeviceValue(database, 'installationId', idSchema);
  const store = createLazyStore(() => storedState.read() ?? INITIAL_STATE);
  let latestTask: Promise<unknown> = Promise.resolve();

  function writeState(changes: Partial<DriveState>): void {
    const state = { ...store.getState(), ...changes };
    storedState.write(state);
    store.updateState(() => state);
  }

  return {
    store,
    writeState,
    recordOutcome(changes) {
      try {
        writeState(changes);
      } catch {
        // A full disk must not hide the outcome. After a restart the backup is due again.
        store.updateState((state) => ({ ...state, ...changes }));
      }
    },
    getInstallationId() {
      const existingId = storedInstallationId.read();
      if (existingId) return existingId;
      const installationId = cryptoProvider.createUuid();
      storedInstallationId.write(installationId);
      return installationId;
    },
    enqueueTask(task) {
      const result = latestTask.then(task, task);
      latestTask = result;
      return result;
    },
  };
}
