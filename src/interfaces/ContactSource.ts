import type { Permission } from './Permission';

/** `limited` is iOS's access to chosen contacts only. */
export type ContactPermission = Permission | 'limited';

/** A date as the address book holds it, not validated. An unreadable part is NaN. */
export interface ContactDate {
  year: number | null;
  /** Counted from 1. */
  month: number;
  day: number;
}

export interface Contact {
  /** Unique on this phone only. */
  id: string;
  /** Empty when the contact has none. */
  name: string;
  solarBirthday: ContactDate | null;
  /** The Chinese-calendar birthday, which only iOS stores. */
  lunarBirthday: Omit<ContactDate, 'year'> | null;
}

/** Read access to the phone's address book. */
export interface ContactSource {
  getPermission: () => Promise<ContactPermission>;
  requestPermission: () => Promise<ContactPermission>;
  /** Rejects unless the permission is `granted` or `limited`. */
  readContacts: () => Promise<Contact[]>;
  /** Lets the user extend `limited` access, and resolves when the picker closes. */
  openAccessPicker: () => Promise<void>;
}
