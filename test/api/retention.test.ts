import { DAY, LIMITS } from '@quorate/core';
import { expect, test } from 'vitest';

import type { Device } from '../server/client';
import { useApi } from './support/api';
import { at, outcome } from './support/town';

const api = useApi();

function getTokenStatus(device: Device) {
  return outcome(device.send('GET', '/device'));
}

test('an absence is deleted when it leaves the snapshot window', async () => {
  const { creator, projectId } = await api.council();
  await creator.addAbsence(at('03-01'));
  const laterAbsence = await creator.addAbsence(at('03-02'));

  await api.pass(91 * DAY);

  expect(await api.store.of(projectId).absences.listEndingAfter(0, laterAbsence.memberId)).toEqual([
    laterAbsence,
  ]);
});

test('a token with no name is deleted after 90 idle days', async () => {
  const device = await (await api.council()).join();

  await api.pass(91 * DAY);

  expect(await getTokenStatus(device)).toBe('unknown_token');
});

test('a token with no name is kept while it is in use', async () => {
  const device = await (await api.council()).join();

  await api.pass(60 * DAY);
  await device.call('GET', '/device');
  await api.pass(60 * DAY);

  expect(await getTokenStatus(device)).toBe(200);
});

test('a token with a name is kept however long it is idle', async () => {
  const { creator } = await api.council();

  await api.pass(1000 * DAY);

  expect(await getTokenStatus(creator)).toBe(200);
});

test('the 90 days of an idle token start when it loses its name', async () => {
  const { join } = await api.council();
  const oldDevice = await join('Marc');
  await api.pass(200 * DAY);
  await join('Marc', { takeOver: true });

  await api.pass(89 * DAY);

  expect((await oldDevice.send('GET', '/notifications')).error?.reason).toBe('name_taken');
});

test(
  'a join past the limit of nameless tokens deletes only the oldest',
  { timeout: 240_000 },
  async () => {
    const { creator, join } = await api.council();
    const oldest = await join();
    await api.pass(1);
    const secondOldest = await join();
    for (let count = 2; count < LIMITS.namelessTokens.perProject; count++) await join();
    expect(await getTokenStatus(oldest)).toBe(200);

    await join();

    expect(await Promise.all([oldest, secondOldest, creator].map(getTokenStatus))).toEqual([
      'unknown_token',
      200,
      200,
    ]);
  }
);
