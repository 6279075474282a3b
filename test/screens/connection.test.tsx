import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { findHeading } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';

const OFFLINE_BANNER = 'Offline — showing saved data';

function setNetworkState({ isConnected }) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => listener({ isConnected }));
}

beforeEach(async () => {
  await launch({ as: (await seedCouncil(server.url)).creator });
  await findHeading('Hello, Lea');
});

test('NetInfo checks reachability against the app’s own server', () => {
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${server.url}/health` })
  );
});

test('airplane mode shows the offline banner without waiting for a request to fail', () => {
  setNetworkState({ isConnected: false });
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('reconnecting removes the offline banner', async () => {
  setNetworkState({ isConnected: false });
  setNetworkState({ isConnected: true });
  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
});
