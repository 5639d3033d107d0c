import { createTestServices } from '@test/support/createTestDevice';

const REMINDER_AT = '2027-01-09T17:30';

async function createListWithReminders(reminderTimes = [REMINDER_AT]) {
  const services = await createTestServices();
  const scheduler = services.device.fakes.notificationScheduler;
  const list = services.lists.createList({ title: 'Weekly' });
  const [item] = services.listItems.addItems(
    list.id,
    reminderTimes.map((reminderAt) => ({ name: 'Candles', reminderAt })),
  );
  await services.reminders.requestPermission();
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, scheduler, list, item };
}

async function getPendingRequests(scheduler) {
  await jest.advanceTimersByTimeAsync(0);
  return scheduler.getPendingRequests();
}

/** One reminder a year from 2030, latest first. */
function createYearlyTimes(count) {
  return Array.from({ length: count }, (_, index) => `${2029 + count - index}-01-01T09:00`);
}

test('schedules an item reminder that links to its list', async () => {
  const { scheduler, list } = await createListWithReminders();

  expect(await getPendingRequests(scheduler)).toMatchObject([
    {
      title: 'Candles',
      triggerAtMs: Date.parse('2027-01-09T17:30-05:00'),
      url: `tuckbox://list/${list.id}`,
    },
  ]);
});

test('keeps the wall-clock time after daylight saving starts', async () => {
  const { scheduler } = await createListWithReminders(['2027-03-15T09:00']);

  expect(await getPendingRequests(scheduler)).toMatchObject([
    { triggerAtMs: Date.parse('2027-03-15T09:00-04:00') },
  ]);
});

test('moves a request that was scheduled in another time zone to the local wall-clock time', async () => {
  const { scheduler, device } = await createListWithReminders();
  const [request] = await getPendingRequests(scheduler);
  await scheduler.scheduleRequest({
    ...request,
    triggerAtMs: Date.parse('2027-01-09T17:30+09:00'),
  });

  device.fakes.appLifecycle.emitEvent('resume');

  expect(await getPendingRequests(scheduler)).toMatchObject([
    { triggerAtMs: Date.parse('2027-01-09T17:30-05:00') },
  ]);
});

test('does not schedule an unchanged request again', async () => {
  const { scheduler, reminders } = await createListWithReminders();
  const scheduleRequest = jest.spyOn(scheduler, 'scheduleRequest');

  await reminders.syncNotifications();

  expect(scheduleRequest).not.toHaveBeenCalled();
});

test('schedules pending requests again on a cold start', async () => {
  const { scheduler, device } = await createListWithReminders();
  const scheduleRequest = jest.spyOn(scheduler, 'scheduleRequest');

  await createTestServices(device);
  await jest.advanceTimersByTimeAsync(0);

  expect(scheduleRequest).toHaveBeenCalledTimes(1);
});

test('cancels the reminder of a checked item', async () => {
  const { scheduler, listItems, item } = await createListWithReminders();

  listItems.setItemChecked(item, true);

  expect(await getPendingRequests(scheduler)).toEqual([]);
});

test('restores a future reminder when its item is unchecked', async () => {
  const { scheduler, listItems, item } = await createListWithReminders();
  listItems.setItemChecked(item, true);
  await jest.advanceTimersByTimeAsync(0);

  listItems.setItemChecked(item, false);

  expect(await getPendingRequests(scheduler)).toHaveLength(1);
});

test('cancels the reminder of a deleted item', async () => {
  const { scheduler, listItems, item } = await createListWithReminders();

  listItems.deleteItems(item.listId, [item.id]);

  expect(await getPendingRequests(scheduler)).toEqual([]);
});

test('cancels the reminders of a deleted list', async () => {
  const { scheduler, lists, list } = await createListWithReminders();

  lists.deleteList(list.id);

  expect(await getPendingRequests(scheduler)).toEqual([]);
});

test('updates the title when the item is renamed', async () => {
  const { scheduler, listItems, item } = await createListWithReminders();

  listItems.updateItem(item, { name: 'Sparklers' });

  expect(await getPendingRequests(scheduler)).toMatchObject([{ title: 'Sparklers' }]);
});

test('updates the text when the list is renamed', async () => {
  const { scheduler, lists, list } = await createListWithReminders();

  lists.updateList(list.id, { title: 'Party' });

  expect(await getPendingRequests(scheduler)).toMatchObject([{ body: 'From your list “Party”' }]);
});

test.each([
  ['2027-01-10T17:29', 1],
  ['2027-01-10T17:31', 0],
])(
  'at %s, %i requests from 17:30 the day before stay pending',
  async (currentTime, expectedCount) => {
    const { scheduler, device } = await createListWithReminders();

    jest.setSystemTime(new Date(currentTime));
    device.fakes.appLifecycle.emitEvent('resume');

    expect(await getPendingRequests(scheduler)).toHaveLength(expectedCount);
  },
);

test('cancels an overdue request when its item is checked', async () => {
  const { scheduler, listItems, item } = await createListWithReminders();
  jest.setSystemTime(new Date('2027-01-09T17:45'));

  listItems.setItemChecked(item, true);

  expect(await getPendingRequests(scheduler)).toEqual([]);
});

test('schedules the soonest reminders when the plan exceeds the cap', async () => {
  const { scheduler } = await createListWithReminders(createYearlyTimes(70));

  const requests = await getPendingRequests(scheduler);

  expect(requests).toHaveLength(60);
  expect(requests[0].triggerAtMs).toBe(Date.parse('2030-01-01T09:00-05:00'));
});

test.each([
  [60, 'Candles'],
  [61, 'Open Tuckbox to keep your reminders coming'],
])('with %i reminders the last notification is "%s"', async (reminderCount, expectedTitle) => {
  const { scheduler } = await createListWithReminders(createYearlyTimes(reminderCount));

  expect((await getPendingRequests(scheduler)).at(-1).title).toBe(expectedTitle);
});

test('cancels before it schedules, so the pending count never exceeds the cap', async () => {
  const { scheduler, listItems, list } = await createListWithReminders(createYearlyTimes(60));
  const pendingCounts = [];
  scheduler.store.subscribe(({ pendingRequests }) => pendingCounts.push(pendingRequests.length));

  listItems.addItems(list.id, Array(10).fill({ name: 'Cake', reminderAt: REMINDER_AT }));
  await jest.advanceTimersByTimeAsync(0);

  expect(Math.max(...pendingCounts)).toBe(60);
});

test('schedules saved reminders once the permission is granted in the settings', async () => {
  const { scheduler, reminders, device } = await createListWithReminders();
  scheduler.store.setState({ permission: 'blocked', pendingRequests: [] });
  await reminders.syncNotifications();

  scheduler.store.setState({ permission: 'granted' });
  device.fakes.appLifecycle.emitEvent('resume');

  expect(await getPendingRequests(scheduler)).toHaveLength(1);
});

test('reports a scheduling failure', async () => {
  const { scheduler, reminders } = await createListWithReminders();
  scheduler.store.setState({ isFailing: true, pendingRequests: [] });

  await reminders.syncNotifications();

  expect(reminders.store.getState().hasSyncFailed).toBe(true);
});

test('a retry schedules a failed request that Android lists as pending', async () => {
  const { scheduler, reminders } = await createListWithReminders();
  scheduler.store.setState({ isFailing: true, pendingRequests: [] });
  await reminders.syncNotifications();
  const scheduleRequest = jest.spyOn(scheduler, 'scheduleRequest');

  await reminders.syncNotifications();

  expect(scheduleRequest).toHaveBeenCalledTimes(1);
});

test('the plan includes a reminder that could not be scheduled', async () => {
  const { scheduler, reminders, listItems, list } = await createListWithReminders([]);
  scheduler.store.setState({ isFailing: true });

  listItems.addItems(list.id, [{ name: 'Cake', reminderAt: REMINDER_AT }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(reminders.store.getState().plannedRequests).toMatchObject([{ title: 'Cake' }]);
});

test('a synchronisation leaves the test notification pending', async () => {
  const { scheduler, reminders } = await createListWithReminders([]);
  await reminders.sendTestNotification();

  await reminders.syncNotifications();

  expect(await getPendingRequests(scheduler)).toMatchObject([{ title: 'Reminders are working' }]);
});
