import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'reminder failures',
    dataSet: 'typical',
    async runSteps({ captureScreen, openTab, pressButton, pressPanelButton, ...driver }) {
      await openTab('Birthdays');
      await driver.selectPanelOption('Notification permission', 'requestable');
      await pressPanelButton('Resume');
      await captureScreen('reminders-permission-requestable');
      await driver.togglePanelCheckbox('Scheduling fails');
      await pressButton('Turn on notifications');
      await captureScreen('reminders-scheduling-failed');
      await pressPanelButton('Tap for a deleted person');
      await captureScreen('reminders-person-not-found');
      await pressButton('Go back');
      await pressPanelButton('Tap for a deleted list');
      await captureScreen('reminders-list-not-found');
    },
  },
];
