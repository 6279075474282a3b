import { Platform } from 'react-native';

import { deviceServices } from './deviceServices';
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
    push: {
      register: async () => {},
      permission: async () => 'undetermined',
      send: async () => {},
      onOpen: () => () => {},
    },
    crashes: { reportCrash() {}, reportFailedCall() {} },
  };
}
