import type { ReactNode } from 'react';

import { Headline } from '@/components/ui/Headline';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { formatCount } from '@/utils/formatCount';

function getDayPeriod(hour: number): string {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function ListsHeadline(): ReactNode {
  const { listItems } = useServices();
  const uncheckedCount = useStoreState(listItems.store, listItems.getUncheckedCount);
  if (uncheckedCount === 0)
    return <Headline prefix="Good " highlight={getDayPeriod(new Date().getHours())} />;
  return <Headline highlight={formatCount(uncheckedCount, 'thing')} suffix=" to tick off" />;
}
