import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, pressControl } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';

const expectAnnouncement = (text: string) =>
  waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(text));

test('a screen reader announces a field error', async () => {
  await launch({ link: 'quorate://join' });
  await enterText('Project code', 'K7MP4XRD');
  await expectAnnouncement('No project with this code.');
});

test('a screen reader announces a snackbar', async () => {
  const { creator } = await seedCouncil(server.url);
  const poll = await creator.openPoll({ question: 'Which tree?', options: ['Oak', 'Lime'] });
  await launch({ as: creator, link: `quorate://app/polls/${poll.id}` });
  await pressControl('radio', /^Oak/);
  await expectAnnouncement('Your vote is saved.');
});
