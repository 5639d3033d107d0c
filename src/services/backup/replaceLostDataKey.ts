import type { UnlockStatus } from '@/services/vault/createLockOperations';
import type { VaultService } from '@/services/vault/createVaultService';

/**
 * Unlocks a vault whose keys are lost. Its entries survive if `passphrase` is also the local one.
 * Otherwise they are erased, so call it only after the user confirms.
 */
export async function replaceLostDataKey(
  vault: VaultService,
  passphrase: string,
): Promise<{ status: UnlockStatus }> {
  if (vault.store.getState().hasPassphrase) {
    const result = await vault.recoverWithPassphrase(passphrase);
    if (result.status !== 'wrongPassphrase') return result;
  }
  return vault.createNewVault();
}
