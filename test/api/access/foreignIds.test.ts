import { describe, expect, test } from 'vitest';

import type { RouteEntry } from '../../../server/src/http/routeTable';
import { useApi } from '../support/api';
import { listNodes, replaceNode } from '../support/jsonPaths';
import {
  buildValidRequest,
  getAuthorisedDevice,
  ROUTES,
  sendRequest,
} from '../support/routeRequests';
import { type SampleProject, seedSampleProject } from '../support/sampleProject';
import { outcome } from '../support/town';

const api = useApi();

function seedTwoProjects() {
  return Promise.all([seedSampleProject(api.endpoint), seedSampleProject(api.endpoint)]);
}

/** Reads the store directly, because a cached snapshot would hide a cross-project write. */
function readRows({ projectId }: SampleProject) {
  return api.store.read(projectId, async (data) => [
    await data.project.get(),
    await data.roster.get(),
    await data.meetings.listSerialisedEndingAfter(0),
    await data.snapshot.readJsonArrays(0),
  ]);
}

/** Whether a request names a stored row, in its path or in a body field such as `memberId`. */
function hasRowReference({ url, body }: RouteEntry): boolean {
  return (
    url.includes(':id') || /"(?!deviceId)\w+Ids?":/.test(JSON.stringify(body?.describe() ?? {}))
  );
}

describe('a reference to a row of another project returns not_found', () => {
  test.each(ROUTES.filter(hasRowReference))('$method $url', async (route) => {
    expect.hasAssertions();
    const [own, foreign] = await seedTwoProjects();
    const request = buildValidRequest(route, own);

    for (const { path, value } of listNodes(request)) {
      const idName = Object.keys(own.ids).find((name) => own.ids[name] === value);
      if (!idName) continue;
      const foreignRequest = replaceNode(request, { path, value: foreign.ids[idName] });
      const { error } = await sendRequest(getAuthorisedDevice(route, own), route, foreignRequest);
      expect(error?.code, path.join('.')).toBe('not_found');
    }
  });
});

describe("a write leaves another project unchanged, even when new rows reuse that project's ids", () => {
  test.each(ROUTES.filter(({ method }) => method !== 'GET'))('$method $url', async (route) => {
    const [own, foreign] = await seedTwoProjects();
    const expectedRows = await readRows(foreign);
    let request = buildValidRequest(route, own);
    for (const { path, value } of listNodes(request)) {
      const isNewId = path.at(-1) === 'id' && !Object.values(own.ids).includes(value);
      const collectionName = path.at(-3) ?? route.url.split('/')[1];
      const isFirstItem = path.at(-2) !== '1';
      if (isNewId && isFirstItem)
        request = replaceNode(request, { path, value: foreign.ids[collectionName] });
    }

    const { status, error } = await sendRequest(getAuthorisedDevice(route, own), route, request);

    expect(error).toBeUndefined();
    // Status 200 from a create would mean that it returned the other project's row.
    expect(status === 201).toBe(201 in route.response);
    expect(await readRows(foreign)).toEqual(expectedRows);
  });
});

test("a poll for all members returns not_found for another project's commission", async () => {
  const [{ creator }, foreign] = await seedTwoProjects();
  const body = {
    ...creator.draftPoll({ options: ['Yes', 'No'] }),
    commissionIds: [foreign.ids.commissions],
  };

  expect(await outcome(creator.send('POST', '/polls', body))).toBe('not_found');
});
