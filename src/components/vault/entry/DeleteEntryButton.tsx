import { type ReactNode, useState } from 'react';

import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { hideTaggedToast } from '@/components/ui/showToast';
import { VAULT_ENTRY_TYPE_DETAILS } from '@/constants/vaultEntryTypes';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useServices } from '@/providers/ServicesContext';
import type { VaultEntry } from '@/schemas/vault';
import type { VaultService } from '@/services/vault/createVaultService';

const UNDO_TOAST_TAG = 'vaultUndo';

interface DeleteEntryButtonProps {
  entry: VaultEntry;
  onDeleted: () => void;
}

/** Undo needs the data key, so its toast must not outlast the unlocked session. */
function hideUndoToastOnLock(vault: VaultService): void {
  const unsubscribe = vault.store.subscribe(() => {
    if (vault.store.getState().isUnlocked) return;
    hideTaggedToast(UNDO_TOAST_TAG);
    unsubscribe();
  });
}

export function DeleteEntryButton({ entry, onDeleted }: DeleteEntryButtonProps): ReactNode {
  const { vault } = useServices();
  const writeOnce = useSingleWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { label, noun } = VAULT_ENTRY_TYPE_DETAILS[entry.type];

  function deleteEntry(): void {
    setIsConfirming(false);
    const isDeleted = writeOnce(() =>
      attemptUndoableWrite(`${label} deleted`, () => vault.deleteEntry(entry.id), UNDO_TOAST_TAG),
    );
    if (!isDeleted) return;
    hideUndoToastOnLock(vault);
    vault.discardDraft({ entryId: entry.id, values: entry });
    onDeleted();
  }

  return (
    <>
      <Button
        label={`Delete ${noun}`}
        icon="trash-outline"
        variant="dangerLink"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${noun}?`}
          message="You’ll have a few seconds to undo this, as long as the vault stays unlocked."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteEntry}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
