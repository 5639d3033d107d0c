import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ListItem } from '@/schemas/lists';
import { calculateProgress } from '@/utils/lists/calculateProgress';

interface TodoProgressProps {
  items: ListItem[];
}

export function TodoProgress({ items }: TodoProgressProps): ReactNode {
  const { checkedCount, checkedFraction } = calculateProgress(items);
  return (
    <>
      <AppText variant="title" font="regular" color="textOnHeader">
        <AppText variant="title" color="accent">
          {checkedCount} of {items.length}
        </AppText>{' '}
        done
      </AppText>
      <ProgressBar label="Checked items" progress={checkedFraction} trackColor="headerTrack" />
    </>
  );
}
