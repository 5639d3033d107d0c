/** Opens the app without changing its screen. */
export const APP_URL = 'tuckbox://';

const DEEP_LINK_PATTERN = /^tuckbox:\/\/(list|person)\/([\w-]+)(\/add)?$/;

interface DeepLink {
  target: 'list' | 'person';
  id: string;
  shouldFocusInput: boolean;
}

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

export function parseDeepLink(url: string): DeepLink | null {
  const [, target, id, addSuffix] = DEEP_LINK_PATTERN.exec(url) ?? [];
  if (!id) return null;
  return {
    target: target === 'list' ? 'list' : 'person',
    id,
    shouldFocusInput: Boolean(addSuffix),
  };
}
