import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, test } from 'vitest';

import { seedCouncil } from '../../server/client';
import { listen } from '../../server/events';
import { isListening } from '../../server/port';
import { createDeployment } from '../support/deployment';
import { planFinanceMeeting } from '../support/futureSlots';
import { lockProject, waitForBlockedQueries } from '../support/locks';
import { outcome, TOWN } from '../support/town';

const WARNING_OR_ERROR_LINE = /"level":[456]0/;

test('SIGTERM closes the streams and exits with code 0 and no warning', async () => {
  const server = await (await createDeployment()).startServer();
  const stream = await listen((await seedCouncil(server.url)).creator);

  expect(await server.stop('SIGTERM')).toBe(0);
  await expect.poll(() => stream.ended).toBe(true);
  expect(server.output()).not.toMatch(WARNING_OR_ERROR_LINE);
  expect(server.output()).not.toContain('Shutdown timed out');
});

test('SIGTERM lets a save in progress finish', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const { creator, projectId } = await seedCouncil(server.url, TOWN);
  const releaseLock = await lockProject(deployment.databaseUrl, projectId);
  const save = creator.send('POST', '/meetings', creator.draft(planFinanceMeeting()));
  await waitForBlockedQueries(deployment.databaseUrl, 1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => isListening(server.port)).toBe(false);
  await releaseLock();

  expect(await outcome(save)).toBe(201);
  expect(await exitCode).toBe(0);
});

test('SIGTERM disconnects a client that never sends its request body', async () => {
  const server = await (await createDeployment()).startServer();
  const client = connect(server.port, '127.0.0.1').on('error', () => undefined);
  client.write(
    'POST /projects HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Length: 9\r\n\r\n'
  );
  await once(client, 'data');

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(server.output()).not.toContain('Shutdown timed out');
});

test.each(['refuseConnections', 'dropPackets'] as const)(
  'SIGTERM ends the process during an outage by %s',
  async (fault) => {
    const server = await (await createDeployment()).startProxiedServer();
    await listen((await seedCouncil(server.url)).creator);
    server.proxy[fault]();

    expect(await server.stop('SIGTERM')).toBe(0);
  }
);
