import { BIRTHDAYS_WIDGET } from '@dev/widgets/launcherWidgets';
import { createTestServices } from '@test/support/createTestDevice';
import { createLoginInput } from '@test/support/vaultFixtures';
import { addWidget, createListWidgetFixture } from '@test/support/widgetFixtures';
import { flattenProps } from '@test/support/widgetTrees';

test('start-up draws the widgets', async () => {
  const { widget, device } = await createListWidgetFixture(['Milk']);
  device.fakes.widgetHost.store.setState({ snapshotByWidgetId: {} });

  await createTestServices(device);

  expect(await widget.readTexts()).toContain('Milk');
});

test('consecutive writes cause one draw', async () => {
  const { widget, device, listItems, getItem } = await createListWidgetFixture(['Milk', 'Bread']);
  const drawWidget = jest.spyOn(device.fakes.widgetHost, 'drawWidget');

  listItems.setItemChecked(getItem('Milk'), true);
  listItems.setItemChecked(getItem('Bread'), true);
  await widget.readTree();

  expect(drawWidget).toHaveBeenCalledTimes(1);
});

test('a change to another list causes no draw', async () => {
  const { widget, device, lists } = await createListWidgetFixture(['Milk']);
  const drawWidget = jest.spyOn(device.fakes.widgetHost, 'drawWidget');

  lists.createList({ title: 'Party' });
  await widget.readTree();

  expect(drawWidget).not.toHaveBeenCalled();
});

test.each([
  ['is rejected', () => Promise.reject(new Error('drawWidget failed'))],
  ['fails without an error', () => Promise.resolve()],
])('a draw that %s is repeated on resume', async (_description, failDraw) => {
  const { widget, device, lists, list } = await createListWidgetFixture();
  jest.spyOn(device.fakes.widgetHost, 'drawWidget').mockImplementationOnce(failDraw);
  lists.updateList(list.id, { title: 'Saturday' });
  await widget.readTree();

  device.fakes.appLifecycle.emitEvent('resume');

  expect(await widget.readTexts()).toContain('Saturday');
});

test('the dark appearance applies to a widget on a light launcher', async () => {
  const { widget, preferences } = await createListWidgetFixture(['Milk']);

  preferences.updatePreferences({ appearance: 'dark' });

  expect(flattenProps(await widget.readTree())).toContainEqual(
    expect.objectContaining({ text: 'Milk', color: '#F2F2F2' }),
  );
});

test('no item note reaches the widget host', async () => {
  const { device } = await createListWidgetFixture([{ name: 'Parcel', note: 'Door code' }]);

  expect(JSON.stringify(device.fakes.widgetHost.store.getState())).not.toContain('Door code');
});

test('no entry of an unlocked vault reaches the widget host', async () => {
  const fixture = await createListWidgetFixture(['Milk']);
  await fixture.vault.unlock();
  fixture.vault.addEntries([createLoginInput('Northbank')]);

  await addWidget(fixture, BIRTHDAYS_WIDGET);

  expect(JSON.stringify(fixture.device.fakes.widgetHost.store.getState())).not.toContain(
    'Northbank',
  );
});
