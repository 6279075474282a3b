import { expect, test } from 'vitest';

import { listen } from '../../server/events';
import { dumpDatabase, restoreDatabase } from '../support/commands';
import { createDeployment } from '../support/deployment';
import { planFinanceMeeting } from '../support/futureSlots';
import { seedSampleProject } from '../support/sampleProject';

/**
 * Backs up a project, adds Inès to Finance, and restores the backup. The server keeps running, so
 * its caches, like the ETag of `staleDevice`, are from a revision that no longer exists.
 */
async function restoreOlderBackup() {
  const deployment = await createDeployment();
  const project = await seedSampleProject(await deployment.startServer());
  const { marc, seat, projectId } = project;
  const backupSnapshot = await marc.snapshot();
  const archive = await dumpDatabase(deployment.databaseUrl);
  await marc.call('PATCH', '/memberships', { add: [seat('Inès', 'Finance')] });
  const { headers, body } = await marc.send('GET', `/projects/${projectId}/snapshot`);

  await restoreDatabase(deployment.databaseUrl, archive);

  const staleDevice = marc.via({ headers: { 'if-none-match': headers.etag } });
  return { ...project, deployment, backupSnapshot, staleDevice, lostRevision: body.revision };
}

/** Reaches the lost revision number again through another process, by adding Zoé instead. */
async function reuseLostRevision() {
  const restored = await restoreOlderBackup();
  const { url } = await restored.deployment.startServer();
  await restored.marc
    .via({ url })
    .call('PATCH', '/memberships', { add: [restored.seat('Zoé', 'Finance')] });
  return restored;
}

test('a device with a newer copy receives the restored data', async () => {
  const { staleDevice, backupSnapshot } = await restoreOlderBackup();

  expect(await staleDevice.snapshot()).toEqual(backupSnapshot);
});

test('existing tokens save and receive notifications after a restore', async () => {
  const { creator, marc } = await restoreOlderBackup();
  const { notices } = await listen(marc);

  const meeting = await creator.schedule(planFinanceMeeting(10));

  await expect.poll(() => notices).toMatchObject([{ type: 'meeting_new', refId: meeting.id }]);
});

test('a reused revision number does not return the cached snapshot', async () => {
  const { staleDevice, lostRevision, seat } = await reuseLostRevision();

  const snapshot = await staleDevice.snapshot();

  expect(snapshot.revision).toBe(lostRevision);
  expect(snapshot.memberships).toContainEqual(seat('Zoé', 'Finance'));
});

test('a reused revision number does not check conflicts on the cached roster', async () => {
  const { marc } = await reuseLostRevision();

  const { conflicts } = await marc.check(planFinanceMeeting());

  expect(conflicts.map(({ firstName }) => firstName).sort()).toEqual(['Lea', 'Marc', 'Zoé']);
});
