import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'upgrade purchase',
    dataSet: 'typical',
    async runSteps({ captureScreen, openTab, pressButton, pressControl }) {
      await captureScreen('ad-banner');
      await openTab('Settings');
      await pressButton(/^Remove ads/);
      await captureScreen('upgrade');
      await pressControl('radio', /^Monthly/);
      await captureScreen('upgrade-monthly');
      await pressButton(/^Subscribe for/);
      await captureScreen('upgrade-subscribed');
      await pressButton('Switch to Lifetime');
      await captureScreen('upgrade-switch');
      await pressButton(/^Buy for/);
      await captureScreen('upgrade-lifetime');
    },
  },
  {
    name: 'upgrade failures',
    dataSet: null,
    async runSteps({
      captureScreen,
      getControl,
      openTab,
      pressButton,
      pressPanelButton,
      selectPanelOption,
    }) {
      await openTab('Settings');
      await selectPanelOption('Billing calls', 'fail');
      await pressPanelButton('Resume');
      await getControl('button', /^About and privacy/).scrollIntoViewIfNeeded();
      await captureScreen('upgrade-check-failed');
      await pressButton(/^Remove ads/);
      await captureScreen('upgrade-plans-failed');
      await selectPanelOption('Billing calls', 'succeed');
      await pressButton('Retry');
      await pressButton('Restore purchases');
      await captureScreen('upgrade-nothing-to-restore');
      await selectPanelOption('Purchase result', 'pending');
      await pressButton(/^Buy for/);
      await captureScreen('upgrade-pending');
      await selectPanelOption('Billing calls', 'fail');
      await pressButton(/^Buy for/);
      await captureScreen('upgrade-purchase-failed');
      await pressButton('Restore purchases');
      await captureScreen('upgrade-restore-failed');
      await selectPanelOption('Billing calls', 'timeout');
      await pressButton(/^Buy for/);
      await captureScreen('upgrade-purchasing');
      await pressButton('Close');
      await pressButton(/^Remove ads/);
      await captureScreen('upgrade-loading');
    },
  },
  {
    name: 'upgrade restore',
    dataSet: null,
    async runSteps({ captureScreen, openTab, pressButton, togglePanelCheckbox }) {
      await openTab('Settings');
      await pressButton(/^Remove ads/);
      await togglePanelCheckbox('Owns lifetime');
      await pressButton('Restore purchases');
      await captureScreen('upgrade-restored');
      await pressButton('Done');
      await captureScreen('settings-upgraded');
    },
  },
  {
    name: 'upgrade without vendors',
    dataSet: null,
    async runSteps({ captureScreen, getControl, openTab, page, pressButton, pressPanelButton }) {
      await Promise.all([
        page.waitForEvent('load'),
        pressPanelButton('Restart without ads and billing'),
      ]);
      await openTab('Settings');
      await getControl('button', /^About and privacy/).scrollIntoViewIfNeeded();
      await captureScreen('settings-without-vendors');
      await pressButton(/^No ads in this version/);
      await captureScreen('upgrade-unavailable');
    },
  },
];
