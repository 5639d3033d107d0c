import { screen } from '@testing-library/react-native';

import { openBankForm, scanWithCamera } from '@test/support/scanActions';
import { pressButton } from '@test/support/userActions';

test('check 9: a scanned card offers its number', async () => {
  await openBankForm();

  await scanWithCamera();

  expect(screen.getByRole('checkbox', { name: '4242 4242 4242 4242' })).toBeChecked();
});

test('check 9: assigned candidates fill their fields', async () => {
  await openBankForm();
  await scanWithCamera();

  await pressButton('Fill 3 fields');

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 4242 4242 4242');
  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('08/29');
  expect(screen.getByLabelText('Holder')).toHaveDisplayValue('SAM RIVERA');
});
