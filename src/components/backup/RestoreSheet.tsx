import { type ReactNode, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useTimestampFormatter } from '@/hooks/backup/useTimestampFormatter';
import type { BackupFile } from '@/schemas/backup';

import { CountComparison } from './CountComparison';
import { NewVaultDialog } from './NewVaultDialog';
import { RestoreFailureBanner } from './RestoreFailureBanner';
import { useRestoreForm } from './useRestoreForm';

interface RestoreSheetProps {
  file: BackupFile;
  onClose: () => void;
}

export function RestoreSheet({ file, onClose }: RestoreSheetProps): ReactNode {
  const { form, isRunning, scope, failure, restoreWithVault, restoreWithoutVault, closeForm } =
    useRestoreForm(file, onClose);
  const formatTimestamp = useTimestampFormatter();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isConfirmingNewVault, setIsConfirmingNewVault] = useState(false);
  const { dayText, isRelative } = formatTimestamp(file.createdAt);
  const backupName = isRelative ? `${dayText}’s backup` : `the ${dayText} backup`;

  function restoreIntoNewVault(): void {
    setIsConfirmingNewVault(false);
    if (scope !== 'withoutVault') restoreWithVault({ scope, shouldReplaceLostKey: true });
  }

  return (
    <>
      <Sheet
        title={`Restore ${backupName}?`}
        subtitle="It replaces what is on this phone. You can undo this afterwards."
        onClose={closeForm}
      >
        {/* The field and the main button need the table's space above the keyboard. */}
        {!isKeyboardVisible && !failure && <CountComparison file={file} />}
        {failure && (
          <RestoreFailureBanner
            failure={failure}
            onReplaceVault={() => setIsConfirmingNewVault(true)}
          />
        )}
        {file.vault ? (
          <>
            <FormTextField
              form={form}
              name="passphrase"
              label="Recovery passphrase"
              isSecret
              returnKeyType="done"
            />
            <Button
              label="Restore everything"
              isBusy={isRunning && scope === 'everything'}
              onPress={() => restoreWithVault({ scope: 'everything' })}
            />
            <Button
              label="Restore without the vault"
              variant="secondary"
              isBusy={isRunning && scope === 'withoutVault'}
              onPress={restoreWithoutVault}
            />
            <Button
              label="Only add its vault entries"
              variant="link"
              isBusy={isRunning && scope === 'vaultOnly'}
              onPress={() => restoreWithVault({ scope: 'vaultOnly' })}
            />
          </>
        ) : (
          <>
            <Banner
              icon="lock-closed"
              tint="green"
              message="This backup has no vault, so the one on this phone stays as it is."
            />
            <Button label="Restore" isBusy={isRunning} onPress={restoreWithoutVault} />
          </>
        )}
      </Sheet>
      {isConfirmingNewVault && (
        <NewVaultDialog
          onConfirm={restoreIntoNewVault}
          onCancel={() => setIsConfirmingNewVault(false)}
        />
      )}
    </>
  );
}
