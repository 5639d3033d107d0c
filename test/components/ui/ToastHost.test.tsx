import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';

import { hideTaggedToast, showToast, type ToastContent } from '@/components/ui/showToast';
import { toastClearanceStore } from '@/components/ui/toastClearance';
import { renderComponent } from '@test/support/renderComponent';
import { flushEffects, runInApp } from '@test/support/userActions';

const UNDO_ACTION = { label: 'Undo', onPress: () => undefined };

async function renderToast(content: ToastContent) {
  await renderComponent(<View />);
  await runInApp(() => showToast(content));
}

beforeEach(() => toastClearanceStore.setState(0));

test('a plain toast hides after 3.5 seconds', async () => {
  await renderToast({ message: 'Copied' });

  await flushEffects(3500);

  expect(screen.queryByText('Copied')).not.toBeOnTheScreen();
});

test('a toast with an action is still shown after 7 seconds', async () => {
  await renderToast({ message: 'Deleted', action: UNDO_ACTION });

  await flushEffects(7000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test.each([
  ['hides a toast with that tag', 'vault', 0],
  ['keeps a toast with another tag', 'gifts', 1],
])('hideTaggedToast %s', async (_title, tag, expectedToastCount) => {
  await renderToast({ message: 'Deleted', tag });

  await runInApp(() => hideTaggedToast('vault'));

  expect(screen.queryAllByText('Deleted')).toHaveLength(expectedToastCount);
});

test('a visible toast moves above a footer that appears later', async () => {
  await renderToast({ message: 'Copied' });

  await runInApp(() => toastClearanceStore.setState(200));

  expect(screen.UNSAFE_getByType(Toast).parent).toHaveStyle({ bottom: 208 });
});

test('the action keeps a touch that the swipe handler requests', async () => {
  await renderToast({ message: 'Deleted', action: UNDO_ACTION });

  const button = screen.getByRole('button', { name: 'Undo' });

  expect(button.props.onResponderTerminationRequest()).toBe(false);
});
