import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';

import { SystemDateTimePicker } from '@/adapters/SystemDateTimePicker';
import { renderComponent } from '@test/support/renderComponent';
import { runInApp } from '@test/support/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderComponent(
    <SystemDateTimePicker mode="time" initialValue={new Date()} {...callbacks} />,
  );
  return { ...callbacks, dialog: jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0] };
}

test('confirms the value that the dialog returns', async () => {
  const { dialog, onConfirm } = await renderPicker();
  const value = new Date(2027, 0, 8, 9, 30);

  dialog.onValueChange({ nativeEvent: { timestamp: value.getTime(), utcOffset: -300 } }, value);

  expect(onConfirm).toHaveBeenCalledWith(value);
});

test('cancels when the dialog fails to open', async () => {
  const { dialog, onCancel } = await renderPicker();

  await runInApp(() => dialog.onError?.(new Error('E_NO_ACTIVITY')));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog on unmount', async () => {
  await renderPicker();
  jest.mocked(DateTimePickerAndroid.dismiss).mockClear();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
