import type { MeetingRange } from '@quorate/core';
import { expect, test } from 'vitest';

import { useApi } from './support/api';
import { at, finance, urbanism } from './support/town';

const api = useApi();

/** Marc has one meeting on 2 March, and a first check has filled the cache. */
async function seedCachedProject(commissions = ['Finance']) {
  const council = await api.council();
  const meeting = await council.creator.schedule({ commissions, ...at('03-02') });
  async function listClashes(day: string) {
    const { conflicts } = await council.creator.check(urbanism(day));
    return conflicts.find(({ firstName }) => firstName === 'Marc')?.meetings ?? [];
  }
  expect(await listClashes('03-02')).toHaveLength(1);
  return { ...council, meeting, listClashes };
}

test('a check sees a meeting created since the last check', async () => {
  const { creator, listClashes } = await seedCachedProject();
  const { id } = await creator.schedule(finance('03-01'));
  expect(await listClashes('03-01')).toMatchObject([{ id }]);
});

test('a check sees a moved meeting only at its new time', async () => {
  const { creator, meeting, listClashes } = await seedCachedProject();
  await creator.edit(meeting, at('03-09'));
  expect(await listClashes('03-02')).toEqual([]);
  expect(await listClashes('03-09')).toMatchObject([{ id: meeting.id }]);
});

test('a check ignores a meeting deleted since the last check', async () => {
  const { creator, meeting, listClashes } = await seedCachedProject();
  await creator.call('DELETE', `/meetings/${meeting.id}`);
  expect(await listClashes('03-02')).toEqual([]);
});

test('a check sees that a joint meeting lost a deleted commission', async () => {
  const { creator, commissionId, listClashes } = await seedCachedProject(['Finance', 'Culture']);
  await creator.call('DELETE', `/commissions/${commissionId('Culture')}`);
  expect(await listClashes('03-02')).toMatchObject([{ commissionIds: [commissionId('Finance')] }]);
});

test('a check sees a meeting older than the cached period', async () => {
  const { creator } = await api.council();
  const oldSlot = { start: '2010-03-02T17:00:00Z', end: '2010-03-02T18:00:00Z' };
  await creator.schedule({ commissions: ['Finance'], ...oldSlot });
  const { conflicts } = await creator.check({ commissions: ['Urbanism'], ...oldSlot });
  expect(conflicts).toMatchObject([{ firstName: 'Marc' }]);
});

test('a snapshot lists the meetings saved since the last one as the store does', async () => {
  const { creator, meeting, projectId } = await seedCachedProject();
  await creator.edit(meeting, { ...at('03-20'), notes: 'Zoé’s "draft"\nPage 2' });
  await creator.cancel(await creator.schedule(finance('03-10')));
  await creator.schedule(urbanism('03-05'));
  await creator.scheduleSeries({ ...finance('03-03'), every: 'week', until: '2027-03-24' });

  const path = `/projects/${projectId}/meetings?from=2027-03-01T00:00Z&to=2027-04-01T00:00Z`;
  const stored = await creator.call<MeetingRange>('GET', path);
  expect((await creator.snapshot()).meetings).toEqual(stored.meetings);
});

test('a snapshot drops a meeting that moves to before its window', async () => {
  const { creator, meeting } = await seedCachedProject();
  await creator.edit(meeting, { start: '2010-03-02T17:00:00Z', end: '2010-03-02T18:00:00Z' });
  expect((await creator.snapshot()).meetings).toEqual([]);
});
