import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { enterText, pressButton, pressControl, runInApp } from '@test/support/userActions';
import { getEntryTitles } from '@test/support/vaultFixtures';
import { BANK_INPUT, openEntryEditor, openNewEntryForm } from '@test/support/vaultScreens';

test('a password is saved with its surrounding spaces', async () => {
  const { vault } = await openNewEntryForm('Login');
  await enterText('Title', 'Mail');
  await enterText('Password', ' secret ');

  await pressButton('Save');

  expect(vault.store.getState().entries).toMatchObject([{ password: ' secret ' }]);
});

test('a secure note is saved', async () => {
  const { vault } = await openNewEntryForm('Secure note');
  await enterText('Title', 'Recovery codes');
  await enterText('Note', '4821\n7710');

  await pressButton('Save');

  expect(vault.store.getState().entries).toMatchObject([{ type: 'note', notes: '4821\n7710' }]);
});

test('a double tap on Save adds one entry', async () => {
  const { vault } = await openNewEntryForm('Login');
  await enterText('Title', 'Mail');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runInApp(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test('saving an unchanged entry keeps its date', async () => {
  await openEntryEditor(BANK_INPUT);
  jest.setSystemTime(new Date('2027-03-01T12:00:00'));

  await pressButton('Save');

  expect(screen.getByText('Last changed Jan 8, 2027')).toBeOnTheScreen();
});

test('a card number is copied without spaces', async () => {
  const { device } = await openEntryEditor(BANK_INPUT);

  await pressButton('Copy Card number');

  expect(device.fakes.latestCalls.getState().copiedSecret?.text).toBe('4242424242424242');
});

test('a full disk shows an error and keeps the input', async () => {
  const { device } = await openEntryEditor(BANK_INPUT);
  await enterText('Title', 'Bills');
  device.sqlite.store.setState({ isDiskFull: true });

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bills');
});

test.each([
  ['Login', 'Title', ' ', 'Give this entry a title'],
  ['Login', 'One-time code key', '123456', /^Paste the whole setup key/],
  ['Bank account', 'Expiry', '13/29', 'Use month and year, like 08/29'],
])('%s: the %s "%s" shows an error', async (typeLabel, label, text, expectedError) => {
  await openNewEntryForm(typeLabel);
  await enterText(label, text);

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('correcting the expiry removes its error', async () => {
  await openEntryEditor(BANK_INPUT);
  await enterText('Expiry', '13/29');
  await pressButton('Save');

  await enterText('Expiry', '1229');

  expect(screen.queryByText(/^Use month and year/)).toBeNull();
});

test.each(['Bank account', 'Login', 'Secure note'])(
  '%s: no field uses autocorrect or autofill',
  async (typeLabel) => {
    await openNewEntryForm(typeLabel);

    const learningInputs = screen
      .UNSAFE_getAllByType(TextInput)
      .filter(({ props }) => props.autoCorrect !== false || props.autoComplete !== 'off');

    expect(learningInputs.map(({ props }) => props['aria-label'])).toEqual([]);
  },
);

test('the numbers of a bank account start masked', async () => {
  await openEntryEditor(BANK_INPUT);

  const maskedInputs = screen
    .UNSAFE_getAllByType(TextInput)
    .filter(({ props }) => props.secureTextEntry);

  expect(maskedInputs.map(({ props }) => props['aria-label'])).toEqual([
    'Card number',
    'PIN',
    'Account number',
    'Sort code or routing number',
    'IBAN',
  ]);
});

describe.each([
  ['Card number', 'cardNumber', '4242 4242 4242 4241'],
  ['IBAN', 'iban', 'GB82 WEST 1234 5698 7654 31'],
])('%s', (label, name, mistypedText) => {
  async function typeNumber(text: string) {
    const services = await openEntryEditor(BANK_INPUT);
    await runInApp(() => fireEvent(screen.getByLabelText(label), 'focus'));
    await enterText(label, text);
    return services;
  }

  test('gets a hint when its checksum fails', async () => {
    await typeNumber(mistypedText);

    expect(screen.getByText(/may have a typo/)).toBeOnTheScreen();
  });

  test('gets no hint while it is incomplete and focused', async () => {
    await typeNumber(mistypedText.slice(0, -1));

    expect(screen.queryByText(/may have a typo/)).toBeNull();
  });

  test('is saved although its checksum fails', async () => {
    const { vault } = await typeNumber(mistypedText);

    await pressButton('Save');

    expect(vault.store.getState().entries).toMatchObject([{ [name]: mistypedText }]);
  });
});

describe('password generator', () => {
  beforeEach(async () => {
    await openNewEntryForm('Login');
    await pressButton('Generate a password');
  });

  test('uses the selected length', async () => {
    await pressControl('radio', '32 characters');
    await pressButton('Longer');

    await pressButton('Use this password');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(/^.{33}$/);
  });

  test('keeps the last selected character class', async () => {
    await pressControl('checkbox', 'Capital letters');
    await pressControl('checkbox', 'Small letters');
    await pressControl('checkbox', 'Symbols');
    await pressControl('checkbox', 'Digits');

    await pressButton('Use this password');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(/^\d{20}$/);
  });
});
