import type { TOTP } from 'otpauth';

import { useCurrentTime } from '@/hooks/useCurrentTime';

const SECOND_MS = 1000;

interface OneTimeCode {
  code: string;
  remainingSeconds: number;
}

function getDelayToNextSecondMs(): number {
  return SECOND_MS - (Date.now() % SECOND_MS);
}

export function useOneTimeCode(totp: TOTP): OneTimeCode {
  const timestamp = useCurrentTime(getDelayToNextSecondMs).getTime();
  return {
    code: totp.generate({ timestamp }),
    remainingSeconds: Math.ceil(totp.remaining({ timestamp }) / SECOND_MS),
  };
}
