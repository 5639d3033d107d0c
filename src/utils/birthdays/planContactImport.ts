import { MAX_PERSON_NAME_LENGTH } from '@/constants/birthdays';
import type { Contact } from '@/interfaces/ContactSource';
import type { Birthday, Person } from '@/schemas/birthdays';
import { type CalendarDate, parseCalendarDate } from '@/utils/calendarDate';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { getSolarBirthDate } from './getNextOccurrence';
import { readContactBirthday } from './readContactBirthday';
import { sortByName } from './sortByName';

const EMPTY_DATE_VALUE = '1970-01-01';
const UNNAMED_CONTACT_NAME = 'Unnamed contact';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

export interface ImportCandidate extends Birthday {
  contactId: string;
  name: string;
  /** The date is the one that sync services write into an empty field. */
  hasPlaceholderDate: boolean;
}

export interface ContactImportPlan {
  /** Sorted by name. */
  candidates: ImportCandidate[];
  alreadyImportedCount: number;
  unreadableCount: number;
}

function cleanContactName(name: string): string {
  const shortName = name.replace(/\s+/g, ' ').trim().slice(0, MAX_PERSON_NAME_LENGTH);
  return shortName.replace(TRAILING_HIGH_SURROGATE_PATTERN, '') || UNNAMED_CONTACT_NAME;
}

function createCandidate(contact: Contact, currentDate: CalendarDate): ImportCandidate | null {
  const birthday = readContactBirthday(contact, currentDate);
  if (!birthday) return null;
  return {
    ...birthday,
    contactId: contact.id,
    name: cleanContactName(contact.name),
    hasPlaceholderDate: getSolarBirthDate(birthday) === EMPTY_DATE_VALUE,
  };
}

/** Leaves out the year, which one copy of a contact often lacks. */
function getMatchKey(name: string, date: Pick<Birthday, 'calendar' | 'month' | 'day'>): string {
  const nameKey = normalizeSearchText(name).replace(/\s/g, '');
  return `${date.calendar} ${date.month}/${date.day} ${nameKey}`;
}

/** A person who was converted to lunar also matches the solar date of birth. */
function getPersonMatchKeys(person: Person): string[] {
  const ownKey = getMatchKey(person.name, person);
  const birthDate = person.calendar === 'lunar' ? getSolarBirthDate(person) : null;
  if (birthDate === null) return [ownKey];
  return [ownKey, getMatchKey(person.name, { calendar: 'solar', ...parseCalendarDate(birthDate) })];
}

/** Keeps one candidate for each name and date, preferring one that has a birth year. */
function mergeDuplicates(candidates: ImportCandidate[]): Map<string, ImportCandidate> {
  const candidatesByKey = new Map<string, ImportCandidate>();
  for (const candidate of candidates) {
    const matchKey = getMatchKey(candidate.name, candidate);
    if (!candidatesByKey.get(matchKey)?.year) candidatesByKey.set(matchKey, candidate);
  }
  return candidatesByKey;
}

/** Finds the birthdays in `contacts` that match none of `people` by id, or by name and date. */
export function planContactImport(
  contacts: Contact[],
  people: Person[],
  currentDate: CalendarDate,
): ContactImportPlan {
  const datedContacts = contacts.filter(
    (contact) => contact.solarBirthday ?? contact.lunarBirthday,
  );
  const candidates = datedContacts.flatMap(
    (contact) => createCandidate(contact, currentDate) ?? [],
  );
  const importedIds = new Set(people.map(({ contactId }) => contactId));
  const importedKeys = new Set([
    ...people.flatMap(getPersonMatchKeys),
    ...candidates
      .filter(({ contactId }) => importedIds.has(contactId))
      .map((candidate) => getMatchKey(candidate.name, candidate)),
  ]);
  const candidatesByKey = mergeDuplicates(candidates);
  const newCandidates = [...candidatesByKey]
    .filter(([matchKey]) => !importedKeys.has(matchKey))
    .map(([, candidate]) => candidate);
  return {
    candidates: sortByName(newCandidates),
    alreadyImportedCount: candidatesByKey.size - newCandidates.length,
    unreadableCount: datedContacts.length - candidates.length,
  };
}
