import type { Project } from '@quorate/core';

import type { Signal } from '../events/repository';

/**
 * Where a project stands. After a restore from an older dump a revision number comes round again
 * with other content, so caches and ETags go by the random stamps.
 */
export interface Progress {
  revision: number;
  /** Drawn anew by every change. */
  stamp: string;
  /** Drawn anew by every change to members, commissions, seats, claims or notification settings. */
  rosterStamp: string;
}

export interface ProjectRecord extends Omit<Project, 'joinUrl'>, Progress {
  deletedAt: string | null;
  /** Lower bound on the meetings that still fit in the snapshot. Saves within it skip the count. */
  freeMeetingCapacity: number;
}

export interface ProjectRepository {
  get(): Promise<ProjectRecord | undefined>;
  /** As `get`, and keeps every other writer out until the transaction ends. */
  lock(): Promise<ProjectRecord | undefined>;
  add(project: Omit<ProjectRecord, 'id'>): Promise<void>;
  update(patch: Partial<Pick<ProjectRecord, 'code' | 'deletedAt' | 'rosterStamp'>>): Promise<void>;
  /** The signal goes out if and when the transaction commits. */
  publishRevision(
    progress: Progress & Pick<ProjectRecord, 'freeMeetingCapacity'>,
    signal: Signal
  ): Promise<void>;
  /** Removes the project and all that is in it, for good. */
  erase(): Promise<void>;
}

export interface ProjectDirectory {
  openWithCode(code: string): Promise<ProjectRecord | undefined>;
  /** Deleted or not, whatever the case of the name. */
  withIdOrName(text: string): Promise<ProjectRecord[]>;
  /** Those deleted at or before an instant, oldest first. */
  deletedBy(instant: string): Promise<ProjectRecord[]>;
}
