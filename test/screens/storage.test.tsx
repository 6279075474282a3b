import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { readChunkedItem, writeChunkedItem } from '@/services/cache/chunkedStorage';
import { phoneVault } from '@/services/vault';
import { storedAs } from '@/stores/keys';

import { findHeading } from './support/actions';
import { keychainAccessibility } from './support/keychain';
import { keychain, launch, seedCouncil, server } from './support/phone';
import { describePlatform } from './support/platform';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

test('a session that fails to read at one launch is loaded at the next', async () => {
  const town = await seedCouncil(server.url);
  const club = await seedCouncil(server.url, { name: 'Rowing Club' });
  const readOrFail = (key) =>
    key === storedAs.session(town.projectId)
      ? Promise.reject(new Error('Keystore busy'))
      : phoneVault.read(key);
  await launch({
    as: town.creator,
    vault: { ...phoneVault, read: readOrFail },
    link: `quorate://join/${club.code}`,
  });
  await waitFor(() => expect(keychain.get(storedAs.projectIds)).toContain(club.projectId));
  screen.unmount();

  await launch({ link: 'quorate://app/welcome' });

  expect(await screen.findByText('Town Council')).toBeOnTheScreen();
});

describePlatform('ios', () => {
  test('a secret is readable on a locked phone and is not restored to another', async () => {
    await phoneVault.write('token', 'secret');
    expect(keychainAccessibility.get('token')).toBe('AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY');
  });

  test('a reinstall does not repeat earlier notifications', async () => {
    const council = await seedCouncil(server.url, { members: ['Marc'] });
    const openPoll = (question) => council.creator.openPoll({ question, options: ['Yes', 'No'] });
    const firstInstall = await launch({ as: await council.join('Marc') });
    await openPoll('Earlier');
    await waitFor(() => expect(firstInstall.push.sent).toHaveLength(1));
    screen.unmount();
    await AsyncStorage.clear();

    const { push } = await launch();
    await findHeading('Hello, Marc');
    const laterPoll = await openPoll('Later');

    await waitFor(() => expect(push.sent).toMatchObject([{ refId: laterPoll.id }]));
  });
});

describePlatform('android', () => {
  async function readStoredValues() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return entries.map(([, value]) => value);
  }

  test.each([1, 600_000, 2_500_000])(
    'a value of %i characters reads back unchanged',
    async (length) => {
      const value = '会'.repeat(length);
      await writeChunkedItem('copy', value);
      expect((await readChunkedItem('copy')) === value).toBe(true);
    }
  );

  test('no stored row exceeds the size that Android can read', async () => {
    await writeChunkedItem('copy', '会'.repeat(2_500_000));
    const rowSizes = (await readStoredValues()).map((value) => Buffer.byteLength(value));
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });

  test('a chunk boundary does not split a surrogate pair', async () => {
    await writeChunkedItem('copy', `a${'🌳'.repeat(400_000)}`);
    expect((await readStoredValues()).every((value) => value.isWellFormed())).toBe(true);
  });

  test('a short value replaces a long one entirely', async () => {
    await writeChunkedItem('copy', 'a'.repeat(1_500_000));
    await writeChunkedItem('copy', 'short');
    expect(await readStoredValues()).toEqual(['short']);
  });
});
