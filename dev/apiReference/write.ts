import { writeFile } from 'node:fs/promises';

import { runProgram } from '../../server/src/program';
import { loadRouteTable } from '../../test/server/memory/server';
import { REFERENCE_PATH, renderReference } from './renderReference';

runProgram(async () => {
  await writeFile(REFERENCE_PATH, await renderReference(await loadRouteTable()));
});
