import { eq } from 'drizzle-orm';

import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import {
  vaultEntriesTable,
  vaultRecoveryBlocksTable,
  vaultSecretsTable,
} from '@/database/tables/vault';
import { decryptRecoveryBlock } from '@/services/vault/recoveryBlock';
import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import { createLoginInput, createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

const CORRUPT_CIPHER = new Uint8Array(64);

function readRows({ device }) {
  return device.database.select().from(vaultEntriesTable).all();
}

function overwriteFirstRow(services, values) {
  const [{ id }] = readRows(services);
  services.device.database
    .update(vaultEntriesTable)
    .set(values)
    .where(eq(vaultEntriesTable.id, id))
    .run();
}

async function reopenVault({ vault }) {
  vault.lock();
  await vault.unlock();
}

async function readBlockTitles({ vault, adapters }) {
  const { entries } = await decryptRecoveryBlock(
    adapters.cryptoProvider,
    vault.readRecoveryBlock().block,
    SAMPLE_PASSPHRASE,
  );
  return entries.map(({ title }) => title).sort();
}

test('the database bytes contain no vault value', async () => {
  const { vault, device } = await createUnlockedVault(['Mailbox'], SAMPLE_PASSPHRASE);
  vault.addEntries([
    { ...EMPTY_VAULT_ENTRIES.bank, title: 'Harbour', cardNumber: '4242424242424242' },
  ]);
  vault.setDraft({ entryId: null, values: createLoginInput('Unsaved') });
  vault.lock();

  const databaseText = Buffer.from(device.sqlite.exportBytes()).toString('latin1');

  expect(databaseText).toContain('vault_entries');
  expect(databaseText).not.toMatch(
    /Mailbox|Harbour|4242424242424242|Unsaved|login|bank|sample passphrase/,
  );
});

test('each write uses a new 12-byte nonce', async () => {
  const services = await createUnlockedVault(['Mail']);
  const [firstRow] = readRows(services);

  services.vault.updateEntry(firstRow.id, createLoginInput('Mail'));

  const [{ iv }] = readRows(services);
  expect(iv).toHaveLength(12);
  expect(iv).not.toEqual(firstRow.iv);
});

test('ciphertext moved to another row is rejected', async () => {
  const services = await createUnlockedVault(['Mail', 'Library']);
  const [firstRow, { iv, cipher }] = readRows(services);
  overwriteFirstRow(services, { iv, cipher });

  await reopenVault(services);

  expect(services.vault.store.getState().unreadableIds).toEqual([firstRow.id]);
});

test('without a recovery block a corrupt row is kept and the others open', async () => {
  const services = await createUnlockedVault(['Mail', 'Library']);
  overwriteFirstRow(services, { cipher: CORRUPT_CIPHER });

  await reopenVault(services);

  expect(getEntryTitles(services.vault)).toEqual(['Library']);
  expect(readRows(services)).toHaveLength(2);
});

test('a corrupt row is repaired from the recovery block', async () => {
  const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  overwriteFirstRow(services, { cipher: CORRUPT_CIPHER });

  await reopenVault(services);

  expect(getEntryTitles(services.vault)).toEqual(['Mail']);
  expect(readRows(services)[0].cipher).not.toEqual(CORRUPT_CIPHER);
});

test.each([false, true])(
  'a corrupt row’s entry is in the block after the next save when isDiskFull was %s at unlock',
  async (isDiskFull) => {
    const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
    overwriteFirstRow(services, { cipher: CORRUPT_CIPHER });
    services.device.sqlite.store.setState({ isDiskFull });
    await reopenVault(services);
    services.device.sqlite.store.setState({ isDiskFull: false });

    services.vault.addEntries([createLoginInput('Library')]);

    expect(await readBlockTitles(services)).toEqual(['Library', 'Mail']);
  },
);

test('a corrupt recovery block is rebuilt at unlock', async () => {
  const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  services.device.database.update(vaultRecoveryBlocksTable).set({ cipher: CORRUPT_CIPHER }).run();

  await reopenVault(services);

  expect(await readBlockTitles(services)).toEqual(['Mail']);
});

test('a corrupt backup key keeps the outdated block out of backups', async () => {
  const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  services.device.database.update(vaultSecretsTable).set({ cipher: CORRUPT_CIPHER }).run();

  await reopenVault(services);

  expect(services.vault.readRecoveryBlock()).toBeNull();
});

test('a failed write of the block rolls the entry back', async () => {
  const { vault, device } = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  device.database.run(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON vault_recovery_blocks BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );

  expect(() => vault.addEntries([createLoginInput('Library')])).toThrow('disk is full');

  expect(vault.countEntries()).toBe(1);
  expect(getEntryTitles(vault)).toEqual(['Mail']);
});
