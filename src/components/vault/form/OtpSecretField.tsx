import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/ui/RowGroup';
import { OneTimeCodeRow } from '@/components/vault/entry/OneTimeCodeRow';
import { parseOtpSecret } from '@/utils/vault/parseOtpSecret';

import type { EntryFieldsProps } from './EntryFieldsProps';
import { VaultField } from './VaultField';

/** Shows the code before the login is saved, since a site asks for one to finish its set-up. */
export function OtpSecretField({ form }: EntryFieldsProps): ReactNode {
  const otpResult = parseOtpSecret(useWatch({ control: form.control, name: 'otpSecret' }));
  return (
    <>
      <VaultField
        form={form}
        name="otpSecret"
        nextName="notes"
        hint="For two-step sign-in, paste the site’s setup key or otpauth:// link."
        isSecret
      />
      {otpResult.status === 'success' && (
        <RowGroup>
          <OneTimeCodeRow totp={otpResult.totp} />
        </RowGroup>
      )}
    </>
  );
}
