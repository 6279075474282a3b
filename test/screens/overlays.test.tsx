import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@/app/navigation';

import { enterText, findHeading, pressButton, pressHardwareBack } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';
import { describePlatform } from './support/platform';

const SHEET_TITLE = 'Filter by commission';

async function openFilterSheet() {
  const council = await seedCouncil(server.url, { commissions: { Finance: ['Lea'] } });
  await launch({ as: council.creator });
  await pressButton(SHEET_TITLE);
  await findHeading(SHEET_TITLE);
}

test('a screen reader announces a sheet when it opens', async () => {
  await openFilterSheet();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(SHEET_TITLE);
});

test('a screen reader cannot reach the screen behind a sheet until it closes', async () => {
  await openFilterSheet();
  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Agenda' })).not.toBeOnTheScreen());

  await pressButton('Done');

  expect(await screen.findByRole('tab', { name: 'Agenda' })).toBeOnTheScreen();
});

describePlatform('ios', () => {
  test('the back gesture is disabled until a sheet closes', async () => {
    const council = await seedCouncil(server.url, { commissions: { Finance: ['Lea'] } });
    await launch({ as: council.creator });
    await pressButton('New meeting');

    await pressButton(/^Date, /);
    await waitFor(() => expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false));

    await pressButton('Close');
    await waitFor(() => expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(true));
  });

  test('the back gesture cannot dismiss a form with unsaved input', async () => {
    await launch();
    await pressButton('Create a project');
    expect(screen.UNSAFE_queryByProps({ preventNativeDismiss: true })).toBeNull();

    await enterText('Project name', 'Town Council');

    await waitFor(() => screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }));
  });
});

describePlatform('android', () => {
  test('Back closes a sheet', async () => {
    await openFilterSheet();

    pressHardwareBack();

    await findHeading('Hello, Lea');
    expect(screen.queryByRole('heading', { name: SHEET_TITLE })).toBeNull();
  });

  test('Back ignores a dialog on a screen that a notification has covered', async () => {
    const council = await seedCouncil(server.url);
    const { push } = await launch({ as: council.creator, link: 'quorate://app/settings' });
    await pressButton('Leave project');
    const poll = await council.creator.openPoll({
      question: 'Which tree?',
      options: ['Oak', 'Lime'],
    });
    push.open({ projectId: council.projectId, type: 'poll_new', refId: poll.id });
    await findHeading('Which tree?');

    pressHardwareBack();

    expect(await findHeading('Leave Town Council?')).toBeOnTheScreen();
  });

  test('Back asks before it discards unsaved input', async () => {
    await launch();
    await pressButton('Create a project');
    await enterText('Project name', 'Town Council');

    pressHardwareBack();

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
