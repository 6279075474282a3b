import { once } from 'node:events';
import { createServer } from 'node:net';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { deviceServices } from '@/services/deviceServices';
import { useAgendaView } from '@/stores/agendaView';

// Written by release 1.0.0; never regenerate it. Its meetings are in 2083, so they stay upcoming.
import storage from '../fixtures/device-1.0.0.json';
import { findHeading, pressButton, pressControl } from './support/actions';
import { keychain, launch } from './support/phone';

const unreachableServer = createServer((socket) => socket.destroy());

beforeAll(() => once(unreachableServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void unreachableServer.close());

describe('offline, with the device storage of release 1.0.0', () => {
  beforeEach(async () => {
    for (const [key, value] of Object.entries(storage.secureStore)) keychain.set(key, value);
    await AsyncStorage.multiSet(Object.entries(storage.asyncStorage));
    await useAgendaView.persist.rehydrate();
    await launch(deviceServices(`http://127.0.0.1:${unreachableServer.address().port}`));
    await findHeading('Hello, Marc');
    await screen.findByText('Offline — showing saved data');
  });

  test('the agenda keeps its "Everyone" view and its commission filter', () => {
    expect(screen.getByRole('button', { name: /^Pool opening, / })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Budget review, / })).toBeNull();
  });

  test('a meeting shows its notes and its conflict', async () => {
    await pressButton(/^Station plan, /);
    expect(await screen.findByText('Bring the survey.')).toBeOnTheScreen();
    expect(screen.getByText('1 double-booked')).toBeOnTheScreen();
  });

  test('a poll shows the member’s vote', async () => {
    await pressControl('tab', 'Polls');
    await pressButton(/Which tree/);
    expect(await screen.findByRole('radio', { name: /^Lime/ })).toBeChecked();
  });

  test('the member’s absence is listed', async () => {
    await pressButton(/unavailable/);
    expect(await screen.findByRole('button', { name: /^Remove .*2083/ })).toBeOnTheScreen();
  });

  test('the calendar address is shown', async () => {
    await pressButton('Add to my calendar');
    expect(await screen.findByText(/\.ics$/)).toBeOnTheScreen();
  });

  test('the second project opens with its meeting', async () => {
    await pressButton(/Town Council/);
    await pressControl('radio', /^Rowing Club/);
    expect(await screen.findByRole('button', { name: /^Regatta briefing, / })).toBeOnTheScreen();
  });
});
