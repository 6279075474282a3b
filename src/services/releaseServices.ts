import { Platform } from 'react-native';

import { createCrashReporter } from './crashes/crashReporter';
import { deviceServices } from './deviceServices';
import { devicePush } from './push/devicePush';
import type { Services } from './services';

function serverAddress(): string {
  if (Platform.OS === 'web') return location.origin;
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address) throw new Error('Set EXPO_PUBLIC_SERVER_URL when building the phone apps.');
  return address;
}

export function releaseServices(): Services {
  return {
    ...deviceServices(serverAddress()),
    push: devicePush(),
    crashes: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
