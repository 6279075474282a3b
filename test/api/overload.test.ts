import { afterEach, expect, test, vi } from 'vitest';

import type { Answer, Device } from '../server/client';
import { listen } from '../server/events';
import { useApi } from './support/api';
import { planFinanceMeeting } from './support/futureSlots';
import { outcome, tally, times } from './support/town';

const PROJECT_LIMIT = 2;
const PROJECT_COUNT = 2;

const api = useApi({ env: { MAX_PENDING_REQUESTS: String(PROJECT_LIMIT * PROJECT_COUNT) } });

let resumeWrites = () => {};
let blockedSaves: Promise<Answer>[] = [];
afterEach(async () => {
  resumeWrites();
  await Promise.all(blockedSaves);
});

/** Uses up the limit of each device's project, with saves that wait for `resumeWrites`. */
async function startBlockedSaves(devices: Device[]) {
  const resumed = new Promise<void>((resolve) => (resumeWrites = resolve));
  const { write } = api.store;
  const writeSpy = vi
    .spyOn(api.store, 'write')
    .mockImplementation((projectId, work) => resumed.then(() => write(projectId, work)));
  blockedSaves = devices.flatMap((device) =>
    times(PROJECT_LIMIT, (index) =>
      device.send('POST', '/meetings', device.draft(planFinanceMeeting(index)))
    )
  );
  await expect.poll(() => writeSpy.mock.calls).toHaveLength(blockedSaves.length);
  writeSpy.mockRestore();
}

/** Uses up the limit of the process, and returns a device of a project with no pending request. */
async function overloadProcess(): Promise<Device> {
  const devices: Device[] = [];
  while (devices.length <= PROJECT_COUNT) devices.push((await api.council()).creator);
  const [idleDevice, ...busyDevices] = devices;
  await startBlockedSaves(busyDevices);
  return idleDevice;
}

test("a request over its project's limit gets 503 with Retry-After", async () => {
  const { creator } = await api.council();
  await startBlockedSaves([creator]);

  expect(await creator.send('GET', '/device')).toMatchObject({
    status: 503,
    headers: { 'retry-after': '3' },
    error: { code: 'unavailable', retryAfter: 3 },
  });
});

test('a project at its limit does not cause refusals in another project', async () => {
  const [busy, idle] = [await api.council(), await api.council()];
  await startBlockedSaves([busy.creator]);

  expect(await outcome(idle.creator.send('GET', '/device'))).toBe(200);
});

test("a request over the process's limit gets 503", async () => {
  const device = await overloadProcess();

  expect(await outcome(device.send('GET', '/device'))).toBe('unavailable');
});

test("a request without a token is subject to the process's limit", async () => {
  await overloadProcess();

  expect(await outcome(api.send('GET', '/feeds/unknown.ics'))).toBe('unavailable');
});

test('an overloaded process answers /health', async () => {
  await overloadProcess();

  expect(await outcome(api.send('GET', '/health'))).toBe(200);
});

test('an overloaded process accepts a stream', async () => {
  const device = await overloadProcess();

  expect((await listen(device)).revisions).toHaveLength(1);
});

test('open streams do not count as pending requests', async () => {
  const { creator } = await api.council();
  await Promise.all(times(PROJECT_LIMIT, () => listen(creator)));

  expect(await outcome(creator.send('GET', '/device'))).toBe(200);
});

test('requests are accepted again once the pending ones succeed', async () => {
  const { creator } = await api.council();
  await startBlockedSaves([creator]);

  resumeWrites();

  expect(await tally(blockedSaves)).toEqual({ 201: PROJECT_LIMIT });
  expect(await outcome(creator.send('GET', '/device'))).toBe(200);
});

test('failed requests do not stay counted', async () => {
  const { creator, projectId } = await api.council();

  for (let index = 0; index <= PROJECT_LIMIT; index += 1)
    expect(await outcome(creator.send('GET', `/meetings/${projectId}`))).toBe('not_found');
});
