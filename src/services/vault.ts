import * as SecureStore from 'expo-secure-store';

/** Where the device keeps its secrets. Keys hold only letters, digits, ".", "-" and "_". */
export interface Vault {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  erase(key: string): Promise<void>;
  /** Hears what another tab of the same browser changed. Returns the function that stops it. */
  watch?(listener: (key: string) => void): () => void;
}

/**
 * The background task reads the tokens while the phone is locked. A token identifies one device, so
 * an iOS backup must not copy it to another; Android's backup rules already exclude it.
 */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneVault: Vault = {
  read: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  write: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  erase: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};

export const browserVault: Vault = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  erase: async (key) => localStorage.removeItem(key),
  watch(listener) {
    const onStorage = ({ key }: StorageEvent): void => listener(key ?? '');
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};
