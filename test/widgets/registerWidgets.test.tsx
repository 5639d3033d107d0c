import { render } from '@testing-library/react-native';
import { AppRegistry, NativeModules, PixelRatio } from 'react-native';

import { widgetHost } from '@/adapters/widgetHost';
import { createServicesLoader } from '@/services/createServicesLoader';
import { registerWidgets } from '@/widgets/registerWidgets';
import { createListFixture } from '@test/support/listFixtures';
import { flushEffects, pressControl } from '@test/support/userActions';
import { getWidgetTexts } from '@test/support/widgetTrees';

// Only the Android module is replaced: the library's JavaScript and the real adapter run.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {};
  return jest.requireActual('react-native-android-widget');
});

const WIDGET_INFO = { widgetName: 'ChecklistWidget', widgetId: 12, width: 300, height: 380 };

/** Runs `registerWidgets` as the entry file does, in a process that has not loaded its services. */
async function startProcess() {
  const fixture = await createListFixture(['Milk', 'Bread']);
  const nativeModule = Object.assign(NativeModules.AndroidWidget, {
    getWidgetInfo: async (name) => (name === WIDGET_INFO.widgetName ? [WIDGET_INFO] : []),
    drawWidgetById: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
  });
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  registerWidgets(createServicesLoader({ ...fixture.device.adapters, widgetHost }));
  const [, getTask] = registerTask.mock.lastCall;
  const [, getComponent] = registerComponent.mock.lastCall;
  return {
    ...fixture,
    nativeModule,
    ConfigurationScreen: getComponent(),
    runTask: (event) => getTask()({ ...WIDGET_INFO, ...event }),
    getDrawnTexts: () => getWidgetTexts(nativeModule.drawWidgetById.mock.lastCall[0].light),
  };
}

test('an added widget is sent to Android with a light and a dark tree', async () => {
  const { runTask, nativeModule } = await startProcess();

  await runTask({ widgetAction: 'WIDGET_ADDED' });

  const expectedTree = expect.objectContaining({ type: 'LinearLayoutWidget' });
  expect(nativeModule.drawWidgetById).toHaveBeenLastCalledWith(
    { light: expectedTree, dark: expectedTree },
    'ChecklistWidget',
    12,
  );
});

test('a click event from Android checks the item and draws the rest', async () => {
  const { runTask, getDrawnTexts, widgets, list, getItem } = await startProcess();
  widgets.selectList('12', list.id);

  await runTask({
    widgetAction: 'WIDGET_CLICK',
    clickAction: 'CHECK_ITEM',
    clickActionData: JSON.stringify({ itemId: getItem('Milk').id }),
  });

  expect(getDrawnTexts()).toEqual(['Weekly', '1 left', 'Bread']);
});

test('the widget shows an error when the database fails to open', async () => {
  const { runTask, getDrawnTexts, device } = await startProcess();
  device.sqlite.store.setState({ isOpenFailing: true });

  await runTask({ widgetAction: 'WIDGET_UPDATE' });

  expect(getDrawnTexts()).toContain('Couldn’t load');
});

describe('a selection on the configuration screen', () => {
  async function selectList() {
    const { ConfigurationScreen, ...fixture } = await startProcess();
    render(<ConfigurationScreen widgetInfo={WIDGET_INFO} />);
    await flushEffects();
    await pressControl('radio', /^Weekly/);
    return fixture;
  }

  test('finishes the activity with "ok"', async () => {
    const { nativeModule } = await selectList();

    expect(nativeModule.finishWidgetConfiguration.mock.calls).toEqual([[12, 'ok']]);
  });

  test('draws the list', async () => {
    const { getDrawnTexts } = await selectList();

    expect(getDrawnTexts()).toEqual(['Weekly', '2 left', 'Milk', 'Bread']);
  });
});
