import type { PushGateway } from '@quorate/core';
import { Platform } from 'react-native';

import { createBrowserPush } from './browserPush';
import { createPhonePush } from './phonePush';

/** This platform's own notifications. Call it from the entry point, before navigation starts. */
export function devicePush(): PushGateway {
  return Platform.OS === 'web' ? createBrowserPush() : createPhonePush();
}
