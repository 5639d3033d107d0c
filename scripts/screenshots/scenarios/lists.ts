import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'lists first use',
    dataSet: null,
    async runSteps({ captureScreen, pressButton, pressControl, submitText }) {
      await captureScreen('lists-empty');
      await pressButton('Create a list');
      await submitText('List name', 'Weekly');
      await submitText('New item', 'Milk x2 3.49');
      await submitText('New item', 'Bread');
      await pressControl('checkbox', 'Milk');
      await captureScreen('lists-detail');
      await pressButton('List menu');
      await captureScreen('lists-menu');
      await pressButton('Save as template');
      await pressButton('Back');
      await captureScreen('lists-home');
    },
  },
];
