import type { DevicePlatform } from '@quorate/core';
import { Platform } from 'react-native';

import { createHttpApi } from './api/httpApi';
import type { Services } from './services';
import { browserVault, phoneVault } from './vault';

/** The services that are the real ones under every entry point. */
export function deviceServices(address: string): Omit<Services, 'push' | 'crashes'> {
  const platform = Platform.select<DevicePlatform>({
    ios: 'ios',
    android: 'android',
    default: 'web',
  });
  const serverUrl = address.replace(/\/+$/, '');
  return {
    platform,
    serverUrl,
    api: createHttpApi(serverUrl),
    vault: platform === 'web' ? browserVault : phoneVault,
  };
}
