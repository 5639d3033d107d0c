import type { Contact } from '@/interfaces/ContactSource';

function createSolarContact(
  name: string,
  year: number | null,
  month: number,
  day: number,
): Omit<Contact, 'id'> {
  return { name, solarBirthday: { year, month, day }, lunarBirthday: null };
}

/** Has one contact for each special case of the import. */
export const SAMPLE_CONTACTS: Contact[] = [
  createSolarContact('Amara Obi', 1991, 4, 2),
  createSolarContact('Ben Keller', 1604, 6, 18),
  createSolarContact('Chloé Martin', 1988, 10, 30),
  createSolarContact('Dev Patel', 1979, 12, 1),
  createSolarContact('Elif Aydın', null, 5, 5),
  createSolarContact('Farid Nazari', 2001, 8, 23),
  createSolarContact('Garage', 1970, 1, 1),
  createSolarContact('Hugo Lindqvist', 1990, 2, 31),
  { name: 'Mei Chen', solarBirthday: null, lunarBirthday: { month: 7, day: 7 } },
  { name: 'Dentist', solarBirthday: null, lunarBirthday: null },
].map((contact, index) => ({ ...contact, id: String(index + 1) }));

export function generateContacts(contactCount: number): Contact[] {
  return Array.from({ length: contactCount }, (_, index) => ({
    ...createSolarContact(
      `Contact ${String(index + 1).padStart(4, '0')}`,
      1950 + (index % 60),
      1 + (index % 12),
      2 + (index % 27),
    ),
    id: `generated-${index + 1}`,
  }));
}
