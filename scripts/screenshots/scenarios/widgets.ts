import type { Scenario, ScenarioContext } from '../Scenario';

const SEARCHABLE_LIST_TITLES = [
  'Work',
  'Trip',
  'Party',
  'Gifts',
  'Garden',
  'DIY',
  'Pets',
  'Weekly',
];

async function configureWidget(context: ScenarioContext, listName: RegExp): Promise<void> {
  await context.selectPanelOption('Phone shows', 'configuration');
  await context.pressControl('radio', listName);
}

export const scenarios: Scenario[] = [
  {
    name: 'widgets first use',
    dataSet: null,
    async runSteps({ captureScreen, pressButton, selectPanelOption, submitText }) {
      await selectPanelOption('Phone shows', 'home screen');
      await captureScreen('widgets-empty');
      await selectPanelOption('Phone shows', 'configuration');
      await captureScreen('widgets-configuration-empty');
      await pressButton('New shopping list');
      await captureScreen('widgets-list-empty');
      await pressButton('Add an item to Shopping');
      await submitText('New item', 'Milk 3.49');
      await selectPanelOption('Phone shows', 'home screen');
      await pressButton('Check Milk');
      await captureScreen('widgets-list-completed');
    },
  },
  {
    name: 'widgets typical',
    dataSet: 'typical',
    async runSteps(context) {
      const { captureScreen, pressButton, selectPanelOption, togglePanelCheckbox } = context;
      await configureWidget(context, /^Weekly/);
      await captureScreen('widgets-typical');
      await togglePanelCheckbox('Disk full');
      await pressButton(/^Check /);
      await captureScreen('widgets-save-failed');
      await selectPanelOption('Phone shows', 'configuration');
      await captureScreen('widgets-configuration');
      await configureWidget(context, /^Weekly/);
      await captureScreen('widgets-configuration-save-failed');
    },
  },
  {
    name: 'widgets extreme',
    dataSet: 'extreme',
    async runSteps(context) {
      await context.selectPanelOption('Phone shows', 'configuration');
      await context.captureScreen('widgets-configuration-extreme');
      await configureWidget(context, /^Everything/);
      await context.captureScreen('widgets-extreme');
    },
  },
  {
    name: 'widgets list search',
    dataSet: null,
    async runSteps({ captureScreen, enterText, pressButton, selectPanelOption, submitText }) {
      for (const title of SEARCHABLE_LIST_TITLES) {
        await pressButton('New list');
        await submitText('List name', title);
        await pressButton('Back');
      }
      await selectPanelOption('Phone shows', 'home screen');
      await pressButton(/^No list chosen/);
      await captureScreen('widgets-picker-search');
      await enterText('Search lists', 'zebra');
      await captureScreen('widgets-picker-no-results');
    },
  },
  {
    name: 'widgets sizes',
    dataSet: null,
    async runSteps({ captureScreen, selectPanelOption, togglePanelCheckbox }) {
      await selectPanelOption('Phone shows', 'home screen');
      await togglePanelCheckbox('Show every state');
      for (const sizeName of ['4x4', '2x2', 'minimum', '4x2']) {
        await selectPanelOption('Widget size', sizeName);
        await captureScreen(`widgets-size-${sizeName}`);
      }
      await selectPanelOption('Widget font scale', '2');
      await captureScreen('widgets-large-font');
      await selectPanelOption('Widget size', 'minimum');
      await captureScreen('widgets-large-font-minimum');
    },
  },
];
