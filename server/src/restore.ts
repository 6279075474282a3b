import { tidyLine, toInstant, toMillis } from '@quorate/core';

import type { ProjectRecord } from './features/projects/repository';
import { KEPT_AFTER_DELETION, restoreProject } from './features/projects/retention';
import { runProgram } from './program';
import { readDatabaseSettings } from './settings';
import { openPostgresStore } from './store/postgres';
import type { Store } from './store/store';

function describe({ id, name, createdAt, deletedAt }: ProjectRecord): string {
  const state = deletedAt
    ? `deleted ${deletedAt}, kept until ${toInstant(toMillis(deletedAt) + KEPT_AFTER_DELETION)}`
    : `open since ${createdAt}`;
  return `${id}  ${name}  (${state})`;
}

async function listDeletedProjects(store: Store): Promise<string> {
  const deleted = await store.directory.projects.deletedBy(toInstant(Date.now()));
  if (deleted.length === 0) return 'No deleted project is waiting to be erased.';
  const hint = 'Restore one with: npm run restore-project -- ID';
  return [...deleted.map(describe), hint].join('\n');
}

async function restoreAndDescribe(store: Store, idOrName: string): Promise<string> {
  const matches = await store.directory.projects.withIdOrName(idOrName);
  const [match] = matches;
  if (!match) throw new Error('No project has this id or name.');
  if (matches.length > 1)
    throw new Error(
      ['Several projects have this name. Give an id:', ...matches.map(describe)].join('\n')
    );
  const { name, code, deletedAt } = await restoreProject(store, match.id);
  return `${name} ${deletedAt ? 'is restored' : 'was not deleted'}. Its code is ${code}.`;
}

runProgram(async () => {
  const idOrName = tidyLine(process.argv.slice(2).join(' '));
  const store = await openPostgresStore(readDatabaseSettings(process.env));
  console.log(await (idOrName ? restoreAndDescribe(store, idOrName) : listDeletedProjects(store)));
  await store.close();
});
