import { useSyncExternalStore } from 'react';

import type { ReadableStore } from '@/services/createLazyStore';

/** `selectValue` must return the same reference while the state is unchanged. */
export function useStoreState<State, Value>(
  store: ReadableStore<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
