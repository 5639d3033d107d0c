export const MAX_LIST_TITLE_LENGTH = 80;
export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_QUANTITY = 999;
export const MAX_UNIT_PRICE = 999_999_999;
export const MAX_BUDGET = 999_999_999;
export const MAX_PASTED_LINE_COUNT = 1000;
export const MAX_HISTORY_ENTRY_COUNT = 2000;
export const MAX_SUGGESTION_COUNT = 8;

export const LIST_KINDS = ['shopping', 'todo'] as const;
export const LIST_TINTS = ['green', 'amber', 'violet', 'red', 'grey'] as const;
export const LIST_ICONS = [
  'cart',
  'checkbox',
  'home',
  'balloon',
  'airplane',
  'briefcase',
  'restaurant',
  'gift',
  'medkit',
  'paw',
  'hammer',
  'school',
] as const;

export const DEFAULT_LIST_ICONS = { shopping: 'cart', todo: 'checkbox' } as const;

export const DEFAULT_LIST_FIELDS = {
  kind: 'shopping',
  icon: DEFAULT_LIST_ICONS.shopping,
  tint: 'green',
  budgetCents: null,
  hideChecked: false,
  isTemplate: false,
} as const;
