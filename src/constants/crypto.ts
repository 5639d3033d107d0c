export const KEY_BYTE_COUNT = 32;
export const IV_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;
export const SALT_BYTE_COUNT = 16;
export const PBKDF2_ITERATION_COUNT = 310_000;
export const MIN_PASSPHRASE_LENGTH = 12;
