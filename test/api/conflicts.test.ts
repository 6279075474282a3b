import { NO_CONFLICTS } from '@quorate/core';
import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, culture, finance, outcome, urbanism } from './support/town';

const api = useApi();
const FREE = { conflicts: [], fingerprint: NO_CONFLICTS };

test('the check names who is booked, and with what', async () => {
  const { creator, memberId } = await api.council();
  const { id, title, commissionIds, start, end } = await creator.schedule(finance('03-02'));

  expect((await creator.check(urbanism('03-02', '19:00', '20:00'))).conflicts).toEqual([
    {
      memberId: memberId('Marc'),
      firstName: 'Marc',
      meetings: [{ id, title, commissionIds, start, end }],
    },
  ]);
});

test("back-to-back, other people's, cancelled and one's own meetings are no conflict", async () => {
  const { creator } = await api.council();
  const meeting = await creator.schedule(finance('03-02'));

  expect(await creator.check(urbanism('03-02', '19:30', '20:30'))).toEqual(FREE);
  expect(await creator.check(urbanism('03-02', '17:00', '18:00'))).toEqual(FREE);
  expect(await creator.check(culture('03-02'))).toEqual(FREE);
  expect(await creator.check({ ...finance('03-02'), meetingId: meeting.id.toUpperCase() })).toEqual(
    FREE
  );
  await creator.cancel(meeting);
  expect(await creator.check(urbanism('03-02'))).toEqual(FREE);
});

test('someone on both commissions of a joint meeting is listed once, and not against himself', async () => {
  const { creator } = await api.council();
  const joint = { commissions: ['Finance', 'Urbanism'], ...at('03-02') };
  expect(await creator.check(joint)).toEqual(FREE);
  await creator.schedule(joint);

  const { conflicts } = await creator.check(joint);
  expect(conflicts.map((one) => `${one.firstName} ${one.meetings.length}`).sort()).toEqual([
    'Inès 1',
    'Lea 1',
    'Marc 1',
  ]);
});

test.each([
  ['a late sitting', finance('03-02', '21:00', '00:30', '03-03')],
  ['a meeting of 24 hours', finance('03-02', '00:01', '00:01', '03-03')],
])('%s clashes with the small hours of the next day', async (_, plan) => {
  const { creator } = await api.council();
  await creator.schedule(plan);
  expect((await creator.check(urbanism('03-03', '00:00', '01:00'))).conflicts).toHaveLength(1);
});

test('a save passes only with the fingerprint of the present conflicts, grown or shrunk', async () => {
  const { creator, seat } = await api.council();
  const other = await creator.schedule(finance('03-02'));
  const plan = urbanism('03-02');
  const save = (acknowledged?: string) =>
    creator.send('POST', '/meetings', creator.draft({ ...plan, acknowledged }));

  const seen = await creator.check(plan);
  expect((await save()).error).toMatchObject({ code: 'conflicts_changed', ...seen });

  await creator.call('PATCH', '/memberships', { add: [seat('Inès', 'Finance')] });
  const grown = (await save(seen.fingerprint)).error!;
  expect(grown.conflicts).toHaveLength(2);

  await creator.cancel(other);
  expect((await save(grown.fingerprint)).error).toMatchObject({
    code: 'conflicts_changed',
    ...FREE,
  });
  expect((await creator.snapshot()).meetings).toHaveLength(1);
  expect(await outcome(save(NO_CONFLICTS))).toBe(201);
});

test('even a change of title must acknowledge the conflicts', async () => {
  const { creator } = await api.council();
  const first = await creator.schedule(finance('03-02'));
  await creator.schedule(urbanism('03-02'));
  const rename = (acknowledged?: string) =>
    creator.send('PUT', `/meetings/${first.id}`, { ...first, title: 'Budget', acknowledged });

  const { error } = await rename();
  expect(error?.code).toBe('conflicts_changed');
  expect(await outcome(rename(error?.fingerprint))).toBe(200);
});
