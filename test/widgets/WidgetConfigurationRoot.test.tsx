import { render, screen } from '@testing-library/react-native';

import { WidgetConfigurationRoot } from '@/widgets/WidgetConfigurationRoot';
import { CHECKLIST_WIDGET } from '@dev/widgets/launcherWidgets';
import { createTestServices } from '@test/support/createTestDevice';
import { createListFixture } from '@test/support/listFixtures';
import {
  enterText,
  flushEffects,
  pressButton,
  pressControl,
  runInApp,
} from '@test/support/userActions';
import { addWidget, createListWidgetFixture } from '@test/support/widgetFixtures';

const LIST_TITLES = ['Café', 'Chores', 'Garden', 'Gifts', 'Party', 'Trip', 'Weekly', 'Work'];

async function renderConfiguration(services) {
  const onFinish = jest.fn();
  render(
    <WidgetConfigurationRoot
      loadServices={async () => services}
      widgetId={CHECKLIST_WIDGET.id}
      onFinish={onFinish}
    />,
  );
  await flushEffects();
  return { ...services, onFinish };
}

async function renderManyLists() {
  const services = await createTestServices();
  for (const title of LIST_TITLES) services.lists.createList({ title });
  await renderConfiguration(services);
}

function getOptionLabels() {
  return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

test('offers lists and no templates', async () => {
  const fixture = await createListFixture(['Milk', { name: 'Bread', checked: true }]);
  fixture.lists.saveAsTemplate(fixture.list.id);

  await renderConfiguration(fixture);

  expect(getOptionLabels()).toEqual(['Weekly, 1 of 2 left']);
});

test('marks the current list when the widget is reconfigured', async () => {
  await renderConfiguration(await createListWidgetFixture());

  expect(screen.getByRole('radio', { name: /^Weekly/ })).toBeChecked();
});

test('a double tap on a list finishes once', async () => {
  const { onFinish } = await renderConfiguration(await createListFixture());

  await pressControl('radio', /^Weekly/);
  await pressControl('radio', /^Weekly/);

  expect(onFinish.mock.calls).toEqual([['ok']]);
});

test('a double tap on Back cancels once', async () => {
  const { onFinish } = await renderConfiguration(await createListFixture());

  await pressButton('Back');
  await pressButton('Back');

  expect(onFinish.mock.calls).toEqual([['cancel']]);
});

test('the Android back action cancels', async () => {
  const { onFinish, device } = await renderConfiguration(await createListFixture());

  await runInApp(device.fakes.backButton.pressButton);

  expect(onFinish.mock.calls).toEqual([['cancel']]);
});

test.each([
  ['New shopping list', 'Shopping'],
  ['New to-do list', 'To-do'],
])('without lists, "%s" makes the widget show "%s"', async (buttonName, expectedTitle) => {
  const services = await createTestServices();
  const widget = await addWidget(services, CHECKLIST_WIDGET);
  await renderConfiguration(services);

  await pressButton(buttonName);

  expect(await widget.readTexts()).toContain(expectedTitle);
});

test('search filters the lists', async () => {
  await renderManyLists();

  await enterText('Search lists', 'cafe');

  expect(getOptionLabels()).toEqual(['Café, No items yet']);
});

test('a search without results shows "No matches"', async () => {
  await renderManyLists();

  await enterText('Search lists', 'zebra');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

describe('a selection with the disk full', () => {
  async function selectList() {
    const fixture = await renderConfiguration(await createListFixture());
    fixture.setDiskFull();
    await pressControl('radio', /^Weekly/);
    return fixture;
  }

  test('shows an error', async () => {
    await selectList();

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test('keeps the screen open', async () => {
    const { onFinish } = await selectList();

    expect(onFinish).not.toHaveBeenCalled();
  });
});
