import { type Notice, toMillis } from '@quorate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { readReinstallTime } from '@/stores/installation';
import { storedAs } from '@/stores/keys';

/** Exceeds the length of the server's list, so that a listed notice is never shown twice. */
const MAX_STORED_IDS = 500;

/** Returns the `notices` that this device has not shown yet, and records them as shown. */
export async function takeUnshownNotices(
  projectId: string,
  notices: readonly Notice[]
): Promise<Notice[]> {
  const key = storedAs.inProject(projectId, 'shown-notices');
  const shownIds = (await AsyncStorage.getItem(key))?.split(',') ?? [];
  // A reinstall keeps the token but loses `shownIds`.
  const reinstallTime = await readReinstallTime();
  const unshownNotices = notices.filter(
    ({ id, sentAt }) => !shownIds.includes(id) && toMillis(sentAt) >= reinstallTime
  );
  if (unshownNotices.length > 0) {
    const ids = [...unshownNotices.map(({ id }) => id), ...shownIds];
    await AsyncStorage.setItem(key, ids.slice(0, MAX_STORED_IDS).join());
  }
  return unshownNotices;
}
