import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';

import { STACK_PATHS, TAB_PATHS } from './routePaths';
import type { Routes } from './routes';

export function createLinkingOptions(serverUrl: string): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/'), 'quorate://', serverUrl],
    // React Navigation's default drops the link if the system takes over 150 ms to return it.
    getInitialURL,
    config: { screens: { ...STACK_PATHS, Tabs: { screens: TAB_PATHS } } },
  };
}
