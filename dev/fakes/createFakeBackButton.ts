import type { BackButton } from '@/interfaces/BackButton';

export interface FakeBackButton extends BackButton {
  pressButton: () => void;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressButton: () => [...listeners].at(-1)?.(),
  };
}
