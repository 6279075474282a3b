import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { REFERENCE_PATH, renderReference } from '../../../dev/apiReference/renderReference';
import { ROUTES } from '../support/routeRequests';

test('docs/api.md equals the output of "npm run docs:api"', async () => {
  expect(readFileSync(REFERENCE_PATH, 'utf8')).toBe(await renderReference(ROUTES));
});
