import { fireEvent, screen } from '@testing-library/react-native';

import { generateContacts } from '@dev/sampleData/sampleContacts';
import { createContact } from '@test/support/birthdayFixtures';
import { renderBirthdays } from '@test/support/renderBirthdays';
import {
  enterText,
  flushEffects,
  pressButton,
  pressControl,
  runInApp,
} from '@test/support/userActions';

const IMPORT_DELAY_MS = 100;
const CONTACTS = [
  createContact(),
  createContact({ id: '2', name: 'Ben' }),
  createContact({ id: '3', name: 'Garage', solarBirthday: { year: 1970, month: 1, day: 1 } }),
];

async function openImportScreen(contactState = {}, people = []) {
  const services = await renderBirthdays(...people);
  const contactStore = services.device.fakes.contactSource.store;
  contactStore.setState({ permission: 'granted', contacts: CONTACTS, ...contactState });
  await pressButton('Import from contacts');
  return { ...services, contactStore };
}

/** Returns the names of all stored people. */
async function importSelection({ birthdays }) {
  await pressButton(/^Import \d/);
  await flushEffects(IMPORT_DELAY_MS);
  return birthdays.store.getState().map(({ name }) => name);
}

function resumeApp({ device }) {
  return runInApp(() => device.fakes.appLifecycle.emitEvent('resume'));
}

describe('access', () => {
  test('is explained before it is requested', async () => {
    await openImportScreen({ permission: 'requestable' });

    expect(screen.getByText(/looks through your contacts/)).toBeOnTheScreen();
  });

  test('leads to the birthdays when granted', async () => {
    await openImportScreen({ permission: 'requestable' });

    await pressButton('Continue');

    expect(screen.getByText('3 birthdays found')).toBeOnTheScreen();
  });

  test.each(['requestable', 'blocked'])(
    'links to settings after a refusal that leaves it %s',
    async (promptResponse) => {
      const { device } = await openImportScreen({ permission: 'requestable', promptResponse });
      await pressButton('Continue');

      await pressButton('Open settings');

      expect(device.fakes.latestCalls.getState().openedSettings).toBe('app');
    },
  );

  test('is checked again on return from settings', async () => {
    const services = await openImportScreen({ permission: 'blocked' });
    services.contactStore.setState({ permission: 'granted' });

    await resumeApp(services);

    expect(screen.getByText('3 birthdays found')).toBeOnTheScreen();
  });

  test('can be extended when it is limited', async () => {
    await openImportScreen({ permission: 'limited', sharedContactCount: 0 });

    await pressButton('Share more contacts');

    expect(screen.getByText('2 birthdays found')).toBeOnTheScreen();
  });
});

describe('the lookup', () => {
  test.each([
    ['Looking for birthdays…', { readOutcome: 'pending' }],
    ['No birthdays found', { contacts: [createContact({ solarBirthday: null })] }],
  ])('shows "%s"', async (expectedText, contactState) => {
    await openImportScreen(contactState);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { contactStore } = await openImportScreen({ readOutcome: 'failure' });
    contactStore.setState({ readOutcome: 'success' });

    await pressButton('Retry');

    expect(screen.getByText('3 birthdays found')).toBeOnTheScreen();
  });

  test('counts the contacts that are already saved', async () => {
    await openImportScreen({}, [{ name: 'Maya' }]);

    expect(screen.getByText('1 contact is already in your birthdays.')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 5,000', async () => {
    await openImportScreen({ contacts: generateContacts(5000) });

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });
});

describe('the import', () => {
  test('preselects everyone except 1 January 1970', async () => {
    const services = await openImportScreen();

    expect(await importSelection(services)).toEqual(['Ben', 'Maya']);
  });

  test('includes everyone after Select all', async () => {
    const services = await openImportScreen();

    await pressButton('Select all');

    expect(await importSelection(services)).toEqual(['Ben', 'Garage', 'Maya']);
  });

  test('applies Select none to the search results only', async () => {
    const services = await openImportScreen();
    await enterText('Search contacts', 'ben');

    await pressButton('Select none');

    expect(await importSelection(services)).toEqual(['Maya']);
  });

  test('keeps the selection across a resume', async () => {
    const services = await openImportScreen();
    await pressControl('checkbox', /^Maya/);

    await resumeApp(services);

    expect(await importSelection(services)).toEqual(['Ben']);
  });

  test('runs once after a double tap', async () => {
    const { birthdays } = await openImportScreen();
    const button = screen.getByRole('button', { name: 'Import 2 birthdays' });

    await runInApp(() => [fireEvent.press(button), fireEvent.press(button)], IMPORT_DELAY_MS);

    expect(birthdays.store.getState()).toHaveLength(2);
  });

  test('can be undone without affecting other people', async () => {
    const services = await openImportScreen({}, [{ name: 'Zoe' }]);
    await importSelection(services);

    await pressButton('Undo');

    expect(services.birthdays.store.getState()).toMatchObject([{ name: 'Zoe' }]);
  });

  test('shows an error and keeps the selection when the disk is full', async () => {
    const services = await openImportScreen();
    await pressControl('checkbox', /^Maya/);
    services.device.sqlite.store.setState({ isDiskFull: true });

    await importSelection(services);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 birthday' })).toBeOnTheScreen();
  });
});
