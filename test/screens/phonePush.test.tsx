import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { devicePush } from '@/services/push/devicePush';

import { vaultEntries } from '../server/session';
import { keychain, launch, seedCouncil, server } from './support/phone';
import { describePlatform } from './support/platform';
import {
  AndroidImportance,
  requestPermissionsAsync,
  resetSystem,
  system,
  tap,
} from './support/systemNotifications';

jest.mock('expo-notifications', () => require('./support/systemNotifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));

beforeEach(resetSystem);

const titles = () => system.shown.map(({ content }) => content.title);

/** A council in which Marc has joined and then been asked the question. */
async function asked(question: string) {
  const council = await seedCouncil(server.url, { members: ['Marc'] });
  const marc = await council.join('Marc');
  await council.creator.openPoll({ question, options: ['Yes', 'No'] });
  return { ...council, marc };
}

test('a notification shows while the app is in front, and a tap opens it', async () => {
  const { marc } = await asked('Which tree?');
  await launch({ as: marc, push: devicePush() });
  await waitFor(() => expect(titles()).toEqual(['New poll: Which tree?']));
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  tap(system.shown[0]);

  await screen.findByRole('heading', { name: 'Which tree?' });
});

test('a tap starts the closed app in the right project, once', async () => {
  const [town, club] = [await asked('Which tree?'), await asked('New boat?')];
  const [notice] = await club.marc.notifications();
  await devicePush().send(club.memberId('Marc'), notice.type, notice.refId, notice);
  tap(system.shown[0]);

  await launch({ as: [town.marc, club.marc], push: devicePush() });
  await screen.findByRole('heading', { name: 'New boat?' });

  screen.unmount();
  await launch({ push: devicePush() });
  await screen.findByRole('tab', { name: 'Agenda' });
  expect(screen.queryByRole('heading', { name: 'New boat?' })).toBeNull();
});

describePlatform('android', () => {
  test('the channel exists before permission is asked, and notifications go to it', async () => {
    const { marc, memberId } = await asked('Which tree?');
    const [notice] = await marc.notifications();
    let channelsWhenAsked;
    requestPermissionsAsync.mockImplementationOnce(
      () => (channelsWhenAsked = [...system.channels])
    );
    const push = devicePush();

    await push.register('device', 'android');
    await push.send(memberId('Marc'), notice.type, notice.refId, notice);

    expect(channelsWhenAsked).toEqual([system.shown[0].trigger.channelId]);
  });

  test('a channel that the user turned off counts as a denied permission', async () => {
    expect(await devicePush().permission()).toBe('granted');
    system.importance = AndroidImportance.NONE;
    expect(await devicePush().permission()).toBe('denied');
  });
});

describe('the release’s background task', () => {
  let wake;

  beforeAll(() => {
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
    require('../../index');
    const [name, task] = defineTask.mock.calls[0];
    expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
    wake = task;
  });

  async function hold(...devices) {
    for (const [key, value] of await vaultEntries(devices)) keychain.set(key, value);
  }

  test('shows each project’s news once, and the app does not repeat it', async () => {
    const [town, club] = [await asked('Which tree?'), await asked('New boat?')];
    await hold(town.marc, club.marc);

    const { Success } = BackgroundTaskResult;
    expect(await Promise.all([wake(), wake()])).toEqual([Success, Success]);
    expect(titles().sort()).toEqual(['New poll: New boat?', 'New poll: Which tree?']);

    await launch({ push: devicePush() });
    await town.creator.openPoll({ question: 'Later', options: ['Yes', 'No'] });
    await waitFor(() => expect(titles().slice(2)).toEqual(['New poll: Later']));
  });

  test('carries on past a project that was deleted', async () => {
    const [town, club] = [await asked('Which tree?'), await asked('New boat?')];
    await hold(town.marc, club.marc);
    await town.creator.call('DELETE', `/projects/${town.projectId}`);

    expect(await wake()).toBe(BackgroundTaskResult.Failed);
    expect(titles()).toEqual(['New poll: New boat?']);
  });

  test('leaves what the system would not show for the next opening', async () => {
    await hold((await asked('Which tree?')).marc);
    system.status = 'denied';

    await wake();
    expect(titles()).toEqual([]);

    await launch({ push: devicePush() });
    await screen.findByText('New poll: Which tree? · Voting is open');
  });
});
