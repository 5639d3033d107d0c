import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';

import type { Scenario, ScenarioContext } from '../Scenario';

async function openBackupScreen({ openTab, pressButton }: ScenarioContext): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Backup and restore/);
}

async function createFirstBackup(context: ScenarioContext): Promise<void> {
  await openBackupScreen(context);
  await context.pressButton('Connect your drive');
  await context.page.getByText('Backup saved').waitFor();
}

async function restartApp({ page }: ScenarioContext, date: string): Promise<void> {
  await page.clock.setSystemTime(`${date}T10:15:00-05:00`);
  await page.reload();
}

async function pickFile({ page, pressButton }: ScenarioContext, text: string): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton('Restore from a file');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooserPromise).setFiles(file);
}

export const scenarios: Scenario[] = [
  {
    name: 'backup setup',
    dataSet: null,
    async runSteps(context) {
      const { captureScreen, enterText, openTab, pressButton, pressControl } = context;
      await openTab('Settings');
      await captureScreen('backup-settings-not-connected');
      await pressControl('switch', 'Back up every week');
      await captureScreen('backup-choose-folder');
      await pressButton('Cancel');
      await pressButton('Set up');
      await captureScreen('backup-not-connected');
      await pickFile(context, '{"version":1,"createdAt"');
      await captureScreen('backup-truncated-file');
      await pickFile(context, '{"version":1,"installationId":"a"}');
      await captureScreen('backup-invalid-file');
      await pressButton('Connect your drive');
      await captureScreen('backup-empty');
      await pressButton('Back');
      await openTab('Vault');
      await pressButton('New entry');
      await pressButton('Login');
      await enterText('Title', 'Mail');
      await pressButton('Save');
      await pressButton('Not now');
      await restartApp(context, '2027-01-09');
      await context.page.getByText('Your vault isn’t backed up').waitFor();
      await captureScreen('backup-alert-vault');
      await openBackupScreen(context);
      await pressButton('Back up now');
      await captureScreen('backup-passphrase-prompt');
      await pressButton('Back up without the vault');
      await pressButton(/^Today/);
      await captureScreen('restore-no-vault');
    },
  },
  {
    name: 'backup states',
    dataSet: 'typical',
    async runSteps(context) {
      const { captureScreen, openTab, pressButton, pressControl, selectPanelOption } = context;
      await createFirstBackup(context);
      await pressControl('switch', 'Back up every week');
      await pressButton('Disconnect drive');
      await captureScreen('backup-disconnect');
      await restartApp(context, '2027-01-20');
      await openTab('Settings');
      await captureScreen('backup-overdue');
      await pressControl('switch', 'Back up every week');
      await captureScreen('backup-settings');
      await pressButton(/^Backup and restore/);
      await captureScreen('backup');
      await selectPanelOption('Drive condition', 'full');
      await pressButton('Back up now');
      await captureScreen('backup-drive-full');
      await selectPanelOption('Drive condition', 'offline');
      await pressButton('Retry');
      await selectPanelOption('Drive condition', 'accessLost');
      await captureScreen('backup-offline');
      await restartApp(context, '2027-01-28');
      await openTab('Lists');
      await captureScreen('backup-alert-reconnect');
      await pressButton('Reconnect');
      await openBackupScreen(context);
      await selectPanelOption('Directory picker', 'phoneStorage');
      await pressButton('Choose another folder');
      await context.page
        .getByText('On this phone only', { exact: true })
        .last()
        .scrollIntoViewIfNeeded();
      await captureScreen('backup-on-phone-only');
      await context.page.getByText(/^Copy saved/).waitFor({ state: 'hidden' });
      await pressButton('Back');
      await selectPanelOption('Drive condition', 'offline');
      await pressButton(/^Backup and restore/);
      await captureScreen('backup-list-failed');
      await selectPanelOption('Directory picker', 'drive');
      await selectPanelOption('Drive condition', 'slow');
      await pressButton('Choose another folder');
      await context.page.getByText('Looking for backups…').scrollIntoViewIfNeeded();
      await captureScreen('backup-loading');
      await context.page.getByText('Drive connected').waitFor();
      await pressButton('Back');
      await pressButton('Back up now');
      await captureScreen('backup-progress');
    },
  },
  {
    name: 'backup restore',
    dataSet: 'typical',
    async runSteps(context) {
      const { captureScreen, enterText, page, pressButton, pressPanelButton } = context;
      await createFirstBackup(context);
      await pressButton(/^Today/);
      await enterText('Recovery passphrase', 'not the passphrase');
      await captureScreen('restore');
      await pressButton('Restore everything');
      await page.getByText(/isn’t this backup’s passphrase/).waitFor();
      await captureScreen('restore-wrong-passphrase');
      await pressPanelButton('Remove the screen lock');
      await enterText('Recovery passphrase', SAMPLE_PASSPHRASE);
      await pressButton('Restore everything');
      await page.getByText(/needs a screen lock/).waitFor();
      await captureScreen('restore-no-screen-lock');
      await context.selectPanelOption('Device security', 'screenLock');
      await pressButton('Restore everything');
      await context.getControl('button', 'Start a new vault').waitFor();
      await captureScreen('restore-key-lost');
      await pressButton('Start a new vault');
      await captureScreen('restore-new-vault');
      await pressButton('Replace vault and restore');
      await page.getByText('Restored today').waitFor();
      await captureScreen('restore-done');
      await pressButton('Undo');
      await captureScreen('restore-undo');
      await pressButton('Cancel');
      await pressButton('Keep');
      await captureScreen('restore-keep');
    },
  },
  {
    name: 'backup passphrase change',
    dataSet: 'typical',
    async runSteps(context) {
      const { captureScreen, enterText, page, pressButton } = context;
      await createFirstBackup(context);
      await pressButton('Back');
      await pressButton(/^Vault passphrase/);
      await enterText('New passphrase', 'copper kettle meadow');
      await enterText('Repeat passphrase', 'copper kettle meadow');
      await pressButton('Save');
      await pressButton(/^Backup and restore/);
      await page.getByText('Old passphrase').waitFor();
      await captureScreen('backup-old-passphrase');
    },
  },
  {
    name: 'backup new phone',
    dataSet: 'extreme',
    async runSteps(context) {
      const { captureScreen, page, pressButton, pressPanelButton } = context;
      await createFirstBackup(context);
      await captureScreen('backup-first');
      await Promise.all([page.waitForEvent('load'), pressPanelButton('New phone, same drive')]);
      await openBackupScreen(context);
      await pressButton('Connect your drive');
      await captureScreen('restore-offer');
      await pressButton('Restore this backup');
      await captureScreen('restore-new-phone');
      await restartApp(context, '2027-01-09');
      await page.getByText('Weekly backups are paused').waitFor();
      await captureScreen('backup-alert-paused');
    },
  },
];
