import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldWarning } from '@/components/vault/entry/FieldWarning';
import { getChecksumHint, hasFullLength } from '@/utils/vault/getChecksumHint';

import { VaultField, type VaultFieldProps } from './VaultField';

interface ChecksumFieldProps extends VaultFieldProps {
  name: 'cardNumber' | 'iban';
}

/** Warns of a failed checksum once the number has its full length or the field loses focus. */
export function ChecksumField(fieldProps: ChecksumFieldProps): ReactNode {
  const { form, name } = fieldProps;
  const text = useWatch({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const hint = isFocused && !hasFullLength(name, text) ? null : getChecksumHint(name, text);
  return (
    <View>
      <VaultField
        {...fieldProps}
        isSecret
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {hint && <FieldWarning message={`${hint} You can still save it.`} />}
    </View>
  );
}
