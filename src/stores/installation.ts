import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Vault } from '@/services/vault';

import { storedAs } from './keys';

/**
 * Uninstalling on iOS deletes AsyncStorage but not the keychain, so a first launch that finds a
 * device id in the `vault` is a reinstall. Call this before a device id is generated.
 */
export async function recordInstallation(vault: Vault): Promise<void> {
  if ((await AsyncStorage.getItem(storedAs.reinstalledAt)) !== null) return;
  const isReinstall = (await vault.read(storedAs.deviceId)) !== null;
  await AsyncStorage.setItem(storedAs.reinstalledAt, String(isReinstall ? Date.now() : 0));
}

/** In milliseconds since the epoch; 0 if the app has not been reinstalled. */
export async function readReinstallTime(): Promise<number> {
  return Number(await AsyncStorage.getItem(storedAs.reinstalledAt));
}
