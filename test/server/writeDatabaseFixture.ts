// Run once per release, on the oldest supported PostgreSQL:
// npx tsx test/server/writeDatabaseFixture.ts
import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';

import { version } from '../../package.json';
import { runProgram } from '../../server/src/program';
import { at, culture, finance, TOWN, urbanism } from '../api/support/town';
import { type Council, type Device, newDevice, seedCouncil, send } from './client';
import { createTestDatabase } from './database';
import {
  FIXTURE_DIRECTORY,
  type FixtureManifest,
  listEventUids,
  type RecordedRead,
  startFixtureServer,
} from './databaseFixture';

const DUMP_TIME = '2027-03-01T08:00:00.000Z';

async function seedMeetings({ creator }: Council) {
  await creator.schedule({
    commissions: ['Finance'],
    start: '2025-06-03T16:00Z',
    end: '2025-06-03T17:00Z',
  });
  await creator.schedule(culture('02-16'));
  await creator.schedule(urbanism('03-02', '19:00', '20:00'));
  await creator.scheduleSeries({ ...finance('03-16'), every: 'week', until: '2027-03-30' });
  const editable = await creator.schedule({
    ...at('03-02'),
    commissions: ['Urbanism', 'Finance'],
    title: 'Voirie, eau; budget',
    location: 'Salle d’honneur',
    notes: "1. L'ordre du jour\n2. Questions 🙂",
  });
  const cancelled = await creator.cancel(await creator.schedule(finance('03-09')));
  return { editableMeetingId: editable.id, cancelledMeetingId: cancelled.id };
}

async function seedPolls(author: Device, voter: Device): Promise<void> {
  const textPoll = await author.openPoll({
    question: 'Publish the minutes?',
    options: ['Yes', 'No'],
  });
  await voter.vote(textPoll, 0);
  await author.call('POST', `/polls/${textPoll.id}/close`);
  const datePoll = await author.openPoll({
    question: 'Which evening?',
    options: [at('04-06'), at('04-07')],
    commissions: ['Finance'],
    multiChoice: true,
    closesAt: at('04-01').start,
  });
  await voter.vote(datePoll, 0, 1);
}

async function seedDeletedProject(url: string): Promise<FixtureManifest['deletedProject']> {
  const { creator, projectId } = await seedCouncil(url, { name: 'Chess Club' });
  await creator.call('DELETE', `/projects/${projectId}`);
  return { id: projectId, token: creator.token };
}

async function seedBlockedDevice(url: string): Promise<string> {
  const device = newDevice();
  for (let attempt = 0; attempt < 10; attempt++)
    await send({ url }, 'POST', '/projects/join', { code: 'ZZZZ2222', ...device });
  return device.deviceId;
}

async function recordRead(name: string, device: Device, path: string): Promise<RecordedRead> {
  const { status, body, error } = await device.send<object>('GET', path);
  // The wording of an error may change between releases.
  const stableBody = error ? { error: { code: error.code, reason: error.reason } } : body;
  return { name, token: device.token, path, status, body: stableBody };
}

async function seedFixture(url: string): Promise<FixtureManifest> {
  const council = await seedCouncil(url, TOWN);
  const { creator, join, projectId, code } = council;
  const replacedDevice = await join('Marc');
  const marc = await join('Marc', { takeOver: true });
  const ines = await join('Inès');
  const zoe = await join('Zoé');
  await ines.call('PUT', '/device', { notificationsOn: false });
  const meetingIds = await seedMeetings(council);
  await seedPolls(creator, marc);
  await marc.addAbsence(at('04-12', '00:00', '00:00', '04-19'));
  await creator.call('DELETE', `/commissions/${council.commissionId('Culture')}`);
  await creator.call('DELETE', `/members/${council.memberId('Zoé')}`);
  const feedPath = new URL((await marc.call<{ url: string }>('POST', '/feed')).url).pathname;
  const projectPath = `/projects/${projectId}`;

  return {
    dumpTime: DUMP_TIME,
    code,
    creatorToken: creator.token,
    attendeeToken: marc.token,
    ...meetingIds,
    feed: { path: feedPath, eventUids: listEventUids(await marc.call('GET', feedPath)) },
    deletedProject: await seedDeletedProject(url),
    blockedDeviceId: await seedBlockedDevice(url),
    reads: [
      await recordRead('the snapshot', creator, `${projectPath}/snapshot`),
      await recordRead(
        'old meetings',
        marc,
        `${projectPath}/meetings?from=2025-01-01T00:00Z&to=2026-01-01T00:00Z`
      ),
      await recordRead('notifications', marc, '/notifications'),
      await recordRead('a device with a feed', marc, '/device'),
      await recordRead('a device with notifications off', ines, '/device'),
      await recordRead('the roster, with a nameless token', await join(), `${projectPath}/roster`),
      await recordRead('a token whose name was taken', replacedDevice, '/notifications'),
      await recordRead('the token of a deleted member', zoe, '/device'),
    ],
  };
}

/** Plain SQL with no COPY block and no psql meta-command, so that any client can run it. */
function dumpAsSql(databaseUrl: string): string {
  const args = ['--inserts', '--no-owner', '--no-privileges', `--dbname=${databaseUrl}`];
  const lines = execFileSync('pg_dump', args, { encoding: 'utf8' }).split('\n');
  const statementLines = lines.filter((line) => !/^(--|\\(un)?restrict |$)/.test(line));
  return `${statementLines.join('\n')}\n`;
}

runProgram(async () => {
  const basePath = `${FIXTURE_DIRECTORY}/${version}`;
  if (existsSync(`${basePath}.sql`)) throw new Error(`${basePath}.sql exists and must not change.`);
  const database = await createTestDatabase();
  const server = await startFixtureServer(database.url, DUMP_TIME);
  try {
    const manifest = await seedFixture(server.url);
    writeFileSync(`${basePath}.json`, `${JSON.stringify(manifest, null, 2)}\n`);
    writeFileSync(`${basePath}.sql`, dumpAsSql(database.url));
  } finally {
    await server.stop();
    await database.drop();
  }
});
