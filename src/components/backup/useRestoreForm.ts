import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { attemptWrite } from '@/components/ui/attemptAction';
import { showToast } from '@/components/ui/showToast';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useServices } from '@/providers/ServicesContext';
import { type BackupFile, restoreFormSchema } from '@/schemas/backup';
import type { RestoreScope } from '@/schemas/backupState';
import type { VaultRestoreOptions } from '@/services/backup/createRestoreOperations';
import { formatCount } from '@/utils/formatCount';
import { waitForRender } from '@/utils/waitForRender';

import type { BannerFailure } from './RestoreFailureBanner';

type VaultScope = VaultRestoreOptions['scope'];
type VaultRequest = Pick<VaultRestoreOptions, 'scope' | 'shouldReplaceLostKey'>;

interface RestoreForm {
  form: UseFormReturn<{ passphrase: string }>;
  isRunning: boolean;
  /** The scope of the running or latest attempt. */
  scope: RestoreScope;
  failure: BannerFailure | null;
  restoreWithVault: (request: VaultRequest) => void;
  restoreWithoutVault: () => void;
  /** Also cancels a restore that has not written yet. */
  closeForm: () => void;
}

function getSuccessMessage(scope: VaultScope, entryCount: number): string {
  if (scope === 'everything') return 'Backup restored';
  if (entryCount === 0) return 'Your vault already has everything in this backup';
  return `Restored ${formatCount(entryCount, 'vault entry', 'vault entries')}`;
}

export function useRestoreForm(file: BackupFile, onClose: () => void): RestoreForm {
  const navigation = useNavigation();
  const { backup } = useServices();
  const form = useForm({
    resolver: zodResolver(restoreFormSchema),
    defaultValues: { passphrase: '' },
  });
  const { isRunning, runTask } = useExclusiveTask();
  const [scope, setScope] = useState<RestoreScope>('everything');
  const [failure, setFailure] = useState<BannerFailure | null>(null);
  const isClosedRef = useRef(false);

  function closeForm(): void {
    isClosedRef.current = true;
    onClose();
  }

  function reportSuccess(message: string): void {
    showToast({ message });
    closeForm();
  }

  async function attemptRestore(request: VaultRequest, passphrase: string): Promise<void> {
    setScope(request.scope);
    setFailure(null);
    const result = await backup.restoreWithVault(file, {
      ...request,
      passphrase,
      isAborted: () => isClosedRef.current || !navigation.isFocused(),
    });
    if (result.status === 'success')
      return reportSuccess(getSuccessMessage(request.scope, result.entryCount));
    if (result.status !== 'wrongPassphrase') return setFailure(result.status);
    form.setError('passphrase', {
      message: 'That isn’t this backup’s passphrase. Try again, or restore without the vault.',
    });
  }

  async function restoreWithoutVault(): Promise<void> {
    setScope('withoutVault');
    setFailure(null);
    await waitForRender();
    if (!isClosedRef.current && attemptWrite(() => backup.restoreWithoutVault(file)))
      reportSuccess(file.vault ? 'Backup restored without the vault' : 'Backup restored');
  }

  return {
    form,
    isRunning,
    scope,
    failure,
    closeForm,
    restoreWithVault(request) {
      const submitForm = form.handleSubmit(({ passphrase }) => attemptRestore(request, passphrase));
      void runTask(submitForm);
    },
    restoreWithoutVault: () => void runTask(restoreWithoutVault),
  };
}
