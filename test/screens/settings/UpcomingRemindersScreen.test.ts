import { screen } from '@testing-library/react-native';

import type { Permission } from '@/interfaces/Permission';
import { createTestServices } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { flushEffects, openTab, pressButton, runInApp } from '@test/support/userActions';

async function renderReminders(reminderTimes: string[], permission: Permission = 'granted') {
  const services = await createTestServices();
  const schedulerStore = services.device.fakes.notificationScheduler.store;
  schedulerStore.setState({ permission });
  const list = services.lists.createList({ title: 'Party' });
  services.listItems.addItems(
    list.id,
    reminderTimes.map((reminderAt) => ({ name: 'Candles', reminderAt })),
  );
  await renderApp(services);
  await openTab('Settings');
  await pressButton(/^Upcoming reminders/);
  return { ...services, schedulerStore };
}

describe('list', () => {
  test('shows an empty state without reminders', async () => {
    await renderReminders([]);

    expect(screen.getByText('No reminders coming up')).toBeOnTheScreen();
  });

  test('shows a reminder under its date', async () => {
    await renderReminders(['2027-01-09T17:30']);

    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Candles, 5:30 PM' })).toBeOnTheScreen();
  });

  test('removes a reminder when its time passes', async () => {
    await renderReminders(['2027-01-08T08:01']);

    await flushEffects(60_000);

    expect(screen.queryByText('Candles')).toBeNull();
  });

  test('explains the platform limit when more reminders are planned', async () => {
    await renderReminders(Array(61).fill('2027-01-09T17:30'));

    expect(screen.getByText(/holds about 60 reminders/)).toBeOnTheScreen();
  });

  test('an item reminder opens its list', async () => {
    await renderReminders(['2027-01-09T17:30']);

    await pressButton(/^Candles/);

    expect(screen.getByRole('heading', { name: 'Party' })).toBeOnTheScreen();
  });

  test('a birthday reminder opens its person', async () => {
    const { birthdays } = await renderReminders([]);
    await runInApp(() =>
      birthdays.addPerson({
        name: 'Maya',
        calendar: 'solar',
        month: 2,
        day: 11,
        year: null,
        leapMonth: false,
        offsets: ['0d'],
        remindTime: '09:00',
      }),
    );

    await pressButton(/^Maya’s birthday/);

    expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('requests the permission while the phone can still ask', async () => {
    await renderReminders([], 'requestable');

    await pressButton('Notifications, Off');

    expect(screen.getByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
  });

  test('opens the system settings when the permission is blocked', async () => {
    const { device } = await renderReminders([], 'blocked');

    await pressButton('Notifications, Off');

    expect(device.fakes.latestCalls.getState().openedSettings).toBe('app');
  });
});

describe('test notification', () => {
  test('is scheduled on the phone', async () => {
    const { schedulerStore } = await renderReminders([]);

    await pressButton('Send a test notification');

    expect(schedulerStore.getState().pendingRequests).toMatchObject([{ identifier: 'test' }]);
  });

  test('reports a blocked permission', async () => {
    await renderReminders([], 'blocked');

    await pressButton('Send a test notification');

    expect(screen.getByText('Turn on notifications first.')).toBeOnTheScreen();
  });

  test('reports a scheduling failure', async () => {
    const { schedulerStore } = await renderReminders([]);
    schedulerStore.setState({ isFailing: true });

    await pressButton('Send a test notification');

    expect(screen.getByText('Couldn’t send the test. Try again.')).toBeOnTheScreen();
  });
});
