import { screen } from '@testing-library/react-native';

import { CHECKLIST_WIDGET } from '@dev/widgets/launcherWidgets';
import { createListFixture } from '@test/support/listFixtures';
import { renderApp } from '@test/support/renderApp';
import { openTab, pressControl, runInApp } from '@test/support/userActions';
import { createUnlockedVault } from '@test/support/vaultFixtures';
import {
  addWidget,
  createBirthdaysWidgetFixture,
  createListWidgetFixture,
} from '@test/support/widgetFixtures';

describe('the list widget', () => {
  test('starts the app on the list', async () => {
    const fixture = await createListWidgetFixture(['Milk']);

    await fixture.widget.tapControl('Open Weekly, 1 left');
    await renderApp(fixture);

    expect(screen.getByRole('checkbox', { name: /^Milk/ })).toBeOnTheScreen();
  });

  test.each([
    ['Open Weekly, 1 left', false],
    ['Add an item to Weekly', true],
  ])('"%s" opens the list with autoFocus %s', async (label, expectedAutoFocus) => {
    const fixture = await createListWidgetFixture(['Milk']);
    await renderApp(fixture);

    await runInApp(() => fixture.widget.tapControl(label));

    expect(screen.getByLabelText('New item')).toHaveProp('autoFocus', expectedAutoFocus);
  });

  test('checks the item on a list screen that is open', async () => {
    const fixture = await createListWidgetFixture(['Milk', 'Bread']);
    await fixture.widget.tapControl('Open Weekly, 2 left');
    await renderApp(fixture);

    await runInApp(() => fixture.widget.tapControl('Check Milk'));

    expect(screen.getByRole('checkbox', { name: /^Milk/ })).toBeChecked();
  });

  test('opens a not-found state when the list is deleted before the tap is handled', async () => {
    const fixture = await createListWidgetFixture(['Milk']);
    await fixture.widget.tapControl('Open Weekly, 1 left');
    fixture.lists.deleteList(fixture.list.id);

    await renderApp(fixture);

    expect(screen.getByText('List not found')).toBeOnTheScreen();
  });

  test('without a list, opens a picker that selects one', async () => {
    const fixture = await createListFixture(['Milk']);
    const widget = await addWidget(fixture, CHECKLIST_WIDGET);
    await widget.tapControl('No list chosen. Tap to choose one');
    await renderApp(fixture);

    await pressControl('radio', /^Weekly/);

    expect(await widget.readTexts()).toEqual(['Weekly', '1 left', 'Milk']);
  });
});

describe('the birthdays widget', () => {
  test('opens the person', async () => {
    const fixture = await createBirthdaysWidgetFixture({ name: 'Maya' });
    await renderApp(fixture);

    await runInApp(() => fixture.widget.tapControl('Maya, Apr 2, 84 days'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  test('opens a not-found state when the person is deleted before the tap is handled', async () => {
    const fixture = await createBirthdaysWidgetFixture({ name: 'Maya' });
    await fixture.widget.tapControl('Maya, Apr 2, 84 days');
    fixture.birthdays.deletePerson(fixture.people[0].id);

    await renderApp(fixture);

    expect(screen.getByText('Birthday not found')).toBeOnTheScreen();
  });

  test('opens the Birthdays tab from its empty state', async () => {
    const fixture = await createBirthdaysWidgetFixture();

    await fixture.widget.tapControl('No birthdays yet. Tap to add one');
    await renderApp(fixture);

    expect(screen.getByRole('tab', { name: 'Birthdays' })).toBeSelected();
  });
});

test.each([
  ['tuckbox://list/1', 'tuckbox://person/2'],
  ['tuckbox://person/2', 'tuckbox://list/1'],
])('opening %s again pops the screen of %s', async (firstUrl, secondUrl) => {
  const { linkSource } = (await renderApp()).device.fakes;
  await runInApp(() => linkSource.openUrl(firstUrl));
  await runInApp(() => linkSource.openUrl(secondUrl));

  await runInApp(() => linkSource.openUrl(firstUrl));

  expect(screen.getAllByText(/not found$/, { includeHiddenElements: true })).toHaveLength(1);
});

describe('the vault', () => {
  test.each([
    'tuckbox://vault',
    'tuckbox://Tabs/Vault',
    'tuckbox://vault/:entryId',
    'tuckbox://VaultEntry?entryId=:entryId',
    'tuckbox://list/../vault/:entryId',
    'tuckbox://birthdays?screen=Vault',
    'tuckbox://Passphrase',
  ])('%s is ignored', async (urlPattern) => {
    const services = await createUnlockedVault(['Mail']);
    const [entry] = services.vault.store.getState().entries;

    services.device.fakes.linkSource.openUrl(urlPattern.replace(':entryId', entry.id));
    await renderApp(services);

    expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
  });

  test.each(['list', 'person'])(
    'a %s link with an entry id shows a not-found state',
    async (target) => {
      const services = await createUnlockedVault(['Mail']);
      const [entry] = services.vault.store.getState().entries;

      services.device.fakes.linkSource.openUrl(`tuckbox://${target}/${entry.id}`);
      await renderApp(services);

      expect(screen.getByText(/not found$/)).toBeOnTheScreen();
    },
  );

  test('locks when a link opens another screen above it', async () => {
    const { device, vault } = await renderApp(await createUnlockedVault(['Mail']));
    await openTab('Vault');

    await runInApp(() => device.fakes.linkSource.openUrl('tuckbox://widget/1'));

    expect(vault.store.getState().entries).toEqual([]);
  });
});
