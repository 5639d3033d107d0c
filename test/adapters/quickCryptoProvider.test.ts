import { quickCryptoProvider } from '@/adapters/quickCryptoProvider';

// The library's native converters take or return a whole ArrayBuffer.
jest.mock('react-native-quick-crypto', () => ({
  stringToBuffer: (text, encoding) => new Uint8Array(Buffer.from(text, encoding)).buffer,
  bufferToString: (buffer, encoding) => Buffer.from(buffer).toString(encoding),
  toArrayBuffer: (view) => new Uint8Array(view).buffer,
}));

test('converts text to a plain Uint8Array', () => {
  expect(quickCryptoProvider.convertTextToBytes('é', 'utf8')).toStrictEqual(
    new Uint8Array([0xc3, 0xa9]),
  );
});

test('converts only the bytes of a view to text', () => {
  const view = new Uint8Array([0x61, 0x62, 0x63, 0x64]).subarray(1, 3);

  expect(quickCryptoProvider.convertBytesToText(view, 'utf8')).toBe('bc');
});
