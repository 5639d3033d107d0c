import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/interfaces/DeviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    currencySymbol: locale.currencySymbol ?? '$',
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
