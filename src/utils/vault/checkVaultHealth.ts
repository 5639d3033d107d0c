import type { VaultEntry } from '@/schemas/vault';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';

import { parseCardExpiry } from './cardExpiry';

export const MIN_PASSWORD_LENGTH = 12;
export const EXPIRY_WARNING_DAYS = 60;

type Login = Extract<VaultEntry, { type: 'login' }>;

interface DatedCard {
  entry: VaultEntry;
  /** The last day on which the card is valid. */
  expiryDate: CalendarDate;
}

export interface VaultHealth {
  /** Each group holds the logins that share one password. */
  reusedPasswordGroups: Login[][];
  shortPasswordLogins: Login[];
  expiredCards: DatedCard[];
  expiringCards: DatedCard[];
}

function groupByPassword(logins: Login[]): Login[][] {
  const groups = new Map<string, Login[]>();
  for (const login of logins) {
    const group = groups.get(login.password);
    if (group) group.push(login);
    else groups.set(login.password, [login]);
  }
  return [...groups.values()];
}

/** The findings keep the order of `entries`. */
export function checkVaultHealth(entries: VaultEntry[], currentDate: CalendarDate): VaultHealth {
  const logins = entries
    .filter((entry) => entry.type === 'login')
    .filter(({ password }) => password !== '');
  const cards = entries.flatMap((entry) => {
    const expiryDate = entry.type === 'bank' && parseCardExpiry(entry.expiry);
    return expiryDate ? { entry, expiryDate } : [];
  });
  const warningEndDate = addCalendarDays(currentDate, EXPIRY_WARNING_DAYS);
  return {
    reusedPasswordGroups: groupByPassword(logins).filter((group) => group.length > 1),
    shortPasswordLogins: logins.filter(({ password }) => password.length < MIN_PASSWORD_LENGTH),
    expiredCards: cards.filter(({ expiryDate }) => expiryDate < currentDate),
    expiringCards: cards.filter(
      ({ expiryDate }) => expiryDate >= currentDate && expiryDate <= warningEndDate,
    ),
  };
}
