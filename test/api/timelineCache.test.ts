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
