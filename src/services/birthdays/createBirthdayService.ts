import { eq, inArray } from 'drizzle-orm';

import { insertRows } from '@/database/insertRows';
import { giftIdeasTable, peopleTable } from '@/database/tables/birthdays';
import {
  type GiftIdea,
  type GiftIdeaInput,
  giftIdeaSchema,
  type Person,
  type PersonInput,
  personSchema,
} from '@/schemas/birthdays';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

export interface BirthdayService {
  store: ReadableStore<Person[]>;
  /** Everyone's gift ideas. Those of one person are in position order. */
  giftIdeaStore: ReadableStore<GiftIdea[]>;
  addPerson: (input: PersonInput) => Person;
  /** Adds everyone in one transaction, and returns the undo function. */
  addPeople: (inputs: Omit<PersonInput, 'giftIdeas'>[]) => () => void;
  /** Keeps the stored `contactId` and gift ideas when `input` omits them. */
  updatePerson: (input: PersonInput & Pick<Person, 'id'>) => void;
  /** Also deletes the gift ideas, and returns the undo function. */
  deletePerson: (personId: string) => () => void;
  invalidateState: () => void;
}

export function createBirthdayService({
  database,
  cryptoProvider,
}: ServiceContext): BirthdayService {
  const store = createLazyStore<Person[]>(() => database.select().from(peopleTable).all());
  const giftIdeaStore = createLazyStore<GiftIdea[]>(() =>
    database.select().from(giftIdeasTable).orderBy(giftIdeasTable.position).all(),
  );

  function getPerson(personId: string): Person {
    const person = store.getState().find(({ id }) => id === personId);
    if (!person) throw new RangeError(`No person has personId ${personId}`);
    return person;
  }

  function buildPerson({ contactId = null, ...fields }: PersonInput): Person {
    return personSchema.parse({ ...fields, contactId, id: cryptoProvider.createUuid() });
  }

  function buildGiftIdeas(personId: string, inputs: GiftIdeaInput[]): GiftIdea[] {
    return inputs.map((input, position) =>
      giftIdeaSchema.parse({ ...input, id: cryptoProvider.createUuid(), personId, position }),
    );
  }

  function replaceCachedGiftIdeas(personId: string, giftIdeas: GiftIdea[]): void {
    giftIdeaStore.updateState((cachedIdeas) => [
      ...cachedIdeas.filter((giftIdea) => giftIdea.personId !== personId),
      ...giftIdeas,
    ]);
  }

  function insertPerson(person: Person, giftIdeas: GiftIdea[]): void {
    database.transaction(() => {
      database.insert(peopleTable).values(person).run();
      insertRows(database, giftIdeasTable, giftIdeas);
    });
    store.updateState((people) => [...people, person]);
    replaceCachedGiftIdeas(person.id, giftIdeas);
  }

  function deletePeople(personIds: string[]): void {
    database.delete(peopleTable).where(inArray(peopleTable.id, personIds)).run();
    const deletedIds = new Set(personIds);
    giftIdeaStore.updateState((ideas) => ideas.filter(({ personId }) => !deletedIds.has(personId)));
    store.updateState((people) => people.filter(({ id }) => !deletedIds.has(id)));
  }

  return {
    store,
    giftIdeaStore,
    addPerson(input) {
      const person = buildPerson(input);
      insertPerson(person, buildGiftIdeas(person.id, input.giftIdeas ?? []));
      return person;
    },
    addPeople(inputs) {
      const newPeople = inputs.map(buildPerson);
      database.transaction(() => insertRows(database, peopleTable, newPeople));
      store.updateState((people) => [...people, ...newPeople]);
      return () => deletePeople(newPeople.map(({ id }) => id));
    },
    updatePerson(input) {
      const updatedPerson = personSchema.parse({ ...getPerson(input.id), ...input });
      const giftIdeas = input.giftIdeas && buildGiftIdeas(input.id, input.giftIdeas);
      database.transaction(() => {
        database.update(peopleTable).set(updatedPerson).where(eq(peopleTable.id, input.id)).run();
        if (!giftIdeas) return;
        database.delete(giftIdeasTable).where(eq(giftIdeasTable.personId, input.id)).run();
        insertRows(database, giftIdeasTable, giftIdeas);
      });
      if (giftIdeas) replaceCachedGiftIdeas(input.id, giftIdeas);
      store.updateState((people) =>
        people.map((person) => (person.id === input.id ? updatedPerson : person)),
      );
    },
    deletePerson(personId) {
      const person = getPerson(personId);
      const giftIdeas = giftIdeaStore.getState().filter((idea) => idea.personId === personId);
      deletePeople([personId]);
      return () => {
        const isRestored = store.getState().some(({ id }) => id === personId);
        if (!isRestored) insertPerson(person, giftIdeas);
      };
    },
    invalidateState() {
      giftIdeaStore.invalidateState();
      store.invalidateState();
    },
  };
}
