import { createLunarBirthday, createPerson } from '@test/support/birthdayFixtures';
import { createBirthdaysWidgetFixture, runFirstBackup } from '@test/support/widgetFixtures';

const TOMORROW = { month: 1, day: 9 };

test('shows the next five birthdays with their dates and days left', async () => {
  const { widget } = await createBirthdaysWidgetFixture(
    { name: 'Jonas', month: 1, day: 7 },
    { name: 'Auntie Lin', ...createLunarBirthday(8, 15) },
    { name: 'Noor', month: 2, day: 29, year: null },
    { name: 'Tomás', month: 1, day: 27 },
    { name: 'Priya', month: 1, day: 9 },
    { name: 'Maya', month: 1, day: 8 },
  );

  expect(await widget.readTexts()).toEqual([
    'Upcoming birthdays',
    ...['Maya', 'Jan 8', 'Today'],
    ...['Priya', 'Jan 9', '1 day'],
    ...['Tomás', 'Jan 27', '19 days'],
    ...['Noor', 'Feb 28', '51 days'],
    ...['Auntie Lin', 'Sep 15', '250 days'],
  ]);
});

test('shows an empty state without people', async () => {
  const { widget } = await createBirthdaysWidgetFixture();

  expect(await widget.readTexts()).toContain('No birthdays yet');
});

test('shows a person who is added', async () => {
  const { widget, birthdays } = await createBirthdaysWidgetFixture();

  birthdays.addPerson(createPerson({ name: 'Maya' }));

  expect(await widget.readTexts()).toContain('Maya');
});

test('shows the restored people after a restore', async () => {
  const fixture = await createBirthdaysWidgetFixture({ name: 'Maya' });
  const backupFile = await runFirstBackup(fixture);
  fixture.birthdays.deletePerson(fixture.people[0].id);
  await fixture.widget.sendUpdate();

  fixture.backup.restoreWithoutVault(backupFile);

  expect(await fixture.widget.readTexts()).toContain('Maya');
});

test('the first periodic update after midnight shows "Today"', async () => {
  const { widget } = await createBirthdaysWidgetFixture(TOMORROW);
  jest.setSystemTime(new Date('2027-01-09T00:10'));

  await widget.sendUpdate();

  expect(await widget.readTexts()).toContain('Today');
});

test('counts from the local date when the UTC date is a day ahead', async () => {
  jest.setSystemTime(new Date('2027-01-08T23:50'));

  const { widget } = await createBirthdaysWidgetFixture(TOMORROW);

  expect(await widget.readTexts()).toContain('1 day');
});

test('resuming the app after midnight shows "Today"', async () => {
  const { widget, device } = await createBirthdaysWidgetFixture(TOMORROW);
  jest.setSystemTime(new Date('2027-01-09T00:10'));

  device.fakes.appLifecycle.emitEvent('resume');

  expect(await widget.readTexts()).toContain('Today');
});
