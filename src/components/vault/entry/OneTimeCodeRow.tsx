import type { TOTP } from 'otpauth';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useOneTimeCode } from '@/hooks/vault/useOneTimeCode';

import { CopyButton } from './CopyButton';
import { CountdownRing } from './CountdownRing';
import { DetailRow } from './DetailRow';

const LABEL = 'One-time code';

interface OneTimeCodeRowProps {
  totp: TOTP;
}

export function OneTimeCodeRow({ totp }: OneTimeCodeRowProps): ReactNode {
  const { code, remainingSeconds } = useOneTimeCode(totp);
  const groupLength = Math.floor(code.length / 2);
  return (
    <DetailRow
      label={LABEL}
      actions={
        <>
          <CountdownRing remainingSeconds={remainingSeconds} periodSeconds={totp.period} />
          <CopyButton fieldLabel={LABEL} text={code} />
        </>
      }
    >
      <AppText aria-label={[...code].join(' ')} variant="title" font="monospace">
        {code.slice(0, groupLength)} {code.slice(groupLength)}
      </AppText>
    </DetailRow>
  );
}
