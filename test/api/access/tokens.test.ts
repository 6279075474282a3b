import { beforeAll, describe, expect, test } from 'vitest';

import type { Device } from '../../server/client';
import { useApi } from '../support/api';
import { ROUTES, sendValidRequest } from '../support/routeRequests';
import { type SampleProject, seedSampleProject } from '../support/sampleProject';

const api = useApi();

function listRoutes(...accessLevels: string[]) {
  return ROUTES.filter(({ access }) => accessLevels.includes(access));
}

function listRouteNames(access: string): string[] {
  return listRoutes(access)
    .map(({ method, url }) => `${method} ${url}`)
    .sort();
}

test('only these routes need no token', () => {
  expect(listRouteNames('anyone')).toEqual([
    'GET /feeds/:secret.ics',
    'GET /health',
    'POST /projects',
    'POST /projects/join',
  ]);
});

test('only these routes accept a token with no name', () => {
  expect(listRouteNames('token')).toEqual([
    'GET /device',
    'GET /projects/:id/roster',
    'POST /members',
    'POST /members/:id/claim',
  ]);
});

test.each(ROUTES)('$method $url accepts the valid request that these tests use', async (route) => {
  const { error } = await sendValidRequest(route, await seedSampleProject(api.endpoint));

  expect(error).toBeUndefined();
});

interface TokenCase {
  name: string;
  createDevice(project: SampleProject): Promise<Device> | Device;
  expected: { code: string; reason?: string };
}

const TOKEN_CASES: TokenCase[] = [
  {
    name: 'no token',
    createDevice: ({ marc }) => marc.via({ token: undefined }),
    expected: { code: 'unknown_token' },
  },
  {
    name: 'a token that was never issued',
    createDevice: ({ marc }) => marc.via({ token: 'x'.repeat(43) }),
    expected: { code: 'unknown_token' },
  },
  {
    name: 'a feed secret as the token',
    createDevice: ({ marc, feedSecret }) => marc.via({ token: feedSecret }),
    expected: { code: 'unknown_token' },
  },
  {
    name: 'the token of a device that left',
    async createDevice({ marc, memberId }) {
      await marc.call('DELETE', `/members/${memberId('Marc')}/claim`);
      return marc;
    },
    expected: { code: 'unknown_token', reason: 'left' },
  },
  {
    name: 'the token of a deleted member',
    async createDevice({ creator, marc, memberId }) {
      await creator.call('DELETE', `/members/${memberId('Marc')}`);
      return marc;
    },
    expected: { code: 'unknown_token', reason: 'member_deleted' },
  },
  {
    name: 'a nameless token of an old code',
    async createDevice({ creator, join, projectId }) {
      const device = await join();
      await creator.call('POST', `/projects/${projectId}/code`);
      return device;
    },
    expected: { code: 'unknown_token', reason: 'code_regenerated' },
  },
  {
    name: 'a token of a deleted project',
    async createDevice({ creator, projectId }) {
      await creator.call('DELETE', `/projects/${projectId}`);
      return creator;
    },
    expected: { code: 'project_deleted' },
  },
  {
    name: 'a token with no name',
    createDevice: ({ join }) => join(),
    expected: { code: 'name_required' },
  },
  {
    name: 'a token whose name was taken',
    async createDevice({ marc, join }) {
      await join('Marc', { takeOver: true });
      return marc;
    },
    expected: { code: 'name_required', reason: 'name_taken' },
  },
];

describe.each(TOKEN_CASES)('with $name', ({ createDevice, expected }) => {
  const routes =
    expected.code === 'name_required' ? listRoutes('member') : listRoutes('member', 'token');
  let project: SampleProject;
  let device: Device;
  beforeAll(async () => {
    project = await seedSampleProject(api.endpoint);
    device = await createDevice(project);
  });

  test.each(routes)(`$method $url returns ${expected.code}`, async (route) => {
    const { error } = await sendValidRequest(route, project, device);

    expect({ code: error?.code, reason: error?.reason }).toEqual(expected);
  });
});
