import { MINUTE } from '@quorate/core';
import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, finance, heard, urbanism } from './support/town';

const api = useApi();
const SECOND = 1000;

/** Marc has just been told of `meeting`, and has `other` the day after. */
async function justInvited() {
  const { creator: lea, join, memberId } = await api.council();
  const marc = await join('Marc');
  const other = await marc.schedule(urbanism('03-03'));
  const meeting = await lea.schedule(finance('03-02'));
  async function types() {
    const logged = (await heard(marc)).map(([type]) => type);
    const sent = api.push.sent.filter((send) => send.memberId === memberId('Marc'));
    expect(sent.map(({ type }) => type)).toEqual(logged);
    return logged;
  }
  return { lea, marc, meeting, other, types };
}

test('a cancellation after 20 seconds is heard once the minute is up', async () => {
  const { lea, meeting, types } = await justInvited();
  await api.pass(20 * SECOND);
  await lea.cancel(meeting);

  await api.pass(40 * SECOND - 1);
  expect(await types()).toEqual(['meeting_new']);
  await api.pass(1);
  expect(await types()).toEqual(['meeting_new', 'meeting_cancelled']);
  await api.pass(5 * MINUTE);
  expect(await types()).toHaveLength(2);
});

test('what waits is merged: a conflict outranks a change, and carries the latest facts', async () => {
  const { lea, marc, meeting, types } = await justInvited();
  const clashing = await lea.edit(meeting, at('03-03'));
  const later = await lea.edit(clashing, at('03-03', '18:30'));
  await lea.edit(later, { title: 'Budget' });
  await api.pass(MINUTE);

  expect(await types()).toEqual(['meeting_new', 'conflict']);
  expect((await marc.notifications())[0]).toMatchObject({ title: 'Budget', at: later.start });
});

test('a cancellation outranks a conflict, and outlives the meeting', async () => {
  const { lea, meeting, types } = await justInvited();
  await lea.edit(meeting, at('03-03'));
  await lea.call('DELETE', `/meetings/${meeting.id}`);
  await api.pass(MINUTE);

  expect(await types()).toEqual(['meeting_new', 'meeting_cancelled']);
});

test.each(['moving the meeting on', 'cancelling the other'])(
  'a conflict resolved by %s goes out as a change',
  async (way) => {
    const { lea, marc, meeting, other, types } = await justInvited();
    const clashing = await lea.edit(meeting, at('03-03'));
    await (way === 'cancelling the other' ? marc.cancel(other) : lea.edit(clashing, at('03-04')));
    await api.pass(MINUTE);

    expect(await types()).toEqual(['meeting_new', 'meeting_changed']);
  }
);

test('one that has waited starts a minute of its own', async () => {
  const { lea, meeting, types } = await justInvited();
  const moved = await lea.edit(meeting, at('03-04'));
  await api.pass(70 * SECOND);
  await lea.cancel(moved);

  await api.pass(59 * SECOND);
  expect(await types()).toEqual(['meeting_new', 'meeting_changed']);
  await api.pass(SECOND);
  expect(await types()).toEqual(['meeting_new', 'meeting_changed', 'meeting_cancelled']);
});

test("one meeting's minute holds up no other", async () => {
  const { lea, types } = await justInvited();
  await lea.schedule(finance('03-09'));
  expect(await types()).toEqual(['meeting_new', 'meeting_new']);
});

test('turning notifications off also stops what waits', async () => {
  const { lea, marc, meeting, types } = await justInvited();
  await lea.cancel(meeting);
  await marc.call('PUT', '/device', { notificationsOn: false });
  await api.pass(MINUTE);

  expect(await types()).toEqual(['meeting_new']);
});
