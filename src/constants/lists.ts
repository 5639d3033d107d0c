export const MAX_LIST_TITLE_LENGTH = 80;
export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_QUANTITY = 999;
export const MAX_UNIT_PRICE = 999_999_999;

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
] as const;
