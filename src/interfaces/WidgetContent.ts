export interface WidgetItem {
  id: string;
  /** The name, followed by the quantity unless that is 1. */
  label: string;
  priceText: string | null;
}

export interface ListContent {
  type: 'list';
  listId: string;
  title: string;
  itemCount: number;
  uncheckedCount: number;
  /** The first unchecked items, in position order. */
  items: WidgetItem[];
  hasSaveFailed: boolean;
}

export interface WidgetBirthday {
  personId: string;
  name: string;
  dateText: string;
  daysLeft: number;
}

/** Other apps can read a widget's image, so this never includes vault data or item notes. */
export type WidgetContent =
  | ListContent
  | { type: 'listNotSelected' }
  | { type: 'listDeleted' }
  | { type: 'birthdays'; birthdays: WidgetBirthday[] }
  | { type: 'startupFailed' };
