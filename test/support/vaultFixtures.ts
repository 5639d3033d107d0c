import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import type { VaultService } from '@/services/vault/createVaultService';

import { createTestServices } from './createTestDevice';

export function createLoginInput(title: string, password = `${title} password`) {
  return { ...EMPTY_VAULT_ENTRIES.login, title, password };
}

/** Returns services whose vault is unlocked and has one login for each of `titles`. */
export async function createUnlockedVault(titles: string[] = [], passphrase?: string) {
  const services = await createTestServices();
  await services.vault.unlock();
  services.vault.addEntries(titles.map((title) => createLoginInput(title)));
  if (passphrase) await services.vault.setPassphrase(passphrase);
  services.device.fakes.keyStore.promptStore.setState({ promptHistory: [] });
  return services;
}

export function getEntryTitles(vault: VaultService) {
  return vault.store
    .getState()
    .entries.map(({ title }) => title)
    .sort();
}
