import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import type { Device } from '../server/client';
import { listen } from '../server/events';
import { useApi } from './support/api';
import { at, badFields, outcome, times } from './support/town';

const api = useApi();
const add = (device: Device, firstName: unknown, id = randomUUID()) =>
  device.send('POST', '/members', { id, firstName });

test.each([
  ['Léa', 'LEA'],
  ['Lætitia', 'Laetitia'],
  ['Groß', 'GROSS'],
  ['Jean-Luc', 'Jean Luc'],
  ['N’Golo', "N'Golo"],
  ['Marc', 'Ma\u200brc'],
])('%s and %s are one name', async (first, second) => {
  const { creator } = await api.council({ creator: first });
  expect((await add(creator, second)).error).toEqual({
    code: 'name_exists',
    message: expect.stringContaining('initial'),
  });
});

test.each([
  ['राम', 'रमा'],
  ['ケン', 'ゲン'],
  ['Marc', 'Marc D.'],
])('%s and %s are two names', async (first, second) => {
  const { creator } = await api.council({ creator: first });
  expect(await add(creator, second)).toMatchObject({
    status: 201,
    body: { firstName: second, claimed: false },
  });
});

test.each(['', '  ', '--', 'a'.repeat(31), 'a\u0000b', '\ud800', 12, null])(
  '%j is no name',
  async (name) => {
    const { creator } = await api.council();
    expect(await badFields(add(creator, name))).toEqual(['firstName']);
  }
);

test("a member can be renamed to another spelling, but not to another's name", async () => {
  const { creator, memberId } = await api.council();
  const rename = (firstName: string) =>
    creator.send('PUT', `/members/${memberId('Lea')}`, { firstName, id: memberId('Zoé') });

  expect((await rename(' Léa ')).body).toEqual({
    id: memberId('Lea'),
    firstName: 'Léa',
    claimed: true,
  });
  expect(await outcome(rename('marc'))).toBe('name_exists');
  expect((await creator.snapshot()).members.map((one) => one.firstName)).toEqual([
    'Léa',
    'Marc',
    'Inès',
    'Zoé',
  ]);
});

test('an id is one id in either case', async () => {
  const { creator } = await api.council();
  const id = randomUUID();

  expect(await add(creator, 'Hugo', id.toUpperCase())).toMatchObject({ status: 201, body: { id } });
  expect(await add(creator, 'Victor', id)).toMatchObject({
    status: 200,
    body: { firstName: 'Hugo' },
  });
  expect(await outcome(creator.send('DELETE', `/members/${id.toUpperCase()}`))).toBe(204);
});

test('deleting a member ends their token, removes their seats, votes and absences, and frees the name', async () => {
  const { creator, join, memberId } = await api.council();
  const marc = await join('Marc');
  await marc.vote(await creator.openPoll({ options: ['Yes', 'No'] }), 0);
  await marc.addAbsence(at('03-05'));
  const events = await listen(marc);

  await creator.call('DELETE', `/members/${memberId('Marc')}`);

  expect(JSON.stringify(await creator.snapshot())).not.toContain(memberId('Marc'));
  expect((await marc.send('GET', '/device')).error).toMatchObject({
    code: 'unknown_token',
    reason: 'member_deleted',
  });
  await expect.poll(() => events.ended).toBe(true);
  expect(await outcome(add(creator, 'Marc', memberId('Marc')))).toBe('not_found');
  expect(await outcome(add(creator, 'Marc'))).toBe(201);
});

test('the creator cannot be deleted', async () => {
  const { creator, memberId } = await api.council();
  expect(await outcome(creator.send('DELETE', `/members/${memberId('Lea')}`))).toBe('forbidden');
});

test('a project holds 200 members, deleted ones aside', async () => {
  const { creator, memberId } = await api.council({ members: times(198, (n) => `Member ${n}`) });

  expect(await outcome(add(creator, 'Hugo'))).toBe(201);
  expect((await add(creator, 'Victor')).error).toEqual({
    code: 'limit_reached',
    limit: 'members',
    message: expect.stringContaining('200'),
  });
  await creator.call('DELETE', `/members/${memberId('Member 0')}`);
  expect(await outcome(add(creator, 'Victor'))).toBe(201);
});
