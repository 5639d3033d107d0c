export interface LinkSource {
  /**
   * Reports the URL of each deep link and notification tap, including the one that started the
   * app. Returns the unsubscribe function.
   */
  subscribe: (listener: (url: string) => void) => () => void;
}
