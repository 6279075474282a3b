import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { launch, seedCouncil, server } from './support/phone';

const commissions = { Finance: ['Marc'], Urbanism: ['Lea', 'Marc'] };
const at = (time: string) => `${new Date().getFullYear() + 1}-07-06T${time}:00Z`;

test('acceptance check 8: Conflict notification', async () => {
  const council = await seedCouncil(server.url, { commissions });
  const lea = council.creator;
  await lea.schedule({ commissions: ['Finance'], start: at('18:00'), end: at('19:30') });
  const { push } = await launch({ as: await council.join('Marc') });
  push.setPermission('granted');
  await screen.findByRole('tab', { name: 'Agenda' });

  const meeting = await lea.schedule({
    title: 'Station plan',
    commissions: ['Urbanism'],
    start: at('19:00'),
    end: at('20:00'),
  });

  const sent = [{ memberId: council.memberId('Marc'), type: 'conflict', refId: meeting.id }];
  await waitFor(() => expect(server.push.sent).toMatchObject(sent));
  await waitFor(() => expect(push.sent).toMatchObject(sent));
  push.open(push.sent[0].notice);
  await screen.findByRole('heading', { name: 'Station plan' });
  expect(screen.queryByText(/^Conflict: /)).toBeNull();
});

test('with permission denied the app shows a banner, and Settings leads to the system’s', async () => {
  const council = await seedCouncil(server.url, { commissions });
  const { push } = await launch({ as: await council.join('Marc'), link: 'quorate://app/settings' });
  push.setPermission('denied');
  await screen.findByText('Notifications are off in system settings');
  fireEvent.press(screen.getByRole('button', { name: 'Open system settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  await council.creator.openPoll({ question: 'Which tree?', options: ['Oak', 'Lime'] });

  await screen.findByText('New poll: Which tree? · Voting is open');
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByRole('heading', { name: 'Which tree?' });
});

test('Settings asks for the permission that was never asked for', async () => {
  const { creator } = await seedCouncil(server.url);
  const { push } = await launch({ as: creator, link: 'quorate://app/settings' });

  fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));

  await waitFor(() => expect(screen.queryByText('Allow notifications')).not.toBeOnTheScreen());
  expect(push.registered).toMatchObject([{ platform: Platform.OS }]);
});

test('a tap on a notification of a project that was left says so', async () => {
  const { creator, projectId } = await seedCouncil(server.url);
  const { push } = await launch({ as: creator, link: 'quorate://app/settings' });
  fireEvent.press(await screen.findByRole('button', { name: 'Leave project' }));
  await screen.findByText('Leave Town Council?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Leave project' }).at(-1));
  await screen.findByRole('button', { name: 'Join with a code' });

  push.open({ projectId, type: 'conflict', refId: projectId });

  await screen.findByText('This project is no longer on this device.');
});
