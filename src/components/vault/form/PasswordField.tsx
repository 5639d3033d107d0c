import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { PasswordGeneratorSheet } from '@/components/vault/generator/PasswordGeneratorSheet';
import { StrengthMeter } from '@/components/vault/passphrase/StrengthMeter';

import type { EntryFieldsProps } from './EntryFieldsProps';
import { VaultField } from './VaultField';

export function PasswordField({ form }: EntryFieldsProps): ReactNode {
  const password = useWatch({ control: form.control, name: 'password' });
  const [initialPassword] = useState(password);
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false);
  // The meter loads a large dictionary, which would delay the opening of the form.
  const hasMeter = password !== '' && password !== initialPassword;

  function fillPassword(generatedPassword: string): void {
    form.setValue('password', generatedPassword);
    setIsGeneratorOpen(false);
  }

  return (
    <>
      <VaultField form={form} name="password" nextName="otpSecret" isSecret />
      {hasMeter && <StrengthMeter password={password} />}
      <Button
        label="Generate a password"
        icon="sparkles-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsGeneratorOpen(true)}
      />
      {isGeneratorOpen && (
        <PasswordGeneratorSheet
          onConfirm={fillPassword}
          onClose={() => setIsGeneratorOpen(false)}
        />
      )}
    </>
  );
}
