/** Stands in for expo-secure-store, with its rule for keys and the size that iOS guarantees. */
export const keychain = new Map<string, string>();
/** The `keychainAccessible` option of the last write to each key. */
export const keychainAccessibility = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY';

function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key for SecureStore: ${key}`);
  return key;
}

export const getItemAsync = async (key: string) => keychain.get(checked(key)) ?? null;

export const deleteItemAsync = async (key: string) => void keychain.delete(checked(key));

export async function setItemAsync(key: string, value: string, { keychainAccessible }) {
  if (Buffer.byteLength(value) > 2048) throw new Error(`Too large for SecureStore: ${key}`);
  keychain.set(checked(key), value);
  keychainAccessibility.set(key, keychainAccessible);
}
