import type { ComponentType } from 'react';

/** An ad vendor's banner. At most one `Banner` is mounted at a time. */
export interface AdSlot {
  /** The vendor's view. It is mounted before `load` is called, and clipped until that resolves. */
  Banner: ComponentType;
  /** Requests an ad. Resolves when `Banner` displays one, and rejects when there is no fill. */
  load: () => Promise<void>;
  /** Reports a failure after `load`, such as a failed refresh. Returns the unsubscribe function. */
  onFail: (listener: () => void) => () => void;
}
