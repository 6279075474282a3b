import { randomUUID } from 'node:crypto';

import { DAY, HOUR, toSlot } from '@quorate/core';
import { describe, expect, test } from 'vitest';

import { type Device, newDevice, seedCouncil, send } from '../../server/client';
import { buildSeriesBody, getFutureSlot } from '../support/futureSlots';
import { useMemoryCappedProcess } from '../support/processes';
import { outcome, tally, times } from '../support/town';

// An empty PROJECTS_PER_HOUR restores the default, which `startRelease` raises.
const server = useMemoryCappedProcess({ TRUST_PROXY: '127.0.0.1', PROJECTS_PER_HOUR: '' });

/** The project starts with the member and the commission of index 0. */
async function seedCreator(): Promise<Device> {
  const plan = { creator: 'Member 0', commissions: { 'Commission 0': [] } };
  return (await seedCouncil(server, plan)).creator;
}

function buildMember(index: number) {
  return { id: randomUUID(), firstName: `Member ${index}`, commissions: [] };
}

function buildCommission(index: number) {
  return { id: randomUUID(), name: `Commission ${index}`, colour: 'teal' };
}

function buildExpectedError(limit: string, maxCount: number) {
  return {
    code: 'limit_reached',
    limit,
    message: expect.stringContaining(`limit is ${maxCount} `),
  };
}

describe('one row per request', { timeout: 240_000 }, () => {
  test.each([
    {
      limit: 'members',
      maxCount: 200,
      initialCount: 1,
      addRow: (device: Device, index: number) =>
        device.send('POST', '/members', buildMember(index)),
    },
    {
      limit: 'commissions',
      maxCount: 50,
      initialCount: 1,
      addRow: (device: Device, index: number) =>
        device.send('POST', '/commissions', buildCommission(index)),
    },
    {
      limit: 'storedCommissions',
      maxCount: 500,
      initialCount: 1,
      async addRow(device: Device, index: number) {
        const response = await device.send('POST', '/commissions', buildCommission(index));
        if (!response.error) await device.call('DELETE', `/commissions/${response.body.id}`);
        return response;
      },
    },
    {
      limit: 'polls',
      maxCount: 1000,
      initialCount: 0,
      addRow: (device: Device) =>
        device.send('POST', '/polls', device.draftPoll({ options: ['Yes', 'No'] })),
    },
    {
      limit: 'upcomingAbsences',
      maxCount: 200,
      initialCount: 0,
      addRow: (device: Device, index: number) =>
        device.send('POST', '/absences', { id: randomUUID(), ...getFutureSlot(index) }),
    },
    {
      limit: 'snapshotAbsences',
      maxCount: 400,
      initialCount: 0,
      addRow(device: Device) {
        const pastSlot = toSlot({ from: Date.now() - DAY, to: Date.now() - HOUR });
        return device.send('POST', '/absences', { id: randomUUID(), ...pastSlot });
      },
    },
  ])('$limit stops at $maxCount', async ({ limit, maxCount, initialCount, addRow }) => {
    const creator = await seedCreator();
    for (let index = initialCount; index < maxCount; index++)
      expect(await outcome(addRow(creator, index))).toBe(201);

    expect((await addRow(creator, maxCount)).error).toEqual(buildExpectedError(limit, maxCount));
  });
});

describe('all rows in one request', () => {
  test.each([
    {
      limit: 'seriesDates',
      maxCount: 120,
      sendRows: (device: Device, count: number) =>
        device.send(
          'POST',
          '/series',
          buildSeriesBody(device, 0, count, { commissions: ['Commission 0'] })
        ),
    },
    {
      limit: 'members',
      maxCount: 200,
      sendRows: (device: Device, count: number) =>
        device.send('POST', '/roster/import', {
          commissions: [],
          members: times(count, buildMember),
        }),
    },
    {
      limit: 'commissions',
      maxCount: 50,
      sendRows: (device: Device, count: number) =>
        device.send('POST', '/roster/import', {
          commissions: times(count, buildCommission),
          members: [],
        }),
    },
  ])('$limit stops at $maxCount', async ({ limit, maxCount, sendRows }) => {
    const creator = await seedCreator();

    expect((await sendRows(creator, maxCount + 1)).error).toEqual(
      buildExpectedError(limit, maxCount)
    );
    expect((await sendRows(creator, maxCount)).error).toBeUndefined();
  });
});

describe('default rate limits', () => {
  test('an address creates 60 projects an hour', async () => {
    const endpoint = { url: server.url, headers: { 'x-forwarded-for': '192.0.2.1' } };
    const createProject = () =>
      send(endpoint, 'POST', '/projects', { name: 'Club', firstName: 'Lea', ...newDevice() });
    for (let index = 0; index < 60; index++) expect(await outcome(createProject())).toBe(201);

    expect((await createProject()).error).toMatchObject({
      code: 'too_many_attempts',
      message: 'The limit is 60 new projects an hour.',
    });
  });

  test('a token sends 3,000 requests a minute', async () => {
    const device = await (await seedCouncil(server)).join();
    const readDevice = () => device.send('GET', '/device');
    for (let batch = 0; batch < 60; batch++)
      expect(await tally(times(50, readDevice))).toEqual({ 200: 50 });

    expect((await readDevice()).error).toMatchObject({
      code: 'too_many_attempts',
      message: 'The limit is 3000 requests a minute.',
    });
  });
});
