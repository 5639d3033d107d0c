import { renderApp } from './renderApp';
import { CARD_TEXT } from './scanFixtures';
import { openTab, pressButton } from './userActions';

/** Opens the form of a new bank entry, on a phone where every photo shows `recognizedText`. */
export async function openBankForm(recognizedText = CARD_TEXT) {
  const services = await renderApp();
  services.device.fakes.textRecognizer.setReader(async () => recognizedText);
  await openTab('Vault');
  await pressButton('New entry');
  await pressButton('Bank account');
  return { ...services.device.fakes, vault: services.vault };
}

export function openScanner() {
  return pressButton('Scan a card or statement');
}

export async function scanWithCamera() {
  await openScanner();
  await pressButton('Take photo');
}
