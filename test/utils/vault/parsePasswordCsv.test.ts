import * as fc from 'fast-check';

import { parsePasswordCsv } from '@/utils/vault/parsePasswordCsv';

const CHROME_HEADER = 'name,url,username,password,note';
const BITWARDEN_HEADER =
  'folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp';
const LASTPASS_HEADER = 'url,username,password,totp,extra,name,grouping,fav';
const KEEPASS_HEADER = 'Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created';
const EXPECTED_LOGIN = {
  type: 'login',
  title: 'mail.test',
  website: 'https://mail.test',
  username: 'sam',
  password: 'pw',
  notes: '',
};

test.each([
  ['Chrome, without the trailing field', `${CHROME_HEADER}\nmail.test,https://mail.test,sam,pw`],
  ['Bitwarden', `${BITWARDEN_HEADER}\n,1,login,mail.test,,,0,https://mail.test,sam,pw,`],
  [
    'Firefox, which has no title',
    'url,username,password,httpRealm,guid\nhttps://mail.test,sam,pw,,{1}',
  ],
  [
    '1Password',
    'Title,Url,Username,Password,OTPAuth,Favorite,Archived,Tags,Notes\nmail.test,https://mail.test,sam,pw,,false,false,,',
  ],
  ['LastPass', `${LASTPASS_HEADER}\nhttps://mail.test,sam,pw,,,mail.test,,0`],
  [
    'KeePassXC',
    `${KEEPASS_HEADER}\nRoot,mail.test,sam,pw,https://mail.test,,,0,2026-01-01,2026-01-01`,
  ],
  ['a file with semicolons', 'name;url;username;password\nmail.test;https://mail.test;sam;pw'],
  ['a file with tabs', 'name\turl\tusername\tpassword\nmail.test\thttps://mail.test\tsam\tpw'],
  ['a file with a byte-order mark', '\uFEFF"url",username,password\nhttps://mail.test,sam,pw'],
  ['a file with CRLF', 'url,username,password\r\nhttps://mail.test,sam,pw\r\n'],
  ['a file with CR', 'url,username,password\rhttps://mail.test,sam,pw\r'],
  ['a file with LF, then CRLF', 'url,username,password\nhttps://mail.test,sam,pw\r\n'],
  ['a file with CRLF, then LF', 'url,username,password\r\nhttps://mail.test,sam,pw\n'],
  ['a file with other header case', 'URL, User Name ,PASSWORD\nhttps://mail.test,sam,pw'],
  ['a file with empty rows', 'url,username,password\n\n,,\nhttps://mail.test,sam,pw\n,,\n'],
  ['a file with a title', 'My passwords, 2027\n\nurl;username;password\nhttps://mail.test;sam;pw'],
])('reads a login from %s', (_source, csvText) => {
  expect(parsePasswordCsv(csvText).entries).toMatchObject([EXPECTED_LOGIN]);
});

test.each([
  ['Bitwarden', `${BITWARDEN_HEADER}\n,,note,Codes,1234,,0,,,,`],
  ['LastPass', `${LASTPASS_HEADER}\nhttp://sn,,,,1234,Codes,,0`],
])('reads a secure note from %s', (_source, csvText) => {
  expect(parsePasswordCsv(csvText).entries).toEqual([
    { type: 'note', title: 'Codes', notes: '1234' },
  ]);
});

test.each([
  [
    'Bank Account\nBank Name:Harbour\nAccount Number:00123\nSWIFT Code:HARB\nNotes:Joint',
    { bankName: 'Harbour', accountNumber: '00123', notes: 'Joint\nSWIFT Code: HARB' },
  ],
  [
    'Credit Card\nNumber:4242424242424242\nSecurity Code:123\nStart Date:,\nExpiration Date:August,2029\nNotes:',
    { cardNumber: '4242424242424242', expiry: '08/29', notes: 'Security Code: 123' },
  ],
])('converts LastPass bank note %#', (noteText, expectedFields) => {
  const { entries } = parsePasswordCsv(
    `${LASTPASS_HEADER}\nhttp://sn,,,,"NoteType:${noteText}",Everyday,,0`,
  );

  expect(entries).toMatchObject([{ type: 'bank', title: 'Everyday', ...expectedFields }]);
});

test('keeps custom fields, unknown columns and the folder in the notes', () => {
  const { entries } = parsePasswordCsv(
    'folder,name,notes,fields,password,Tags\nWork,Mail,Old account,pin: 42,pw,urgent',
  );

  expect(entries[0].notes).toBe('Old account\npin: 42\nTags: urgent\nFolder: Work');
});

test('keeps the further addresses of a Bitwarden login in the notes', () => {
  const { entries } = parsePasswordCsv(
    `${BITWARDEN_HEADER}\n,,login,Mail,,,0,"https://mail.test/a,b,androidapp://test.mail",sam,pw,`,
  );

  expect(entries).toMatchObject([
    { website: 'https://mail.test/a,b', notes: 'Website: androidapp://test.mail' },
  ]);
});

test.each([
  ['browserAccount', 'url,username,password\nchrome://FirefoxAccounts,abc,token'],
  ['recycleBin', `${KEEPASS_HEADER}\nRoot/Recycle Bin/Old,Mail,sam,pw`],
  ['singleCell', 'url,username,password\nExported on 8 January'],
  ['extraCells', 'url,username,password\nhttps://mail.test,sam,pass,word'],
])('skips a row with the reason %s', (reason, csvText) => {
  expect(parsePasswordCsv(csvText)).toMatchObject({
    entries: [],
    skippedRows: [{ rowNumber: 2, reason }],
  });
});

test.each([
  [{ cause: 'noPasswordColumn' }, 'name,phone\nSam,123'],
  [{ cause: 'noPasswordColumn' }, '"'.repeat(1_000_001)],
  [{ cause: 'invalidQuotes', rowNumber: 2 }, 'name,password\nMail,"pw\nLibrary,pw'],
  [{ cause: 'invalidQuotes', rowNumber: 2 }, `name,password\nMail,${'"a'.repeat(500_000)}`],
  [{ cause: 'paddedCells' }, 'name, password\nMail, pw'],
  [{ cause: 'tooManyRows' }, `name,password${'\nMail,pw'.repeat(20_001)}`],
  [{ cause: 'tooManyRows' }, `name,password${'\n'.repeat(1_200_000)}`],
])('refuses a file with %j', (failure, csvText) => {
  expect(parsePasswordCsv(csvText)).toEqual({ entries: [], skippedRows: [], failure });
});

test('any password survives with any delimiter and line ending', () => {
  const passwordArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'",;\t\r\n =a\\\uFEFF') }),
  );

  fc.assert(
    fc.property(
      passwordArbitrary,
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      (password, delimiter, lineEnding) => {
        const row = ['Mail', `"${password.replaceAll('"', '""')}"`].join(delimiter);

        const { entries } = parsePasswordCsv(
          [`name${delimiter}password`, row, row].join(lineEnding),
        );

        expect(entries).toMatchObject([{ password }, { password }]);
      },
    ),
    { numRuns: 500 },
  );
});

test('any text below a header gives entries that have a title', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'",\r\n :/@a', 'http://sn', 'NoteType:Credit Card\n'),
        size: 'medium',
      }),
      (body) => {
        const { entries } = parsePasswordCsv(`${LASTPASS_HEADER}\n${body}`);

        expect(entries.map(({ title }) => title.trim())).not.toContain('');
      },
    ),
    { numRuns: 500 },
  );
});
