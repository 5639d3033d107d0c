import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/providers/ServicesContext';
import { findOfferedBackup } from '@/utils/backup/getBackupStatus';
import { waitForRender } from '@/utils/waitForRender';

import { describeFailure, FAILURE_MESSAGES } from './backupMessages';
import type { PassphrasePromptSheetProps } from './PassphrasePromptSheet';

type Destination = 'drive' | 'file';

export interface BackupActions {
  isBusy: boolean;
  connectDrive: () => void;
  startBackup: () => void;
  shareBackupFile: () => void;
  /** The caller renders `PassphrasePromptSheet` with these props while they are not null. */
  passphrasePrompt: PassphrasePromptSheetProps | null;
}

/** The user's backup commands, with their toasts and the passphrase prompt. */
export function useBackupActions(): BackupActions {
  const navigation = useNavigation();
  const { backup } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [promptDestination, setPromptDestination] = useState<Destination | null>(null);

  async function writeToDrive(): Promise<void> {
    const result = await backup.runBackup();
    if (result.status === 'failed')
      return showToast({ outcome: 'error', message: FAILURE_MESSAGES[result.failure].title });
    if (result.status === 'skipped')
      return showToast({ icon: 'information-circle', message: 'Nothing to back up yet' });
    const isOnDevice = backup.store.getState().directory?.isOnDevice;
    showToast({ message: isOnDevice ? 'Copy saved on this phone only' : 'Backup saved' });
  }

  async function shareFile(): Promise<void> {
    await waitForRender();
    const result = await backup.shareBackupFile();
    if (result.status === 'failed')
      showToast({ outcome: 'error', message: describeFailure(result.failure) });
  }

  function writeBackup(destination: Destination): Promise<void> {
    return destination === 'drive' ? writeToDrive() : shareFile();
  }

  async function requestBackup(destination: Destination): Promise<void> {
    if (backup.isPassphraseNeeded()) setPromptDestination(destination);
    else await writeBackup(destination);
  }

  async function connectDrive(): Promise<void> {
    const result = await backup.connectDrive();
    if (result.status === 'cancelled') return;
    if (result.status === 'failed')
      return showToast({ outcome: 'error', message: describeFailure(result.failure) });
    const state = backup.store.getState();
    if (findOfferedBackup(state)) navigation.navigate('Backup');
    else if (!state.lastBackup) return requestBackup('drive');
    showToast({ message: 'Drive connected' });
    await backup.runDueBackup();
  }

  function setPassphraseAndContinue(destination: Destination): void {
    setPromptDestination(null);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      // The service itself replaces an existing drive backup when the passphrase is set.
      const isAutomatic = destination === 'drive' && backup.store.getState().lastBackup !== null;
      if (!isAutomatic && !backup.isPassphraseNeeded())
        void runTask(() => writeBackup(destination));
    });
    navigation.navigate('Passphrase');
  }

  function omitVault(destination: Destination): void {
    setPromptDestination(null);
    if (destination === 'drive') backup.acceptVaultOmission();
    void runTask(() => writeBackup(destination));
  }

  return {
    isBusy: isRunning,
    connectDrive: () => void runTask(connectDrive),
    startBackup: () => void runTask(() => requestBackup('drive')),
    shareBackupFile: () => void runTask(() => requestBackup('file')),
    passphrasePrompt: promptDestination && {
      onSetPassphrase: () => setPassphraseAndContinue(promptDestination),
      onOmitVault: () => omitVault(promptDestination),
      onClose: () => setPromptDestination(null),
    },
  };
}
