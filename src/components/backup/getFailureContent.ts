import type { BackupFailure } from '@/schemas/backupState';

import { FAILURE_MESSAGES } from './backupMessages';
import type { StatusContent } from './StatusCardLayout';
import type { BackupActions } from './useBackupActions';

export function getFailureContent(failure: BackupFailure, actions: BackupActions): StatusContent {
  const { title, advice } = FAILURE_MESSAGES[failure];
  return {
    icon: 'cloud-offline',
    isWarning: true,
    isStacked: true,
    title,
    message: advice,
    action:
      failure === 'accessLost'
        ? { label: 'Reconnect', onPress: actions.connectDrive }
        : { label: 'Retry', onPress: actions.startBackup },
  };
}
