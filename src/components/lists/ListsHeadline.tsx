import type { ReactNode } from 'react';

import { Headline } from '@/components/ui/Headline';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { formatCount } from '@/utils/formatCount';
import { type LocalDateTime, parseLocalDateTime } from '@/utils/lists/localDateTime';

// No-break spaces move the whole phrase to the second line of a narrow screen.
const COUNT_SUFFIX = ' to\u00A0tick\u00A0off';

function getDayPeriod(hour: number): string {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

interface ListsHeadlineProps {
  currentDateTime: LocalDateTime;
}

export function ListsHeadline({ currentDateTime }: ListsHeadlineProps): ReactNode {
  const { listItems } = useServices();
  const uncheckedCount = useStoreState(listItems.store, listItems.getUncheckedCount);
  if (uncheckedCount === 0) {
    const hour = parseLocalDateTime(currentDateTime).getHours();
    return <Headline prefix="Good " highlight={getDayPeriod(hour)} />;
  }
  return <Headline highlight={formatCount(uncheckedCount, 'thing')} suffix={COUNT_SUFFIX} />;
}
