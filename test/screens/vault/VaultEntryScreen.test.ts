import { screen } from '@testing-library/react-native';

import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import { enterText, flushEffects, pressButton, runInApp } from '@test/support/userActions';
import { createLoginInput } from '@test/support/vaultFixtures';
import { BANK_INPUT, openEntry, openEntryEditor } from '@test/support/vaultScreens';

const MAIL_INPUT = createLoginInput('Mail', 'v8#Lq2!xTm4zR');
const NOTE_INPUT = { ...EMPTY_VAULT_ENTRIES.note, title: 'Recovery codes', notes: '4821-9930' };

describe.each([
  ['Card number', '4242 4242 4242 4242', BANK_INPUT],
  ['PIN', '0451', BANK_INPUT],
  ['Account number', '00765432', BANK_INPUT],
  ['Sort code or routing number', '12-34-56', BANK_INPUT],
  ['IBAN', 'GB82 WEST 1234 5698 7654 32', BANK_INPUT],
  ['Password', 'v8#Lq2!xTm4zR', MAIL_INPUT],
  ['Note', '4821-9930', NOTE_INPUT],
])('%s', (label, text, input) => {
  test('starts masked', async () => {
    await openEntry(input);

    expect(screen.queryByText(text, { includeHiddenElements: true })).toBeNull();
  });

  test('can be revealed', async () => {
    await openEntry(input);

    await pressButton(`Show ${label}`);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

test('a card number is copied without spaces', async () => {
  const { device } = await openEntry(BANK_INPUT);

  await pressButton('Copy Card number');

  expect(device.fakes.latestCalls.getState().copiedSecret?.text).toBe('4242424242424242');
});

test('a failed copy shows an error', async () => {
  const { adapters } = await openEntry(BANK_INPUT);
  jest.spyOn(adapters.secureClipboard, 'writeSecret').mockRejectedValue(new Error('Unavailable'));

  await pressButton('Copy IBAN');

  expect(screen.getByText('Couldn’t copy. Try again.')).toBeOnTheScreen();
});

test('the card graphic names the brand', async () => {
  await openEntry(BANK_INPUT);

  expect(screen.getByText('Visa')).toBeOnTheScreen();
});

test('the card graphic omits a brand that is also the bank', async () => {
  await openEntry({ ...BANK_INPUT, bankName: 'American Express', cardNumber: '378282246310005' });

  expect(screen.getAllByText('American Express')).toHaveLength(1);
});

test('a bank account without details offers to add them', async () => {
  await openEntry({ ...EMPTY_VAULT_ENTRIES.bank, title: 'Savings' });

  await pressButton('Add details');

  expect(screen.getByRole('heading', { name: 'Edit account' })).toBeOnTheScreen();
});

test('a website opens in the browser', async () => {
  const { device } = await openEntry({ ...MAIL_INPUT, website: 'mail.example.com' });

  await pressButton('Open website');

  expect(device.fakes.latestCalls.getState().openedUrl).toBe('https://mail.example.com');
});

test('a website with another scheme cannot be opened', async () => {
  await openEntry({ ...MAIL_INPUT, website: 'android://hash@com.example.mail/' });

  expect(screen.queryByRole('button', { name: 'Open website' })).toBeNull();
});

test('a missing entry shows the not-found view', async () => {
  const { vault } = await openEntry(MAIL_INPUT);

  await runInApp(() => vault.store.getState().entries.map(({ id }) => vault.deleteEntry(id)));

  expect(screen.getByText('Entry not found')).toBeOnTheScreen();
});

describe('one-time code', () => {
  // The key and times are from RFC 6238, appendix B. The code changes after two seconds.
  function openLoginWithCode() {
    jest.setSystemTime(1_111_111_108_000);
    return openEntry({ ...MAIL_INPUT, otpSecret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ' });
  }

  test('is copied without its space', async () => {
    const { device } = await openLoginWithCode();

    await pressButton('Copy One-time code');

    expect(device.fakes.latestCalls.getState().copiedSecret?.text).toBe('081804');
  });

  test('counts down', async () => {
    await openLoginWithCode();

    await flushEffects(1000);

    expect(screen.getByLabelText('New code in 1 second')).toBeOnTheScreen();
  });

  test('changes at the end of its period', async () => {
    await openLoginWithCode();

    await flushEffects(1000);
    await flushEffects(1000);

    expect(screen.getByText('050 471')).toBeOnTheScreen();
  });

  test('is current immediately after a resume', async () => {
    const { device } = await openLoginWithCode();
    jest.setSystemTime(1_111_111_111_000);

    await runInApp(() => device.fakes.appLifecycle.emitEvent('resume'));

    expect(screen.getByText('050 471')).toBeOnTheScreen();
  });

  test('is replaced by an explanation when the key is malformed', async () => {
    await openEntry({ ...MAIL_INPUT, otpSecret: 'by text' });

    expect(screen.getByText(/^This key can’t make codes/)).toBeOnTheScreen();
  });
});

describe('password history', () => {
  beforeEach(async () => {
    await openEntryEditor(MAIL_INPUT);
    await enterText('Password', 'a newer password');
    await pressButton('Save');
    await pressButton('Password history, 1');
  });

  test('shows the date of a change', () => {
    expect(screen.getByText('Until Jan 8, 2027')).toBeOnTheScreen();
  });

  test('reveals the replaced password', async () => {
    await pressButton('Show Earlier password');

    expect(screen.getByText('v8#Lq2!xTm4zR')).toBeOnTheScreen();
  });
});
