import type { Scenario, ScenarioContext } from '../Scenario';

const SCAN_BUTTON_NAME = 'Scan a card or statement';

async function openBankForm({ openTab, pressButton }: ScenarioContext): Promise<void> {
  await openTab('Vault');
  await pressButton('New entry');
  await pressButton('Bank account');
}

export const scenarios: Scenario[] = [
  {
    name: 'scan bank details',
    dataSet: null,
    async runSteps(context) {
      const { captureScreen, enterText, page, pressButton, selectPanelOption } = context;
      await openBankForm(context);
      await pressButton(SCAN_BUTTON_NAME);
      await captureScreen('scan-camera');
      await pressButton('Take photo');
      await captureScreen('scan-reading');
      await page.getByText('Found 3 details').waitFor();
      await captureScreen('scan-candidates');
      await pressButton('Field for SAM RIVERA: Holder');
      await captureScreen('scan-field-menu');
      await pressButton('Holder');
      await pressButton('Fill 3 fields');
      await captureScreen('scan-filled-form');
      await enterText('Holder', 'Samuel Rivera');
      await selectPanelOption('Camera scene', 'statement');
      await pressButton(SCAN_BUTTON_NAME);
      await pressButton('Take photo');
      await page.getByText('Found 4 details').waitFor();
      await captureScreen('scan-statement');
      await pressButton('Fill 4 fields');
      await captureScreen('scan-overwrite');
    },
  },
  {
    name: 'scan problems',
    dataSet: null,
    async runSteps(context) {
      const { captureScreen, page, pressButton, selectPanelOption } = context;
      await openBankForm(context);
      await selectPanelOption('Camera request result', 'requestable');
      await pressButton(SCAN_BUTTON_NAME);
      await captureScreen('scan-permission-denied');
      await selectPanelOption('Camera request result', 'blocked');
      await pressButton('Allow camera');
      await captureScreen('scan-permission-blocked');
      await pressButton('Close scanner');
      await selectPanelOption('Camera permission', 'granted');
      await selectPanelOption('Camera failure', 'start');
      await pressButton(SCAN_BUTTON_NAME);
      await captureScreen('scan-camera-failed');
      await selectPanelOption('Camera failure', 'capture');
      await pressButton('Retry');
      await pressButton('Take photo');
      await captureScreen('scan-capture-failed');
      await selectPanelOption('Camera failure', 'none');
      await selectPanelOption('Camera scene', 'book page');
      await pressButton('Take photo');
      await page.getByText('no card or account details').waitFor();
      await captureScreen('scan-no-details');
      await selectPanelOption('Camera scene', 'blank');
      await pressButton('Turn the torch on');
      await pressButton('Take photo');
      await page.getByText('No text recognised').waitFor();
      await captureScreen('scan-no-text');
    },
  },
  {
    name: 'scan page',
    dataSet: null,
    async runSteps({ captureScreen, openTab, page, pressButton, pressControl, selectPanelOption }) {
      await selectPanelOption('Camera scene', 'book page');
      await openTab('Notes');
      await pressControl('radio', 'Quotes');
      await pressButton('New quote');
      await pressButton('Scan a page');
      await captureScreen('scan-page-camera');
      await pressButton('Take photo');
      await page.getByText('Choose lines').waitFor();
      await captureScreen('scan-page-lines');
      await pressControl('checkbox', /went to the woods/);
      await pressControl('checkbox', /not lived/);
      await captureScreen('scan-page-selection');
      await pressButton('Use 6 lines');
      await captureScreen('scan-page-quote');
    },
  },
];
