import * as Contacts from 'expo-contacts/legacy';

import { contactSource } from '@/adapters/birthdays/contactSource';

jest.mock('expo-contacts/legacy', () => ({
  getContactsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

async function readContact(nativeFields) {
  jest.mocked(Contacts.getContactsAsync).mockResolvedValue({
    data: [{ id: '1', name: 'Maya', contactType: 'person', ...nativeFields }],
    hasNextPage: false,
    hasPreviousPage: false,
  });
  const [contact] = await contactSource.readContacts();
  return contact;
}

test('adds 1 to the month of an iOS birthday', async () => {
  const contact = await readContact({ birthday: { year: 1991, month: 0, day: 2 } });

  expect(contact.solarBirthday).toEqual({ year: 1991, month: 1, day: 2 });
});

test('reads a Chinese-calendar birthday without its year', async () => {
  const contact = await readContact({
    nonGregorianBirthday: { year: 45, month: 7, day: 15, format: 'chinese' },
  });

  expect(contact.lunarBirthday).toEqual({ month: 8, day: 15 });
});

test('ignores a birthday in another calendar', async () => {
  const contact = await readContact({
    nonGregorianBirthday: { month: 7, day: 15, format: 'hebrew' },
  });

  expect(contact.lunarBirthday).toBeNull();
});

test('keeps a yearless 29 February that Android reports as 1 March', async () => {
  const contact = await readContact({
    birthday: { month: 2, day: 1, format: 'gregorian' },
    rawDates: [{ type: 'birthday', value: '--02-29' }],
  });

  expect(contact.solarBirthday).toEqual({ year: null, month: 2, day: 29 });
});

test.each(['1990-08-05', '1990-8-5', '19900805', '1990-08-05T00:00:00.000Z'])(
  'reads the Android date %s',
  async (value) => {
    const contact = await readContact({ rawDates: [{ type: 'birthday', value }] });

    expect(contact.solarBirthday).toEqual({ year: 1990, month: 8, day: 5 });
  },
);

test.each(['05-08-1990', '1990-12', '649814400000', 'August'])(
  'reports the Android date %s as unreadable',
  async (value) => {
    const contact = await readContact({ rawDates: [{ type: 'birthday', value }] });

    expect(contact.solarBirthday?.month).toBeNaN();
  },
);

test('does not read an anniversary as a birthday', async () => {
  const contact = await readContact({ rawDates: [{ type: 'anniversary', value: '2015-06-20' }] });

  expect(contact.solarBirthday).toBeNull();
});

test.each([undefined, 'null null'])('uses the company when the name is %s', async (name) => {
  const contact = await readContact({ name, company: 'Corner Bakery' });

  expect(contact.name).toBe('Corner Bakery');
});

test.each([
  ['granted', { granted: true, canAskAgain: true, accessPrivileges: 'all' }],
  ['limited', { granted: true, canAskAgain: true, accessPrivileges: 'limited' }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  (Contacts.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await contactSource.getPermission()).toBe(expectedPermission);
});
