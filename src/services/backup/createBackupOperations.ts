import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { BACKUP_INTERVAL_DAY_COUNT, BACKUP_MIME_TYPE } from '@/constants/backup';
import { createCoalescedTask } from '@/services/createCoalescedTask';
import type { ReadableStore } from '@/services/createLazyStore';
import { findOfferedBackup } from '@/utils/backup/getBackupStatus';

import type { BackupContext } from './BackupContext';
import { countLocalData, readVaultSalt } from './backupQueries';
import { createFailedResult } from './createFailedResult';
import { refreshListing } from './refreshListing';
import { serializeBackup } from './serializeBackup';
import { type BackupStep, writeDriveBackup, type WriteResult } from './writeDriveBackup';

/** `skipped` means that no drive is connected, there is no data, or a restore is on offer. */
type BackupResult = WriteResult | { status: 'skipped' };

type BackupTrigger = 'manual' | 'automatic';

/** Backups run one at a time. Each includes the vault whenever a passphrase is set. */
export interface BackupOperations {
  /** `step` is null while no backup is running. */
  progressStore: ReadableStore<{ step: BackupStep | null }>;
  /** Also declines a restore offer. Never rejects. */
  runBackup: () => Promise<BackupResult>;
  /** Backs up after a week, a failure or a passphrase change. Never rejects. */
  runDueBackup: () => Promise<void>;
  /** Opens the share sheet with a new backup file. Never rejects. */
  shareBackupFile: () => Promise<WriteResult>;
}

function isBackupDue(context: BackupContext): boolean {
  const { directory, failure, lastBackup } = context.session.store.getState();
  if (!directory) return false;
  if (failure) return true;
  const { backupEnabled } = context.preferences.store.getState();
  if (!lastBackup) return backupEnabled;
  const vaultSalt = readVaultSalt(context);
  if (vaultSalt !== null && vaultSalt !== lastBackup.vaultSalt) return true;
  const elapsedDayCount = (Date.now() - Date.parse(lastBackup.createdAt)) / millisecondsInDay;
  // A negative value means that the clock has moved back.
  return backupEnabled && (elapsedDayCount >= BACKUP_INTERVAL_DAY_COUNT || elapsedDayCount < 0);
}

export function createBackupOperations(context: BackupContext): BackupOperations {
  const { database, fileSharing, session } = context;
  const progressStore = createStore<{ step: BackupStep | null }>(() => ({ step: null }));
  const reportStep = (step: BackupStep | null): void => progressStore.setState({ step });

  async function attemptBackup(trigger: BackupTrigger): Promise<BackupResult> {
    const { directory } = session.store.getState();
    const hasData = Object.values(countLocalData(database)).some((rowCount) => rowCount > 0);
    if (!directory || !hasData) return { status: 'skipped' };

    reportStep('preparing');
    const { readFailure } = await refreshListing(context, directory.uri);
    const state = session.store.getState();
    if (trigger === 'automatic' && state.isNewInstallation) {
      if (findOfferedBackup(state)) return { status: 'skipped' };
      // The unread file can be a backup to offer.
      if (readFailure) return readFailure;
    }
    return writeDriveBackup(context, directory.uri, reportStep);
  }

  async function runBackup(trigger: BackupTrigger): Promise<BackupResult> {
    const result = await attemptBackup(trigger).catch(createFailedResult);
    session.recordOutcome({ failure: result.status === 'failed' ? result.failure : null });
    reportStep(null);
    return result;
  }

  async function runDueBackup(): Promise<void> {
    try {
      if (isBackupDue(context)) await runBackup('automatic');
    } catch {
      session.recordOutcome({ failure: 'local' });
    }
  }

  async function shareBackupFile(): Promise<WriteResult> {
    const serialized = serializeBackup(context);
    if (serialized.status === 'failed') return serialized;
    const { name, bytes } = serialized;
    await fileSharing.shareFile({ name, bytes, mimeType: BACKUP_MIME_TYPE });
    return { status: 'success' };
  }

  return {
    progressStore,
    runBackup() {
      if (findOfferedBackup(session.store.getState()))
        session.recordOutcome({ isNewInstallation: false });
      // The backup can wait behind a slow listing, and the tap needs a response before then.
      if (progressStore.getState().step === null) reportStep('preparing');
      return session.enqueueTask(() => runBackup('manual'));
    },
    runDueBackup: createCoalescedTask(() => session.enqueueTask(runDueBackup)),
    shareBackupFile: () => shareBackupFile().catch(createFailedResult),
  };
}
