import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import { type VaultEntryInput, vaultEntryInputSchema } from '@/schemas/vault';

export function VaultEntryEditScreen({
  route,
  navigation,
}: ScreenProps<'VaultEntryEdit'>): ReactNode {
  const { entryId, entryType } = route.params;
  const { vault } = useServices();
  const entry = useStoreState(vault.store, ({ entries }) =>
    entries.find(({ id }) => id === entryId),
  );
  const form = useForm<VaultEntryInput, unknown, VaultEntryInput>({
    resolver: zodResolver(vaultEntryInputSchema),
    defaultValues: entry ?? EMPTY_VAULT_ENTRIES[entryType],
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const writeOnce = useSingleWrite();

  function saveEntry(input: VaultEntryInput): void {
    if (entry) vault.updateEntry(entry.id, input);
    else vault.addEntries([input]);
  }

  const submitForm = form.handleSubmit((input) => {
    if (writeOnce(() => attemptWrite(() => saveEntry(input)))) leaveGuard.leaveScreen();
  });

  return (
    <Screen>
      <ScreenHeader
        title={entry ? 'Edit entry' : 'New entry'}
        onBack={navigation.goBack}
        actions={<Button label="Save" isCompact onPress={submitForm} />}
      />
      <ScreenScrollView>
        <FormTextField form={form} name="title" label="Title" />
        {entryType === 'login' ? (
          <>
            <FormTextField
              form={form}
              name="website"
              nextName="username"
              label="Website"
              autoCapitalize="none"
            />
            <FormTextField
              form={form}
              name="username"
              nextName="password"
              label="Username"
              autoCapitalize="none"
            />
            <FormTextField form={form} name="password" label="Password" isSecret />
          </>
        ) : (
          <>
            <FormTextField form={form} name="bankName" nextName="holder" label="Bank name" />
            <FormTextField form={form} name="holder" nextName="accountNumber" label="Holder" />
            <FormTextField
              form={form}
              name="accountNumber"
              nextName="cardNumber"
              label="Account number"
              isSecret
            />
            <FormTextField form={form} name="cardNumber" label="Card number" isSecret />
          </>
        )}
        <FormTextField form={form} name="notes" label="Notes" multiline />
      </ScreenScrollView>
      {leaveGuard.isConfirming && (
        <DiscardChangesDialog
          onDiscard={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}
