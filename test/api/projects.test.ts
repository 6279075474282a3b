import { DAY, HOUR } from '@quorate/core';
import { expect, test } from 'vitest';

import { restoreProject } from '../../server/src/features/projects/retention';
import { newDevice } from '../server/client';
import { listen } from '../server/events';
import { useApi } from './support/api';
import { at, badFields, finance, outcome } from './support/town';

const api = useApi();
const enter = (code: string) => api.send('POST', '/projects/join', { code, ...newDevice() });

test('a new project has a code, a join link and its creator', async () => {
  const { creator, code } = await api.council({ name: '  Town   Council ', creator: 'Le\u0301a' });
  const { project, members } = await creator.snapshot();

  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  expect(project).toMatchObject({
    name: 'Town Council',
    code,
    joinUrl: `${api.server.url}/join/${code}`,
  });
  expect(members).toEqual([{ id: project.creatorMemberId, firstName: 'Léa', claimed: true }]);
  expect(Buffer.from(creator.token, 'base64url')).toHaveLength(32);
});

test('every bad field of a new project is named', async () => {
  const project = { name: 'A', firstName: 12, deviceId: 'phone', platform: 'watch' };
  expect(await badFields(api.send('POST', '/projects', project))).toEqual([
    'deviceId',
    'firstName',
    'name',
    'platform',
  ]);
});

test('a code is read in any case and grouping, and gives a token with no name', async () => {
  const { code, projectId } = await api.council();
  for (const typed of [code.toLowerCase(), ` ${code.slice(0, 4)}-${code.slice(4)} `])
    expect((await enter(typed)).body).toMatchObject({
      projectId,
      memberId: null,
      name: 'Town Council',
    });
});

test('regenerating ends the old code and the nameless tokens, and joined devices stay', async () => {
  const council = await api.council();
  const [marc, stranger] = [await council.join('Marc'), await council.join()];
  const path = `/projects/${council.projectId}/code`;

  expect(await outcome(marc.send('POST', path))).toBe('forbidden');
  const { code } = await council.creator.call('POST', path);

  expect((await enter(council.code)).error).toEqual({
    code: 'not_found',
    message: 'No project with this code.',
  });
  expect(await outcome(enter(code))).toBe(200);
  expect((await stranger.send('GET', '/device')).error).toMatchObject({
    code: 'unknown_token',
    reason: 'code_regenerated',
  });
  expect((await marc.snapshot()).project.code).toBe(code);
});

test("the creator's rights go with the creator's name", async () => {
  const council = await api.council();
  const newPhone = await council.join('Lea', { takeOver: true });
  await council.creator.call('POST', `/members/${council.memberId('Marc')}/claim`);
  const path = `/projects/${council.projectId}/code`;

  expect(await outcome(council.creator.send('POST', path))).toBe('forbidden');
  expect(await outcome(newPhone.send('POST', path))).toBe(200);
});

async function deletedProject() {
  const council = await api.council();
  const marc = await council.join('Marc');
  await council.creator.schedule(finance('06-01'));
  await marc.vote(await marc.openPoll({ options: ['Yes', 'No'], commissions: ['Finance'] }), 0);
  await marc.addAbsence(at('06-02'));
  const [before, events] = [await marc.snapshot(), await listen(marc)];
  expect(await outcome(marc.send('DELETE', `/projects/${council.projectId}`))).toBe('forbidden');
  await council.creator.call('DELETE', `/projects/${council.projectId}`);
  return { ...council, marc, before, events };
}

test('a deleted project is closed at once', async () => {
  const { marc, code, events } = await deletedProject();

  expect(await outcome(marc.send('GET', '/device'))).toBe('project_deleted');
  expect(await outcome(enter(code))).toBe('not_found');
  await expect.poll(() => events.ended).toBe(true);
});

test('a deleted project comes back whole within 30 days', async () => {
  const { marc, projectId, before } = await deletedProject();
  await api.pass(30 * DAY - HOUR);
  await restoreProject(api.store, projectId);

  const { revision, since, ...content } = before;
  expect(await marc.snapshot()).toMatchObject(content);
});

test('a deleted project is erased after 30 days, and no other with it', async () => {
  const other = await api.council();
  const { marc, projectId } = await deletedProject();
  await api.pass(30 * DAY + HOUR);

  expect(await outcome(marc.send('GET', '/device'))).toBe('unknown_token');
  expect(await api.store.of(projectId).meetings.countEndingAfter(0)).toBe(0);
  await expect(restoreProject(api.store, projectId)).rejects.toMatchObject({ code: 'not_found' });
  expect((await other.creator.snapshot()).members).toHaveLength(4);
});
