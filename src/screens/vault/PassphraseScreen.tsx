import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { showWriteFailure } from '@/components/ui/attemptAction';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { LeaveGuardDialog } from '@/components/ui/LeaveGuardDialog';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { showToast } from '@/components/ui/showToast';
import { StrengthMeter } from '@/components/vault/passphrase/StrengthMeter';
import { MIN_PASSPHRASE_LENGTH } from '@/constants/crypto';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import { passphraseFormSchema, type PassphraseFormValues } from '@/schemas/passphrase';

export function PassphraseScreen({ navigation }: ScreenProps<'Passphrase'>): ReactNode {
  const { vault } = useServices();
  const [isChange] = useState(vault.store.getState().hasPassphrase);
  const form = useForm({
    resolver: zodResolver(passphraseFormSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const passphrase = useWatch({ control: form.control, name: 'passphrase' });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const { isRunning, runTask } = useExclusiveTask();

  async function savePassphrase(values: PassphraseFormValues): Promise<void> {
    const { status } = await vault.setPassphrase(values.passphrase);
    if (status === 'locked') {
      showToast({ outcome: 'error', message: 'The vault locked, so the passphrase wasn’t saved.' });
      return;
    }
    showToast({
      message: isChange
        ? 'Passphrase changed. Older backups keep the old one.'
        : 'Recovery passphrase set',
    });
    leaveGuard.leaveScreen();
  }

  const submitForm = form.handleSubmit((values) =>
    runTask(() => savePassphrase(values).catch(showWriteFailure)),
  );

  return (
    <Screen>
      <ScreenHeader
        title="Passphrase"
        onBack={navigation.goBack}
        actions={<Button label="Save" isCompact isBusy={isRunning} onPress={submitForm} />}
      >
        <AppText color="textSecondaryOnHeader">
          {isChange
            ? 'Choose a new recovery passphrase. Backups you already made keep the old one.'
            : 'A recovery passphrase opens your vault if this phone loses its key, and encrypts it in backups.'}
        </AppText>
      </ScreenHeader>
      <ScreenScrollView>
        <FormTextField
          form={form}
          name="passphrase"
          nextName="confirmation"
          label="New passphrase"
          hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four unrelated words work well.`}
          isSecret
          autoFocus
        />
        <StrengthMeter password={passphrase} />
        <FormTextField
          form={form}
          name="confirmation"
          label="Repeat passphrase"
          isSecret
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        {isRunning ? (
          <Banner
            icon="hourglass"
            tint="green"
            message="Encrypting your vault with the new passphrase…"
          />
        ) : (
          <Banner
            icon="create"
            message="Write it down somewhere other than this phone. Nobody can reset it for you."
          />
        )}
      </ScreenScrollView>
      <LeaveGuardDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}
