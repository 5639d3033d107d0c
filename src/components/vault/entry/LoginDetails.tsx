import { type ReactNode, useState } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import type { VaultEntry } from '@/schemas/vault';
import { createSecretField } from '@/utils/vault/getEntryFields';
import { parseOtpSecret } from '@/utils/vault/parseOtpSecret';

import { EntryFieldRow } from './EntryFieldRow';
import { OneTimeCodeRow } from './OneTimeCodeRow';
import { PasswordHistorySheet } from './PasswordHistorySheet';

const OTP_WARNINGS = {
  invalid: 'This key can’t make codes. Edit the login and paste the setup key again.',
  unsupported: 'This key isn’t for standard time-based codes, so Tuckbox only stores it.',
};

interface LoginDetailsProps {
  entry: Extract<VaultEntry, { type: 'login' }>;
}

/** The one-time code and the password history of a login. */
export function LoginDetails({ entry }: LoginDetailsProps): ReactNode {
  const { otpSecret, passwordHistory } = entry;
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const otpResult = parseOtpSecret(otpSecret);
  return (
    <>
      {otpSecret !== '' && (
        <RowGroup>
          {otpResult.status === 'success' ? (
            <OneTimeCodeRow totp={otpResult.totp} />
          ) : (
            <EntryFieldRow
              field={createSecretField('otpSecret', otpSecret)}
              warning={OTP_WARNINGS[otpResult.status]}
            />
          )}
        </RowGroup>
      )}
      {passwordHistory.length > 0 && (
        <RowGroup>
          <SettingsRow
            icon="time"
            title="Password history"
            value={String(passwordHistory.length)}
            onPress={() => setIsHistoryOpen(true)}
          />
        </RowGroup>
      )}
      {isHistoryOpen && (
        <PasswordHistorySheet
          passwordHistory={passwordHistory}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </>
  );
}
