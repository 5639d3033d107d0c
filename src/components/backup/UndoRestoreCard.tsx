import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/showToast';
import { SPACING } from '@/constants/theme';
import { useTimestampFormatter } from '@/hooks/backup/useTimestampFormatter';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/providers/ServicesContext';
import type { RestoreRecord, RestoreScope } from '@/schemas/backupState';
import type { UnlockStatus } from '@/services/vault/createLockOperations';

const RESULT_MESSAGES: Record<UnlockStatus, string> = {
  success: 'Restore undone',
  cancelled: 'Unlock the vault to undo this restore.',
  noScreenLock: 'Set a screen lock and open the vault first.',
  wrongPassphrase: 'Open the Vault tab and recover the vault first.',
  failed: 'Open the Vault tab and recover the vault first.',
  error: 'Couldn’t undo. Free up some storage and try again.',
};

function describeUndo(scope: RestoreScope, canRevertVault: boolean): string {
  const dataText =
    scope === 'vaultOnly'
      ? 'Your lists, birthdays and notes stay as they are.'
      : 'Your lists, birthdays, notes and settings go back to how they were. Every change since is discarded.';
  if (scope === 'withoutVault') return `${dataText}\n\nYour vault stays as it is.`;
  return canRevertVault
    ? `${dataText}\n\nYour vault goes back too. Later entries, edits and passphrase changes are lost.`
    : `${dataText}\n\nYour vault can’t go back, because its key has changed since.`;
}

interface UndoRestoreCardProps {
  record: RestoreRecord;
}

export function UndoRestoreCard({ record }: UndoRestoreCardProps): ReactNode {
  const { backup } = useServices();
  const formatTimestamp = useTimestampFormatter();
  const { isRunning, runTask } = useExclusiveTask();
  const [dialog, setDialog] = useState<'undo' | 'keep' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { dayText } = formatTimestamp(record.restoredAt);

  async function undoRestore(): Promise<void> {
    closeDialog();
    const { status } = await backup.undoRestore();
    showToast({
      outcome: status === 'success' ? 'success' : 'error',
      message: RESULT_MESSAGES[status],
    });
  }

  function keepRestore(): void {
    closeDialog();
    attemptWrite(backup.clearRestoreHistory);
  }

  return (
    <Card style={styles.card}>
      <Row
        title={`${record.scope === 'vaultOnly' ? 'Vault restored' : 'Restored'} ${dayText}`}
        subtitle={`Backup: ${formatTimestamp(record.backupCreatedAt).dateTimeText}`}
        leading={<IconTile icon="checkmark-done" />}
      />
      <View style={styles.buttons}>
        <Button
          label="Undo"
          icon="arrow-undo"
          variant="secondary"
          isCompact
          isBusy={isRunning}
          onPress={() => setDialog('undo')}
          style={styles.button}
        />
        <Button label="Keep" isCompact onPress={() => setDialog('keep')} style={styles.button} />
      </View>
      {dialog === 'undo' && (
        <ConfirmDialog
          title="Undo this restore?"
          message={describeUndo(record.scope, backup.canRevertVault())}
          confirmLabel="Undo restore"
          isDestructive
          onConfirm={() => runTask(undoRestore)}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'keep' && (
        <ConfirmDialog
          title="Keep the restored data?"
          message="This erases the copy of what was on this phone before, so you can no longer undo."
          confirmLabel="Keep it"
          onConfirm={keepRestore}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: SPACING.xs, gap: SPACING.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  button: { flexGrow: 1 },
});
