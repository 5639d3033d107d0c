import type { ReactNode } from 'react';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { showToast } from '@/components/ui/showToast';
import { DeleteEntryButton } from '@/components/vault/entry/DeleteEntryButton';
import { BankFields } from '@/components/vault/form/BankFields';
import { LoginFields } from '@/components/vault/form/LoginFields';
import { NoteFields } from '@/components/vault/form/NoteFields';
import { ScanButton } from '@/components/vault/form/ScanButton';
import { VaultField } from '@/components/vault/form/VaultField';
import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useVaultEntry } from '@/hooks/vault/useVaultEntry';
import { useVaultEntryForm } from '@/hooks/vault/useVaultEntryForm';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import type { VaultEntryInput } from '@/schemas/vault';

const FORMS = {
  bank: { shortNoun: 'account', Fields: BankFields, firstFieldName: 'bankName' },
  login: { shortNoun: 'login', Fields: LoginFields, firstFieldName: 'website' },
  note: { shortNoun: 'note', Fields: NoteFields, firstFieldName: 'notes' },
} as const;

export function VaultEntryEditScreen({
  route,
  navigation,
}: ScreenProps<'VaultEntryEdit'>): ReactNode {
  const { entryId, entryType } = route.params;
  const { shortNoun, Fields, firstFieldName } = FORMS[entryType];
  const { vault } = useServices();
  const entry = useVaultEntry(entryId);
  const { form, hasUnsavedChanges, isResumed, closeDraft } = useVaultEntryForm(
    entryId ?? null,
    entry ?? EMPTY_VAULT_ENTRIES[entryType],
  );
  const leaveGuard = useLeaveGuard(hasUnsavedChanges);
  const writeOnce = useSingleWrite();

  function saveEntry(input: VaultEntryInput): void {
    if (entry && !hasUnsavedChanges) return;
    if (entry) return vault.updateEntry(entry.id, input);
    // The passphrase offer follows the first entry, and a toast would cover its buttons.
    const isFirstEntry = vault.store.getState().entries.length === 0;
    vault.addEntries([input]);
    if (!isFirstEntry) showToast({ message: 'Saved to your vault' });
  }

  const submitForm = form.handleSubmit((input) => {
    if (!writeOnce(() => attemptWrite(() => saveEntry(input)))) return;
    closeDraft();
    leaveGuard.leaveScreen();
  });

  function discardChanges(): void {
    closeDraft();
    leaveGuard.confirmLeave();
  }

  function leaveDeletedEntry(): void {
    const isAboveEntryScreen = navigation.getState().routes.at(-2)?.name === 'VaultEntry';
    closeDraft();
    leaveGuard.leaveScreen(() => navigation.pop(isAboveEntryScreen ? 2 : 1));
  }

  // A draft whose entry no longer exists is saved as a new entry.
  if (entryId && !entry && !isResumed) return <NotFoundView subject="Entry" />;
  return (
    <Screen>
      <ScreenHeader
        title={`${entry ? 'Edit' : 'New'} ${shortNoun}`}
        onBack={navigation.goBack}
        actions={<Button label="Save" isCompact onPress={submitForm} />}
      />
      <ScreenScrollView>
        {isResumed && <Banner icon="pencil" message="Your unsaved changes were kept." />}
        {entryType === 'bank' && <ScanButton form={form} />}
        <VaultField
          form={form}
          name="title"
          nextName={firstFieldName}
          autoCapitalize="sentences"
          autoFocus={!entry && !isResumed}
        />
        <Fields form={form} />
        {entry && <DeleteEntryButton entry={entry} onDeleted={leaveDeletedEntry} />}
      </ScreenScrollView>
      {leaveGuard.isConfirming && (
        <DiscardChangesDialog onDiscard={discardChanges} onCancel={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}
