import { renderApp } from '@test/support/renderApp';
import { enterText, openTab, pressButton, pressControl } from '@test/support/userActions';

test('check 10: lunar 8/15 with 7d and 0d schedules two notifications on its solar dates', async () => {
  const { device } = await renderApp();
  await openTab('Birthdays');
  await pressButton('New birthday');
  await enterText('Name', 'Auntie Lin');
  await pressControl('radio', 'Lunar');
  await pressButton(/^Month/);
  await pressControl('radio', /^8\b/);
  await pressButton(/^Day/);
  await pressControl('radio', /^15\b/);
  await pressControl('checkbox', '1 day');
  await pressControl('checkbox', '1 week');

  await pressButton('Save');

  const requests = await device.fakes.notificationScheduler.getPendingRequests();
  expect(requests.map(({ triggerAtMs }) => new Date(triggerAtMs))).toEqual([
    new Date('2027-09-08T09:00'),
    new Date('2027-09-15T09:00'),
  ]);
});
