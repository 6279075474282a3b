import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Keyboard } from 'react-native';

import { reloadWhenIdle } from './reloadWhenIdle';

const readRegionalSettings = (): string => JSON.stringify([getCalendars(), getLocales()]);

/**
 * Reloads the phone app after its time zone, language or region has changed. Hermes caches the time
 * zone for the lifetime of the runtime, so `Date` would otherwise keep using the previous one.
 */
export function watchRegionalSettings(): void {
  const initialSettings = readRegionalSettings();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || readRegionalSettings() === initialSettings) return;
    subscription.remove();
    reloadWhenIdle(
      () => void reloadAppAsync('Regional settings changed'),
      () => Keyboard.isVisible()
    );
  });
}
