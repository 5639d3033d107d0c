/** Opens the app without changing its screen. */
export const APP_URL = 'tuckbox://';
export const BIRTHDAYS_URL = `${APP_URL}birthdays`;

const DEEP_LINK_PATTERN = /^tuckbox:\/\/(list|person|widget)\/([\w-]+)(\/add)?$/;

type DeepLink =
  | { target: 'list'; id: string; shouldFocusInput: boolean }
  | { target: 'person' | 'widget'; id: string }
  | { target: 'birthdays' };

export function createListUrl(listId: string): string {
  return `${APP_URL}list/${listId}`;
}

/** Opens the list with its entry field focused. */
export function createAddItemUrl(listId: string): string {
  return `${createListUrl(listId)}/add`;
}

export function createPersonUrl(personId: string): string {
  return `${APP_URL}person/${personId}`;
}

/** Opens the list picker of a list widget. */
export function createWidgetUrl(widgetId: string): string {
  return `${APP_URL}widget/${widgetId}`;
}

export function parseDeepLink(url: string): DeepLink | null {
  if (url === BIRTHDAYS_URL) return { target: 'birthdays' };
  const [, target, id, addSuffix] = DEEP_LINK_PATTERN.exec(url) ?? [];
  if (!id) return null;
  if (target === 'person' || target === 'widget') return { target, id };
  return { target: 'list', id, shouldFocusInput: Boolean(addSuffix) };
}
