import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Linking, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Presses the last enabled match, so that a dialog's control wins over the screen's. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Delivers `url` to the running app. */
export function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url }));
}

export function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setWindowSize(width: number, height: number, fontScale = 1) {
  const size = { width, height, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width, height });
}

/** Android emits only the "Did" event. */
function emitKeyboardEvents(transition: 'Show' | 'Hide', keyboardHeight: number) {
  const { width, height } = Dimensions.get('window');
  const event = {
    duration: 0,
    easing: 'keyboard',
    endCoordinates: { screenX: 0, screenY: height - keyboardHeight, width, height: keyboardHeight },
  };
  act(() => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${transition}`, event);
    DeviceEventEmitter.emit(`keyboardDid${transition}`, event);
  });
}

export const showKeyboard = (keyboardHeight: number) => emitKeyboardEvents('Show', keyboardHeight);

export const hideKeyboard = () => emitKeyboardEvents('Hide', 0);
