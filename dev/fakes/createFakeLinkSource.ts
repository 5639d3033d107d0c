import type { LinkSource } from '@/interfaces/LinkSource';

export interface FakeLinkSource extends LinkSource {
  /** Without a subscriber, `url` becomes the link that starts the app. */
  openUrl: (url: string) => void;
}

export function createFakeLinkSource(): FakeLinkSource {
  let activeListener: ((url: string) => void) | null = null;
  let initialUrl: string | null = null;
  return {
    subscribe(listener) {
      activeListener = listener;
      if (initialUrl) listener(initialUrl);
      initialUrl = null;
      return () => {
        activeListener = null;
      };
    },
    openUrl(url) {
      if (activeListener) activeListener(url);
      else initialUrl = url;
    },
  };
}
