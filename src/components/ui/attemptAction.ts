import { showToast } from './showToast';

export function showWriteFailure(): void {
  showToast({ outcome: 'error', message: 'Couldn’t save. Free up some storage and try again.' });
}

/** Runs a synchronous service write. On failure it shows an error toast and returns false. */
export function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    showWriteFailure();
    return false;
  }
}

/** As `attemptWrite`, for a `write` that returns its undo function. Offers that in a toast. */
export function attemptUndoableWrite(
  message: string,
  write: () => () => void,
  tag?: string,
): boolean {
  return attemptWrite(() => {
    const undoWrite = write();
    let isUndone = false;
    const action = {
      label: 'Undo',
      onPress(): void {
        try {
          if (!isUndone) undoWrite();
          isUndone = true;
        } catch {
          showToast({
            outcome: 'error',
            message: 'Couldn’t undo. Free up some storage.',
            action,
            tag,
          });
        }
      },
    };
    showToast({ message, action, tag });
  });
}

/** Runs an asynchronous device call, and shows `failureMessage` in a toast when it rejects. */
export function attemptDeviceAction(
  runAction: () => Promise<unknown>,
  failureMessage: string,
): void {
  runAction().catch(() => showToast({ outcome: 'error', message: failureMessage }));
}

/** As `attemptDeviceAction`, for a method of `SystemSettings`. */
export function attemptOpenSettings(openSettings: () => Promise<void>): void {
  attemptDeviceAction(openSettings, 'Couldn’t open settings.');
}
