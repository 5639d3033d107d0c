import type { Formatters } from '@/utils/createFormatters';

/** Returns the line that hints quote, with the phone's decimal separator. */
export function formatExampleLine({ formatNumber }: Formatters): string {
  return `Milk x2 ${formatNumber(3.49)}`;
}
