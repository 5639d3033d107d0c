import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import { createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

const FILE = { name: 'export.csv', bytes: Buffer.from('name,password\nMail,pw') };

async function confirmImport({ passwordImport }) {
  await Promise.all([passwordImport.importEntries(), jest.advanceTimersByTimeAsync(100)]);
}

async function pickFile({ device, passwordImport }, file = FILE) {
  device.fakes.filePicker.setChooser(async () => file);
  await passwordImport.pickFile();
}

test('importing a file again adds nothing', async () => {
  const services = await createUnlockedVault();
  await pickFile(services);
  await confirmImport(services);

  await pickFile(services);
  await confirmImport(services);

  expect(getEntryTitles(services.vault)).toEqual(['Mail']);
});

test('importing 10,000 rows rebuilds the recovery block once', async () => {
  const services = await createUnlockedVault([], SAMPLE_PASSPHRASE);
  const rows = Array.from({ length: 10_000 }, (_, index) => `Site ${index},pw`);
  await pickFile(services, { ...FILE, bytes: Buffer.from(['name,password', ...rows].join('\n')) });
  const statements = [];
  services.device.sqlite.subscribeToWrites((sqlText) => statements.push(sqlText));

  await confirmImport(services);

  expect(services.vault.countEntries()).toBe(10_000);
  expect(
    statements.filter((sqlText) => sqlText.startsWith('insert into "vault_recovery_blocks"')),
  ).toHaveLength(1);
});

test.each([
  ['before', [], ['resume']],
  ['after', ['resume'], []],
])(
  'an import survives the timeout when the picker returns %s the app resumes',
  async (_order, earlyEvents, lateEvents) => {
    const services = await createUnlockedVault();
    const { filePicker, appLifecycle } = services.device.fakes;
    filePicker.setChooser(async () => {
      appLifecycle.emitEvent('background');
      jest.setSystemTime(Date.now() + 90_000);
      earlyEvents.forEach(appLifecycle.emitEvent);
      return FILE;
    });
    await services.passwordImport.pickFile();
    lateEvents.forEach(appLifecycle.emitEvent);

    await services.vault.unlock();
    await confirmImport(services);

    expect(getEntryTitles(services.vault)).toEqual(['Mail']);
  },
);

test('a lock during the preview discards the parsed passwords', async () => {
  const services = await createUnlockedVault();
  await pickFile(services);

  services.vault.lock('timeout');

  expect(services.passwordImport.store.getState()).toEqual({ status: 'idle' });
});

test('leaving the vault while the picker is open discards the file', async () => {
  const { vault, device, passwordImport } = await createUnlockedVault();
  device.fakes.filePicker.setChooser(async () => {
    device.fakes.appLifecycle.emitEvent('background');
    vault.lock('navigation');
    return FILE;
  });

  await passwordImport.pickFile();

  expect(passwordImport.store.getState()).toEqual({ status: 'idle' });
});
