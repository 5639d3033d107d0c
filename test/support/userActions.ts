import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs `action`, then advances the fake clock by `durationMs` and applies all pending updates. */
export async function runInApp(action: () => unknown, durationMs = 0) {
  await act(async () => {
    await action();
  });
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function flushEffects(durationMs = 0) {
  return runInApp(() => undefined, durationMs);
}

export function pressControl(role: string, name: string | RegExp) {
  return runInApp(() => void fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export function enterText(label: string, text: string) {
  return runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Enters `text` and presses the return key. */
export async function submitText(label: string, text: string) {
  await enterText(label, text);
  await runInApp(() => void fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

/** Presses the backdrop of the top sheet or dialog, after it has finished opening. */
export async function pressBackdrop() {
  await flushEffects(300);
  await pressButton('Close');
}
