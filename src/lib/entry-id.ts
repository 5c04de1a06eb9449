import { getRandomValues } from 'expo-crypto';

const ID_LENGTH = 21;
// 256 is a multiple of the 64 characters, so each is equally likely.
const ID_ALPHABET =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_-';
/** An import creates thousands of ids, so one native call serves many. */
const IDS_PER_BUFFER = 100;

let buffer = '';
let bufferIndex = 0;

function createRandomText(length: number): string {
  const characterCodes = getRandomValues(new Uint8Array(length)).map(byte =>
    ID_ALPHABET.charCodeAt(byte % ID_ALPHABET.length)
  );

  // Spread syntax would iterate over the array, which takes twice as long.
  return Reflect.apply(String.fromCharCode, null, characterCodes);
}

export function createEntryId(): string {
  if (bufferIndex === buffer.length) {
    buffer = createRandomText(ID_LENGTH * IDS_PER_BUFFER);
    bufferIndex = 0;
  }

  bufferIndex += ID_LENGTH;

  return buffer.slice(bufferIndex - ID_LENGTH, bufferIndex);
}
