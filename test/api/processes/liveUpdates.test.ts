import { expect, test } from 'vitest';

import { seedCouncil, send } from '../../server/client';
import { executeSql } from '../../server/database';
import { listen } from '../../server/events';
import { useTwoProcesses } from '../support/processes';
import { finance, outcome, times, TOWN, urbanism } from '../support/town';

const { either, databaseUrl } = useTwoProcesses();

test("a change through one process reaches the other's streams, snapshot and conflict check", async () => {
  const { creator, join, seat } = await seedCouncil(either(0), TOWN);
  await creator.schedule(finance('06-01'));
  const marc = (await join('Marc')).via(either(1));
  const { revision } = await marc.snapshot();
  const events = await listen(marc);
  expect((await marc.check(urbanism('06-01'))).conflicts).toHaveLength(1);

  await creator.call('PATCH', '/memberships', { add: [seat('Inès', 'Finance')] });

  expect((await marc.check(urbanism('06-01'))).conflicts).toHaveLength(2);
  expect((await marc.snapshot()).memberships).toContainEqual(seat('Inès', 'Finance'));
  await expect.poll(() => events.revisions).toEqual([revision, revision + 1]);
});

test('a lost phone is put out everywhere by taking the name back and regenerating the code', async () => {
  const { creator, join, memberId, projectId } = await seedCouncil(either(0), TOWN);
  const lost = (await join('Marc')).via(either(1));
  const feed = new URL((await lost.call('POST', '/feed')).url).pathname;
  expect(await outcome(send(either(1), 'GET', feed))).toBe(200);
  const events = await listen(lost);

  await join('Marc', { takeOver: true });
  expect(await outcome(lost.send('GET', `/projects/${projectId}/snapshot`))).toBe('name_required');
  expect(await outcome(send(either(1), 'GET', feed))).toBe('not_found');
  await expect.poll(() => events.ended).toBe(true);

  await creator.call('POST', `/projects/${projectId}/code`);
  const comeback = await lost.send('POST', `/members/${memberId('Marc')}/claim`, {
    takeOver: true,
  });
  expect(comeback.error).toMatchObject({ code: 'unknown_token', reason: 'code_regenerated' });
});

test('each notification is sent once, at once or after its wait, by whichever process', async () => {
  const names = times(6, (n) => `Member ${n}`);
  const { creator, join } = await seedCouncil(either(0), { commissions: { Finance: names } });
  const devices = await Promise.all(
    names.map(async (name, n) => (await join(name)).via(either(n)))
  );
  const streams = await Promise.all(devices.map((device) => listen(device)));
  const everyoneHas = (count: number) =>
    expect.poll(() => streams.map(({ notices }) => notices.length)).toEqual(names.map(() => count));

  for (let day = 1; day <= 4; day++) {
    const meeting = await creator.via(either(day)).schedule(finance(`06-0${day}`));
    await creator.via(either(day + 1)).cancel(meeting);
  }
  await everyoneHas(4);
  // The minute ends while the project is locked, so that both processes find the same work due.
  await executeSql(
    databaseUrl(),
    `
    begin; update notifications set due_at = due_at - interval '1 minute' where sent_at is null; commit;
    begin; select from projects for no key update; select pg_sleep(1.5); commit`
  );
  await everyoneHas(8);
  for (const turn of [0, 1]) await creator.via(either(turn)).openPoll({ options: ['Yes', 'No'] });
  await everyoneHas(10);

  for (const [n, device] of devices.entries())
    expect(new Set(streams[n].notices)).toEqual(new Set(await device.notifications()));
});

test('streams catch up with what happened while their process was not listening', async () => {
  const { creator, join, memberId } = await seedCouncil(either(0), TOWN);
  const [marc, zoe] = [await join('Marc'), await join('Zoé')];
  const [his, hers] = [await listen(marc.via(either(1))), await listen(zoe.via(either(1)))];

  await executeSql(
    databaseUrl(),
    `
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'quorate listener'`
  );
  await creator.call('DELETE', `/members/${memberId('Zoé')}`);

  await expect.poll(() => hers.ended).toBe(true);
  await expect.poll(() => his.revisions.at(-1)).toBe(his.revisions[0] + 1);
  await creator.schedule(finance('06-01'));
  await expect.poll(() => his.revisions.at(-1)).toBe(his.revisions[0] + 2);
});
