import type { VaultDraft } from '@/schemas/vault';
import type { ServiceContext } from '@/services/ServiceContext';
import { isSameDraft } from '@/utils/vault/isSameDraft';

import type { VaultSession } from './createVaultSession';
import type { EncryptedValue, VaultCipher } from './vaultCipher';
import { readSecret, writeSecret } from './vaultQueries';

export interface DraftStorage {
  /** Keeps `draft` in memory. It is encrypted and stored on lock and on entering the background. */
  setDraft: (draft: VaultDraft) => void;
  discardDraft: (draft: VaultDraft) => void;
  readDrafts: (dataCipher: VaultCipher) => VaultDraft[];
  persistDrafts: () => void;
}

export function createDraftStorage(
  { database }: ServiceContext,
  { store, getDataCipher }: VaultSession,
): DraftStorage {
  let hasChanges = false;
  let unwrittenDrafts: EncryptedValue | null = null;

  function replaceDraft(draft: VaultDraft, replacements: VaultDraft[]): void {
    const { isUnlocked, drafts } = store.getState();
    if (!isUnlocked) return;
    hasChanges = true;
    store.setState({
      drafts: [...drafts.filter((other) => !isSameDraft(other, draft)), ...replacements],
    });
  }

  function persistDrafts(): void {
    const { isUnlocked, drafts } = store.getState();
    if (isUnlocked && hasChanges) unwrittenDrafts = getDataCipher().encryptJson(drafts, 'draft');
    hasChanges = false;
    if (!unwrittenDrafts) return;
    try {
      writeSecret(database, 'draft', unwrittenDrafts);
      unwrittenDrafts = null;
    } catch {
      // A full disk must not prevent the lock. The ciphertext stays in memory, where an unlock reads
      // it, until a later call writes it.
    }
  }

  return {
    setDraft: (draft) => replaceDraft(draft, [draft]),
    discardDraft(draft) {
      if (!store.getState().drafts.some((other) => isSameDraft(other, draft))) return;
      replaceDraft(draft, []);
      persistDrafts();
    },
    readDrafts(dataCipher) {
      const encryptedDrafts = unwrittenDrafts ?? readSecret(database, 'draft');
      return (
        (encryptedDrafts && dataCipher.decryptJson<VaultDraft[]>(encryptedDrafts, 'draft')) ?? []
      );
    },
    persistDrafts,
  };
}
