import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, badFields, finance, outcome, urbanism } from './support/town';

const api = useApi();
const commission = (name: string) => ({ id: randomUUID(), name, colour: 'teal' });

test('a commission is added once, under a name of its own, and can be edited', async () => {
  const { creator } = await api.council();
  const sport = commission('Sport');
  const edit = (name: string) =>
    creator.send('PUT', `/commissions/${sport.id}`, { name, colour: 'pink' });

  expect(await creator.send('POST', '/commissions', sport)).toMatchObject({
    status: 201,
    body: sport,
  });
  expect(await outcome(creator.send('POST', '/commissions', sport))).toBe(200);
  expect(await outcome(creator.send('POST', '/commissions', commission('FINANCÉ')))).toBe(
    'name_exists'
  );
  expect(await outcome(edit('culture'))).toBe('name_exists');
  expect(await outcome(edit(' Sport  and clubs'))).toBe(200);
  expect((await creator.snapshot()).commissions.slice(3)).toEqual([
    { id: sport.id, name: 'Sport and clubs', colour: 'pink' },
  ]);
});

test('deleting a commission cancels its own meetings to come, keeps the held, and leaves joint ones', async () => {
  const { creator, commissionId, memberId } = await api.council();
  const id = commissionId('Finance');
  const held = await creator.schedule(finance('02-10'));
  const own = await creator.schedule(finance('03-10'));
  const joint = await creator.schedule({ commissions: ['Finance', 'Urbanism'], ...at('03-11') });

  await creator.call('DELETE', `/commissions/${id}`);

  const { meetings, commissions, memberships, formerCommissions } = await creator.snapshot();
  expect(meetings).toEqual([
    held,
    { ...own, status: 'cancelled', version: 2 },
    { ...joint, commissionIds: [commissionId('Urbanism')], version: 2 },
  ]);
  expect(JSON.stringify([commissions, memberships])).not.toContain(id);
  expect(formerCommissions).toMatchObject([{ id, name: 'Finance' }]);
  expect(new Set(formerCommissions[0].memberIds)).toEqual(new Set(['Lea', 'Marc'].map(memberId)));
});

test('a deleted commission stays on its held meetings, cannot be chosen again, and frees its name', async () => {
  const { creator, commissionId, seat } = await api.council();
  const held = await creator.schedule(finance('02-10'));
  await creator.call('DELETE', `/commissions/${commissionId('Finance')}`);

  expect((await creator.check({ ...finance('02-10'), meetingId: held.id })).conflicts).toEqual([]);
  expect((await creator.edit(held, { notes: 'Minutes' })).notes).toBe('Minutes');
  expect(await outcome(creator.send('POST', '/meetings', creator.draft(finance('03-10'))))).toBe(
    'not_found'
  );
  expect(
    await outcome(creator.send('PATCH', '/memberships', { add: [seat('Zoé', 'Finance')] }))
  ).toBe('not_found');
  expect(await outcome(creator.send('POST', '/commissions', commission('Finance')))).toBe(201);
});

test('two people ticking at once both keep their ticks, and a repeated tick is harmless', async () => {
  const { creator, join, seat } = await api.council({
    commissions: { Finance: ['Lea'], Culture: [] },
    members: ['Marc'],
  });
  const marc = await join('Marc');
  const [hers, his] = [seat('Lea', 'Culture'), seat('Marc', 'Culture')];

  await Promise.all([
    creator.call('PATCH', '/memberships', { add: [hers, hers], remove: [seat('Lea', 'Finance')] }),
    marc.call('PATCH', '/memberships', { add: [his, hers], remove: [seat('Marc', 'Finance')] }),
  ]);

  expect(new Set((await marc.snapshot()).memberships)).toEqual(new Set([hers, his]));
  expect(
    await badFields(marc.send('PATCH', '/memberships', { add: [his], remove: [his] }))
  ).toEqual(['remove']);
});

test('the conflict check follows a change of seats at once', async () => {
  const { creator, seat } = await api.council();
  await creator.schedule(finance('03-02'));
  const booked = async () =>
    (await creator.check(urbanism('03-02'))).conflicts.map((one) => one.firstName);

  expect(await booked()).toEqual(['Marc']);
  await creator.call('PATCH', '/memberships', {
    add: [seat('Inès', 'Finance')],
    remove: [seat('Marc', 'Finance')],
  });
  expect(await booked()).toEqual(['Inès']);
});
