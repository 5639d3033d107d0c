import { useState } from 'react';

import { hideToast, showToast } from '@/components/ui/showToast';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/providers/ServicesContext';
import type { BackupFile } from '@/schemas/backup';
import type { BackupSummary } from '@/schemas/backupState';
import type { ParseBackupResult } from '@/utils/backup/parseBackupText';

import { describeFailure, describeRefusal } from './backupMessages';

interface BackupSelection {
  /** A validated backup that awaits the user's confirmation. */
  selectedFile: BackupFile | null;
  /** The drive file that is being downloaded. */
  openingFileId: string | null;
  isPicking: boolean;
  selectDriveBackup: (summary: BackupSummary) => void;
  pickFile: () => void;
  clearSelection: () => void;
}

function showError(message: string): void {
  showToast({ outcome: 'error', message });
}

export function useBackupSelection(): BackupSelection {
  const { backup } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [selectedFile, setSelectedFile] = useState<BackupFile | null>(null);
  const [openingFileId, setOpeningFileId] = useState<string | null>(null);

  function selectParsedFile(result: ParseBackupResult): void {
    if (result.status === 'invalid') return showError(describeRefusal(result));
    hideToast();
    setSelectedFile(result.file);
  }

  async function selectDriveBackup(summary: BackupSummary): Promise<void> {
    setOpeningFileId(summary.fileId);
    const result = await backup.readDriveBackup(summary);
    setOpeningFileId(null);
    if (result.status === 'failed') showError(describeFailure(result.failure));
    else selectParsedFile(result);
  }

  async function pickFile(): Promise<void> {
    try {
      const result = await backup.pickBackupFile();
      if (result.status !== 'cancelled') selectParsedFile(result);
    } catch {
      showError('Couldn’t open that file. Download it to this phone and try again.');
    }
  }

  return {
    selectedFile,
    openingFileId,
    isPicking: isRunning && openingFileId === null,
    selectDriveBackup: (summary) => void runTask(() => selectDriveBackup(summary)),
    pickFile: () => void runTask(pickFile),
    clearSelection: () => setSelectedFile(null),
  };
}
