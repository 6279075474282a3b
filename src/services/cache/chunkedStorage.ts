import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** Android cannot read a row of over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const CHUNK_LENGTH = Platform.OS === 'android' ? 600_000 : Infinity;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

const getChunkKey = (key: string, index: number): string => (index === 0 ? key : `${key}.${index}`);

/** Only the last chunk, which may be empty, is shorter than `CHUNK_LENGTH`. */
function splitIntoChunks(value: string): string[] {
  if (value.length < CHUNK_LENGTH) return [value];
  // Half of a surrogate pair cannot be encoded as UTF-8.
  const end = HIGH_SURROGATE.test(value.charAt(CHUNK_LENGTH - 1)) ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, end), ...splitIntoChunks(value.slice(end))];
}

/** Removes the chunks of `key`, from `firstIndex` to the last. */
export async function removeChunks(key: string, firstIndex = 0): Promise<void> {
  const storedKeys = await AsyncStorage.getAllKeys();
  for (let index = firstIndex; storedKeys.includes(getChunkKey(key, index)); index += 1)
    await AsyncStorage.removeItem(getChunkKey(key, index));
}

/** Stores a `value` of any length in one transaction, under keys that start with `key`. */
export async function writeChunkedItem(key: string, value: string): Promise<void> {
  const chunks = splitIntoChunks(value);
  await AsyncStorage.multiSet(chunks.map((chunk, index) => [getChunkKey(key, index), chunk]));
  await removeChunks(key, chunks.length);
}

export async function readChunkedItem(key: string): Promise<string | null> {
  let value = '';
  for (let index = 0; ; index += 1) {
    const chunk = await AsyncStorage.getItem(getChunkKey(key, index));
    // AsyncStorage also returns null for an empty string, which the last chunk may be.
    if (chunk === null) return index === 0 ? null : value;
    value += chunk;
    if (chunk.length < CHUNK_LENGTH) return value;
  }
}
