import type { VaultEntryForm } from '@/hooks/vault/useVaultEntryForm';

export interface EntryFieldsProps {
  form: VaultEntryForm;
}
