/** Expo's command line, kept from calling Expo's own servers: Quorate needs no account there. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
