import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useServices } from '@/providers/ServicesContext';
import { formatCount } from '@/utils/formatCount';

interface NewVaultDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function NewVaultDialog(props: NewVaultDialogProps): ReactNode {
  const entryCountText = formatCount(useServices().vault.countEntries(), 'entry', 'entries');
  return (
    <ConfirmDialog
      title="Start a new vault?"
      message={`It gets this backup’s entries. Unless the same passphrase also opens the old vault, this permanently erases its ${entryCountText}.`}
      confirmLabel="Start it and restore"
      isDestructive
      {...props}
    />
  );
}
