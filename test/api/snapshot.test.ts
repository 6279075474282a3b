import { randomUUID } from 'node:crypto';

import { DAY, HOUR, toSlot } from '@quorate/core';
import { expect, test } from 'vitest';

import { listen } from '../server/events';
import { useApi } from './support/api';
import { badFields, finance, outcome, times, TODAY, urbanism } from './support/town';

const api = useApi();
const on = (date: string) => ({
  commissions: ['Finance'],
  start: `${date}T17:00:00.000Z`,
  end: `${date}T18:00:00.000Z`,
});

test('the ETag holds until something changes, or the day does', async () => {
  const { creator, join, projectId } = await api.council();
  const marc = await join('Marc');
  const read = (etag = '') =>
    marc.via({ headers: { 'if-none-match': etag } }).send('GET', `/projects/${projectId}/snapshot`);

  const { etag } = (await creator.send('GET', `/projects/${projectId}/snapshot`)).headers;
  expect(await read(etag)).toMatchObject({ status: 304, headers: { etag } });

  await creator.schedule(finance('03-02'));
  const changed = await read(etag);
  expect(changed.body.meetings).toHaveLength(1);

  await api.pass(DAY);
  expect((await read(changed.headers.etag)).body.since).toBe('2026-12-02T00:00:00.000Z');
});

test('the snapshot is compressed for those who ask', async () => {
  const { creator, projectId } = await api.council();
  const answer = await fetch(`${api.server.url}/projects/${projectId}/snapshot`, {
    headers: { authorization: `Bearer ${creator.token}` },
  });

  expect(answer.headers.get('content-encoding')).toBe('gzip');
  expect(await answer.json()).toEqual(
    await creator.via({ headers: { 'accept-encoding': 'gzip;q=0' } }).snapshot()
  );
});

test('it holds the last 90 days, and points to older meetings, which are read by range or id', async () => {
  const { creator, projectId } = await api.council();
  const [future, oldest, old, recent] = await Promise.all(
    ['2031-01-01', '2019-05-05', '2026-11-30', '2026-12-01'].map((date) =>
      creator.schedule(on(date))
    )
  );
  const range = (from: string, to: string) =>
    creator.send('GET', `/projects/${projectId}/meetings?from=${from}T00:00Z&to=${to}T00:00Z`);

  expect(await creator.snapshot()).toMatchObject({
    meetings: [recent, future],
    earlier: old.start,
  });
  expect((await range('2026-01-01', '2026-12-01')).body).toEqual({
    meetings: [old],
    earlier: oldest.start,
  });
  expect((await range('2019-01-01', '2020-02-05')).body).toEqual({
    meetings: [oldest],
    earlier: null,
  });
  expect(await badFields(range('2019-01-01', '2020-02-06'))).toEqual(['to']);
  expect(await creator.call('GET', `/meetings/${oldest.id}`)).toEqual(oldest);
});

test('it holds 5,000 meetings, and has room again as they are deleted or grow old', async () => {
  const { creator } = await api.council();
  const dates = times(5000, (n) => ({
    id: randomUUID(),
    ...toSlot({ from: TODAY + n * HOUR, to: TODAY + (n + 1) * HOUR }),
  }));
  for (let first = 0; first < dates.length; first += 120)
    await creator.call('POST', '/series', {
      ...creator.draft(finance('03-02')),
      occurrences: dates.slice(first, first + 120),
    });
  const add = (date: string) => creator.send('POST', '/meetings', creator.draft(on(date)));

  expect((await add('2030-01-01')).error).toMatchObject({
    code: 'limit_reached',
    limit: 'snapshotMeetings',
  });
  const old = await creator.schedule(on('2020-01-01'));
  expect(
    await outcome(creator.send('PUT', `/meetings/${old.id}`, { ...old, ...on('2030-01-01') }))
  ).toBe('limit_reached');

  await creator.call('DELETE', `/meetings/${dates[0].id}`);
  expect(await outcome(add('2030-01-01'))).toBe(201);
  expect(await outcome(add('2030-01-02'))).toBe('limit_reached');
  await api.pass(91 * DAY);
  expect(await outcome(add('2030-01-02'))).toBe(201);
});

test("the stream gives the revision on connecting and at each change, and no other project's", async () => {
  const [{ creator }, other] = [await api.council(), await api.council()];
  const { revision } = await creator.snapshot();
  const events = await listen(creator);

  await creator.schedule(finance('03-02'));
  await other.creator.schedule(finance('03-02'));
  await creator.send('POST', '/meetings', creator.draft(urbanism('03-02')));
  await creator.call('PUT', '/device', { notificationsOn: false });
  await creator.schedule(finance('03-03'));

  await expect.poll(() => events.revisions).toEqual([revision, revision + 1, revision + 2]);
  expect((await creator.snapshot()).revision).toBe(revision + 2);
});
