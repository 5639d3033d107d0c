import { nodeCryptoProvider } from '@test/support/createTestDevice';

const encodeHex = (bytes) => Buffer.from(bytes).toString('hex');

// Test case 14 of McGrew and Viega, "The Galois/Counter Mode of Operation".
const ZERO_PARAMETERS = { key: new Uint8Array(32), iv: new Uint8Array(12) };
const ZERO_BLOCK_CIPHER = 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

test('encrypts the published AES-256-GCM vector to its ciphertext and tag', () => {
  expect(encodeHex(nodeCryptoProvider.encrypt(new Uint8Array(16), ZERO_PARAMETERS))).toBe(
    ZERO_BLOCK_CIPHER,
  );
});

test('decrypts the published AES-256-GCM vector', () => {
  const plaintext = nodeCryptoProvider.decrypt(
    Buffer.from(ZERO_BLOCK_CIPHER, 'hex'),
    ZERO_PARAMETERS,
  );

  expect(encodeHex(plaintext)).toBe('00'.repeat(16));
});

test.each([
  ['a changed ciphertext byte', ZERO_BLOCK_CIPHER.replace(/^ce/, 'cf')],
  ['a changed tag byte', ZERO_BLOCK_CIPHER.replace(/19$/, '18')],
  // The first 12 bytes of the tag of test case 13, which has an empty plaintext.
  ['a truncated tag', '530f8afbc74536b9a963b4f1'],
])('rejects %s', (_description, cipherHex) => {
  expect(nodeCryptoProvider.decrypt(Buffer.from(cipherHex, 'hex'), ZERO_PARAMETERS)).toBeNull();
});

// RFC 7914, section 11, first 32 bytes.
test.each([
  ['passwd', 'salt', 1, '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc'],
  ['Password', 'NaCl', 80_000, '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56'],
])(
  'derives the published PBKDF2-SHA256 key for "%s"',
  async (passphrase, salt, iterationCount, expectedKey) => {
    expect(
      encodeHex(await nodeCryptoProvider.deriveKey(passphrase, Buffer.from(salt), iterationCount)),
    ).toBe(expectedKey);
  },
);

test.each([
  ['getRandomBytes', [12]],
  ['encrypt', [new Uint8Array(16), ZERO_PARAMETERS]],
  ['decrypt', [Buffer.from(ZERO_BLOCK_CIPHER, 'hex'), ZERO_PARAMETERS]],
  ['deriveKey', ['passwd', new Uint8Array(16), 1]],
  ['convertTextToBytes', ['text', 'utf8']],
])('%s returns a plain Uint8Array, not a Buffer', async (methodName, parameters) => {
  const bytes = await nodeCryptoProvider[methodName](...parameters);

  expect(bytes.constructor.name).toBe('Uint8Array');
});
