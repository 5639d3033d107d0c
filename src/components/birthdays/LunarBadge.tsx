import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Birthday } from '@/schemas/birthdays';
import { formatLunarMonthDay } from '@/utils/birthdays/birthdayText';

interface LunarBadgeProps {
  birthday: Birthday;
}

/** Renders nothing for a solar birthday. */
export function LunarBadge({ birthday }: LunarBadgeProps): ReactNode {
  if (birthday.calendar === 'solar') return null;
  return <Badge icon="moon" tint="violet" label={formatLunarMonthDay(birthday)} />;
}
