export const MAX_WIDGET_ITEM_COUNT = 8;
export const MAX_WIDGET_BIRTHDAY_COUNT = 5;
