import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '@/adapters/registerBackgroundTask';
import { createPerson } from '@test/support/birthdayFixtures';
import { createTestServices } from '@test/support/createTestDevice';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

async function registerTask() {
  const services = await createTestServices();
  registerBackgroundTask(async () => services);
  const [taskName, runTask] = (defineTask as jest.Mock).mock.lastCall;
  return { ...services, taskName, runTask };
}

test('registers the defined task with a minimum interval of six hours', async () => {
  const { taskName } = await registerTask();

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 360 });
});

test('schedules next year’s reminder after this year’s was delivered', async () => {
  const { birthdays, reminders, device, runTask } = await registerTask();
  const scheduler = device.fakes.notificationScheduler;
  birthdays.addPerson(createPerson({ offsets: ['0d'] }));
  await reminders.requestPermission();
  jest.setSystemTime(new Date('2027-04-02T15:00'));
  scheduler.deliverDueRequests();

  await runTask();

  expect(await scheduler.getPendingRequests()).toMatchObject([
    { triggerAtMs: Date.parse('2028-04-02T09:00-04:00') },
  ]);
});
