import { useMemo } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { createFormatters, type Formatters } from '@/utils/createFormatters';

import { useStoreState } from './useStoreState';

export function useFormatters(): Formatters {
  const { adapters, preferences } = useServices();
  const currencySymbol = useStoreState(preferences.store, (state) => state.currencySymbol);
  return useMemo(
    () => createFormatters(adapters.locale, currencySymbol),
    [adapters.locale, currencySymbol],
  );
}
