import { expect, test } from 'vitest';

import { type Device, seedCouncil } from '../../server/client';
import { listen } from '../../server/events';
import { createDeployment } from '../support/deployment';
import { getFutureSlot, planFinanceMeeting, saveManyMeetings } from '../support/futureSlots';
import { lockProject, waitForBlockedQueries } from '../support/locks';
import { outcome, tally, times, TOWN } from '../support/town';

async function setUpTwoProjects() {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const busy = await seedCouncil(server.url, TOWN);
  const idle = await seedCouncil(server.url, TOWN);
  return { deployment, server, busy, idle };
}

function sendSave(device: Device, hourIndex: number) {
  return device.send('POST', '/meetings', device.draft(planFinanceMeeting(hourIndex)));
}

test("saves queued on a locked project do not delay another project's save", async () => {
  const { deployment, busy, idle } = await setUpTwoProjects();
  const releaseLock = await lockProject(deployment.databaseUrl, busy.projectId);
  const queuedSaves = times(20, (index) => sendSave(busy.creator, index));
  await waitForBlockedQueries(deployment.databaseUrl, 1);

  const firstResponse = await Promise.race([sendSave(idle.creator, 0), ...queuedSaves]);

  expect(await outcome(firstResponse)).toBe(201);
  await releaseLock();
  await Promise.all(queuedSaves);
});

test('saves that time out on a locked project get 503 and are never applied', async () => {
  const { deployment, busy } = await setUpTwoProjects();
  const releaseLock = await lockProject(deployment.databaseUrl, busy.projectId);

  expect(await tally(times(20, (index) => sendSave(busy.creator, index)))).toEqual({
    unavailable: 20,
  });

  await releaseLock();
  const laterMeeting = await busy.creator.schedule(planFinanceMeeting(50));
  expect((await busy.creator.snapshot()).meetings).toEqual([laterMeeting]);
});

test("a save does not queue behind another project's large reads", async () => {
  const { busy, idle } = await setUpTwoProjects();
  await saveManyMeetings(busy.creator, 1000);
  const path = `/projects/${busy.projectId}/meetings?from=${getFutureSlot(0).start}&to=${getFutureSlot(999).end}`;
  let finishedReadCount = 0;
  const reads = times(60, () =>
    busy.creator.send('GET', path).finally(() => (finishedReadCount += 1))
  );
  await Promise.race(reads);

  await idle.creator.schedule(planFinanceMeeting());

  expect(finishedReadCount).toBeLessThan(40);
  await Promise.all(reads);
});

test("a delayed notification is sent before another project's lock times out", async () => {
  const { deployment, server, busy, idle } = await setUpTwoProjects();
  await busy.join('Marc');
  const { notices } = await listen(await idle.join('Marc'));
  for (const { creator } of [busy, idle])
    await creator.cancel(await creator.schedule(planFinanceMeeting()));
  await lockProject(deployment.databaseUrl, busy.projectId);

  await deployment.expireNotificationDelay(busy.projectId);
  await waitForBlockedQueries(deployment.databaseUrl, 1);
  await deployment.expireNotificationDelay(idle.projectId);

  await expect.poll(() => notices).toHaveLength(2);
  expect(server.output()).not.toContain('Task failed');
});
