import { setTimeout as delay } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { storedAs } from '@/stores/keys';

import { findHeading, openLink, pressButton, pressHardwareBack } from './support/actions';
import { keychain, launch, seedCouncil, server } from './support/phone';
import { describePlatform } from './support/platform';

const TOWN = { commissions: { Finance: ['Marc'], Urbanism: ['Inès'] } };
const CLUB = { name: 'Rowing Club', members: ['Hugo'] };
const serverUrl = 'https://quorate.example';
const LINKS = ['quorate://join/', `${serverUrl}/join/`];

it.each(LINKS)('%s starts the app at Pick Name, two taps from the agenda', async (start) => {
  const town = await seedCouncil(server.url, TOWN);
  const { push } = await launch({ serverUrl, link: start + town.code });

  await pressButton(/Marc/);
  expect(await screen.findByRole('checkbox', { name: /^Finance/ })).toBeChecked();
  await pressButton('Save');

  await findHeading('Hello, Marc');
  expect(push.registered).toEqual([
    { deviceId: keychain.get(storedAs.deviceId), platform: Platform.OS },
  ]);
});

it.each(LINKS)('%s reaches a running app, for a new project or a joined one', async (start) => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  await launch({ serverUrl, as: await town.join('Marc') });
  await findHeading('Hello, Marc');

  openLink(start + club.code);
  expect(await screen.findByText('Rowing Club · step 1 of 2')).toBeOnTheScreen();

  openLink(start + town.code);
  expect(await findHeading('Hello, Marc')).toBeOnTheScreen();
});

it('asks before a link leads away from unsaved input', async () => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  await launch({ as: await town.join('Marc') });
  await pressButton('New meeting');
  await userEvent.paste(await screen.findByLabelText('Title'), 'Budget');

  openLink(`quorate://join/${club.code}`);
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budget');

  openLink(`quorate://join/${club.code}`);
  await pressButton('Discard');
  expect(await screen.findByText('Rowing Club · step 1 of 2')).toBeOnTheScreen();
});

it('follows a launch link that the system is slow to return', async () => {
  const town = await seedCouncil(server.url, TOWN);
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(() => delay(500, `quorate://join/${town.code}`));
  await launch();
  expect(await findHeading('Who are you?')).toBeOnTheScreen();
});

async function pickName(name: RegExp) {
  const town = await seedCouncil(server.url, TOWN);
  await launch({ link: `quorate://join/${town.code}` });
  await pressButton(name);
  await findHeading('Your commissions');
  return town;
}

it('keeps the token in secure storage only', async () => {
  const town = await pickName(/Inès/);

  const { deviceToken } = JSON.parse(keychain.get(storedAs.session(town.projectId))!);
  const plainEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(deviceToken).toEqual(expect.any(String));
  expect(JSON.stringify(plainEntries)).not.toContain(deviceToken);
});

it('resumes an interrupted join after a restart', async () => {
  await pickName(/Inès/);
  screen.unmount();
  await launch();
  expect(await findHeading('Your commissions')).toBeOnTheScreen();
});

describePlatform('android', () => {
  it('releases the name of a resumed join when Back is pressed', async () => {
    const town = await pickName(/Inès/);
    screen.unmount();
    await launch();
    await findHeading('Your commissions');

    pressHardwareBack();

    await findHeading('Who are you?');
    await waitFor(async () => {
      const { members } = await town.creator.snapshot();
      expect(members.filter(({ claimed }) => claimed)).toMatchObject([{ firstName: 'Lea' }]);
    });
  });
});

it("gives the creator the phone's share sheet, then asks for notifications", async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { push } = await launch();
  await pressButton('Create a project');
  await userEvent.paste(screen.getByLabelText('Project name'), '<b>{{code}} & co');
  await userEvent.paste(screen.getByLabelText('Your first name'), 'Lea');
  await pressButton('Create');
  await pressButton('Done');
  await pressButton('Share invitation');

  const code = screen.getByText(/^[A-Z\d]{8}$/).props.children;
  expect(sheet.mock.lastCall![0].message!.split('\n')).toEqual([
    expect.stringContaining('<b>{{code}} & co'),
    `Code: ${code}`,
    expect.stringMatching(`^http.+/join/${code}$`),
  ]);

  expect(push.registered).toHaveLength(0);
  await pressButton('Go to my agenda');
  await findHeading('Hello, Lea');
  expect(push.registered).toHaveLength(1);
});
