import type { VaultDraft } from '@/schemas/vault';

/** There is at most one draft for each existing entry, and one for a new entry of each type. */
export function isSameDraft(first: VaultDraft, second: VaultDraft): boolean {
  return first.entryId === second.entryId && first.values.type === second.values.type;
}
