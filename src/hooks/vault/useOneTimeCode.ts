import type { TOTP } from 'otpauth';

import { useRefreshedTime } from '@/hooks/useRefreshedTime';

const SECOND_MS = 1000;

interface OneTimeCode {
  code: string;
  remainingSeconds: number;
}

function getNextSecond(): Date {
  return new Date((Math.floor(Date.now() / SECOND_MS) + 1) * SECOND_MS);
}

export function useOneTimeCode(totp: TOTP): OneTimeCode {
  const timestamp = useRefreshedTime(getNextSecond).getTime();
  return {
    code: totp.generate({ timestamp }),
    remainingSeconds: Math.ceil(totp.remaining({ timestamp }) / SECOND_MS),
  };
}
