import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { STACK_PATHS, TAB_PATHS } from './routePaths';
import type { Routes } from './routes';

export function createLinkingOptions(serverUrl: string): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/'), 'quorate://', serverUrl],
    config: { screens: { ...STACK_PATHS, Tabs: { screens: TAB_PATHS } } },
  };
}
