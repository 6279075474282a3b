import { randomBytes } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { dropDatabase, ensureDatabase } from '../../../dev/database';
import { seedCouncil } from '../../server/client';
import { createDeployment } from '../support/deployment';
import { planFinanceMeeting } from '../support/futureSlots';
import { TOWN } from '../support/town';

test('the server exits with a message when its database is unreachable', async () => {
  const deployment = await createDeployment();
  const proxy = await deployment.startProxy();
  proxy.refuseConnections();

  await expect(deployment.startServer({ DATABASE_URL: proxy.databaseUrl })).rejects.toThrow(
    'The database cannot be prepared'
  );
});

test('the server exits with a message when its database cannot store Unicode', async () => {
  const deployment = await createDeployment();
  const name = `quorate_test_${randomBytes(6).toString('hex')}`;
  await deployment.runQuery(
    `create database ${name} template template0 encoding 'LATIN1' locale 'C'`
  );
  onTestFinished(() => dropDatabase(name));

  await expect(
    deployment.startServer({ DATABASE_URL: await ensureDatabase(name) })
  ).rejects.toThrow('The database encoding is LATIN1');
});

test("the database's date style and time zone do not change the times returned", async () => {
  const deployment = await createDeployment();
  const [{ name }] = await deployment.runQuery('select current_database() as name');
  await deployment.runQuery(`alter database ${name} set datestyle = 'SQL, DMY'`);
  await deployment.runQuery(`alter database ${name} set timezone = 'Asia/Kathmandu'`);
  const { creator } = await seedCouncil((await deployment.startServer()).url, TOWN);

  const meeting = await creator.schedule(planFinanceMeeting(30));

  expect((await creator.snapshot()).meetings).toEqual([meeting]);
});
