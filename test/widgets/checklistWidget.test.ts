import { CHECKLIST_WIDGET } from '@dev/widgets/launcherWidgets';
import { createItemNames, createListFixture } from '@test/support/listFixtures';
import { addWidget, createListWidgetFixture, runFirstBackup } from '@test/support/widgetFixtures';

const MILK = { name: 'Milk', quantity: 2, unitPrice: 3.49 };

describe('content', () => {
  test('shows the unchecked items with their quantities and line totals', async () => {
    const { widget } = await createListWidgetFixture([
      MILK,
      { name: 'Eggs', checked: true },
      'Bread',
    ]);

    expect(await widget.readTexts()).toEqual(['Weekly', '2 left', 'Milk ×2', '$6.98', 'Bread']);
  });

  test.each([
    [8, ['Item #7', 'Item #8']],
    [9, ['Item #8', '+1 more']],
    [50, ['Item #8', '+42 more']],
  ])('a list of %i items ends with %j', async (itemCount, expectedTexts) => {
    const { widget } = await createListWidgetFixture(createItemNames(itemCount));

    expect((await widget.readTexts()).slice(-2)).toEqual(expectedTexts);
  });

  test('a to-do list shows no prices', async () => {
    const { widget } = await createListWidgetFixture([{ name: 'Pay rent', unitPrice: 900 }], {
      kind: 'todo',
    });

    expect(await widget.readTexts()).toEqual(['Weekly', '1 left', 'Pay rent']);
  });

  test('a list whose items are all checked shows "All done"', async () => {
    const { widget } = await createListWidgetFixture([{ name: 'Milk', checked: true }]);

    expect(await widget.readTexts()).toContain('All done');
  });

  test('a list without items shows "Nothing here yet"', async () => {
    const { widget } = await createListWidgetFixture();

    expect(await widget.readTexts()).toContain('Nothing here yet');
  });

  test('a widget without a selection shows "No list chosen"', async () => {
    const widget = await addWidget(await createListFixture(), CHECKLIST_WIDGET);

    expect(await widget.readTexts()).toContain('No list chosen');
  });

  test('each widget shows its own list', async () => {
    const fixture = await createListWidgetFixture();
    const secondWidget = await addWidget(fixture, { name: 'ChecklistWidget', id: '7' });

    fixture.widgets.selectList('7', fixture.lists.createList({ title: 'Party' }).id);

    const [firstTitle] = await fixture.widget.readTexts();
    const [secondTitle] = await secondWidget.readTexts();
    expect([firstTitle, secondTitle]).toEqual(['Weekly', 'Party']);
  });
});

describe('updates', () => {
  test('follows a reorder', async () => {
    const { widget, listItems, getItem } = await createListWidgetFixture(['Milk', 'Bread']);

    listItems.moveItem(getItem('Bread'), 0);

    expect(await widget.readTexts()).toEqual(['Weekly', '2 left', 'Bread', 'Milk']);
  });

  test('follows a rename', async () => {
    const { widget, lists, list } = await createListWidgetFixture();

    lists.updateList(list.id, { title: 'Saturday' });

    expect(await widget.readTexts()).toContain('Saturday');
  });

  test('follows the currency symbol', async () => {
    const { widget, preferences } = await createListWidgetFixture([MILK]);

    preferences.updatePreferences({ currencySymbol: '£' });

    expect(await widget.readTexts()).toContain('£6.98');
  });

  test('shows "List deleted" after its list is deleted', async () => {
    const { widget, lists, list } = await createListWidgetFixture(['Milk']);

    lists.deleteList(list.id);

    expect(await widget.readTexts()).toEqual(['Tuckbox', 'List deleted', 'Tap to pick another']);
  });

  test('shows the list again after the deletion is undone', async () => {
    const { widget, lists, list } = await createListWidgetFixture(['Milk']);
    const undoDeletion = lists.deleteList(list.id);
    await widget.sendUpdate();

    undoDeletion();

    expect(await widget.readTexts()).toEqual(['Weekly', '1 left', 'Milk']);
  });

  test('shows the restored list after a restore', async () => {
    const fixture = await createListWidgetFixture(['Milk']);
    const backupFile = await runFirstBackup(fixture);
    await fixture.widget.tapControl('Check Milk');

    fixture.backup.restoreWithoutVault(backupFile);

    expect(await fixture.widget.readTexts()).toEqual(['Weekly', '1 left', 'Milk']);
  });
});

describe('a tap on a circle', () => {
  test('checks that item', async () => {
    const { widget, readSavedItems } = await createListWidgetFixture(['Milk', 'Bread']);

    await widget.tapControl('Check Bread');

    expect(readSavedItems()).toMatchObject([{ checked: false }, { checked: true }]);
  });

  test('removes the item from the widget', async () => {
    const { widget } = await createListWidgetFixture(['Milk', 'Bread']);

    await widget.tapControl('Check Milk');

    expect(await widget.readTexts()).toEqual(['Weekly', '1 left', 'Bread']);
  });

  test('is idempotent', async () => {
    const { widget, readSavedItems } = await createListWidgetFixture(['Milk', 'Bread']);
    const tapCircle = widget.getTapAction('Check Milk');

    await Promise.all([tapCircle(), tapCircle()]);

    expect(readSavedItems()).toMatchObject([{ checked: true }, { checked: false }]);
  });

  test('is ignored when the item has been deleted', async () => {
    const { widget, listItems, list, getItem } = await createListWidgetFixture(['Milk', 'Bread']);
    const tapCircle = widget.getTapAction('Check Milk');
    listItems.deleteItems(list.id, [getItem('Milk').id]);

    await tapCircle();

    expect(await widget.readTexts()).toEqual(['Weekly', '1 left', 'Bread']);
  });

  test('keeps the item and shows an error when the disk is full', async () => {
    const { widget, setDiskFull } = await createListWidgetFixture(['Milk']);
    setDiskFull();

    await widget.tapControl('Check Milk');

    expect(await widget.readTexts()).toEqual([
      'Weekly',
      '1 left',
      'Milk',
      'Couldn’t save. Free up storage.',
    ]);
  });

  test('clears the error of an earlier tap', async () => {
    const { widget, device, setDiskFull } = await createListWidgetFixture(['Milk', 'Bread']);
    setDiskFull();
    await widget.tapControl('Check Milk');
    device.sqlite.store.setState({ isDiskFull: false });

    await widget.tapControl('Check Milk');

    expect(await widget.readTexts()).toEqual(['Weekly', '1 left', 'Bread']);
  });
});
