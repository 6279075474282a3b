import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { FormScrollView } from '@/components/FormScrollView';

import {
  enterText,
  findHeading,
  hideKeyboard,
  pressButton,
  setWindowSize,
  showKeyboard,
} from './support/actions';
import { findFrame } from './support/layout';
import { launch, seedCouncil, server } from './support/phone';

const WINDOW_HEIGHT = 667;
const KEYBOARD_HEIGHT = 300;
const KEYBOARD_TOP = WINDOW_HEIGHT - KEYBOARD_HEIGHT;

beforeEach(() => setWindowSize(375, WINDOW_HEIGHT));
afterEach(hideKeyboard);

async function openCreateProject() {
  await launch({ link: 'quorate://app/create' });
  await screen.findByLabelText('Project name');
}

test('the main button of a screen moves above the keyboard', async () => {
  await openCreateProject();
  expect((await findFrame('Create')).y).toBeGreaterThan(KEYBOARD_TOP);

  showKeyboard(KEYBOARD_HEIGHT);

  expect((await findFrame('Create')).bottom).toBeLessThan(KEYBOARD_TOP);
});

test('a screen that mounts under a visible keyboard avoids it', async () => {
  showKeyboard(KEYBOARD_HEIGHT);
  await openCreateProject();
  expect((await findFrame('Create')).bottom).toBeLessThan(KEYBOARD_TOP);
});

test('in landscape the first field stays above the main button', async () => {
  setWindowSize(844, 390);
  await openCreateProject();

  showKeyboard(210);

  expect((await findFrame('Project name')).bottom).toBeLessThan((await findFrame('Create')).y);
});

test('the main button of a tall dialog stays above the keyboard', async () => {
  const council = await seedCouncil(server.url, { commissions: { Finance: [] } });
  await launch({ as: council.creator, link: 'quorate://app/setup' });
  await pressButton('Edit Finance');
  await findHeading('Edit commission');

  showKeyboard(KEYBOARD_HEIGHT);

  expect((await findFrame('Save')).bottom).toBeLessThan(KEYBOARD_TOP);
});

test('opening a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openCreateProject();
  await enterText('Project name', 'Town Council');

  await pressButton('Back');

  await screen.findByRole('button', { name: 'Discard' });
  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('when the keyboard shrinks a form to 200 points', () => {
  function shrinkViewport({ inputTop, bottomClearance = 0 }) {
    const scrollViewRef = createRef();
    render(<FormScrollView testID="form" ref={scrollViewRef} bottomClearance={bottomClearance} />);
    // React Native's ScrollView mock does not assign `innerViewRef`.
    screen.getByTestId('form').props.innerViewRef.current = {};
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 50),
    });
    const { scrollTo } = scrollViewRef.current;
    scrollTo.mockClear();
    showKeyboard(KEYBOARD_HEIGHT);
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 200 } } });
    return scrollTo;
  }

  test('a focused input below the viewport scrolls into view', () => {
    expect(shrinkViewport({ inputTop: 400 })).toHaveBeenCalledWith({ y: 282 });
  });

  test('a focused input scrolls above a floating notice', () => {
    expect(shrinkViewport({ inputTop: 400, bottomClearance: 80 })).toHaveBeenCalledWith({ y: 362 });
  });

  test('a tall floating notice does not push the input out of the viewport', () => {
    expect(shrinkViewport({ inputTop: 400, bottomClearance: 180 })).toHaveBeenCalledWith({
      y: 400,
    });
  });

  test('a focused input inside the viewport does not move', () => {
    expect(shrinkViewport({ inputTop: 20 })).not.toHaveBeenCalled();
  });
});
