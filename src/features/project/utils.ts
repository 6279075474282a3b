import type { Snapshot } from '@quorate/core';

import type { Api } from '@/services/api/types';
import { indexOf } from '@/services/cache/snapshotIndex';
import type { NamedSession } from '@/stores/sessions';

import type { OpenProject } from './types';

const opened = new WeakMap<Snapshot, OpenProject>();

/**
 * The same object for as long as the session and the snapshot are the same. Null when the snapshot
 * predates the device's own member.
 */
export function openProject(
  api: Api,
  session: NamedSession,
  snapshot: Snapshot
): OpenProject | null {
  const known = opened.get(snapshot);
  if (known?.session === session) return known;

  const me = snapshot.members.find(({ id }) => id === session.memberId);
  if (!me) return null;
  const index = indexOf(snapshot);
  const myCommissionIds = index.schedule.seating.commissionsOf.get(me.id) ?? [];
  const project = {
    ...index,
    id: session.projectId,
    session,
    api: api.project(session),
    me,
    myCommissionIds,
  };
  opened.set(snapshot, project);
  return project;
}
