import { type VaultEntry, type VaultEntryInput, vaultEntrySchema } from '@/schemas/vault';
import type { ServiceContext } from '@/services/ServiceContext';

import type { VaultSession } from './createVaultSession';

const MAX_PASSWORD_HISTORY_LENGTH = 5;

/** Each operation is one transaction, and throws while the vault is locked. */
export interface EntryOperations {
  addEntries: (inputs: VaultEntryInput[]) => VaultEntry[];
  /** Moves a login's replaced password into its history. */
  updateEntry: (entryId: string, input: VaultEntryInput) => void;
  /** Returns the undo function, which holds the entry only as ciphertext. */
  deleteEntry: (entryId: string) => () => void;
  deleteUnreadableEntries: () => void;
}

function addPasswordHistory(previous: VaultEntry, next: VaultEntry): VaultEntry {
  if (previous.type !== 'login' || next.type !== 'login') return next;
  const { password, passwordHistory } = previous;
  if (password === next.password || password === '') return { ...next, passwordHistory };
  const record = { password, replacedAt: next.updatedAt };
  return {
    ...next,
    passwordHistory: [record, ...passwordHistory].slice(0, MAX_PASSWORD_HISTORY_LENGTH),
  };
}

export function createEntryOperations(
  { cryptoProvider }: ServiceContext,
  session: VaultSession,
): EntryOperations {
  function getEntry(entryId: string): VaultEntry {
    const entry = session.store.getState().entries.find(({ id }) => id === entryId);
    if (!entry) throw new RangeError(`No decrypted entry has entryId ${entryId}`);
    return entry;
  }

  return {
    addEntries(inputs) {
      const createdAt = new Date().toISOString();
      const savedEntries = inputs.map((input) =>
        vaultEntrySchema.parse({
          ...input,
          id: cryptoProvider.createUuid(),
          createdAt,
          updatedAt: createdAt,
        }),
      );
      session.commitChange({ savedEntries });
      return savedEntries;
    },
    updateEntry(entryId, input) {
      const previous = getEntry(entryId);
      const next = vaultEntrySchema.parse({
        ...input,
        id: entryId,
        createdAt: previous.createdAt,
        updatedAt: new Date().toISOString(),
      });
      session.commitChange({ savedEntries: [addPasswordHistory(previous, next)] });
    },
    deleteEntry(entryId) {
      const encryptedEntry = session.getDataCipher().encryptJson(getEntry(entryId), entryId);
      session.commitChange({ deletedIds: [entryId] });
      return () => {
        const entry = session.getDataCipher().decryptJson<VaultEntry>(encryptedEntry, entryId);
        if (!entry) throw new Error(`The data key changed after entryId ${entryId} was deleted`);
        session.commitChange({ savedEntries: [entry] });
      };
    },
    deleteUnreadableEntries: () =>
      session.commitChange({ deletedIds: session.store.getState().unreadableIds }),
  };
}
