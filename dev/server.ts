import { createStreamGateway } from '../server/src/features/notifications/streamGateway';
import { runProgram, stopOnSignal } from '../server/src/program';
import { startServer } from '../server/src/server';
import { readDatabaseSettings, readSettings } from '../server/src/settings';
import { openPostgresStore } from '../server/src/store/postgres';
import { ensureDatabase } from './database';
import { seedDemo } from './demo';
import { DEMO_COUNCIL } from './demoCouncil';
import { createLocalPushGateway } from './localPush';

runProgram(async () => {
  const { env } = process;
  const DATABASE_URL = env.DATABASE_URL || (await ensureDatabase('quorate_dev'));
  const store = await openPostgresStore(readDatabaseSettings({ ...env, DATABASE_URL }));
  const given = readSettings({ LOG_LEVEL: 'warn', ...env });
  const settings = { ...given, appUrl: new URL(env.APP_URL || given.appUrl).origin };

  const push = createLocalPushGateway();
  const stream = createStreamGateway(store.signals);
  push.onSend(({ memberId, type, refId, notice }) => stream.send(memberId, type, refId, notice));
  const server = await startServer({ settings, store, push, clock: Date });
  stopOnSignal(server);

  const demos = await store.directory.projects.withIdOrName(DEMO_COUNCIL.name);
  const { code } = demos.find(({ deletedAt }) => !deletedAt) ?? (await seedDemo(server.localUrl));
  console.log(`The API is at ${settings.publicUrl}`);
  console.log(`Join ${DEMO_COUNCIL.name} (Marc has clashes): ${settings.appUrl}/join/${code}`);
});
