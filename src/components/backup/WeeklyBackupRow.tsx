import { type ReactNode, useState } from 'react';

import { attemptWrite } from '@/components/ui/attemptAction';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Toggle } from '@/components/ui/Toggle';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';

import { PRIVACY_NOTICE } from './backupMessages';
import { PassphrasePromptSheet } from './PassphrasePromptSheet';
import { useBackupActions } from './useBackupActions';

const TITLE = 'Back up every week';

export function WeeklyBackupRow(): ReactNode {
  const { backup, preferences } = useServices();
  const actions = useBackupActions();
  const isWeekly = useStoreState(preferences.store, (state) => state.backupEnabled);
  const [isAskingForDrive, setIsAskingForDrive] = useState(false);

  function setWeekly(backupEnabled: boolean): void {
    if (backupEnabled && !backup.store.getState().directory) return setIsAskingForDrive(true);
    const isSaved = attemptWrite(() => preferences.updatePreferences({ backupEnabled }));
    if (isSaved && backupEnabled) void backup.runDueBackup();
  }

  function connectDrive(): void {
    setIsAskingForDrive(false);
    actions.connectDrive();
  }

  return (
    <>
      <SettingsRow
        icon="repeat"
        title={TITLE}
        control={<Toggle label={TITLE} isOn={isWeekly} onChange={setWeekly} />}
      />
      {isAskingForDrive && (
        <ConfirmDialog
          title="Where should backups go?"
          message={`Choose a folder in your own cloud drive. ${PRIVACY_NOTICE}`}
          confirmLabel="Choose a folder"
          onConfirm={connectDrive}
          onCancel={() => setIsAskingForDrive(false)}
        />
      )}
      {actions.passphrasePrompt && <PassphrasePromptSheet {...actions.passphrasePrompt} />}
    </>
  );
}
