import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { VAULT_FIELD_LABELS } from '@/constants/vaultFieldLabels';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { VaultDraft, VaultEntryInput } from '@/schemas/vault';
import { createVaultEntryFormSchema } from '@/schemas/vaultEntryForm';
import { isSameDraft } from '@/utils/vault/isSameDraft';

export type VaultEntryForm = UseFormReturn<VaultEntryInput, unknown, VaultEntryInput>;

interface VaultEntryFormState {
  form: VaultEntryForm;
  hasUnsavedChanges: boolean;
  /** True when the form started from a draft. */
  isResumed: boolean;
  /** Deletes the draft and stops recording changes. Call it before leaving the screen. */
  closeDraft: () => void;
}

function hasSameText(
  values: Record<string, unknown>,
  savedValues: Record<string, unknown>,
): boolean {
  return Object.keys(VAULT_FIELD_LABELS).every((name) => values[name] === savedValues[name]);
}

/** Mirrors each change into the vault's draft, which outlives a lock, and resumes that draft. */
export function useVaultEntryForm(
  entryId: string | null,
  savedValues: VaultEntryInput,
): VaultEntryFormState {
  const { vault } = useServices();
  const unchangedDraft = { entryId, values: savedValues };

  function findDraft({ drafts }: { drafts: VaultDraft[] }): VaultDraft | undefined {
    return drafts.find((draft) => isSameDraft(draft, unchangedDraft));
  }

  const [initialDraft] = useState(() => findDraft(vault.store.getState()));
  const hasUnsavedChanges = useStoreState(vault.store, (state) => findDraft(state) !== undefined);
  const isClosedRef = useRef(false);
  const form = useForm<VaultEntryInput, unknown, VaultEntryInput>({
    resolver: zodResolver(createVaultEntryFormSchema(savedValues)),
    defaultValues: initialDraft?.values ?? savedValues,
  });

  const updateDraft = useEffectEvent(() => {
    if (isClosedRef.current) return;
    const values = { ...form.getValues() };
    if (hasSameText(values, savedValues)) vault.discardDraft(unchangedDraft);
    else vault.setDraft({ entryId, values });
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => updateDraft() }),
    [form],
  );

  return {
    form,
    hasUnsavedChanges,
    isResumed: initialDraft !== undefined,
    closeDraft() {
      isClosedRef.current = true;
      vault.discardDraft(unchangedDraft);
    },
  };
}
