import { existsSync } from 'node:fs';

import { createStreamGateway } from './features/notifications/streamGateway';
import { WEB_BUILD } from './paths';
import { runProgram, stopOnSignal } from './program';
import { startServer } from './server';
import { readDatabaseSettings, readSettings } from './settings';
import { openPostgresStore } from './store/postgres';

runProgram(async () => {
  const settings = readSettings(process.env);
  const store = await openPostgresStore(readDatabaseSettings(process.env));
  const push = createStreamGateway(store.signals);
  const webRoot = existsSync(WEB_BUILD) ? WEB_BUILD : undefined;
  stopOnSignal(await startServer({ settings, store, push, clock: Date }, webRoot));
});
