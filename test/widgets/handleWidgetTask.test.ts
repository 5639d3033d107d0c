import { setImmediate } from 'node:timers/promises';

import { CHECKLIST_WIDGET } from '@dev/widgets/launcherWidgets';
import { getDriveBackups, setDriveCondition } from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';
import { addWidget, createListWidgetFixture } from '@test/support/widgetFixtures';

/** Delays `methodName` past all microtasks, as a call to a native module is. */
function delayMethod(target, methodName: string) {
  const originalMethod = target[methodName];
  target[methodName] = async (...parameters) => {
    await setImmediate();
    return originalMethod(...parameters);
  };
}

test('a tap checks the item in a new process without UI', async () => {
  const fixture = await createListWidgetFixture(['Milk', 'Bread']);
  const widget = await addWidget(fixture, CHECKLIST_WIDGET, () =>
    createTestServices(fixture.device),
  );

  await widget.tapControl('Check Milk');

  expect(await widget.readTexts()).toEqual(['Weekly', '1 left', 'Bread']);
});

test('the widget is drawn before the task ends', async () => {
  const { widget, device } = await createListWidgetFixture(['Milk']);
  delayMethod(device.fakes.widgetHost, 'drawWidget');

  await widget.tapControl('Check Milk');

  const { snapshotByWidgetId } = device.fakes.widgetHost.store.getState();
  expect(snapshotByWidgetId[widget.id].content).toMatchObject({ uncheckedCount: 0 });
});

test('the reminder of a checked item is cancelled before the task ends', async () => {
  const { widget, device, reminders } = await createListWidgetFixture([
    { name: 'Milk', reminderAt: '2027-01-09T09:00' },
    { name: 'Bread', reminderAt: '2027-01-10T09:00' },
  ]);
  await reminders.requestPermission();
  delayMethod(device.fakes.notificationScheduler, 'cancelRequest');

  await widget.tapControl('Check Milk');

  const { pendingRequests } = device.fakes.notificationScheduler.store.getState();
  expect(pendingRequests).toMatchObject([{ title: 'Bread' }]);
});

test('a tap does not retry a failed backup', async () => {
  const fixture = await createListWidgetFixture(['Milk']);
  await fixture.backup.connectDrive();
  setDriveCondition(fixture, 'offline');
  await fixture.backup.runBackup();
  setDriveCondition(fixture, 'online');

  await fixture.widget.tapControl('Check Milk');

  expect(getDriveBackups(fixture)).toHaveLength(0);
});

test('an update from Android draws an unchanged widget again', async () => {
  const { widget, device } = await createListWidgetFixture(['Milk']);
  device.fakes.widgetHost.store.setState({ snapshotByWidgetId: {} });

  await widget.sendUpdate();

  expect(await widget.readTexts()).toContain('Milk');
});

test('removing a widget deletes its selection', async () => {
  const { widget, widgets } = await createListWidgetFixture();

  await widget.removeWidget();

  expect(widgets.getSelectedListId(widget.id)).toBeNull();
});

test('removing a widget keeps the selections of other widgets', async () => {
  const { widget, widgets, list } = await createListWidgetFixture();
  widgets.selectList('7', list.id);

  await widget.removeWidget();

  expect(widgets.getSelectedListId('7')).toBe(list.id);
});

test('the task of a removal resolves when the disk is full', async () => {
  const { widget, setDiskFull } = await createListWidgetFixture();
  setDiskFull();

  await expect(widget.removeWidget()).resolves.toBeUndefined();
});
