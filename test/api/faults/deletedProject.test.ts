import { expect, test } from 'vitest';

import { seedCouncil, send } from '../../server/client';
import { runRestoreProject } from '../support/commands';
import { createDeployment, type Deployment } from '../support/deployment';
import { seedSampleProject } from '../support/sampleProject';
import { outcome } from '../support/town';

async function seedDeletedProject(url: string) {
  const project = await seedSampleProject({ url });
  const { revision, since, ...content } = await project.marc.snapshot();
  await project.creator.call('DELETE', `/projects/${project.projectId}`);
  return { ...project, content };
}

async function setUpDeletedProject() {
  const deployment = await createDeployment();
  const server = await deployment.startServer();
  const runRestore = (...args: string[]) => runRestoreProject(deployment.databaseUrl, ...args);
  return { deployment, server, runRestore, project: await seedDeletedProject(server.url) };
}

/** Counts the rows of any table that contain `projectId` in any column. */
async function countProjectRows({ runQuery }: Deployment, projectId: string): Promise<number> {
  const tables = await runQuery("select tablename from pg_tables where schemaname = 'public'");
  const queries = tables.map(({ tablename }) => `select from ${tablename} t where t::text ~ $1`);
  return (await runQuery(queries.join(' union all '), [projectId])).length;
}

test('with no argument, the command lists the deleted projects', async () => {
  const { runRestore, project } = await setUpDeletedProject();

  expect(await runRestore()).toContain(`${project.projectId}  Town Council  (deleted`);
});

test('the command finds a project by name in any case, and prints its code', async () => {
  const { runRestore, project } = await setUpDeletedProject();

  expect(await runRestore('town', 'council')).toBe(
    `Town Council is restored. Its code is ${project.code}.\n`
  );
});

test('a restored project has its content, tokens, feeds and code', async () => {
  const { server, runRestore, project } = await setUpDeletedProject();

  await runRestore(project.projectId);

  expect(await project.marc.snapshot()).toMatchObject(project.content);
  expect(await outcome(send(server, 'GET', `/feeds/${project.feedSecret}.ics`))).toBe(200);
  expect(await outcome((await project.join()).send('GET', '/device'))).toBe(200);
});

test('the command prints the code of a project that is not deleted', async () => {
  const { server, runRestore } = await setUpDeletedProject();
  const { projectId, code } = await seedCouncil(server.url, { name: 'Club' });

  expect(await runRestore(projectId)).toBe(`Club was not deleted. Its code is ${code}.\n`);
});

test('the command fails on an unknown name', async () => {
  const { runRestore } = await setUpDeletedProject();

  await expect(runRestore('Club')).rejects.toThrow('No project has this id or name.');
});

test('the command restores nothing when two projects have the name', async () => {
  const { server, runRestore, project } = await setUpDeletedProject();
  await seedCouncil(server.url, { name: 'Town Council' });

  await expect(runRestore('Town Council')).rejects.toThrow(project.projectId);
  expect(await outcome(project.marc.send('GET', '/device'))).toBe('project_deleted');
});

test('every row of a deleted project is erased after 30 days, and none after 29', async () => {
  const { deployment, server, project: expired } = await setUpDeletedProject();
  const recent = await seedDeletedProject(server.url);
  const expectedRowCount = await countProjectRows(deployment, recent.projectId);
  await server.stop();
  const backdate = 'update projects set deleted_at = deleted_at - $2::interval where id = $1';
  await deployment.runQuery(backdate, [expired.projectId, `${30 * 24} hours`]);
  await deployment.runQuery(backdate, [recent.projectId, `${29 * 24} hours`]);

  await deployment.startServer();

  await expect.poll(() => countProjectRows(deployment, expired.projectId)).toBe(0);
  expect(await countProjectRows(deployment, recent.projectId)).toBe(expectedRowCount);
});
