import * as Contacts from 'expo-contacts/legacy';

import { convertPermission } from '@/adapters/convertPermission';
import type {
  Contact,
  ContactDate,
  ContactPermission,
  ContactSource,
} from '@/interfaces/ContactSource';

// `1990-08-15` or `--08-15`, and `19900815` or `--0815`. A time may follow.
const DASHED_DATE_PATTERN = /^(?:(\d{4})|-)-(\d{1,2})-(\d{1,2})(?!\d)/;
const COMPACT_DATE_PATTERN = /^(?:(\d{4})|--)(\d{2})(\d{2})(?!\d)/;
// Android interpolates the missing first and last name into this text.
const ANDROID_EMPTY_NAME = 'null null';

/** The library's type omits Android's `rawDates`, and iOS omits an empty `name`. */
interface NativeContact extends Omit<Contacts.ExistingContact, 'name'> {
  name?: string;
  rawDates?: { type: string | null; value: string | null }[];
}

function convertContactPermission(
  response: Contacts.ContactsPermissionResponse,
): ContactPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : convertPermission(response);
}

function parseRawDate(text: string): ContactDate {
  const [, year, month, day] =
    DASHED_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text) ?? [];
  return { year: year ? Number(year) : null, month: Number(month), day: Number(day) };
}

function getSolarBirthday({ birthday, rawDates }: NativeContact): ContactDate | null {
  // Android fills `birthday` with a lenient parser, which turns `--02-29` into 1 March.
  const rawText = rawDates?.find(({ type, value }) => type === 'birthday' && value)?.value;
  if (rawText) return parseRawDate(rawText);
  if (!birthday) return null;
  return { year: birthday.year ?? null, month: birthday.month + 1, day: Number(birthday.day) };
}

function getLunarBirthday({ nonGregorianBirthday: date }: NativeContact): Contact['lunarBirthday'] {
  // The year is left out: the library passes it on without its era.
  return date?.format === 'chinese' ? { month: date.month + 1, day: Number(date.day) } : null;
}

function convertContact(contact: NativeContact): Contact {
  const { id, name, nickname, company } = contact;
  return {
    id,
    name: [name, nickname, company].find((text) => text && text !== ANDROID_EMPTY_NAME) ?? '',
    solarBirthday: getSolarBirthday(contact),
    lunarBirthday: getLunarBirthday(contact),
  };
}

export const contactSource: ContactSource = {
  getPermission: async () => convertContactPermission(await Contacts.getPermissionsAsync()),
  requestPermission: async () => convertContactPermission(await Contacts.requestPermissionsAsync()),
  async readContacts() {
    // No paging: Android repeats the whole query for each page.
    const { data } = await Contacts.getContactsAsync({
      fields: ['name', 'birthday', 'nonGregorianBirthday'],
    });
    return data.map(convertContact);
  },
  async openAccessPicker() {
    await Contacts.presentAccessPickerAsync();
  },
};
