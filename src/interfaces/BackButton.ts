export interface BackButton {
  /** Sends Android's back action to the newest `listener` only. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
