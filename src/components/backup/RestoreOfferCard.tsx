import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useTimestampFormatter } from '@/hooks/backup/useTimestampFormatter';
import type { BackupSummary } from '@/schemas/backupState';

import { describeVault } from './backupMessages';
import { IllustratedCard } from './IllustratedCard';

interface RestoreOfferCardProps {
  backup: BackupSummary;
  isOpening: boolean;
  isBackingUp: boolean;
  onRestore: () => void;
  onDecline: () => void;
}

export function RestoreOfferCard({
  backup,
  isOpening,
  isBackingUp,
  onRestore,
  onDecline,
}: RestoreOfferCardProps): ReactNode {
  const formatTimestamp = useTimestampFormatter();
  const { dateTimeText } = formatTimestamp(backup.createdAt);
  return (
    <IllustratedCard
      icon="cloud-download"
      title="Your drive has a backup"
      message={`${dateTimeText} · ${describeVault(backup)}\nIt stays there whichever you choose.`}
    >
      <Button label="Restore this backup" isBusy={isOpening} onPress={onRestore} />
      <Button
        label="Back up this phone instead"
        variant="link"
        isBusy={isBackingUp}
        onPress={onDecline}
      />
    </IllustratedCard>
  );
}
