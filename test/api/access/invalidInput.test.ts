import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { RouteEntry } from '../../../server/src/http/routeTable';
import { useApi } from '../support/api';
import { type JsonNode, listNodes, replaceNode } from '../support/jsonPaths';
import {
  buildValidRequest,
  getAuthorisedDevice,
  ROUTES,
  sendRequest,
} from '../support/routeRequests';
import { seedSampleProject } from '../support/sampleProject';

const api = useApi({ env: { REQUESTS_PER_MINUTE: '1000000' } });

const FUZZ_OPTIONS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: 100, endOnFailure: true };

const BOUNDARY_VALUES = [
  [undefined, null, true, false, 0, -1, 1.5, 2 ** 31, 1e308],
  [[], [null], [[]], [{}], {}, { length: 1e9 }, { toString: 1, valueOf: 1 }],
  ['', ' ', '\u0000', '\ud800', '\u200b', '\uffff', '😀'.repeat(30), 'a'.repeat(2000)],
  ['"\'\\;,{}', '${path}', '\\u0000', 'a\r\nb', '%', '..', '__proto__', 'constructor'],
  ['00000000-0000-0000-0000-000000000000', 'PST', 'Etc/Unknown', 'Pacific/Kiritimati', 'text'],
  ['2083-02-30T10:00Z', '2083-12-31T23:59:60Z', '2000-01-01T00:00+14:00', '0000-01-01T00:00Z'],
  ['2100-12-31T23:59:59.999999999-14:59', '2100-12-31', '2083-02-30', 'infinity'],
].flat();

async function createFuzzTarget(route: RouteEntry) {
  const project = await seedSampleProject(api.endpoint);
  const example = buildValidRequest(route, project);
  // A route that takes no body is sent one too.
  const nodes = listNodes({ ...example, body: example.body ?? {} });
  const paths = nodes.map(({ path }) => path);
  let version = 1;

  /** Sends a valid request with `mutations` applied. `useApi` checks the response's schema. */
  async function expectNoServerError(mutations: JsonNode[]): Promise<void> {
    // Without the current version, every edit after the first would stop at `stale_version`.
    const versions = paths
      .filter((path) => path.at(-1) === 'version')
      .map((path) => ({ path, value: version }));
    let request = buildValidRequest(route, project);
    for (const node of [...versions, ...mutations]) request = replaceNode(request, node);

    const { status, body } = await sendRequest(getAuthorisedDevice(route, project), route, request);

    expect(status, JSON.stringify(mutations)).toBeLessThan(500);
    version = (body?.meetings?.[0] ?? body)?.version ?? version;
  }

  const validValues = [...Object.values(project.ids), ...nodes.map(({ value }) => value)];
  return { paths, validValues, expectNoServerError };
}

describe.each(ROUTES)('$method $url returns no 5xx', { timeout: 180_000 }, (route) => {
  test('for each boundary value in each field', async () => {
    const { paths, expectNoServerError } = await createFuzzTarget(route);

    for (const path of paths)
      for (const value of BOUNDARY_VALUES) await expectNoServerError([{ path, value }]);
  });

  test('for seeded random values in up to three fields', async () => {
    const { paths, validValues, expectNoServerError } = await createFuzzTarget(route);
    const value = fc.oneof(
      fc.constantFrom(...BOUNDARY_VALUES),
      fc.constantFrom(...validValues),
      fc.string({ unit: 'binary' }),
      fc.date({ min: new Date('1999-12-30'), max: new Date('2101-01-02') }),
      fc.jsonValue()
    );
    const mutation = fc.record({ path: fc.constantFrom(...paths), value });

    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), expectNoServerError),
      FUZZ_OPTIONS
    );
  });
});
