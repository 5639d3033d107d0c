import { screen } from '@testing-library/react-native';

import { openBankForm, scanWithCamera } from '@test/support/scanActions';
import { enterText, pressButton, pressControl, runInApp } from '@test/support/userActions';

const TWO_IBANS_TEXT = 'IBAN NO93 8601 1117 947\nIBAN BE68 5390 0754 7034';

test('assigns a candidate to the field that the user chooses', async () => {
  await openBankForm();
  await scanWithCamera();

  await pressButton('Field for SAM RIVERA: Holder');
  await pressButton('Bank name');
  await pressButton('Fill 3 fields');

  expect(screen.getByLabelText('Bank name')).toHaveDisplayValue('SAM RIVERA');
});

test('does not fill a deselected candidate', async () => {
  await openBankForm();
  await scanWithCamera();

  await pressControl('checkbox', '08/29');
  await pressButton('Fill 2 fields');

  expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('');
});

test('fills the first of two candidates for one field', async () => {
  await openBankForm(TWO_IBANS_TEXT);
  await scanWithCamera();

  await pressButton('Fill 1 field');

  expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('NO93 8601 1117 947');
});

test('selecting a candidate deselects the other one for its field', async () => {
  await openBankForm(TWO_IBANS_TEXT);
  await scanWithCamera();

  await pressControl('checkbox', 'BE68 5390 0754 7034');

  expect(screen.getByRole('checkbox', { name: 'NO93 8601 1117 947' })).not.toBeChecked();
});

test('does not ask when the typed value differs only in its separators', async () => {
  await openBankForm('Sort code 60-16-13');
  await enterText('Sort code or routing number', '601613');
  await scanWithCamera();

  await pressButton('Fill 1 field');

  expect(screen.getByLabelText('Sort code or routing number')).toHaveDisplayValue('60-16-13');
});

describe('with a typed holder', () => {
  beforeEach(async () => {
    await openBankForm();
    await enterText('Holder', 'Samuel Rivera');
    await scanWithCamera();
    await pressButton('Fill 3 fields');
  });

  test('replaces it after a confirmation', async () => {
    await pressButton('Replace');

    expect(screen.getByLabelText('Holder')).toHaveDisplayValue('SAM RIVERA');
  });

  test('keeps it when the user goes back and deselects the candidate', async () => {
    await pressButton('Go back');
    await pressControl('checkbox', 'SAM RIVERA');
    await pressButton('Fill 2 fields');

    expect(screen.getByLabelText('Holder')).toHaveDisplayValue('Samuel Rivera');
  });
});

test('a lock removes the candidates', async () => {
  const { appLifecycle } = await openBankForm();
  await scanWithCamera();

  await runInApp(() => appLifecycle.emitEvent('background'), 60_000);
  await runInApp(() => appLifecycle.emitEvent('resume'));

  expect(screen.queryByText('4242 4242 4242 4242', { includeHiddenElements: true })).toBeNull();
});
