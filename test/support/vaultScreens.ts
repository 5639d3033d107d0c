import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import type { VaultEntryInput } from '@/schemas/vault';

import { renderApp } from './renderApp';
import { openTab, pressButton } from './userActions';
import { createUnlockedVault } from './vaultFixtures';

export const BANK_INPUT = {
  ...EMPTY_VAULT_ENTRIES.bank,
  title: 'Everyday account',
  bankName: 'Harbour Bank',
  cardNumber: '4242 4242 4242 4242',
  expiry: '08/29',
  pin: '0451',
  accountNumber: '00765432',
  sortOrRouting: '12-34-56',
  iban: 'GB82WEST12345698765432',
};

export async function openVault(inputs: VaultEntryInput[] = []) {
  const services = await createUnlockedVault();
  services.vault.addEntries(inputs);
  await renderApp(services);
  await openTab('Vault');
  return services;
}

export async function openEntry(input: VaultEntryInput) {
  const services = await openVault([input]);
  await pressButton(input.title);
  return services;
}

export async function openEntryEditor(input: VaultEntryInput) {
  const services = await openEntry(input);
  await pressButton('Edit');
  return services;
}

export async function openNewEntryForm(typeLabel: string) {
  const services = await openVault();
  await pressButton('New entry');
  await pressButton(typeLabel);
  return services;
}
