import type { DeviceLocale } from '@/interfaces/DeviceLocale';

import { type CalendarDate, countDaysBetween, getCalendarYear } from './calendarDate';

const DATE_STYLES = {
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayMonthDayYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MAX_FRACTION_DIGITS = 6;

export interface Formatters {
  currencySymbol: string;
  formatCents: (cents: number) => string;
  /** Keeps fractions of a cent, as in a fuel price of 1.459. */
  formatUnitPrice: (unitPrice: number) => string;
  formatNumber: (value: number) => string;
  formatDate: (date: CalendarDate, style: keyof typeof DATE_STYLES) => string;
  /** "Yesterday", "Today", "Tomorrow", or the date, with its year when that differs. */
  formatRelativeDate: (date: CalendarDate, currentDate: CalendarDate) => string;
  formatTime: (clockTime: string) => string;
}

// Constructing an Intl formatter is slow on Hermes, so each one is created on first use and kept.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();
// Formatting is a native call on Hermes, and each reminder plan formats the same dates again.
const dateTexts = new Map<string, string>();

function getCached<Value>(cache: Map<string, Value>, key: string, createValue: () => Value): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

export function createFormatters(locale: DeviceLocale, preferredSymbol: string | null): Formatters {
  const { languageTag, uses24HourClock } = locale;
  const currencySymbol = preferredSymbol ?? locale.currencySymbol;

  function formatNumberWith(value: number, options: Intl.NumberFormatOptions): string {
    const key = languageTag + JSON.stringify(options);
    return getCached(numberFormats, key, () => new Intl.NumberFormat(languageTag, options)).format(
      value,
    );
  }

  // A cached formatter keeps the zone that it was created in. Parsing and printing the wall-clock
  // fields in one fixed zone keeps them unchanged after the phone's zone changes.
  function formatWallClock(localDateTime: string, options: Intl.DateTimeFormatOptions): string {
    const format = getCached(
      dateFormats,
      languageTag + JSON.stringify(options),
      () =>
        new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
    );
    return format.format(new Date(`${localDateTime}:00Z`));
  }

  function formatMoney(amount: number, maximumFractionDigits: number): string {
    const sign = amount < 0 ? '-' : '';
    const digits = formatNumberWith(Math.abs(amount), {
      minimumFractionDigits: 2,
      maximumFractionDigits,
    });
    const isSymbolLast = formatNumberWith(1, { style: 'currency', currency: 'EUR' }).startsWith(
      '1',
    );
    if (isSymbolLast) return `${sign}${digits}\u00A0${currencySymbol}`;
    const separator = /\p{L}$/u.test(currencySymbol) ? '\u00A0' : '';
    return `${sign}${currencySymbol}${separator}${digits}`;
  }

  function formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES): string {
    return getCached(dateTexts, `${languageTag} ${style} ${date}`, () =>
      formatWallClock(`${date}T12:00`, DATE_STYLES[style]),
    );
  }

  return {
    currencySymbol,
    formatCents: (cents) => formatMoney(cents / 100, 2),
    formatUnitPrice: (unitPrice) => formatMoney(unitPrice, MAX_FRACTION_DIGITS),
    formatNumber: (value) =>
      formatNumberWith(value, { maximumFractionDigits: MAX_FRACTION_DIGITS }),
    formatDate,
    formatRelativeDate(date, currentDate) {
      const isSameYear = getCalendarYear(date) === getCalendarYear(currentDate);
      return (
        RELATIVE_DAY_NAMES[countDaysBetween(currentDate, date)] ??
        formatDate(date, isSameYear ? 'monthDay' : 'monthDayYear')
      );
    },
    formatTime: (clockTime) =>
      formatWallClock(`2000-01-01T${clockTime}`, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
  };
}
