import * as fc from 'fast-check';
import { randomBytes } from 'node:crypto';

import { generatePassword } from '@/utils/vault/generatePassword';

const CLASS_PATTERNS = {
  uppercase: /[A-Z]/,
  lowercase: /[a-z]/,
  digits: /\d/,
  symbols: /[^A-Za-z\d]/,
};
const ALL_CLASSES = ['uppercase', 'lowercase', 'digits', 'symbols'] as const;

const optionsArbitrary = fc.record({
  length: fc.integer({ min: 6, max: 64 }),
  characterClasses: fc.subarray([...ALL_CLASSES], { minLength: 1 }),
});

test('a password has the requested length', () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      expect(generatePassword(options, randomBytes)).toHaveLength(options.length);
    }),
  );
});

test('a password has exactly the selected character classes', () => {
  fc.assert(
    fc.property(optionsArbitrary, (options) => {
      const password = generatePassword(options, randomBytes);

      const presentClasses = ALL_CLASSES.filter((name) => CLASS_PATTERNS[name].test(password));
      expect(presentClasses).toEqual(options.characterClasses);
    }),
  );
});

test('each byte value once gives each digit equally often', () => {
  const bytes = Array.from({ length: 256 }, (_, index) => 255 - index);
  const getBytes = (byteCount: number) => Uint8Array.from(bytes.splice(0, byteCount));

  const password = generatePassword({ length: 250, characterClasses: ['digits'] }, getBytes);

  expect(password).toBe('9876543210'.repeat(25));
});

test('an empty selection of character classes throws', () => {
  expect(() => generatePassword({ length: 8, characterClasses: [] }, randomBytes)).toThrow(
    RangeError,
  );
});
