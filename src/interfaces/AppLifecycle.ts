export type AppLifecycleEvent = 'background' | 'resume';

export interface AppLifecycle {
  /** `resume` follows only `background`, never iOS's `inactive`. Returns the unsubscribe function. */
  subscribe: (event: AppLifecycleEvent, listener: () => void) => () => void;
}
