import type { Services } from '@/services/createServices';

import type { SampleDataSet } from './SampleDataSet';
import { SAMPLE_PASSPHRASE } from './samplePassphrase';
import { SAMPLE_VAULT_ENTRIES } from './sampleVaultEntries';

export async function addSampleVaultEntries(
  { vault }: Services,
  dataSet: SampleDataSet,
): Promise<void> {
  const { status } = await vault.unlock();
  if (status !== 'success') throw new Error(`vault.unlock returned status ${status}`);
  vault.addEntries(SAMPLE_VAULT_ENTRIES[dataSet]);
  if (!vault.store.getState().hasPassphrase) await vault.setPassphrase(SAMPLE_PASSPHRASE);
  vault.lock('navigation');
}
