import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Share } from 'react-native';

import { storedAs } from '@/stores/keys';

import { keychain, launch, seedCouncil, server } from './support/phone';

const TOWN = { commissions: { Finance: ['Marc'], Urbanism: ['Inès'] } };
const CLUB = { name: 'Rowing Club', members: ['Hugo'] };
const serverUrl = 'https://quorate.example';
const LINKS = ['quorate://join/', `${serverUrl}/join/`];

const heading = (name: string) => screen.findByRole('heading', { name });
const tap = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
}

it.each(LINKS)('%s starts the app at Pick Name, two taps from the agenda', async (start) => {
  const town = await seedCouncil(server.url, TOWN);
  const { push } = await launch({ serverUrl, link: start + town.code });

  await tap(/Marc/);
  expect(await screen.findByRole('checkbox', { name: /^Finance/ })).toBeChecked();
  await tap('Save');

  await heading('Hello, Marc');
  expect(push.registered).toEqual([{ deviceId: keychain.get(storedAs.deviceId), platform: 'ios' }]);
});

it.each(LINKS)('%s reaches a running app, for a new project or a joined one', async (start) => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  await launch({ serverUrl, as: await town.join('Marc') });
  await heading('Hello, Marc');

  openLink(start + club.code);
  expect(await screen.findByText('Rowing Club · step 1 of 2')).toBeOnTheScreen();

  openLink(start + town.code);
  expect(await heading('Hello, Marc')).toBeOnTheScreen();
});

it('asks before a link leads away from unsaved input', async () => {
  const town = await seedCouncil(server.url, TOWN);
  const club = await seedCouncil(server.url, CLUB);
  await launch({ as: await town.join('Marc') });
  await tap('New meeting');
  await userEvent.paste(await screen.findByLabelText('Title'), 'Budget');

  openLink(`quorate://join/${club.code}`);
  await tap('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budget');

  openLink(`quorate://join/${club.code}`);
  await tap('Discard');
  expect(await screen.findByText('Rowing Club · step 1 of 2')).toBeOnTheScreen();
});

it("keeps the token in secure storage only, resumes from it, and undoes by the system's Back", async () => {
  const town = await seedCouncil(server.url, TOWN);
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch({ link: `quorate://join/${town.code}` });
  await tap(/Inès/);
  await heading('Your commissions');

  const { deviceToken } = JSON.parse(keychain.get(storedAs.session(town.projectId))!);
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(deviceToken).toEqual(expect.any(String));
  expect(JSON.stringify(plain)).not.toContain(deviceToken);

  screen.unmount();
  listen.mockClear();
  await launch();
  await heading('Your commissions');
  act(() => void listen.mock.calls.findLast(([, handler]) => handler()));

  await heading('Who are you?');
  await waitFor(async () => {
    const { members } = await town.creator.snapshot();
    expect(members.filter(({ claimed }) => claimed)).toMatchObject([{ firstName: 'Lea' }]);
  });
});

it("gives the creator the phone's share sheet, then asks for notifications", async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { push } = await launch();
  await tap('Create a project');
  await userEvent.paste(screen.getByLabelText('Project name'), '<b>{{code}} & co');
  await userEvent.paste(screen.getByLabelText('Your first name'), 'Lea');
  await tap('Create');
  await tap('Done');
  await tap('Share invitation');

  const code = screen.getByText(/^[A-Z\d]{8}$/).props.children;
  expect(sheet.mock.lastCall![0].message!.split('\n')).toEqual([
    expect.stringContaining('<b>{{code}} & co'),
    `Code: ${code}`,
    expect.stringMatching(`^http.+/join/${code}$`),
  ]);

  expect(push.registered).toHaveLength(0);
  await tap('Go to my agenda');
  await heading('Hello, Lea');
  expect(push.registered).toHaveLength(1);
});
