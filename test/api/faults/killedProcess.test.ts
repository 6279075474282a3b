import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { type Device, seedCouncil } from '../../server/client';
import { listen } from '../../server/events';
import { createDeployment } from '../support/deployment';
import { buildSeriesBody, planFinanceMeeting } from '../support/futureSlots';
import { outcome, times, TOWN } from '../support/town';

/** A request that inserts many rows. */
interface BulkWrite {
  path: string;
  body: object;
  /** One key for each inserted row, as `readRowKeys` returns them. */
  rowKeys: string[];
}

function buildSeriesWrite(device: Device, writeIndex: number): BulkWrite {
  const body = buildSeriesBody(device, 40 * writeIndex, 40);
  return { path: '/series', body, rowKeys: body.occurrences.map(({ id }) => id) };
}

function buildImportWrite(_device: Device, writeIndex: number): BulkWrite {
  const commission = { id: randomUUID(), name: `Commission ${writeIndex}`, colour: 'teal' };
  const members = times(4, (index) => ({
    id: randomUUID(),
    firstName: `Member ${writeIndex}.${index}`,
    commissions: [0],
  }));
  const rowKeys = [commission.id, ...members.flatMap(({ id }) => [id, id + commission.id])];
  return { path: '/roster/import', body: { commissions: [commission], members }, rowKeys };
}

async function readRowKeys(device: Device): Promise<Set<string>> {
  const { meetings, members, commissions, memberships } = await device.snapshot();
  return new Set([
    ...[...meetings, ...members, ...commissions].map(({ id }) => id),
    ...memberships.map(({ memberId, commissionId }) => memberId + commissionId),
  ]);
}

test('after SIGKILL amid writes, each confirmed write is stored and no write is partial', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const councils = await Promise.all(times(6, () => seedCouncil(server.url, TOWN)));
  let confirmedCount = 0;

  async function writeUntilKilled(device: Device, buildWrite: typeof buildSeriesWrite) {
    const confirmedKeys: string[] = [];
    for (let writeIndex = 0; ; writeIndex++) {
      const { path, body, rowKeys } = buildWrite(device, writeIndex);
      const response = await device.send('POST', path, body).catch(() => null);
      if (!response) return { device, confirmedKeys, unconfirmedKeys: rowKeys };
      expect(response.error).toBeUndefined();
      confirmedKeys.push(...rowKeys);
      confirmedCount += 1;
      if (confirmedCount === 30) void server.stop('SIGKILL');
    }
  }
  const results = await Promise.all(
    councils.map(({ creator }, index) =>
      writeUntilKilled(creator, index % 2 ? buildSeriesWrite : buildImportWrite)
    )
  );

  expect(confirmedCount).toBeGreaterThanOrEqual(30);
  const { url } = await deployment.startServer();
  for (const { device, confirmedKeys, unconfirmedKeys } of results) {
    const storedKeys = await readRowKeys(device.via({ url }));
    expect(confirmedKeys.filter((key) => !storedKeys.has(key))).toEqual([]);
    expect(unconfirmedKeys.filter((key) => storedKeys.has(key))).toBeOneOf([[], unconfirmedKeys]);
  }
});

describe.each([
  ['a series', buildSeriesWrite],
  ['an import', buildImportWrite],
])('after SIGKILL at the last statement of %s', (_name, buildWrite) => {
  async function interruptWrite() {
    const deployment = await createDeployment();
    const server = await deployment.startProxiedServer();
    const { creator } = await seedCouncil(server.url, TOWN);
    const { revision } = await creator.snapshot();
    const initialKeys = await readRowKeys(creator);
    const write = buildWrite(creator, 0);

    const lastStatement = server.proxy.dropPacketsFrom(`"revision":${revision + 1},`);
    const failure = expect(creator.send('POST', write.path, write.body)).rejects.toThrow();
    await lastStatement;
    await server.stop('SIGKILL');
    server.proxy.refuseConnections();
    await failure;

    const { url } = await deployment.startServer();
    return { device: creator.via({ url }), write, initialKeys };
  }

  test('none of its rows is stored', async () => {
    const { device, initialKeys } = await interruptWrite();

    expect(await readRowKeys(device)).toEqual(initialKeys);
  });

  test('a retry stores all of its rows', async () => {
    const { device, write, initialKeys } = await interruptWrite();

    await device.call('POST', write.path, write.body);

    expect(await readRowKeys(device)).toEqual(new Set([...initialKeys, ...write.rowKeys]));
  });
});

test('a project lock expires when its holder vanishes without closing the connection', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProxiedServer();
  const otherServer = await deployment.startServer();
  const { creator } = await seedCouncil(otherServer.url, TOWN);
  const body = creator.draft({ ...planFinanceMeeting(), title: 'Budget review' });

  const insertStatement = server.proxy.dropPacketsFrom(body.title);
  const failure = expect(
    creator.via({ url: server.url }).send('POST', '/meetings', body)
  ).rejects.toThrow();
  await insertStatement;
  await server.stop('SIGKILL');
  await failure;

  await expect
    .poll(() => outcome(creator.send('POST', '/meetings', body)), { timeout: 40_000 })
    .toBe(201);
});

test('a delayed notification of a killed process is sent by the next process', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const { creator, join } = await seedCouncil(server.url, TOWN);
  const marc = await join('Marc');
  const meeting = await creator.cancel(await creator.schedule(planFinanceMeeting()));
  await server.stop('SIGKILL');

  const { url } = await deployment.startServer();
  const { notices } = await listen(marc.via({ url }));
  await deployment.expireNotificationDelay(marc.projectId);

  await expect
    .poll(() => notices)
    .toMatchObject([{ type: 'meeting_cancelled', refId: meeting.id }]);
});

test("a notification committed but not published reaches another process's stream", async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProxiedServer();
  const otherServer = await deployment.startServer();
  const { creator, join } = await seedCouncil(otherServer.url, TOWN);
  const { notices } = await listen(await join('Marc'));

  const publishStatement = server.proxy.dropPacketsFrom('notice');
  const meeting = await creator.via({ url: server.url }).schedule(planFinanceMeeting());
  await publishStatement;
  await server.stop('SIGKILL');

  await expect.poll(() => notices).toMatchObject([{ type: 'meeting_new', refId: meeting.id }]);
});
