import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { renderComponent } from '@test/support/renderComponent';
import { pressButton } from '@test/support/userActions';

test('a secret is masked', async () => {
  await renderComponent(<TextField label="PIN" isSecret />);

  expect(screen.getByLabelText('PIN')).toHaveProp('secureTextEntry', true);
});

test('Show reveals a secret', async () => {
  await renderComponent(<TextField label="PIN" isSecret />);

  await pressButton('Show PIN');

  expect(screen.getByLabelText('PIN')).toHaveProp('secureTextEntry', false);
});

test('a secret ignores autoCapitalize, which prevents masking on Android', async () => {
  await renderComponent(<TextField label="Sort code" autoCapitalize="characters" isSecret />);

  expect(screen.getByLabelText('Sort code')).toHaveProp('autoCapitalize', 'none');
});

test('an error replaces the hint', async () => {
  await renderComponent(<TextField label="Name" hint="Optional" error="Too long" />);

  expect(screen.queryByText('Optional')).not.toBeOnTheScreen();
});

test('a screen reader announces an error', async () => {
  await renderComponent(<TextField label="Name" error="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name');
});
