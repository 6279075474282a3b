// Imported up front, so that compiling the lazy bundles does not count against a test's timeout.
import '@/app/gestureComponents';
import '@/app/laterScreens';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '@/app/App';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { useConnection } from '@/stores/connection';
import { useSnackbar } from '@/stores/snackbar';

import { createLocalPushGateway } from '../../../dev/localPush';
import type { Device } from '../../server/device';
import { type ForkedServer, forkMemoryServer } from '../../server/memory/fork';
import { vaultEntries } from '../../server/session';
import { keychain } from './keychain';

export { seedCouncil } from '../../server/client';
export { keychain };

/** The test file's in-memory server. */
export let server: ForkedServer;

beforeAll(async () => {
  server = await forkMemoryServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
  for (const store of [useConnection, useSnackbar]) store.setState(store.getInitialState());
});

interface Launch extends Partial<Services> {
  /** Who the phone has already joined as. */
  as?: Device | Device[];
  /** The link that starts the app. */
  link?: string;
}

/** Starts the whole app. To restart it, call `screen.unmount()` and launch again. */
export async function launch({ as, link, ...given }: Launch = {}) {
  if (as) for (const [key, value] of await vaultEntries([as].flat())) keychain.set(key, value);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ?? null);
  const push = createLocalPushGateway();
  const crashes = { reportCrash: jest.fn(), reportFailedCall: jest.fn() };
  const App = createApp({ ...deviceServices(server.url), push, crashes, ...given });
  render(<App />);
  return { push, crashes };
}
