import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, finance, outcome } from './support/town';

const api = useApi();

test('a member records, moves and removes an absence, which all can see and is no conflict', async () => {
  const { creator, join, memberId } = await api.council();
  const marc = await join('Marc');
  const given = {
    id: randomUUID(),
    memberId: memberId('Lea'),
    ...at('03-02', '00:00', '00:00', '03-09'),
  };
  const absence = { ...given, memberId: memberId('Marc') };

  expect(await marc.send('POST', '/absences', given)).toMatchObject({ status: 201, body: absence });
  expect(await outcome(marc.send('POST', '/absences', given))).toBe(200);
  expect((await creator.check(finance('03-03'))).conflicts).toEqual([]);

  await marc.call('PUT', `/absences/${absence.id}`, at('04-01'));
  expect((await creator.snapshot()).absences).toEqual([{ ...absence, ...at('04-01') }]);
  await marc.call('DELETE', `/absences/${absence.id}`);
  expect((await creator.snapshot()).absences).toEqual([]);
});

test("nobody touches another's absence", async () => {
  const { creator, join } = await api.council();
  const absence = await (await join('Marc')).addAbsence(at('03-02'));

  expect(await outcome(creator.send('POST', '/absences', absence))).toBe('forbidden');
  expect(await outcome(creator.send('PUT', `/absences/${absence.id}`, at('03-03')))).toBe(
    'forbidden'
  );
  expect(await outcome(creator.send('DELETE', `/absences/${absence.id}`))).toBe('forbidden');
});

test('a member has at most 200 absences to come', async () => {
  const { creator, join } = await api.council();
  const past = await creator.addAbsence(at('02-02'));
  let last;
  for (let count = 0; count < 200; count++) last = await creator.addAbsence(at('03-02'));
  const more = { id: randomUUID(), ...at('03-03') };

  expect((await creator.send('POST', '/absences', more)).error?.limit).toBe('upcomingAbsences');
  expect(await outcome(creator.send('PUT', `/absences/${past.id}`, more))).toBe('limit_reached');
  expect(await outcome(creator.send('PUT', `/absences/${last.id}`, more))).toBe(200);
  expect(await outcome((await join('Marc')).send('POST', '/absences', more))).toBe(201);
});
