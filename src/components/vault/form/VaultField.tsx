import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { CopyButton } from '@/components/vault/entry/CopyButton';
import { VAULT_FIELD_LABELS, type VaultFieldName } from '@/constants/vaultFieldLabels';
import type { VaultEntryForm } from '@/hooks/vault/useVaultEntryForm';
import { getClipboardText } from '@/utils/vault/getEntryFields';

export interface VaultFieldProps extends Partial<TextFieldProps> {
  form: VaultEntryForm;
  name: VaultFieldName;
  nextName?: VaultFieldName;
}

/** A field without autocorrect or autofill. With `isSecret` it is masked and has a copy button. */
export function VaultField({
  form,
  name,
  label = VAULT_FIELD_LABELS[name],
  ...fieldProps
}: VaultFieldProps): ReactNode {
  const text = useWatch({ control: form.control, name });
  return (
    <FormTextField
      {...fieldProps}
      form={form}
      name={name}
      label={label}
      isPrivate
      trailing={
        fieldProps.isSecret &&
        text !== '' && <CopyButton fieldLabel={label} text={getClipboardText(name, text)} />
      }
    />
  );
}
