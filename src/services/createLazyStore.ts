import { createStore } from 'zustand/vanilla';

export interface ReadableStore<State> {
  getState: () => State;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

interface LazyStore<State> extends ReadableStore<State> {
  /** Applies a committed write to the state, if it is loaded, and notifies subscribers. */
  updateState: (update: (state: State) => State) => void;
  /** Discards the state and notifies subscribers. The next `getState` reads it again. */
  invalidateState: () => void;
}

/** Creates a store that calls `readState` on first use, so start-up reads only what is shown. */
export function createLazyStore<State>(readState: () => State): LazyStore<State> {
  const store = createStore<{ cachedState: State | null }>(() => ({ cachedState: null }));
  return {
    getState() {
      const snapshot = store.getState();
      // React calls getState while rendering, so filling the cache must not notify subscribers.
      snapshot.cachedState ??= readState();
      return snapshot.cachedState;
    },
    subscribe: (listener) => store.subscribe(() => listener()),
    updateState(update) {
      const { cachedState } = store.getState();
      store.setState({ cachedState: cachedState === null ? null : update(cachedState) });
    },
    invalidateState: () => store.setState({ cachedState: null }),
  };
}
