import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'startup failure',
    dataSet: null,
    async runSteps({ captureScreen, getControl, page, togglePanelCheckbox }) {
      await togglePanelCheckbox('Database fails to open');
      await page.reload();
      await getControl('button', 'Retry').waitFor();
      await captureScreen('startup-failure');
    },
  },
];
