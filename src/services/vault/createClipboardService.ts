import type { ServiceContext } from '@/services/ServiceContext';

export const CLIPBOARD_TIMEOUT_SECONDS = 30;
const CLIPBOARD_TIMEOUT_MS = CLIPBOARD_TIMEOUT_SECONDS * 1000;

export interface ClipboardService {
  /** Copies `text`, and clears it after CLIPBOARD_TIMEOUT_SECONDS. */
  copySecret: (text: string) => Promise<void>;
}

/** Adds a timer and a check on resume to the system's own clearing, which Android can delay. */
export function createClipboardService({
  secureClipboard,
  appLifecycle,
}: ServiceContext): ClipboardService {
  let clearTimer: ReturnType<typeof setTimeout> | undefined;
  let expiresAtMs = Infinity;

  function clearSecret(): void {
    clearTimeout(clearTimer);
    expiresAtMs = Infinity;
    // After a failure the system's own clearing still applies, so there is nothing to report.
    secureClipboard.clearSecret().catch(() => undefined);
  }

  appLifecycle.subscribe('resume', () => {
    if (Date.now() >= expiresAtMs) clearSecret();
  });

  return {
    async copySecret(text) {
      await secureClipboard.writeSecret(text, CLIPBOARD_TIMEOUT_MS);
      clearTimeout(clearTimer);
      clearTimer = setTimeout(clearSecret, CLIPBOARD_TIMEOUT_MS);
      expiresAtMs = Date.now() + CLIPBOARD_TIMEOUT_MS;
    },
  };
}
