export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const DEFAULT_REMINDER_TIME = '09:00';
export const MAX_CURRENCY_SYMBOL_LENGTH = 6;

export const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' } as const;

export const COMMON_CURRENCY_SYMBOLS = [
  '$',
  '€',
  '£',
  '¥',
  '₹',
  '₩',
  '₱',
  '₺',
  'R$',
  'kr',
  'zł',
  'CHF',
];
