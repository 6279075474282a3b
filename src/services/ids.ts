import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Browsers withhold `randomUUID` on a plain-http address, such as a town hall's own network. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
