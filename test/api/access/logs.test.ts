import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, test } from 'vitest';

import { send } from '../../server/client';
import type { Release } from '../../server/release';
import { createDeployment } from '../support/deployment';
import {
  buildValidRequest,
  getAuthorisedDevice,
  ROUTES,
  sendRequest,
  sendValidRequest,
} from '../support/routeRequests';
import { type SampleProject, seedSampleProject } from '../support/sampleProject';

/** Makes every write fail with an error message that quotes the row. */
const INSTALL_FAILING_TRIGGERS = `
  create function quote_row() returns trigger language plpgsql
    as $$ begin raise exception 'Rejected: % %', old, new; end $$;
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('create trigger quote_row before insert or update or delete on %I
        for each row execute function quote_row()', name);
    end loop;
  end $$`;

async function setUpTraceLogging() {
  const deployment = await createDeployment();
  const server = await deployment.startProxiedServer({ LOG_LEVEL: 'trace' });
  return { deployment, server, project: await seedSampleProject(server) };
}

function listPrivateValues({ code, feedSecret, creator, marc }: SampleProject): string[] {
  const names = ['Private', 'Town Council', 'Marc', 'Inès', 'Zoé', 'Finance'];
  return [...names, code, feedSecret, creator.token, marc.token];
}

/** Stops `server`, which flushes its log, and returns those of `values` that the log contains. */
async function findLoggedValues(server: Release, values: string[]): Promise<string[]> {
  await server.stop();
  return values.filter((value) => server.output().includes(value));
}

async function sendToEveryRoute(project: SampleProject) {
  const responses = [];
  for (const route of ROUTES) responses.push(await sendValidRequest(route, project));
  return responses;
}

describe('the log contains no name or secret', { timeout: 180_000 }, () => {
  test('after a successful request to every route', async () => {
    const { server } = await setUpTraceLogging();
    const privateValues: string[] = [];

    for (const route of ROUTES) {
      const project = await seedSampleProject(server);
      const { body } = await sendValidRequest(route, project);
      const issuedSecrets = [body?.code, body?.deviceToken, body?.url].filter(Boolean);
      privateValues.push(...listPrivateValues(project), ...issuedSecrets);
    }

    expect(await findLoggedValues(server, privateValues)).toEqual([]);
  });

  test('after malformed JSON to every route', async () => {
    const { server, project } = await setUpTraceLogging();

    for (const route of ROUTES) {
      const request = { ...buildValidRequest(route, project), body: '{"firstName": Private' };
      await sendRequest(getAuthorisedDevice(route, project), route, request);
    }

    expect(await findLoggedValues(server, listPrivateValues(project))).toEqual([]);
  });

  test('after valid and malformed HTTP requests with a secret in the URL', async () => {
    const { server, project } = await setUpTraceLogging();
    const feedPath = `/feeds/${project.feedSecret}.ics`;

    for (const path of [`/join/${project.code}`, feedPath, `${feedPath}/extra`, `${feedPath}%zz`]) {
      await send(server, 'GET', path);
      for (const headerLine of ['Host: localhost', 'not a header']) {
        const socket = connect(server.port, '127.0.0.1');
        await once(socket.end(`GET ${path} HTTP/1.1\r\n${headerLine}\r\n\r\n`).resume(), 'close');
      }
    }

    expect(await findLoggedValues(server, listPrivateValues(project))).toEqual([]);
  });

  test('after database errors that quote rows', async () => {
    const { deployment, server, project } = await setUpTraceLogging();
    await deployment.runQuery(INSTALL_FAILING_TRIGGERS);

    await sendToEveryRoute(project);

    expect(await findLoggedValues(server, listPrivateValues(project))).toEqual([]);
    expect(server.output()).toContain('"type":"DatabaseError"');
  });

  test('after a database outage, which logs each route by its pattern', async () => {
    const { server, project } = await setUpTraceLogging();
    server.proxy.refuseConnections();

    await sendToEveryRoute(project);

    expect(await findLoggedValues(server, listPrivateValues(project))).toEqual([]);
    for (const { method, url } of ROUTES)
      expect(server.output()).toContain(`"method":"${method}","route":"${url}"`);
  });
});

test('a response never quotes a database error', async () => {
  const { deployment, project } = await setUpTraceLogging();
  await deployment.runQuery(INSTALL_FAILING_TRIGGERS);

  const failures = (await sendToEveryRoute(project)).filter(({ status }) => status >= 500);

  expect(failures).not.toHaveLength(0);
  for (const { body } of failures)
    expect(body).toEqual({
      error: { code: 'internal', message: 'Something went wrong on the server.' },
    });
});
