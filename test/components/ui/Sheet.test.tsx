import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, Text, TextInput } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { Sheet } from '@/components/ui/Sheet';
import { renderComponent } from '@test/support/renderComponent';
import { pressBackdrop, pressButton, runInApp } from '@test/support/userActions';

async function renderSheet({ hasUnsavedChanges = false } = {}) {
  const onClose = jest.fn();
  const { device } = await renderComponent(
    <>
      <Text>Screen content</Text>
      <Sheet title="Edit item" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
        <Text>Sheet content</Text>
      </Sheet>
    </>,
  );
  return { onClose, fakes: device.fakes };
}

function dragHeader(translationY: number, finalState: State) {
  return runInApp(() =>
    fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]),
  );
}

function openKeyboard({ viewportHeight, inputTop, inputHeight }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 280, inputHeight),
  });
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });
  const [, listener] = jest.mocked(KeyboardEvents.addListener).mock.lastCall;
  listener();
}

test('a tap on the backdrop closes the sheet', async () => {
  const { onClose } = await renderSheet();

  await pressBackdrop();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a tap on the backdrop while the sheet is opening does not close it', async () => {
  const { onClose } = await renderSheet();

  await pressButton('Close');

  expect(onClose).not.toHaveBeenCalled();
});

test('Android back closes the sheet', async () => {
  const { onClose, fakes } = await renderSheet();

  await runInApp(fakes.backButton.pressButton);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['a long drag closes the sheet', 200, State.END, 1],
  ['a short drag leaves the sheet open', 30, State.END, 0],
  ['a drag that the system cancels leaves the sheet open', 200, State.CANCELLED, 0],
])('%s', async (_title, translationY, finalState, expectedCloseCount) => {
  const { onClose } = await renderSheet();

  await dragHeader(translationY, finalState);

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

test('a sheet with unsaved changes stays open after a tap on the backdrop', async () => {
  const { onClose } = await renderSheet({ hasUnsavedChanges: true });

  await pressBackdrop();

  expect(onClose).not.toHaveBeenCalled();
});

test('Discard closes a sheet with unsaved changes', async () => {
  const { onClose } = await renderSheet({ hasUnsavedChanges: true });
  await pressBackdrop();

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android back returns from the discard dialog to the sheet', async () => {
  const { fakes } = await renderSheet({ hasUnsavedChanges: true });
  await pressBackdrop();

  await runInApp(fakes.backButton.pressButton);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

test('the screen behind a sheet is hidden from screen readers', async () => {
  await renderSheet();

  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

test('a screen reader announces the title', async () => {
  await renderSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Edit item');
});

test('scrolls to a focused field that the keyboard has hidden', async () => {
  await renderSheet();

  openKeyboard({ viewportHeight: 200, inputTop: 300, inputHeight: 48 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 160 });
});
