import { createServicesWithNotes } from './noteFixtures';

/** Returns services with one record of each searchable kind, each containing "lemon". */
export async function createSearchableServices() {
  const services = await createServicesWithNotes({
    memos: [{ title: 'Soup', body: 'Add the lemon last' }],
    quotes: [{ text: 'Where the lemon trees bloom', book: 'Mignon', author: 'Goethe' }],
  });
  const list = services.lists.createList({ title: 'Lemonade stand' });
  services.listItems.addItems(list.id, [{ name: 'Lemons', note: 'Unwaxed' }]);
  const person = services.birthdays.addPerson({
    name: 'Liz Lemon',
    calendar: 'solar',
    month: 10,
    day: 14,
    year: null,
    leapMonth: false,
    offsets: [],
    remindTime: '09:00',
    giftIdeas: [{ text: 'Lemon squeezer', given: false }],
  });
  return { ...services, list, person };
}
