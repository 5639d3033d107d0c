import type { CryptoProvider } from '@/interfaces/CryptoProvider';

const BYTE_VALUE_COUNT = 256;

const CHARACTER_SETS = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@^_',
};

export type CharacterClass = keyof typeof CHARACTER_SETS;

export interface PasswordOptions {
  length: number;
  characterClasses: CharacterClass[];
}

type RandomSource = CryptoProvider['getRandomBytes'];

function createRandomText(alphabet: string, length: number, getRandomBytes: RandomSource): string {
  // Bytes from this limit upward would favour the start of `alphabet`, so they are rejected.
  const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
  let text = '';
  while (text.length < length) {
    for (const byte of getRandomBytes(length - text.length)) {
      if (byte < byteLimit) text += alphabet.charAt(byte % alphabet.length);
    }
  }
  return text;
}

/** Selects uniformly among the passwords that contain each of `characterClasses`. */
export function generatePassword(
  { length, characterClasses }: PasswordOptions,
  getRandomBytes: RandomSource,
): string {
  if (characterClasses.length === 0 || characterClasses.length > length) {
    throw new RangeError(
      `characterClasses must have 1-${length} items, received ${characterClasses.length}`,
    );
  }
  const characterSets = characterClasses.map((characterClass) => CHARACTER_SETS[characterClass]);
  while (true) {
    const password = createRandomText(characterSets.join(''), length, getRandomBytes);
    const hasEveryClass = characterSets.every((characterSet) =>
      [...password].some((character) => characterSet.includes(character)),
    );
    if (hasEveryClass) return password;
  }
}
