import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createStore } from 'zustand';

/** The height of the focused screen's footer, which toasts must not cover. */
export const toastClearanceStore = createStore(() => 0);

export function useToastClearance(footerHeight: number): void {
  useFocusEffect(
    useCallback(() => {
      toastClearanceStore.setState(footerHeight);
      return () => toastClearanceStore.setState(0);
    }, [footerHeight]),
  );
}
