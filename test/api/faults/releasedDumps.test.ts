import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { MINUTE } from '@quorate/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { restoreProject } from '../../../server/src/features/projects/retention';
import { call, newDevice, send } from '../../server/client';
import { createTestDatabase, executeSql } from '../../server/database';
import {
  FIXTURE_DIRECTORY,
  type FixtureManifest,
  listEventUids,
  startFixtureServer,
} from '../../server/databaseFixture';
import { outcome } from '../support/town';

const VERSIONS = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .map((fileName) => basename(fileName, '.sql'));

describe.each(VERSIONS)('the dump of release %s, restored and migrated', (version) => {
  const dumpSql = readFileSync(`${FIXTURE_DIRECTORY}/${version}.sql`, 'utf8');
  const manifest: FixtureManifest = JSON.parse(
    readFileSync(`${FIXTURE_DIRECTORY}/${version}.json`, 'utf8')
  );

  async function restoreAndServe() {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    await executeSql(database.url, dumpSql);
    const server = await startFixtureServer(database.url, manifest.dumpTime);
    onTestFinished(server.stop);
    return server;
  }

  test.each(manifest.reads)(
    'returns the recorded response for $name',
    async ({ token, path, status, body }) => {
      const { url } = await restoreAndServe();

      // A later release may add fields.
      expect(await send({ url, token }, 'GET', path)).toMatchObject({ status, body });
    }
  );

  test('serves the calendar feed with the same event UIDs', async () => {
    const { url } = await restoreAndServe();

    expect(listEventUids(await call({ url }, 'GET', manifest.feed.path))).toEqual(
      manifest.feed.eventUids
    );
  });

  test('accepts the join code', async () => {
    const { url } = await restoreAndServe();
    const body = { code: manifest.code, ...newDevice() };

    expect(await outcome(send({ url }, 'POST', '/projects/join', body))).toBe(200);
  });

  test('still blocks the device that entered wrong codes', async () => {
    const { url } = await restoreAndServe();
    const body = { code: manifest.code, deviceId: manifest.blockedDeviceId, platform: 'ios' };

    expect(await outcome(send({ url }, 'POST', '/projects/join', body))).toBe('too_many_attempts');
  });

  test('accepts an edit of a stored meeting', async () => {
    const creator = { url: (await restoreAndServe()).url, token: manifest.creatorToken };
    const path = `/meetings/${manifest.editableMeetingId}`;
    const meeting = await call(creator, 'GET', path);
    const slot = { start: '2083-01-05T17:00:00.000Z', end: '2083-01-05T18:00:00.000Z' };

    const edited = await call(creator, 'PUT', path, { ...meeting, ...slot });

    expect(edited).toMatchObject({ ...slot, version: meeting.version + 1 });
  });

  test('sends the delayed notification', async () => {
    const { url, clock, runDueJobs } = await restoreAndServe();

    clock.time += MINUTE;
    await runDueJobs();

    const { notifications } = await call(
      { url, token: manifest.attendeeToken },
      'GET',
      '/notifications'
    );
    expect(notifications[0]).toMatchObject({
      type: 'meeting_cancelled',
      refId: manifest.cancelledMeetingId,
    });
  });

  test('can restore the deleted project', async () => {
    const { url, store } = await restoreAndServe();
    const { id, token } = manifest.deletedProject;
    expect(await outcome(send({ url, token }, 'GET', '/device'))).toBe('project_deleted');

    await restoreProject(store, id);

    expect(await outcome(send({ url, token }, 'GET', `/projects/${id}/snapshot`))).toBe(200);
  });
});
