import { screen } from '@testing-library/react-native';

import { createTestDevice, TEST_LOCALE } from '@test/support/createTestDevice';
import { getRowNames, renderList } from '@test/support/renderList';
import {
  enterText,
  flushEffects,
  pressBackdrop,
  pressButton,
  pressControl,
  runInApp,
} from '@test/support/userActions';

async function openMilk(fields = {}, device?) {
  const fixture = await renderList(
    [{ name: 'Milk', quantity: 2, unitPrice: 3.49, ...fields }, 'Bread'],
    {},
    device,
  );
  await pressButton(/^Edit Milk/);
  return { ...fixture, readSavedItem: () => fixture.readSavedItems()[0] };
}

async function pickReminder(date, clockTime) {
  await pressButton('Pick a date and time');
  await enterText('Date', date);
  await pressButton('Done');
  await enterText('Time', clockTime);
  await pressButton('Done');
}

test.each([
  ['Name', ' Oat milk ', { name: 'Oat milk' }],
  ['Quantity', '1,5', { quantity: 1.5 }],
  ['Unit price', '-$1.50', { unitPrice: -1.5 }],
  ['Unit price', '1 299,00', { unitPrice: 1299 }],
  ['Unit price', '', { unitPrice: null }],
  ['Note', 'Barista', { note: 'Barista' }],
])('saves the %s "%s"', async (label, text, expected) => {
  const { readSavedItem } = await openMilk();

  await enterText(label, text);
  await pressButton('Save');

  expect(readSavedItem()).toMatchObject(expected);
});

test.each([
  ['Name', ' ', 'Give the item a name'],
  ['Quantity', 'two', 'Enter a number'],
  ['Quantity', '0', 'Enter more than 0'],
  ['Quantity', '1000', 'Enter 999 or less'],
  ['Unit price', 'cheap', 'Enter an amount, like 12.50'],
  ['Unit price', '1000000000', 'Prices go up to 999,999,999'],
])('refuses the %s "%s" with "%s"', async (label, text, message) => {
  await openMilk();

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('saving keeps a price with three decimals on a phone that uses a decimal comma', async () => {
  const device = await createTestDevice({
    locale: { ...TEST_LOCALE, languageTag: 'de-DE', decimalSeparator: ',' },
  });
  const { readSavedItem } = await openMilk({ unitPrice: 1.459 }, device);

  await enterText('Note', 'Per litre');
  await pressButton('Save');

  expect(readSavedItem()).toMatchObject({ note: 'Per litre', unitPrice: 1.459 });
});

test.each([
  ['Increase quantity', '$10.47'],
  ['Decrease quantity', '$3.49'],
])('"%s" changes the line total to %s', async (label, total) => {
  await openMilk();

  await pressButton(label);

  expect(screen.getByLabelText(`Line total ${total}`)).toBeOnTheScreen();
});

test('closing a changed item asks first', async () => {
  await openMilk();
  await pressControl('radio', 'This evening');

  await pressBackdrop();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('with the disk full, the changes stay in the sheet with an error', async () => {
  const { setDiskFull } = await openMilk();
  await enterText('Name', 'Oat milk');
  setDiskFull();

  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat milk');
});

test('deletes the item', async () => {
  await openMilk();

  await pressButton('Delete item');

  expect(getRowNames()).toEqual(['Bread']);
});

test('Undo returns a deleted item to its position', async () => {
  await openMilk();
  await pressButton('Delete item');

  await pressButton('Undo');

  expect(getRowNames()).toEqual(['Milk', 'Bread']);
});

describe('reminder', () => {
  test.each([
    ['None', null],
    ['This evening', '2027-01-08T18:00'],
    [/^Tomorrow, 9:00/, '2027-01-09T09:00'],
  ])('the chip %s saves %s', async (label, reminderAt) => {
    const { readSavedItem } = await openMilk({ reminderAt: '2027-02-01T10:00' });

    await pressControl('radio', label);
    await pressButton('Save');

    expect(readSavedItem()).toMatchObject({ reminderAt });
  });

  test('"In an hour" replaces "This evening" at night', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 20));
    const { readSavedItem } = await openMilk();

    await pressControl('radio', 'In an hour');
    await pressButton('Save');

    expect(readSavedItem()).toMatchObject({ reminderAt: '2027-01-09T00:20' });
  });

  test('a picked date and time is scheduled', async () => {
    const { device } = await openMilk();

    await pickReminder('2027-07-04', '17:30');
    await pressButton('Save');

    expect(await device.fakes.notificationScheduler.getPendingRequests()).toMatchObject([
      { triggerAtMs: Date.parse('2027-07-04T17:30:00-04:00') },
    ]);
  });

  test('a past time is refused', async () => {
    const { readSavedItem } = await openMilk();

    await pickReminder('2027-01-08', '08:00');
    await pressButton('Save');

    expect(screen.getByText('Pick a future time')).toBeOnTheScreen();
    expect(readSavedItem()).toMatchObject({ reminderAt: null });
  });

  test('an overdue item can be edited', async () => {
    const { readSavedItem } = await openMilk({ reminderAt: '2027-01-07T09:00' });

    await enterText('Name', 'Oat milk');
    await pressButton('Save');

    expect(readSavedItem()).toMatchObject({ name: 'Oat milk', reminderAt: '2027-01-07T09:00' });
  });

  test('a row becomes overdue while the list is open', async () => {
    await renderList([{ name: 'Milk', reminderAt: '2027-01-08T08:01' }]);

    await flushEffects(60_000);

    expect(screen.getByText('Overdue · Today, 8:01 AM')).toBeOnTheScreen();
  });

  test('with notifications blocked, it is saved and a warning is shown', async () => {
    const { device } = await openMilk();
    await runInApp(() =>
      device.fakes.notificationScheduler.store.setState({ permission: 'blocked' }),
    );

    await pressControl('radio', 'This evening');
    await pressButton('Save');

    expect(screen.getByText('Today, 6:00 PM')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
