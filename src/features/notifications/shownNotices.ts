import type { Notice } from '@quorate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { storedAs } from '@/stores/keys';

/** Well above what the server lists, so that no listed notice is forgotten and shown again. */
const REMEMBERED = 500;

/** Marks notices as shown on this device, and returns those that were not yet. */
export async function takeUnshown(
  projectId: string,
  notices: readonly Notice[]
): Promise<Notice[]> {
  const key = storedAs.inProject(projectId, 'shown-notices');
  const shown = (await AsyncStorage.getItem(key))?.split(',') ?? [];
  const fresh = notices.filter(({ id }) => !shown.includes(id));
  if (fresh.length > 0) {
    const ids = [...fresh.map(({ id }) => id), ...shown];
    await AsyncStorage.setItem(key, ids.slice(0, REMEMBERED).join());
  }
  return fresh;
}
