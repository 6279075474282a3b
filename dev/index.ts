import type { PushGateway } from '@quorate/core';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '@/app/App';
import type { CrashReporter } from '@/services/crashes/types';
import { deviceServices } from '@/services/deviceServices';
import { devicePush } from '@/services/push/devicePush';

import { createLocalPushGateway } from './localPush';

/** The server runs beside Metro, whose address both a browser and Expo Go know. */
function serverAddress(): string {
  const metro = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${metro}`).hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}

/** The recording gateway, with its local event forwarded so that the demo shows notifications. */
function forwardedPush(): PushGateway {
  const local = createLocalPushGateway();
  const device = devicePush();
  local.onSend(({ memberId, type, refId, notice }) => device.send(memberId, type, refId, notice));
  return { ...device, send: local.send };
}

const crashes: CrashReporter = {
  reportCrash: (error) => console.log('Crash:', error),
  reportFailedCall: (route, code) => console.log(`Failed call: ${route} (${code})`),
};

registerRootComponent(
  createApp({ ...deviceServices(serverAddress()), push: forwardedPush(), crashes })
);
