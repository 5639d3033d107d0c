import type { DeviceLocale } from '@/interfaces/DeviceLocale';

export function getBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    decimalSeparator: (1.5).toLocaleString(locale).includes(',') ? ',' : '.',
    // Browsers do not report a currency.
    currencySymbol: '$',
    uses24HourClock: !hour12,
  };
}
