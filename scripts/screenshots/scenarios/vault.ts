import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'vault-entries typical',
    dataSet: 'typical',
    async runSteps({ captureScreen, enterText, openTab, page, pressButton }) {
      await openTab('Vault');
      await captureScreen('vault-list');
      await enterText('Search the vault', 'pension');
      await captureScreen('vault-no-results');
      await pressButton('Clear search');
      await pressButton(/things to look at/);
      await captureScreen('vault-health');
      await pressButton(/^Electricity/);
      await captureScreen('vault-login-reused');
      await pressButton('Back');
      await pressButton('Back');
      await pressButton('Mail');
      await pressButton('Show Password');
      await captureScreen('vault-login');
      await pressButton(/^Password history/);
      await pressButton('Show Earlier password');
      await captureScreen('vault-password-history');
      await page.keyboard.press('Escape');
      await pressButton('Edit');
      await captureScreen('vault-login-edit');
      await pressButton('Generate a password');
      await captureScreen('vault-generator');
      await page.keyboard.press('Escape');
      await pressButton('Back');
      await pressButton('Back');
      await pressButton('Recovery codes');
      await pressButton('Show Note');
      await captureScreen('vault-note');
      await pressButton('Back');
      await pressButton('Everyday account');
      await captureScreen('vault-bank');
      await pressButton('Copy Card number');
      await captureScreen('vault-bank-copied');
      await pressButton('Delete bank account');
      await captureScreen('vault-delete');
      await pressButton('Delete');
      await captureScreen('vault-undo');
    },
  },
  {
    name: 'vault-entries forms',
    dataSet: null,
    async runSteps({ captureScreen, enterText, getControl, openTab, pressButton }) {
      await openTab('Vault');
      await captureScreen('vault-empty');
      await pressButton('New entry');
      await captureScreen('vault-add-menu');
      await pressButton('Secure note');
      await captureScreen('vault-note-edit');
      await pressButton('Back');
      await pressButton('New entry');
      await pressButton('Bank account');
      await captureScreen('vault-bank-edit');
      await enterText('Title', 'Everyday account');
      await enterText('Card number', '4242424242424241');
      await enterText('Expiry', '13/29');
      await enterText('PIN', '0451');
      await enterText('IBAN', 'GB82WEST12345698765431');
      await pressButton('Save');
      await getControl('button', 'Show IBAN').click();
      await captureScreen('vault-bank-edit-errors');
      await enterText('Expiry', '0829');
      await pressButton('Save');
      await pressButton('Not now');
      await captureScreen('vault-first-entry');
      await pressButton(/^Health check/);
      await captureScreen('vault-health-clear');
    },
  },
  {
    name: 'vault-entries draft',
    dataSet: 'typical',
    async runSteps({ captureScreen, enterText, openTab, page, pressButton, pressPanelButton }) {
      await openTab('Vault');
      await pressButton('New entry');
      await pressButton('Login');
      await enterText('Title', 'Gym');
      await enterText('Password', 'treadmill9');
      await enterText('One-time code key', '123456');
      await pressButton('Save');
      await pressPanelButton('Go to background');
      await pressPanelButton('Resume');
      await page.getByText(/^Paste the whole/).scrollIntoViewIfNeeded();
      await captureScreen('vault-login-edit-errors');
      await page.reload();
      await openTab('Vault');
      await captureScreen('vault-draft');
      await pressButton('Unsaved login: Gym');
      await captureScreen('vault-draft-resumed');
    },
  },
  {
    name: 'vault-entries missing',
    dataSet: null,
    async runSteps(context) {
      const { captureScreen, enterText, openTab, page, pressButton, pressPanelButton } = context;
      await openTab('Vault');
      await pressButton('New entry');
      await pressButton('Bank account');
      await enterText('Title', 'Savings');
      await pressButton('Save');
      await pressButton('Not now');
      await pressButton('Savings');
      await captureScreen('vault-bank-no-details');
      await pressPanelButton('Go to background');
      await pressPanelButton('Remove the screen lock');
      await context.selectPanelOption('Device security', 'screenLock');
      await page.clock.fastForward('01:00');
      await pressPanelButton('Resume');
      await pressButton('Start a new vault');
      await pressButton('Erase and start again');
      await page.getByText('Entry not found').waitFor();
      await captureScreen('vault-entry-not-found');
    },
  },
  {
    name: 'vault-entries extreme',
    dataSet: 'extreme',
    async runSteps({ captureScreen, openTab, pressButton }) {
      await openTab('Vault');
      await captureScreen('vault-list-extreme');
      await pressButton(/things to look at/);
      await captureScreen('vault-health-extreme');
      await pressButton('Back');
      await pressButton(/^Joint offset/);
      await captureScreen('vault-bank-extreme');
      await pressButton('Back');
      await pressButton(/^Metropolitan water/);
      await pressButton('Show Password');
      await captureScreen('vault-login-extreme');
    },
  },
];
