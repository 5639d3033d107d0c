import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useBackupStatus } from '@/hooks/backup/useBackupStatus';
import { useTimestampFormatter } from '@/hooks/backup/useTimestampFormatter';
import type { BackupSummary } from '@/schemas/backupState';

import { describeVault } from './backupMessages';
import { getFailureContent } from './getFailureContent';
import { PassphrasePromptSheet } from './PassphrasePromptSheet';
import { StatusCardLayout, type StatusContent } from './StatusCardLayout';
import { useBackupActions } from './useBackupActions';

export function BackupStatusCard(): ReactNode {
  const navigation = useNavigation();
  const status = useBackupStatus();
  const actions = useBackupActions();
  const formatTimestamp = useTimestampFormatter();
  const backupAction = { label: 'Back up now', onPress: actions.startBackup };
  const openBackupScreen = (): void => navigation.navigate('Backup');

  function describeLastBackup(lastBackup: BackupSummary, isOverdue: boolean): StatusContent {
    const { dateText, dayText, timeText } = formatTimestamp(lastBackup.createdAt);
    return {
      icon: isOverdue ? 'time' : 'cloud-done',
      isWarning: isOverdue,
      title: isOverdue ? 'Backup overdue' : `Backed up ${dayText}`,
      message: `${isOverdue ? dateText : timeText} · ${describeVault(lastBackup)}`,
      action: backupAction,
    };
  }

  function getContent(): StatusContent {
    switch (status.name) {
      case 'notConnected':
      case 'noBackup':
        return {
          icon: 'cloud-upload',
          isWarning: true,
          title: 'Not backed up',
          message: 'Keep a copy in your drive',
          action:
            status.name === 'noBackup'
              ? backupAction
              : { label: 'Set up', onPress: openBackupScreen },
        };
      case 'restoreOffered':
        return {
          icon: 'cloud-download',
          isWarning: false,
          title: 'Backup found',
          message: 'Bring your data back',
          action: { label: 'Review', onPress: openBackupScreen },
        };
      case 'onDeviceOnly':
        return {
          icon: 'phone-portrait',
          isWarning: true,
          isStacked: true,
          title: 'On this phone only',
          message: 'If you lose this phone, you lose this folder too. Save a file somewhere else.',
          action: { label: 'Save a backup file', onPress: actions.shareBackupFile },
        };
      case 'failed':
        return getFailureContent(status.failure, actions);
      case 'current':
      case 'overdue':
        return describeLastBackup(status.lastBackup, status.name === 'overdue');
    }
  }

  return (
    <>
      <StatusCardLayout content={getContent()} />
      {actions.passphrasePrompt && <PassphrasePromptSheet {...actions.passphrasePrompt} />}
    </>
  );
}
