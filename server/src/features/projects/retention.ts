import { DAY, LIMITS, toInstant } from '@quorate/core';

import { raiseRevision } from '../../changes';
import { found } from '../../errors';
import type { Store } from '../../store/store';
import type { ProjectRecord } from './repository';

export const KEPT_AFTER_DELETION = LIMITS.restoreDays * DAY;

/** Reopens a deleted project as it was, tokens included. One that is open stays as it is. */
export function restoreProject(store: Store, projectId: string): Promise<ProjectRecord> {
  return store.write(projectId, async (data) => {
    const project = found(await data.project.lock());
    if (project.deletedAt) {
      await data.project.update({ deletedAt: null });
      await raiseRevision(data, project);
    }
    return project;
  });
}

export async function projectsToErase(store: Store, now: number): Promise<string[]> {
  const expired = await store.directory.projects.deletedBy(toInstant(now - KEPT_AFTER_DELETION));
  return expired.map(({ id }) => id);
}

export function eraseProject(store: Store, projectId: string): Promise<void> {
  return store.write(projectId, async ({ project }) => {
    // The operator may have restored it since it was listed.
    if ((await project.lock())?.deletedAt) await project.erase();
  });
}
