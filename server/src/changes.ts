import { randomUUID } from 'node:crypto';

import type { Context } from './context';
import { Refusal } from './errors';
import { type Caller, readmit } from './features/devices/access';
import { type MeetingWrites, recordMeetingWrites } from './features/meetings/writeRecorder';
import { deliver } from './features/notifications/delivery';
import type { SentNotification } from './features/notifications/repository';
import type { ProjectRecord } from './features/projects/repository';
import type { SeatedRoster } from './features/roster/cache';
import type { Repositories } from './store/store';

/** What a change touches: the roster, other shared data, or nothing that other devices see. */
export type Reach = 'roster' | 'plans' | 'nobody';

/** One caller's change to a project, made under the project's lock. */
export interface Change {
  readonly data: Repositories;
  readonly project: ProjectRecord;
  readonly caller: Caller;
  /** As it was before the change. */
  readonly roster: SeatedRoster;
  readonly now: number;
  /** Lowered to `nobody` by work that finds nothing to do. */
  reach: Reach;
  /** The devices whose event streams end with this change. */
  endedStreams: string[] | 'all';
  /** The value of `project.freeMeetingCapacity` to store with this change. */
  freeMeetingCapacity: number;
  /** Already in the log, and handed to the gateway once the change is kept. */
  readonly outgoing: SentNotification[];
}

/** The part of a `Change` that read-only operations need. */
export type ProjectView = Pick<Change, 'data' | 'roster'>;

export interface Creation<T> {
  thing: T;
  /** False when the id was repeated, and `thing` is what was stored the first time. */
  isNew: boolean;
}

export function repeated<T>(change: Change, thing: T): Creation<T> {
  change.reach = 'nobody';
  return { thing, isNew: false };
}

/** Increments the locked project's revision, signals it on commit, and returns the new stamp. */
export async function raiseRevision(
  data: Repositories,
  project: ProjectRecord,
  {
    reach = 'plans',
    endedStreams = [],
    freeMeetingCapacity = project.freeMeetingCapacity,
  }: Partial<Change> = {}
): Promise<string> {
  const revision = project.revision + 1;
  const stamp = randomUUID();
  const rosterStamp = reach === 'roster' ? stamp : project.rosterStamp;
  await data.project.publishRevision(
    { revision, stamp, rosterStamp, freeMeetingCapacity },
    { kind: 'revision', projectId: project.id, revision, endedStreams }
  );
  return stamp;
}

/** Runs a write: locks the project, rechecks the token, calls `work`, raises the revision, notifies. */
export async function applyChange<T>(
  context: Context,
  admitted: Caller,
  reach: Reach,
  work: (change: Change) => Promise<T>
): Promise<T> {
  const { projectId } = admitted;
  const outgoing: SentNotification[] = [];
  const meetingWrites: MeetingWrites = { meetingsById: new Map(), isComplete: true };
  const { result, oldStamp, newStamp } = await context.store.write(projectId, async (data) => {
    const project = await data.project.lock();
    if (!project) throw new Refusal('unknown_token');
    // Every revocation changes the stamp, so the token needs no recheck if the stamp is the same.
    const caller = project.stamp === admitted.stamp ? admitted : await readmit(data, admitted);
    const roster = await context.rosterOf({ projectId, rosterStamp: project.rosterStamp }, data);
    const now = context.clock.now();
    const change: Change = {
      data: { ...data, meetings: recordMeetingWrites(data.meetings, meetingWrites) },
      project,
      caller,
      roster,
      now,
      reach,
      endedStreams: [],
      freeMeetingCapacity: project.freeMeetingCapacity,
      outgoing,
    };
    const result = await work(change);
    const newStamp =
      change.reach === 'nobody' ? project.stamp : await raiseRevision(data, project, change);
    return { result, oldStamp: project.stamp, newStamp };
  });
  context.meetingCache.applyWrites(projectId, oldStamp, newStamp, meetingWrites);
  deliver(context, projectId, outgoing);
  return result;
}
