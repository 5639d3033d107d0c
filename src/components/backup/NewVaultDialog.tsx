import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { formatCount } from '@/utils/formatCount';

interface NewVaultDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function NewVaultDialog(props: NewVaultDialogProps): ReactNode {
  const { vault } = useServices();
  const hasPassphrase = useStoreState(vault.store, (state) => state.hasPassphrase);
  const entryCountText = formatCount(vault.countEntries(), 'entry', 'entries');
  const message = hasPassphrase
    ? `If the vault on this phone has a different passphrase, this erases its ${entryCountText} for good. To avoid that, recover it in the Vault tab first.`
    : `This erases the vault on this phone and its ${entryCountText} for good. The new one gets this backup’s entries.`;
  return (
    <ConfirmDialog
      title="Start a new vault?"
      message={message}
      confirmLabel="Replace vault and restore"
      isDestructive
      {...props}
    />
  );
}
