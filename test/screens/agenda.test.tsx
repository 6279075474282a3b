import { dayAround, HOUR, toSlot } from '@quorate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useAgendaView } from '@/stores/agendaView';
import { storedAs } from '@/stores/keys';

import { pressButton, pressControl } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';

beforeEach(() => useAgendaView.setState({ ...useAgendaView.getInitialState(), restored: true }));

async function launchWithClash() {
  const council = await seedCouncil(server.url, {
    commissions: { Finance: ['Marc'], Urbanism: ['Marc'], Culture: ['Inès'] },
  });
  const marc = await council.join('Marc');
  const from = dayAround(Date.now(), 7).from + 18 * HOUR;
  for (const [title, commission] of [
    ['Budget', 'Finance'],
    ['Station', 'Urbanism'],
    ['Festival', 'Culture'],
  ]) {
    await marc.schedule({ title, commissions: [commission], ...toSlot({ from, to: from + HOUR }) });
  }
  await launch({ as: marc });
  return council;
}

test('the list shows my meetings, and a badge opens the clash', async () => {
  await launchWithClash();
  await screen.findByRole('button', { name: '1 conflict' });
  expect(screen.getByRole('button', { name: /^Budget, .*Finance/ })).toBeOnTheScreen();
  expect(screen.queryByText('Festival')).toBeNull();

  await userEvent.press(screen.getAllByRole('button', { name: /^Conflict: / })[0]);
  expect(await screen.findByText('Clashes with')).toBeOnTheScreen();
});

test('the week draws its blocks once it knows its width', async () => {
  await launchWithClash();
  await pressControl('radio', 'Week');
  fireEvent(screen.getByText('No meetings this week.'), 'layout', {
    nativeEvent: { layout: { width: 374, height: 500 } },
  });
  await pressButton('Next week');

  await pressButton(/^Station, Conflict, /);
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('a project’s filter leaves the phone with the project', async () => {
  const council = await launchWithClash();
  const stored = () => AsyncStorage.getItem(storedAs.agendaView);
  await pressButton('Filter by commission');
  await pressControl('checkbox', /^Finance/);
  expect(await stored()).toContain(council.commissionId('Finance'));

  await council.creator.call('DELETE', `/members/${council.memberId('Marc')}`);
  await waitFor(async () => expect(await stored()).not.toContain(council.projectId));
});

test('the feed is handed to the phone’s calendar', async () => {
  await launchWithClash();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await pressButton('Add to my calendar');
  await pressButton('Create my private address');
  await pressButton('Apple Calendar');
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^webcal:\/\/.+\.ics$/));
});
