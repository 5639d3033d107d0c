import * as fc from 'fast-check';

import { parseOtpSecret } from '@/utils/vault/parseOtpSecret';

// The seeds of RFC 6238, appendix B, in Base32. "GEZDGNBVGY3TQOJQ" is ASCII "1234567890".
const RFC_KEYS = {
  SHA1: 'GEZDGNBVGY3TQOJQ'.repeat(2),
  SHA256: `${'GEZDGNBVGY3TQOJQ'.repeat(3)}GEZA`,
  SHA512: `${'GEZDGNBVGY3TQOJQ'.repeat(6)}GEZDGNA`,
};

function generateCode(otpSecret: string, unixSeconds: number, parseSecret = parseOtpSecret) {
  const result = parseSecret(otpSecret);
  return result.status === 'success' && result.totp.generate({ timestamp: unixSeconds * 1000 });
}

describe.each([
  [59, '94287082', '46119246', '90693936'],
  [1111111109, '07081804', '68084774', '25091201'],
  [1111111111, '14050471', '67062674', '99943326'],
  [1234567890, '89005924', '91819424', '93441116'],
  [2000000000, '69279037', '90698825', '38618901'],
  [20000000000, '65353130', '77737706', '47863826'],
])('RFC 6238 at %d seconds', (unixSeconds, sha1Code, sha256Code, sha512Code) => {
  test.each([
    ['SHA1', sha1Code],
    ['SHA256', sha256Code],
    ['SHA512', sha512Code],
  ] as const)('%s gives %s', (algorithm, expectedCode) => {
    const uri = `otpauth://totp/Test?secret=${RFC_KEYS[algorithm]}&algorithm=${algorithm}&digits=8`;

    expect(generateCode(uri, unixSeconds)).toBe(expectedCode);
  });
});

test.each([
  ['a setup key', RFC_KEYS.SHA1],
  ['lower case and spaces', ' gezd gnbv gy3t qojq gezd gnbv gy3t qojq\n'],
  ['dashes and padding', 'GEZD-GNBV-GY3T-QOJQ-GEZD-GNBV-GY3T-QOJQ===='],
  ['a link without a label', `otpauth://totp/?secret=${RFC_KEYS.SHA1}`],
  ['a link with an unescaped label', `otpauth://totp/100% Shop?secret=${RFC_KEYS.SHA1}&issuer=A&B`],
])('accepts %s', (_, otpSecret) => {
  expect(generateCode(otpSecret, 59)).toBe('287082');
});

test('uses the period of a link', () => {
  expect(generateCode(`otpauth://totp/Test?secret=${RFC_KEYS.SHA1}&period=60`, 119)).toBe('287082');
});

test.each([
  ['a six-digit code', '234567'],
  ['a character outside Base32', 'GEZDGNBVGY3TQOJ1'],
  ['a link without a secret', 'otpauth://totp/Test?issuer=Test'],
  ['a period of zero', `otpauth://totp/Test?secret=${RFC_KEYS.SHA1}&period=0`],
  ['an unknown algorithm', `otpauth://totp/Test?secret=${RFC_KEYS.SHA1}&algorithm=MD5`],
  ['1 MB of text', 'A'.repeat(1_000_000)],
])('reports %s as invalid', (_, otpSecret) => {
  expect(parseOtpSecret(otpSecret).status).toBe('invalid');
});

test.each([
  `otpauth://hotp/Test?secret=${RFC_KEYS.SHA1}&counter=1`,
  `otpauth://totp/Steam?secret=${RFC_KEYS.SHA1}&encoder=steam`,
  `steam://${RFC_KEYS.SHA1}`,
  'otpauth-migration://offline?data=CjEKCkhlbGxv',
])('reports %s as unsupported', (otpSecret) => {
  expect(parseOtpSecret(otpSecret).status).toBe('unsupported');
});

test('any link gives a numeric code or a refusal', () => {
  const parameter = fc.oneof(fc.string(), fc.nat(12).map(String));
  const parameters = fc.record(
    {
      secret: fc.oneof(fc.constant(RFC_KEYS.SHA1), fc.string({ unit: 'binary' })),
      digits: parameter,
      period: parameter,
      algorithm: parameter,
    },
    { requiredKeys: ['secret'] },
  );

  fc.assert(
    fc.property(parameters, (values) => {
      const query = Object.entries(values)
        .map((pair) => pair.join('='))
        .join('&');
      expect(String(generateCode(`otpauth://totp/Test?${query}`, 59))).toMatch(
        /^(\d{6,10}|false)$/,
      );
    }),
  );
});

describe('without a global crypto, as on Hermes', () => {
  const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  beforeEach(() => void Reflect.deleteProperty(globalThis, 'crypto'));
  afterEach(() => void Object.defineProperty(globalThis, 'crypto', { ...cryptoDescriptor }));

  test('otpauth loads and generates a code', () => {
    jest.isolateModules(() => {
      const isolatedModule = jest.requireActual('@/utils/vault/parseOtpSecret');

      expect([
        typeof crypto,
        generateCode(RFC_KEYS.SHA1, 59, isolatedModule.parseOtpSecret),
      ]).toEqual(['undefined', '287082']);
    });
  });
});
