import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'vault-lock states',
    dataSet: 'typical',
    async runSteps({
      captureScreen,
      enterText,
      openTab,
      pressButton,
      pressPanelButton,
      selectPanelOption,
    }) {
      await selectPanelOption('Prompts', 'ask');
      await openTab('Vault');
      await captureScreen('vault-lock-prompt');
      await pressButton('Cancel');
      await captureScreen('vault-lock');
      await pressPanelButton('Remove the screen lock');
      await pressButton('Unlock');
      await captureScreen('vault-lock-no-screen-lock');
      await selectPanelOption('Device security', 'screenLock');
      await selectPanelOption('Prompts', 'approve');
      await pressPanelButton('Resume');
      await captureScreen('vault-lock-pin-only');
      await pressButton('Unlock');
      await captureScreen('vault-lock-key-lost');
      await pressButton('Use recovery passphrase');
      await enterText('Recovery passphrase', 'not the passphrase');
      await pressButton('Recover vault');
      await captureScreen('vault-lock-wrong-passphrase');
    },
  },
  {
    name: 'vault-lock passphrase',
    dataSet: null,
    async runSteps({
      captureScreen,
      enterText,
      openTab,
      pressButton,
      pressPanelButton,
      togglePanelCheckbox,
    }) {
      await openTab('Vault');
      await pressButton('New entry');
      await pressButton('Login');
      await enterText('Title', 'Mail');
      await pressButton('Save');
      await captureScreen('passphrase-offer');
      await pressButton('Set a passphrase');
      await enterText('New passphrase', 'copper kettle meadow');
      await enterText('Repeat passphrase', 'copper kettle');
      await pressButton('Save');
      await captureScreen('passphrase-mismatch');
      await pressButton('Back');
      await pressButton('Discard');
      await captureScreen('passphrase-reminder');
      await pressButton('Lock vault');
      await pressPanelButton('Corrupt the vault’s rows');
      await pressButton('Unlock');
      await captureScreen('vault-lock-damaged');
      await pressButton('Remove 1 damaged entry');
      await captureScreen('vault-lock-damaged-remove');
      await pressButton('Cancel');
      await pressButton('Lock vault');
      await togglePanelCheckbox('Keystore fails');
      await pressButton('Unlock');
      await captureScreen('vault-lock-no-passphrase');
      await pressButton('Start a new vault');
      await captureScreen('vault-lock-erase');
    },
  },
  {
    name: 'vault-lock full disk',
    dataSet: null,
    async runSteps({ captureScreen, openTab, togglePanelCheckbox }) {
      await togglePanelCheckbox('Disk full');
      await openTab('Vault');
      await captureScreen('vault-lock-error');
    },
  },
  {
    name: 'vault-lock passphrase change',
    dataSet: 'typical',
    async runSteps({ captureScreen, openTab, pressButton, pressPanelButton, selectPanelOption }) {
      await selectPanelOption('Prompts', 'cancel');
      await openTab('Settings');
      await pressButton(/passphrase/i);
      await captureScreen('vault-lock-from-settings');
      await selectPanelOption('Prompts', 'approve');
      await pressButton('Unlock');
      await captureScreen('passphrase-change');
      await pressPanelButton('Go to background');
      await captureScreen('vault-lock-background');
    },
  },
];
