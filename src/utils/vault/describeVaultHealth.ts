import type { VaultEntry } from '@/schemas/vault';
import type { Formatters } from '@/utils/createFormatters';
import { formatCount } from '@/utils/formatCount';

import { MIN_PASSWORD_LENGTH, type VaultHealth } from './checkVaultHealth';

interface HealthFinding {
  key: string;
  entry: VaultEntry;
  description: string;
}

interface HealthSummary {
  /** A reused password counts once, however many logins share it. */
  problemCount: number;
  /** One for each kind of problem found, such as "2 short passwords". */
  phrases: string[];
}

export function summarizeVaultHealth(health: VaultHealth): HealthSummary {
  const counts: Parameters<typeof formatCount>[] = [
    [health.reusedPasswordGroups.length, 'reused password'],
    [health.shortPasswordLogins.length, 'short password'],
    [health.expiredCards.length, 'card expired', 'cards expired'],
    [health.expiringCards.length, 'card expiring', 'cards expiring'],
  ];
  return {
    problemCount: counts.reduce((sum, [count]) => sum + count, 0),
    phrases: counts.filter(([count]) => count > 0).map((parameters) => formatCount(...parameters)),
  };
}

function describeReuse(entry: VaultEntry, group: VaultEntry[]): string {
  const otherTitle = group.find((other) => other !== entry)?.title;
  const remainder = group.length > 2 ? ` and ${formatCount(group.length - 2, 'other')}` : '';
  return `Same as ${otherTitle}${remainder}`;
}

export function describeVaultHealth(
  health: VaultHealth,
  { formatDate }: Formatters,
): { title: string; items: HealthFinding[] }[] {
  return [
    {
      title: 'Expired cards',
      items: health.expiredCards.map(({ entry, expiryDate }) => ({
        key: `expired:${entry.id}`,
        entry,
        description: `Expired in ${formatDate(expiryDate, 'monthYear')}`,
      })),
    },
    {
      title: 'Cards expiring soon',
      items: health.expiringCards.map(({ entry, expiryDate }) => ({
        key: `expiring:${entry.id}`,
        entry,
        description: `Works until ${formatDate(expiryDate, 'monthDay')}`,
      })),
    },
    {
      title: 'Reused passwords',
      items: health.reusedPasswordGroups.flatMap((group) =>
        group.map((entry) => ({
          key: `reused:${entry.id}`,
          entry,
          description: describeReuse(entry, group),
        })),
      ),
    },
    {
      title: 'Short passwords',
      items: health.shortPasswordLogins.map((entry) => ({
        key: `short:${entry.id}`,
        entry,
        description: `Under ${MIN_PASSWORD_LENGTH} characters`,
      })),
    },
  ];
}
