import { describe, expect, test } from 'vitest';

import { newDevice, seedCouncil, send } from '../../server/client';
import { listen } from '../../server/events';
import { createDeployment } from '../support/deployment';
import { planFinanceMeeting } from '../support/futureSlots';
import { outcome, tally, TOWN } from '../support/town';

/** Each pooled connection that dropped packets has to time out once. */
const RECOVERY_POLL = { timeout: 60_000 };

describe.each(['refuseConnections', 'dropPackets'] as const)(
  'outage by %s',
  { timeout: 180_000 },
  (fault) => {
    test('requests get 503', async () => {
      const server = await (await createDeployment()).startProxiedServer();
      const { creator, code, projectId } = await seedCouncil(server.url, TOWN);

      server.proxy[fault]();

      expect(
        await tally([
          send(server, 'GET', '/health'),
          send(server, 'POST', '/projects/join', { code, ...newDevice() }),
          creator.send('GET', `/projects/${projectId}/snapshot`),
          creator.send('GET', `/projects/${projectId}/events`),
          creator.send('POST', '/meetings', creator.draft(planFinanceMeeting())),
        ])
      ).toEqual({ unavailable: 5 });
    });

    test('afterwards a save succeeds and reaches a stream that stayed open', async () => {
      const server = await (await createDeployment()).startProxiedServer();
      const { creator, join } = await seedCouncil(server.url, TOWN);
      const { revisions } = await listen(await join('Marc'));
      const body = creator.draft(planFinanceMeeting());

      server.proxy[fault]();
      server.proxy.resumeForwarding();

      await expect
        .poll(() => outcome(creator.send('POST', '/meetings', body)), RECOVERY_POLL)
        .toBe(201);
      await expect.poll(() => revisions.at(-1), RECOVERY_POLL).toBe(revisions[0] + 1);
    });
  }
);

test('a stream receives the events that its process missed during an outage', async () => {
  const deployment = await createDeployment();
  const server = await deployment.startProxiedServer();
  const otherServer = await deployment.startServer();
  const { creator, join } = await seedCouncil(server.url, TOWN);
  const { revisions, notices } = await listen(await join('Marc'));

  server.proxy.refuseConnections();
  const meeting = await creator.via({ url: otherServer.url }).schedule(planFinanceMeeting());
  server.proxy.resumeForwarding();

  await expect.poll(() => revisions.at(-1)).toBe(revisions[0] + 1);
  await expect.poll(() => notices).toMatchObject([{ refId: meeting.id }]);
});

test('a save that loses its connection mid-transaction gets 503 and can be retried', async () => {
  const server = await (await createDeployment()).startProxiedServer();
  const { creator } = await seedCouncil(server.url, TOWN);
  const body = creator.draft({ ...planFinanceMeeting(), title: 'Budget review' });

  void server.proxy.dropPacketsFrom(body.title).then(server.proxy.refuseConnections);
  expect(await outcome(creator.send('POST', '/meetings', body))).toBe('unavailable');

  server.proxy.resumeForwarding();
  await expect.poll(() => outcome(creator.send('POST', '/meetings', body))).toBe(201);
});

test('the server survives losing a connection while it sets up the session', async () => {
  const server = await (await createDeployment()).startProxiedServer();
  server.proxy.refuseConnections();
  server.proxy.resumeForwarding();

  // The scheduled jobs open the next pooled connection.
  await server.proxy.dropPacketsFrom('set timezone');
  server.proxy.refuseConnections();
  server.proxy.resumeForwarding();

  await expect.poll(() => outcome(send(server, 'GET', '/health'))).toBe(200);
});
