import { getRandomValues } from 'expo-crypto';

const ID_LENGTH = 21;
// 256 is a multiple of the 64 characters, so each is equally likely.
const ID_ALPHABET =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_-';

export function createEntryId(): string {
  const bytes = getRandomValues(new Uint8Array(ID_LENGTH));

  return Array.from(bytes, byte => ID_ALPHABET[byte % ID_ALPHABET.length]).join(
    ''
  );
}
