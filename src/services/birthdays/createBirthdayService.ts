import { eq } from 'drizzle-orm';

import { peopleTable } from '@/database/tables/birthdays';
import { type Person, type PersonInput, personSchema } from '@/schemas/birthdays';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

export interface BirthdayService {
  store: ReadableStore<Person[]>;
  addPerson: (input: PersonInput) => Person;
  updatePerson: (person: Person) => void;
  invalidateState: () => void;
}

export function createBirthdayService({
  database,
  cryptoProvider,
}: ServiceContext): BirthdayService {
  const store = createLazyStore<Person[]>(() => database.select().from(peopleTable).all());
  return {
    store,
    addPerson(input) {
      const person = personSchema.parse({
        ...input,
        id: cryptoProvider.createUuid(),
        contactId: null,
      });
      database.insert(peopleTable).values(person).run();
      store.updateState((people) => [...people, person]);
      return person;
    },
    updatePerson(input) {
      const updatedPerson = personSchema.parse(input);
      database.update(peopleTable).set(updatedPerson).where(eq(peopleTable.id, input.id)).run();
      store.updateState((people) =>
        people.map((person) => (person.id === input.id ? updatedPerson : person)),
      );
    },
    invalidateState: store.invalidateState,
  };
}
