import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { seedBusyTuesday, tuesday, urbanismEditor } from '../server/busyTuesday';
import { pressButton } from './support/actions';
import { launch, server } from './support/phone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  impactAsync: jest.fn().mockRejectedValue(new Error('This phone cannot vibrate.')),
}));

const DEVICE_TIME = '';

test('a conflict is spoken, its dialog is felt, and a phone that cannot vibrate still saves', async () => {
  const council = await seedBusyTuesday(server.url, DEVICE_TIME);
  const editor = urbanismEditor(council, tuesday('19:00', '20:00', DEVICE_TIME));
  await launch({ as: council.creator, link: server.url + editor });

  await screen.findByText('Budget review ·');
  expect(screen.getByText('18:00–19:30')).toBeOnTheScreen();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      '1 already booked. Marc. 2 of 3 free'
    )
  );

  await userEvent.paste(screen.getByLabelText('Title'), 'Station plan');
  await pressButton('Confirm anyway');
  await screen.findByText('Double-book 1 person?');
  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning'));

  await pressButton('Confirm anyway');
  await screen.findByText('1 double-booked');
});

test('two taps move a clashing meeting to a free slot', async () => {
  const council = await seedBusyTuesday(server.url, DEVICE_TIME);
  await council.book('Station plan', 'Urbanism', '19:00', '20:00');
  await launch({ as: council.creator, link: `${server.url}/app/conflicts` });

  await pressButton('Move Station plan');
  await pressButton('Tue 12, 19:30');

  await screen.findByText('Nobody is double-booked.');
  const { meetings } = await council.creator.snapshot();
  expect(meetings[1]).toMatchObject(tuesday('19:30', '20:30', DEVICE_TIME));
});

test('an absence in hours becomes a whole day, and is then removed', async () => {
  const council = await seedBusyTuesday(server.url, DEVICE_TIME);
  await council.creator.addAbsence(tuesday('14:00', '16:00', DEVICE_TIME));
  await launch({ as: council.creator, link: `${server.url}/app/unavailable` });

  await pressButton(/^Change .*14:00–16:00/);
  await userEvent.press(await screen.findByRole('radio', { name: 'Whole days' }));
  await pressButton('Save');
  await pressButton(/^Remove .*All day/);

  await screen.findByText('No absences coming up.');
  expect((await council.creator.snapshot()).absences).toEqual([]);
});
