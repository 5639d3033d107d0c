import { createLazyStore } from '@/services/createLazyStore';

function createObservedStore() {
  const readState = jest.fn(() => ['Milk']);
  const listener = jest.fn();
  const store = createLazyStore(readState);
  store.subscribe(listener);
  return { store, readState, listener };
}

test('reads the state once for repeated calls', () => {
  const { store, readState } = createObservedStore();

  store.getState();
  store.getState();

  expect(readState).toHaveBeenCalledTimes(1);
});

test('the first read notifies no subscriber', () => {
  const { store, listener } = createObservedStore();

  store.getState();

  expect(listener).not.toHaveBeenCalled();
});

test('applies an update to loaded state', () => {
  const { store } = createObservedStore();
  store.getState();

  store.updateState((names) => [...names, 'Bread']);

  expect(store.getState()).toEqual(['Milk', 'Bread']);
});

test('an update does not load the state', () => {
  const { store, readState } = createObservedStore();

  store.updateState((names) => [...names, 'Bread']);

  expect(readState).not.toHaveBeenCalled();
});

test('an update to unloaded state notifies subscribers', () => {
  const { store, listener } = createObservedStore();

  store.updateState((names) => [...names, 'Bread']);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reads the state again after an invalidation', () => {
  const { store, readState } = createObservedStore();
  store.getState();
  readState.mockReturnValue(['Eggs']);

  store.invalidateState();

  expect(store.getState()).toEqual(['Eggs']);
});
