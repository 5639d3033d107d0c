import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'settings preferences',
    dataSet: 'typical',
    async runSteps({ captureScreen, enterText, openTab, page, pressButton }) {
      await openTab('Settings');
      await captureScreen('settings');
      await pressButton(/^Currency symbol/);
      await captureScreen('settings-currency');
      await enterText('Another symbol', '10 kr');
      await pressButton('Save');
      await captureScreen('settings-currency-invalid');
      await enterText('Another symbol', 'AED');
      await pressButton('Save');
      await pressButton(/^Default reminder time/);
      await captureScreen('settings-reminder-time');
      await page.keyboard.press('Escape');
      await pressButton(/^Appearance/);
      await captureScreen('settings-appearance');
      await pressButton('Done');
      await pressButton(/^About and privacy/);
      await captureScreen('about');
      await page.getByText(/^Your app store takes/).scrollIntoViewIfNeeded();
      await captureScreen('about-end');
    },
  },
  {
    name: 'settings reminders',
    dataSet: 'typical',
    async runSteps({ captureScreen, openTab, pressButton, pressPanelButton, selectPanelOption }) {
      await openTab('Settings');
      await pressButton(/^Upcoming reminders/);
      await captureScreen('reminders');
      await selectPanelOption('Notification permission', 'blocked');
      await pressPanelButton('Resume');
      await pressButton('Send a test notification');
      await captureScreen('reminders-blocked');
    },
  },
  {
    name: 'settings reminders empty',
    dataSet: null,
    async runSteps({ captureScreen, openTab, pressButton }) {
      await openTab('Settings');
      await pressButton(/^Upcoming reminders/);
      await captureScreen('reminders-empty');
    },
  },
  {
    name: 'settings reminders extreme',
    dataSet: 'extreme',
    async runSteps({ captureScreen, openTab, pressButton }) {
      await openTab('Settings');
      await pressButton(/^Upcoming reminders/);
      await captureScreen('reminders-extreme');
    },
  },
];
