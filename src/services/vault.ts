import * as SecureStore from 'expo-secure-store';

import { storedAs } from '@/stores/keys';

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

/**
 * Each tab keeps its own value of this key in `sessionStorage`, so that a reload stays in the same
 * project. The value in `localStorage` is the one that a new tab starts with.
 */
const PER_TAB_KEY = storedAs.activeProjectId;

export const browserVault: Vault = {
  async read(key) {
    const value = sessionStorage.getItem(key) ?? localStorage.getItem(key);
    if (key === PER_TAB_KEY && value !== null) sessionStorage.setItem(key, value);
    return value;
  },
  async write(key, value) {
    if (key === PER_TAB_KEY) sessionStorage.setItem(key, value);
    localStorage.setItem(key, value);
  },
  async erase(key) {
    sessionStorage.removeItem(key);
    localStorage.removeItem(key);
  },
  watch(listener) {
    const onStorage = ({ key }: StorageEvent): void => listener(key ?? '');
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};
