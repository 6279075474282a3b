import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { badFields, times } from './support/town';

const api = useApi();
const roster = (commissions: string[], members: [string, number[]][]) => ({
  commissions: commissions.map((name) => ({ id: randomUUID(), name, colour: 'amber' })),
  members: members.map(([firstName, commissions]) => ({
    id: randomUUID(),
    firstName,
    commissions,
  })),
});

test('an import merges by name with who is there, and a second one adds nothing', async () => {
  const { creator, seat } = await api.council();
  const pasted = () =>
    roster(
      ['FINANCE', 'Sport', 'sport'],
      [
        ['Léa', [0, 1, 2]],
        ['zoe', [0]],
        ['Hugo', [1]],
        ['HUGO', [0]],
      ]
    );

  expect(await creator.call('POST', '/roster/import', pasted())).toEqual({
    members: 1,
    commissions: 1,
    memberships: 4,
  });
  const after = await creator.snapshot();
  expect(after.members.map((one) => one.firstName)).toEqual(['Lea', 'Marc', 'Inès', 'Zoé', 'Hugo']);
  expect(after.commissions.map((one) => one.name)).toEqual([
    'Finance',
    'Urbanism',
    'Culture',
    'Sport',
  ]);
  expect(after.memberships).toContainEqual(seat('Zoé', 'Finance'));

  expect(await creator.call('POST', '/roster/import', pasted())).toEqual({
    members: 0,
    commissions: 0,
    memberships: 0,
  });
  expect(await creator.snapshot()).toEqual(after);
});

test('an import that is refused leaves nothing behind', async () => {
  const { creator, memberId } = await api.council();
  const before = await creator.snapshot();
  const send = (body: unknown) => creator.send('POST', '/roster/import', body);
  const crowd = roster(
    ['Sport'],
    times(197, (n) => [`Member ${n}`, [0]])
  );
  const usurper = roster(['Sport'], [['Hugo', [0]]]);
  usurper.members[0].id = memberId('Marc');

  expect((await send(crowd)).error).toMatchObject({ code: 'limit_reached', limit: 'members' });
  expect(await badFields(send(usurper))).toEqual(['members']);
  expect(await badFields(send(roster(['Sport'], [['Hugo', [1]]])))).toEqual([
    'members[0].commissions[0]',
  ]);
  expect(await creator.snapshot()).toEqual(before);
});

test('200 members on all of 50 commissions fit in one import', async () => {
  const { creator } = await api.council({ creator: 'Member 0' });
  const full = roster(
    times(50, (n) => `Commission ${n}`),
    times(200, (n) => [`Member ${n}`, times(50, Number)])
  );

  expect(await creator.call('POST', '/roster/import', full)).toEqual({
    members: 199,
    commissions: 50,
    memberships: 10_000,
  });
});
