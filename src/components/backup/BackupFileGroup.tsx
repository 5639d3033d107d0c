import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SettingsRow } from '@/components/ui/SettingsRow';

import { PassphrasePromptSheet } from './PassphrasePromptSheet';
import { useBackupActions } from './useBackupActions';

interface BackupFileGroupProps {
  isPicking: boolean;
  onPickFile: () => void;
}

export function BackupFileGroup({ isPicking, onPickFile }: BackupFileGroupProps): ReactNode {
  const actions = useBackupActions();
  return (
    <>
      <SectionTitle title="Backup files" variant="rowTitle" />
      <RowGroup>
        <SettingsRow
          icon="share"
          title="Save a backup file"
          subtitle={actions.isBusy ? 'Preparing…' : 'Works with any drive'}
          onPress={actions.shareBackupFile}
        />
        <SettingsRow
          icon="document-text"
          title="Restore from a file"
          subtitle={isPicking ? 'Opening…' : 'Pick one you saved earlier'}
          onPress={onPickFile}
        />
      </RowGroup>
      {actions.passphrasePrompt && <PassphrasePromptSheet {...actions.passphrasePrompt} />}
    </>
  );
}
