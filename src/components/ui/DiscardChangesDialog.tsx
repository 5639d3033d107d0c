import type { ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
