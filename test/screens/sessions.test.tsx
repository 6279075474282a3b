import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { storedAs } from '@/stores/keys';

import { keychain, launch, seedCouncil, server } from './support/phone';

test('a phone whose member is deleted says so, and keeps neither the token nor the copy', async () => {
  const council = await seedCouncil(server.url, { commissions: { Finance: ['Marc'] } });
  const marc = await council.join('Marc');
  const copy = () => AsyncStorage.getItem(storedAs.copy(council.projectId));
  await launch({ as: marc });
  await screen.findByRole('tab', { name: 'Agenda' });
  await waitFor(async () => expect(await copy()).toContain('Finance'));
  expect(await copy()).not.toContain(marc.token);

  await council.creator.call('DELETE', `/members/${council.memberId('Marc')}`);

  await screen.findByText(/Your name was deleted from this project/);
  await waitFor(async () => expect(await copy()).toBeNull());
  expect([...keychain.values()].join()).not.toContain(marc.token);
});
