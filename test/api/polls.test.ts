import { randomUUID } from 'node:crypto';

import { HOUR, pollWinners, toInstant } from '@quorate/core';
import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, badFields, outcome, TODAY } from './support/town';

const api = useApi();
const options = ['Red', 'Green', 'Blue'];
const choose = (device, poll, ...optionIds) =>
  device.send('POST', `/polls/${poll.id}/votes`, { optionIds });

test('a poll is opened once, and the snapshot lists the newest first', async () => {
  const { creator } = await api.council();
  const first = await creator.openPoll({ options, commissions: ['Urbanism', 'Finance'] });
  const second = await creator.openPoll({ options: [at('03-02'), at('03-03')] });

  expect(first).toMatchObject({
    status: 'open',
    votes: [],
    options: options.map((label) => ({ label })),
  });
  expect(await creator.send('POST', '/polls', first)).toMatchObject({ status: 200, body: first });
  expect((await creator.snapshot()).polls).toEqual([second, first]);
});

test.each([
  [{ options: ['Alone'] }, 'options'],
  [{ options: ['Same', 'same'] }, 'options'],
  [{ options: ['Yes', ' '] }, 'options[1].label'],
  [{ options: [at('03-02'), at('03-03', '19:00', '18:00')] }, 'options[1].slotEnd'],
  [{ options, targetAll: false }, 'commissionIds'],
  [{ options, closesAt: toInstant(TODAY) }, 'closesAt'],
])('%j is refused', async (plan, field) => {
  const { creator } = await api.council();
  expect(await badFields(creator.send('POST', '/polls', creator.draftPoll(plan)))).toEqual([field]);
});

test("a vote replaces the voter's whole choice", async () => {
  const { creator, memberId } = await api.council();
  const single = await creator.openPoll({ options });
  const multiple = await creator.openPoll({ options, multiChoice: true });
  const [red, green] = single.options.map(({ id }) => id);

  await creator.vote(single, 0);
  expect((await creator.vote(single, 1)).votes).toEqual([
    { optionId: green, memberId: memberId('Lea') },
  ]);
  expect(await badFields(choose(creator, single, red, green))).toEqual(['optionIds']);
  expect(await outcome(choose(creator, multiple, red))).toBe('not_found');
  expect((await creator.vote(multiple, 0, 2)).votes).toHaveLength(2);
  expect((await creator.vote(multiple)).votes).toEqual([]);
});

test('only those asked vote', async () => {
  const { creator, join } = await api.council();
  const poll = await creator.openPoll({ options, commissions: ['Urbanism'] });

  expect(await outcome(choose(creator, poll, poll.options[0].id))).toBe('forbidden');
  expect(await outcome(choose(await join('Inès'), poll, poll.options[0].id))).toBe(200);
});

test('a poll closes by the clock', async () => {
  const { creator } = await api.council();
  const poll = await creator.openPoll({ options, closesAt: toInstant(TODAY + HOUR) });
  await api.pass(HOUR - 1);
  const { votes } = await creator.vote(poll, 0);
  expect((await creator.snapshot()).polls[0].status).toBe('open');

  await api.pass(1);
  expect(await outcome(choose(creator, poll))).toBe('poll_closed');
  expect(await outcome(creator.send('PUT', `/polls/${poll.id}`, { ...poll, closesAt: null }))).toBe(
    'poll_closed'
  );
  expect((await creator.snapshot()).polls).toEqual([{ ...poll, votes, status: 'closed' }]);
});

test('its author closes a poll, or anyone once the author is deleted', async () => {
  const { creator, join, memberId } = await api.council();
  const poll = await (await join('Marc')).openPoll({ options });
  const close = () => creator.send('POST', `/polls/${poll.id}/close`);

  expect(await outcome(close())).toBe('forbidden');
  await creator.call('DELETE', `/members/${memberId('Marc')}`);
  expect((await close()).body.status).toBe('closed');
  expect(await outcome(close())).toBe(200);
  expect(await outcome(choose(creator, poll, poll.options[0].id))).toBe('poll_closed');
});

test('any member edits or deletes a poll, but its options freeze at the first vote', async () => {
  const { creator, join } = await api.council();
  const marc = await join('Marc');
  let poll = await creator.openPoll({ options, multiChoice: true });
  const edit = (changes) => marc.send('PUT', `/polls/${poll.id}`, { ...poll, ...changes });

  poll = (await edit({ options: [poll.options[2], { id: randomUUID(), label: 'Pink' }] })).body;
  poll = await creator.vote(poll, 0, 1);
  expect(poll.options.map(({ label }) => label)).toEqual(['Blue', 'Pink']);

  expect(await badFields(edit({ options: poll.options.toReversed() }))).toEqual(['options']);
  expect(await badFields(edit({ multiChoice: false }))).toEqual(['multiChoice']);
  await edit({ question: 'Which colour?' });
  expect((await creator.snapshot()).polls).toEqual([{ ...poll, question: 'Which colour?' }]);

  await marc.call('DELETE', `/polls/${poll.id}`);
  expect((await creator.snapshot()).polls).toEqual([]);
});

test('a deleted commission leaves the polls that ask another too', async () => {
  const { creator, commissionId } = await api.council();
  await creator.openPoll({ options, commissions: ['Finance', 'Culture'] });
  await creator.openPoll({ options, commissions: ['Finance'] });
  await creator.call('DELETE', `/commissions/${commissionId('Finance')}`);

  expect((await creator.snapshot()).polls.map((poll) => poll.commissionIds)).toEqual([
    [commissionId('Finance')],
    [commissionId('Culture')],
  ]);
});

test('a winner of 18:00 in Paris is the same instant for a meeting made in Martinique', async () => {
  const { creator, join } = await api.council();
  const poll = await creator.openPoll({ options: [at('07-05'), at('07-06'), at('07-07')] });
  await creator.vote(poll, 1);
  await (await join('Marc')).vote(poll, 1);
  await (await join('Zoé')).vote(poll, 2);

  const [{ slotStart: start, slotEnd: end }] = pollWinners(
    await creator.call('POST', `/polls/${poll.id}/close`)
  );
  const meeting = await creator.schedule({
    commissions: ['Finance'],
    start,
    end,
    timezone: 'America/Martinique',
  });
  expect(meeting.start).toBe('2027-07-06T16:00:00.000Z');
});
