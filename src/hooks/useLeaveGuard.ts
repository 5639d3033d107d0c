import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Leaves without asking, after a save or a deletion. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

/**
 * Intercepts navigation away from a changed form. Pair it with `LeaveGuardDialog`. A form that
 * saves itself passes `attemptSave`, and then asks only when that returns false.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean, attemptSave?: () => boolean): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current || attemptSave?.()) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
    leaveScreen(navigate = navigation.goBack) {
      isLeaveAllowedRef.current = true;
      if (navigation.isFocused()) navigate();
    },
  };
}
