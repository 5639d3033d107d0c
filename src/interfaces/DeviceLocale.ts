export type DecimalSeparator = '.' | ',';

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  currencySymbol: string;
  uses24HourClock: boolean;
}
