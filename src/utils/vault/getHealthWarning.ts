import type { VaultEntry } from '@/schemas/vault';
import { formatCount } from '@/utils/formatCount';

import { MIN_PASSWORD_LENGTH, type VaultHealth } from './checkVaultHealth';

/** Returns advice on the most serious finding about `entry`, or null when there is none. */
export function getHealthWarning(entry: VaultEntry, health: VaultHealth): string | null {
  const reuseGroup = health.reusedPasswordGroups.find((group) =>
    group.some(({ id }) => id === entry.id),
  );
  if (reuseGroup) {
    const otherLogins = formatCount(reuseGroup.length - 1, 'other login');
    return `This password is also used for ${otherLogins}. Change it on the site, then here.`;
  }
  if (health.shortPasswordLogins.some(({ id }) => id === entry.id)) {
    return `This password is short. Use ${MIN_PASSWORD_LENGTH} characters or more if the site allows it.`;
  }
  if (health.expiredCards.some((card) => card.entry.id === entry.id)) {
    return 'This card has expired.';
  }
  if (health.expiringCards.some((card) => card.entry.id === entry.id)) {
    return 'This card expires soon. Look out for its replacement.';
  }
  return null;
}
