import type { DevicePlatform, PushGateway } from '@quorate/core';
import { createContext, useContext } from 'react';

import type { Api } from './api/types';
import type { CrashReporter } from './crashes/types';
import type { Vault } from './vault';

/** All that the app needs from outside itself. An entry point builds it. */
export interface Services {
  platform: DevicePlatform;
  serverUrl: string;
  api: Api;
  vault: Vault;
  push: PushGateway;
  crashes: CrashReporter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs the app around it');
  return services;
}
