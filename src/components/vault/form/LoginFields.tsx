import type { ReactNode } from 'react';

import type { EntryFieldsProps } from './EntryFieldsProps';
import { OtpSecretField } from './OtpSecretField';
import { PasswordField } from './PasswordField';
import { VaultField } from './VaultField';

export function LoginFields({ form }: EntryFieldsProps): ReactNode {
  return (
    <>
      <VaultField form={form} name="website" nextName="username" keyboardType="url" />
      <VaultField form={form} name="username" nextName="password" keyboardType="email-address" />
      <PasswordField form={form} />
      <OtpSecretField form={form} />
      <VaultField form={form} name="notes" autoCapitalize="sentences" multiline />
    </>
  );
}
