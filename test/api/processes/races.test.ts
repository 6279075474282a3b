import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { newDevice, seedCouncil, send } from '../../server/client';
import { lockProject, waitForBlockedQueries } from '../support/locks';
import { useTwoProcesses } from '../support/processes';
import { finance, outcome, tally, times, TOWN, urbanism } from '../support/town';

const { either, databaseUrl } = useTwoProcesses({ TRUST_PROXY: '127.0.0.1' });

test('of 50 simultaneous saves for one slot, exactly one passes unwarned', async () => {
  const { creator } = await seedCouncil(either(0), TOWN);
  const days = ['06-01', '06-02', '06-03'];

  for (const day of days) {
    const drafts = times(50, (n) => creator.draft((n % 3 ? finance : urbanism)(day)));
    const saves = drafts.map((draft, n) => creator.via(either(n)).send('POST', '/meetings', draft));
    expect(await tally(saves)).toEqual({ 201: 1, conflicts_changed: 49 });
  }
  const range = `/projects/${creator.projectId}/meetings?from=2027-06-01T00:00Z&to=2027-07-01T00:00Z`;
  expect((await creator.call('GET', range)).meetings).toHaveLength(days.length);
});

test("a process's cached check sees what another process saved between its own saves", async () => {
  const { creator } = await seedCouncil(either(0), TOWN);
  await creator.check(urbanism('06-01'));
  await creator.via(either(1)).schedule(finance('06-01'));
  await creator.schedule(finance('06-02'));

  expect((await creator.check(urbanism('06-01'))).conflicts).toMatchObject([{ firstName: 'Marc' }]);
});

test('of simultaneous edits of one version, one is kept', async () => {
  const { creator } = await seedCouncil(either(0), TOWN);
  const meeting = await creator.schedule(finance('06-01'));
  const edits = times(10, (n) =>
    creator
      .via(either(n))
      .send('PUT', `/meetings/${meeting.id}`, { ...meeting, title: `Edit ${n}` })
  );

  expect(await tally(edits)).toEqual({ 200: 1, stale_version: 9 });
});

test('of several devices after one name, listed or not, one gets it and the others are told', async () => {
  const { join, memberId } = await seedCouncil(either(0), TOWN);
  const newcomers = () => Promise.all(times(8, async (n) => (await join()).via(either(n))));

  const claims = (await newcomers()).map((device) =>
    device.send('POST', `/members/${memberId('Marc')}/claim`)
  );
  expect(await tally(claims)).toEqual({ 200: 1, name_in_use: 7 });

  const additions = (await newcomers()).map((device) =>
    device.send('POST', '/members', { id: randomUUID(), firstName: 'Hugo' })
  );
  expect(await tally(additions)).toEqual({ 201: 1, name_exists: 7 });
});

test('a save that waited for the lock while its name was taken is refused', async () => {
  const { join, memberId, projectId } = await seedCouncil(either(0), TOWN);
  const [oldPhone, newPhone] = [await join('Marc'), (await join()).via(either(1))];
  const releaseLock = await lockProject(databaseUrl(), projectId);

  const takeOver = newPhone.send('POST', `/members/${memberId('Marc')}/claim`, { takeOver: true });
  await waitForBlockedQueries(databaseUrl(), 1);
  const save = oldPhone.send('POST', '/meetings', oldPhone.draft(finance('06-01')));
  await waitForBlockedQueries(databaseUrl(), 2);
  await releaseLock();

  expect(await outcome(takeOver)).toBe(200);
  expect((await save).error).toMatchObject({ code: 'name_required', reason: 'name_taken' });
});

const enter = (turn: number, address: string, code: string, device = newDevice()) =>
  send({ ...either(turn), headers: { 'x-forwarded-for': address } }, 'POST', '/projects/join', {
    code,
    ...device,
  });

test('a burst of wrong codes gains a device no guesses, from whatever addresses', async () => {
  const { code } = await seedCouncil(either(0));
  const device = newDevice();

  expect(await tally(times(30, (n) => enter(n, `192.0.2.${n}`, 'ZZZZ2222', device)))).toEqual({
    not_found: 9,
    too_many_attempts: 21,
  });
  expect(await tally(times(2, (n) => enter(n, '192.0.2.1', code, device)))).toEqual({
    too_many_attempts: 2,
  });
  expect(await outcome(enter(0, '192.0.2.1', code))).toBe(200);
});

test('concurrent wrong codes from many devices do not exceed the limit of their address', async () => {
  const enterWrongCode = (index: number) => enter(index, '198.51.100.1', 'ZZZZ2222');
  for (let index = 0; index < 80; index++)
    expect(await outcome(enterWrongCode(index))).toBe('not_found');

  expect(await tally(times(30, enterWrongCode))).toEqual({ not_found: 19, too_many_attempts: 11 });
});
