// Stands in for expo-notifications, whose native side does nothing under Jest.

export const AndroidImportance = { NONE: 2, HIGH: 6 };

const fresh = () => ({
  status: 'granted',
  /** The importance that the user gave the channel in Android's settings. */
  importance: undefined,
  channels: [],
  shown: [],
  lastTap: null,
  handler: null,
});

export const system = fresh();
const listeners = new Set();

export const resetSystem = () => void Object.assign(system, fresh());

export function tap(request) {
  system.lastTap = { notification: { request } };
  listeners.forEach((listener) => listener(system.lastTap));
}

export const setNotificationHandler = (handler) => (system.handler = handler);
export const getPermissionsAsync = async () => ({ status: system.status });
export const requestPermissionsAsync = jest.fn(getPermissionsAsync);
export const scheduleNotificationAsync = async (request) => system.shown.push(request);
export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => (system.lastTap = null);

export async function setNotificationChannelAsync(id, { importance }) {
  system.channels.push(id);
  return { id, importance: system.importance ?? importance };
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
