import { fireEvent, screen } from '@testing-library/react-native';

import {
  createLeapMonthBirthday,
  createLunarBirthday,
  createSolarBirthday,
} from '@test/support/birthdayFixtures';
import { renderBirthdays } from '@test/support/renderBirthdays';
import {
  enterText,
  pressButton,
  pressControl,
  runInApp,
  submitText,
} from '@test/support/userActions';

async function selectOption(fieldLabel, optionName) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressControl('radio', optionName);
}

async function enterNewPerson() {
  await pressButton('New birthday');
  await enterText('Name', 'Ben');
  await selectOption('Month', 'June');
  await selectOption('Day', '18');
}

async function openSavedPerson(overrides = {}) {
  const services = await renderBirthdays(overrides);
  await pressButton(/^Maya,/);
  return services;
}

describe('saving', () => {
  test('a new person gets 1 day and On the day, at the default reminder time', async () => {
    const { birthdays, preferences } = await renderBirthdays();
    await runInApp(() => preferences.updatePreferences({ defaultReminderTime: '18:30' }));
    await enterNewPerson();

    await pressButton('Save');

    expect(birthdays.store.getState()).toMatchObject([
      { name: 'Ben', ...createSolarBirthday(6, 18), offsets: ['1d', '0d'], remindTime: '18:30' },
    ]);
  });

  test('a double tap saves once', async () => {
    const { birthdays } = await renderBirthdays();
    await enterNewPerson();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runInApp(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);

    expect(birthdays.store.getState()).toHaveLength(1);
  });

  test('a full disk shows an error and keeps the input', async () => {
    const { device } = await openSavedPerson();
    await enterText('Name', 'Sis');
    device.sqlite.store.setState({ isDiskFull: true });

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sis');
  });

  test('an edit keeps the link to the contact', async () => {
    const { birthdays } = await openSavedPerson({ contactId: 'contact-1' });
    await enterText('Name', 'Sis');

    await pressButton('Save');

    expect(birthdays.store.getState()).toMatchObject([{ name: 'Sis', contactId: 'contact-1' }]);
  });
});

describe('the date', () => {
  test('is required', async () => {
    await renderBirthdays();
    await pressButton('New birthday');
    await enterText('Name', 'Ben');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a month');
  });

  test('is refused as soon as it is impossible', async () => {
    await openSavedPerson();

    await selectOption('Day', '31');

    expect(screen.getByRole('alert')).toHaveTextContent('That month has only 30 days');
  });

  test('is refused with a leap month that the birth year lacks', async () => {
    await openSavedPerson(createLunarBirthday(8, 15, 1968));

    await pressControl('switch', 'Born in a leap month');

    expect(screen.getByRole('alert')).toHaveTextContent('1968 has no leap month 8');
  });

  test('shows no error while the year is being typed', async () => {
    await openSavedPerson();
    await runInApp(() => fireEvent(screen.getByLabelText('Year (optional)'), 'focus'));

    await enterText('Year (optional)', '19');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows its next three occurrences before a save', async () => {
    await openSavedPerson(createLunarBirthday(1, 1, 1968));

    await selectOption('Month', '8 · 八月');
    await selectOption('Day', '15 · 十五');

    expect(screen.getByText('Next: Wed, Sep 15, 2027 · turns 59')).toBeOnTheScreen();
    expect(screen.getByText('Then Oct 3, 2028 and Sep 22, 2029')).toBeOnTheScreen();
  });

  test('converts from solar to lunar in one tap', async () => {
    const { birthdays } = await openSavedPerson(createSolarBirthday(7, 2, 1990));

    await pressButton('Convert to lunar (leap 5/10)');
    await pressButton('Save');

    expect(birthdays.store.getState()).toMatchObject([createLeapMonthBirthday(5, 10, 1990)]);
  });

  test('is the original solar date when Solar is selected after a conversion', async () => {
    const { birthdays } = await openSavedPerson(createSolarBirthday(7, 2, 1990));
    await pressButton('Convert to lunar (leap 5/10)');

    await pressControl('radio', 'Solar');
    await pressButton('Save');

    expect(birthdays.store.getState()).toMatchObject([createSolarBirthday(7, 2, 1990)]);
  });
});

describe('gift ideas', () => {
  const giftIdeas = [
    { text: 'Tea', given: false },
    { text: 'Scarf', given: false },
  ];

  async function saveGiftIdeas({ birthdays }) {
    await pressButton('Save');
    return birthdays.giftIdeaStore.getState();
  }

  test('are saved with a new person', async () => {
    const services = await renderBirthdays();
    await enterNewPerson();

    await submitText('New gift idea', 'Tea');
    await submitText('New gift idea', ' Scarf ');

    expect(await saveGiftIdeas(services)).toMatchObject(giftIdeas);
  });

  test('include text that was typed and not added', async () => {
    const services = await openSavedPerson();

    await enterText('New gift idea', 'Tea');

    expect(await saveGiftIdeas(services)).toMatchObject([{ text: 'Tea' }]);
  });

  test('are not discarded without a question', async () => {
    await openSavedPerson();
    await enterText('New gift idea', 'Tea');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('cause no question while unchanged', async () => {
    await openSavedPerson({ giftIdeas });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'New birthday' })).toBeOnTheScreen();
  });

  test('can be marked as given', async () => {
    const services = await openSavedPerson({ giftIdeas });

    await pressControl('checkbox', 'Given: Scarf');

    expect(await saveGiftIdeas(services)).toMatchObject([{ given: false }, { given: true }]);
  });

  test('can be edited', async () => {
    const services = await openSavedPerson({ giftIdeas });

    await pressButton('Edit Tea');
    await enterText('Gift idea', 'Oolong');

    expect(await saveGiftIdeas(services)).toMatchObject([{ text: 'Oolong' }, { text: 'Scarf' }]);
  });

  test('keep a label when their text is cleared', async () => {
    await openSavedPerson({ giftIdeas });
    await pressButton('Edit Tea');

    await enterText('Gift idea', '');

    expect(screen.getByRole('button', { name: 'Delete Empty idea' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const services = await openSavedPerson({ giftIdeas });

    await pressButton('Delete Tea');

    expect(await saveGiftIdeas(services)).toMatchObject([{ text: 'Scarf' }]);
  });

  test('return to their position after Undo', async () => {
    const services = await openSavedPerson({ giftIdeas });
    await pressButton('Delete Tea');

    await pressButton('Undo');

    expect(await saveGiftIdeas(services)).toMatchObject(giftIdeas);
  });

  test('are refused beyond 500 characters', async () => {
    await openSavedPerson();
    await submitText('New gift idea', 'a'.repeat(501));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer');
  });
});

describe('deleting', () => {
  test('cancels the notifications', async () => {
    const { device } = await openSavedPerson();

    await pressButton('Delete birthday');

    expect(await device.fakes.notificationScheduler.getPendingRequests()).toEqual([]);
  });

  test('Undo schedules the notifications again', async () => {
    const { device } = await openSavedPerson();
    await pressButton('Delete birthday');

    await pressButton('Undo');

    expect(await device.fakes.notificationScheduler.getPendingRequests()).toHaveLength(2);
  });

  test('a link to the deleted person shows the not-found state', async () => {
    const { birthdays, device } = await openSavedPerson();
    const [{ id }] = birthdays.store.getState();
    await pressButton('Delete birthday');

    await runInApp(() => device.fakes.linkSource.openUrl(`tuckbox://person/${id}`));

    expect(screen.getByText('Birthday not found')).toBeOnTheScreen();
  });
});
