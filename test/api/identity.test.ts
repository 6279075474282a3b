import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { listen } from '../server/events';
import { useApi } from './support/api';
import { finance, outcome } from './support/town';

const api = useApi();

async function town() {
  const council = await api.council();
  const claimed = async () =>
    (await council.creator.snapshot()).members
      .filter((one) => one.claimed)
      .map((one) => one.firstName);
  const path = (name: string, action = 'claim') => `/members/${council.memberId(name)}/${action}`;
  return { ...council, claimed, path };
}

test('a new token has no name, no feed and notifications on', async () => {
  const device = await (await api.council()).join();

  expect(await device.call('GET', '/device')).toEqual({
    memberId: null,
    notificationsOn: true,
    hasFeed: false,
  });
});

test('one id in two projects names two things', async () => {
  const [ours, theirs] = [await town(), await town()];
  const original = await theirs.creator.schedule(finance('03-02'));
  const twin = await ours.creator.schedule({ ...finance('03-09'), id: original.id });
  await ours.creator.cancel(twin);
  await ours.creator.call('DELETE', `/meetings/${twin.id}`);

  expect((await theirs.creator.snapshot()).meetings).toEqual([original]);
});

test('a name in use needs a take-over, which tells the other device why', async () => {
  const { join, path, memberId } = await town();
  const [oldPhone, newPhone] = [await join('Marc'), await join()];
  const events = await listen(oldPhone);

  expect(await outcome(newPhone.send('POST', path('Marc')))).toBe('name_in_use');
  expect(await newPhone.call('POST', path('Marc'), { takeOver: true })).toEqual({
    memberId: memberId('Marc'),
  });

  await expect.poll(() => events.ended).toBe(true);
  expect(events.revisions).toHaveLength(1);
  expect(
    (await oldPhone.send('GET', `/projects/${oldPhone.projectId}/events`)).error
  ).toMatchObject({ code: 'name_required', reason: 'name_taken' });

  await oldPhone.call('POST', path('Inès'));
  await oldPhone.call('POST', path('Inès', 'release'));
  expect((await oldPhone.send('GET', '/notifications')).error).not.toHaveProperty('reason');
});

test("claiming a second name lets go of the first, and claiming one's own changes nothing", async () => {
  const { join, path, claimed } = await town();
  const device = await join('Marc');
  await device.call('POST', path('Inès'));
  const { revision } = await device.snapshot();
  await device.call('POST', path('Inès'));

  expect(await claimed()).toEqual(['Lea', 'Inès']);
  expect((await device.snapshot()).revision).toBe(revision);
});

test('releasing keeps the token, leaving ends it, and both free the name', async () => {
  const { join, path, claimed } = await town();
  const device = await join('Marc');
  expect(await claimed()).toEqual(['Lea', 'Marc']);

  expect(await outcome(device.send('POST', path('Marc', 'release')))).toBe(204);
  expect(await claimed()).toEqual(['Lea']);
  await device.call('POST', path('Inès'));
  expect(await outcome(device.send('DELETE', path('Inès')))).toBe(204);

  expect(await claimed()).toEqual(['Lea']);
  expect((await device.send('POST', path('Inès'))).error).toMatchObject({
    code: 'unknown_token',
    reason: 'left',
  });
});

test("nobody releases or leaves in another's name", async () => {
  const { join, path } = await town();
  const marc = await join('Marc');

  expect(await outcome(marc.send('POST', path('Lea', 'release')))).toBe('forbidden');
  expect(await outcome(marc.send('DELETE', path('Lea')))).toBe('forbidden');
});

test('someone not listed adds and claims their name in one step, which can be repeated', async () => {
  const { join } = await town();
  const [hugo, other] = [await join(), await join()];
  const member = { id: randomUUID(), firstName: 'Hugo' };

  expect(await hugo.send('POST', '/members', member)).toMatchObject({
    status: 201,
    body: { claimed: true },
  });
  expect(await hugo.send('POST', '/members', member)).toMatchObject({
    status: 200,
    body: { claimed: true },
  });
  expect((await hugo.call('GET', '/device')).memberId).toBe(member.id);
  expect(await outcome(other.send('POST', '/members', member))).toBe('name_in_use');
});
