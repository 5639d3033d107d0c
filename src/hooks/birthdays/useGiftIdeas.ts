import { useMemo } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { GiftIdea } from '@/schemas/birthdays';

export function useGiftIdeas(personId: string | undefined): GiftIdea[] {
  const giftIdeas = useStoreState(useServices().birthdays.giftIdeaStore, (state) => state);
  return useMemo(
    () => giftIdeas.filter((giftIdea) => giftIdea.personId === personId),
    [giftIdeas, personId],
  );
}
