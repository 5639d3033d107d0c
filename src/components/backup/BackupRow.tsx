import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useTimestampFormatter } from '@/hooks/backup/useTimestampFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeProvider';
import type { BackupSummary } from '@/schemas/backupState';
import { formatByteCount } from '@/utils/backup/formatByteCount';

import { describeVault } from './backupMessages';

interface BackupRowProps {
  summary: BackupSummary;
  isOpening: boolean;
  onPress: () => void;
}

export function BackupRow({ summary, isOpening, onPress }: BackupRowProps): ReactNode {
  const { backup, vault } = useServices();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const formatTimestamp = useTimestampFormatter();
  const hasEarlierPassphrase = useStoreState(vault.store, () =>
    backup.hasEarlierPassphrase(summary),
  );

  function getBadgeLabel(): string | null {
    if (!summary.isFromThisInstallation) return 'Other phone';
    return hasEarlierPassphrase ? 'Old passphrase' : null;
  }

  const title = formatTimestamp(summary.createdAt).dateTimeText;
  const subtitle = `${formatByteCount(summary.byteCount, formatters)} · ${describeVault(summary)}`;
  const badgeLabel = getBadgeLabel();
  return (
    <Row
      aria-label={[title, subtitle, badgeLabel].filter(Boolean).join(', ')}
      aria-busy={isOpening}
      title={title}
      subtitle={subtitle}
      titleBadge={badgeLabel && <Badge label={badgeLabel} tint="grey" />}
      leading={<IconTile icon="archive" />}
      trailing={
        isOpening ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )
      }
      onPress={onPress}
    />
  );
}
