import { useMemo } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/providers/ServicesContext';
import type { PriceFormat } from '@/utils/lists/parsePrice';

export function usePriceFormat(): PriceFormat {
  const { decimalSeparator } = useServices().adapters.locale;
  const { currencySymbol } = useFormatters();
  return useMemo(() => ({ decimalSeparator, currencySymbol }), [decimalSeparator, currencySymbol]);
}
