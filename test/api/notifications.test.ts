import { MINUTE, toInstant } from '@quorate/core';
import { expect, onTestFinished, test } from 'vitest';

import { listen } from '../server/events';
import { useApi } from './support/api';
import { at, culture, finance, heard, TODAY, urbanism } from './support/town';

const api = useApi();
const weekly = { every: 'week', until: '2027-03-16' } as const;

async function town() {
  const council = await api.council();
  const [marc, ines, zoe] = await Promise.all(
    ['Marc', 'Inès', 'Zoé'].map((name) => council.join(name))
  );
  return { ...council, lea: council.creator, marc, ines, zoe };
}

test('a new meeting reaches its attendees but the actor: in the log, the gateway and the stream', async () => {
  const { lea, marc, ines, memberId, projectId } = await town();
  const [his, hers] = [await listen(marc), await listen(ines)];
  const { id, start } = await lea.schedule({
    ...finance('03-02'),
    title: '<b>{{name}} $t(x) & co',
  });

  const [notice, ...others] = await marc.notifications();
  expect(notice).toMatchObject({
    projectId,
    type: 'meeting_new',
    refId: id,
    title: '<b>{{name}} $t(x) & co',
    at: start,
    count: 1,
    sentAt: toInstant(TODAY),
  });
  expect(api.push.sent.filter(({ refId }) => refId === id)).toEqual([
    { memberId: memberId('Marc'), type: 'meeting_new', refId: id, notice },
  ]);
  await expect.poll(() => his.notices).toEqual([notice]);
  expect([others, hers.notices, await heard(lea), await heard(ines)].flat()).toEqual([]);
});

test('a save that invites and double-books Marc sends him the conflict alone', async () => {
  const { lea, marc, ines } = await town();
  await marc.schedule(finance('03-02'));
  const { id } = await lea.schedule(urbanism('03-02'));
  await api.pass(MINUTE);

  expect(await heard(marc)).toEqual([['conflict', id]]);
  expect(await heard(ines)).toEqual([['meeting_new', id]]);
});

test('an edit is told when time or commissions change, and as a conflict only when one is gained', async () => {
  const { lea, marc, zoe } = await town();
  await marc.schedule(finance('03-03'));
  let meeting = await lea.schedule(urbanism('03-02'));
  const edits = [
    { title: 'Permits', location: 'Room 2' },
    at('03-03'),
    at('03-03', '18:30'),
    { commissions: ['Culture'] },
  ];
  for (const edit of edits) {
    await api.pass(MINUTE);
    meeting = await lea.edit(meeting, edit);
  }

  expect((await heard(marc)).map(([type]) => type)).toEqual([
    'meeting_new',
    'conflict',
    'meeting_changed',
    'meeting_changed',
  ]);
  expect(await heard(zoe)).toEqual([['meeting_changed', meeting.id]]);
});

test('deleting a meeting still to come is told like cancelling it, and a past one is not', async () => {
  const { creator, join } = await api.council();
  const [past, coming] = [
    await creator.schedule(finance('02-02')),
    await creator.schedule(finance('03-02')),
  ];
  const cancelled = await creator.cancel(await creator.schedule(finance('03-03')));
  const marc = await join('Marc');
  for (const { id } of [past, coming, cancelled]) await creator.call('DELETE', `/meetings/${id}`);

  expect(await marc.notifications()).toMatchObject([
    { type: 'meeting_cancelled', refId: coming.id, title: 'Finance' },
  ]);
});

test('a series sends each person one notification: their first conflict, else the first date', async () => {
  const { lea, marc, ines } = await town();
  await marc.scheduleSeries({ ...finance('03-09'), ...weekly });
  const dates = await lea.scheduleSeries({ ...urbanism('03-02'), ...weekly });
  await api.pass(MINUTE);

  expect(await marc.notifications()).toMatchObject([
    { type: 'conflict', refId: dates[1].id, count: 3 },
  ]);
  expect(await ines.notifications()).toMatchObject([
    { type: 'meeting_new', refId: dates[0].id, count: 3 },
  ]);
});

test('a deleted commission sends each person one notification', async () => {
  const { creator, join, commissionId } = await api.council();
  const dates = await creator.scheduleSeries({ ...urbanism('02-23'), ...weekly });
  const joint = await creator.schedule({ commissions: ['Urbanism', 'Culture'], ...at('04-01') });
  const [ines, zoe] = [await join('Inès'), await join('Zoé')];
  await creator.call('DELETE', `/commissions/${commissionId('Urbanism')}`);

  expect(await ines.notifications()).toMatchObject([
    { type: 'meeting_cancelled', refId: dates[1].id, count: 4 },
  ]);
  expect(await heard(zoe)).toEqual([['meeting_changed', joint.id]]);
});

test('a new seat is told only to the one whom it double-books, unless they took it themselves', async () => {
  const { creator: lea, join, seat } = await api.council();
  await lea.scheduleSeries({ ...urbanism('02-23'), ...weekly });
  const dates = await lea.scheduleSeries({ ...finance('02-23'), ...weekly });
  await lea.schedule(culture('04-01'));
  const [marc, ines] = [await join('Marc'), await join('Inès')];

  await lea.call('PATCH', '/memberships', {
    add: [seat('Inès', 'Finance'), seat('Marc', 'Culture'), seat('Lea', 'Urbanism')],
  });

  expect(await ines.notifications()).toMatchObject([
    { type: 'conflict', refId: dates[1].id, count: 3 },
  ]);
  expect([await heard(marc), await heard(lea)]).toEqual([[], []]);
});

test('changing seats is no conflict, but a seat gained by import can be', async () => {
  const { lea, ines, seat, memberId, commissionId } = await town();
  const { id } = await ines.schedule(urbanism('03-02'));
  await ines.schedule(finance('03-02'));

  await lea.call('PATCH', '/memberships', {
    add: [seat('Inès', 'Finance')],
    remove: [seat('Inès', 'Urbanism')],
  });
  expect(await heard(ines)).toEqual([]);

  await lea.call('POST', '/roster/import', {
    commissions: [{ id: commissionId('Urbanism'), name: 'urbanism', colour: 'blue' }],
    members: [{ id: memberId('Inès'), firstName: 'ines', commissions: [0] }],
  });
  expect(await heard(ines)).toEqual([['conflict', id]]);
});

test('a poll reaches those it asks, each once, and those whom an edit adds', async () => {
  const { lea, marc, zoe } = await town();
  const poll = await lea.openPoll({ options: ['Yes', 'No'], commissions: ['Finance', 'Urbanism'] });
  expect(await heard(zoe)).toEqual([]);
  await lea.call('PUT', `/polls/${poll.id}`, { ...poll, targetAll: true });
  await api.pass(MINUTE);

  for (const device of [marc, zoe]) expect(await heard(device)).toEqual([['poll_new', poll.id]]);
  expect(await heard(lea)).toEqual([]);
});

test('nothing goes to a device with notifications off', async () => {
  const { lea, marc } = await town();
  await marc.call('PUT', '/device', { notificationsOn: false });
  expect((await marc.call('GET', '/device')).notificationsOn).toBe(false);
  await lea.schedule(finance('03-02'));
  await marc.call('PUT', '/device', { notificationsOn: true });
  const { id } = await lea.schedule(finance('03-03'));

  expect(await heard(marc)).toEqual([['meeting_new', id]]);
});

test('a new phone is not shown what the old one was sent', async () => {
  const { lea, join } = await town();
  await lea.schedule(finance('03-02'));
  await api.pass(1);
  const newPhone = await join('Marc', { takeOver: true });
  const { id } = await lea.schedule(finance('03-03'));

  expect(await heard(newPhone)).toEqual([['meeting_new', id]]);
});

test('a failing gateway breaks nothing', async () => {
  const { lea, marc } = await town();
  onTestFinished(api.push.onSend(() => Promise.reject(new Error('No signal'))));
  const { id } = await lea.schedule(finance('03-02'));

  expect(await heard(marc)).toEqual([['meeting_new', id]]);
});
