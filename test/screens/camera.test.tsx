import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

import { findHeading, pressButton } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

async function openScanner({ granted }) {
  jest.mocked(useCameraPermissions).mockReturnValue([{ granted }]);
  await launch({ link: 'quorate://join' });
  await pressButton(/^Scan/);
}

async function scanQrCode(data: string) {
  await screen.findByRole('button', { name: /^Stop|^Close/ });
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
}

test('scanning a join link opens Pick Name', async () => {
  const { code } = await seedCouncil(server.url);
  await openScanner({ granted: true });
  await scanQrCode(`${server.url}/join/${code}`);
  expect(await findHeading('Who are you?')).toBeOnTheScreen();
});

test('with the camera permission denied, the code can still be typed', async () => {
  const { code } = await seedCouncil(server.url);
  await openScanner({ granted: false });
  await screen.findByText(/^The camera is not available/);
  expect(screen.UNSAFE_queryByType('CameraView')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Project code'), code);

  expect(await findHeading('Who are you?')).toBeOnTheScreen();
});
