import { DEFAULT_REMINDER_OFFSETS } from '@/constants/birthdays';
import { createDeviceValue } from '@/database/createDeviceValue';
import { idSchema } from '@/schemas/common';
import type { ServiceContext } from '@/services/ServiceContext';
import type { PreferenceService } from '@/services/settings/createPreferenceService';
import {
  type ContactImportPlan,
  type ImportCandidate,
  planContactImport,
} from '@/utils/birthdays/planContactImport';
import { getCalendarDate } from '@/utils/calendarDate';

import type { BirthdayService } from './createBirthdayService';

export interface ContactImportService {
  /** Writes nothing. Rejects when the contacts cannot be read. */
  findBirthdays: () => Promise<ContactImportPlan>;
  /** Adds `candidates` with the default reminders, and returns the undo function. */
  importBirthdays: (candidates: ImportCandidate[]) => () => void;
}

export function createContactImportService(
  { database, contactSource, cryptoProvider }: ServiceContext,
  birthdays: BirthdayService,
  preferences: PreferenceService,
): ContactImportService {
  // Android numbers its contacts, so an id restored from another phone can equal the id of a
  // different contact on this one. A prefix for each installation keeps the two apart.
  const storedIdPrefix = createDeviceValue(database, 'contactIdPrefix', idSchema);
  let idPrefix: string | null = null;

  function getIdPrefix(): string {
    idPrefix ??= storedIdPrefix.read() ?? cryptoProvider.createUuid();
    return idPrefix;
  }

  return {
    async findBirthdays() {
      const contacts = await contactSource.readContacts();
      return planContactImport(
        contacts.map((contact) => ({ ...contact, id: `${getIdPrefix()}:${contact.id}` })),
        birthdays.store.getState(),
        getCalendarDate(new Date()),
      );
    },
    importBirthdays(candidates) {
      const remindTime = preferences.store.getState().defaultReminderTime;
      storedIdPrefix.write(getIdPrefix());
      return birthdays.addPeople(
        candidates.map((candidate) => ({
          ...candidate,
          offsets: DEFAULT_REMINDER_OFFSETS,
          remindTime,
        })),
      );
    },
  };
}
