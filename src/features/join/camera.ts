import { CameraView, useCameraPermissions } from 'expo-camera';
import { Platform } from 'react-native';

const camera = { CameraView, useCameraPermissions };
export type Camera = typeof camera;

/** By default a browser would fetch the QR decoder from a CDN. */
const OWN_DECODER = { overrides: { locateFile: () => '/zxing_reader.wasm' } };

export async function loadCamera(): Promise<Camera> {
  // Imported as expo-camera imports it, so that both get one bundle and phones never run it.
  if (Platform.OS === 'web') (await import('barcode-detector')).prepareZXingModule(OWN_DECODER);
  return camera;
}
