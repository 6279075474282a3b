import { configure } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { removeUnsupportedBuiltIns } from './hermes';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-secure-store', () => require('./keychain'));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-localization', () => require('./regionalSettings'));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, linkingUri: 'quorate://', expoConfig: { scheme: 'quorate' } },
  };
});

for (const [name, value] of Object.entries(globalThis.nodeNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

removeUnsupportedBuiltIns();

// Under Jest, NativeWind ignores `className` until its components and rules are registered.
setupAllComponents();
beforeEach(() => registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 }));

configure({ asyncUtilTimeout: 20_000 });

// Server responses arrive asynchronously, so most state updates cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
