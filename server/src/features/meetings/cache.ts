import { type Meeting, toSpan } from '@quorate/core';
import { LRUCache } from 'lru-cache';

import type { MeetingRepository, SerialisedMeeting } from './repository';
import type { MeetingWrites } from './writeRecorder';

/** About 50,000 meetings with short notes. */
const MAX_CACHED_BYTES = 32 * 2 ** 20;
/** Heap size of a `SerialisedMeeting` without its JSON, and of an empty entry. */
const OVERHEAD_BYTES = 170;

/** One state of a project's meetings that end after `since`. */
export interface MeetingWindow {
  projectId: string;
  stamp: string;
  since: number;
}

interface CacheEntry {
  stamp: string;
  since: number;
  meetings: SerialisedMeeting[];
}

/** Spares snapshots and conflict checks a query. Saves never read it: they query under the lock. */
export interface MeetingCache {
  /** Returns the cache's own array, which the project's next write changes. */
  findMeetings(window: MeetingWindow): readonly SerialisedMeeting[] | undefined;
  /** Returns a copy. On a miss, queries `repository`, whose transaction must have read the stamp. */
  loadMeetings(
    window: MeetingWindow,
    repository: MeetingRepository
  ): Promise<readonly SerialisedMeeting[]>;
  /** Call after a commit that took the project from `oldStamp` to `newStamp`. */
  applyWrites(projectId: string, oldStamp: string, newStamp: string, writes: MeetingWrites): void;
}

export function serialiseMeeting(meeting: Meeting): SerialisedMeeting {
  return { id: meeting.id, ...toSpan(meeting), json: JSON.stringify(meeting) };
}

function mergeWrites({ meetings, since }: CacheEntry, { meetingsById }: MeetingWrites): void {
  const savedMeetings = [...meetingsById.values()]
    .filter((meeting) => meeting !== null)
    .map(serialiseMeeting)
    .filter(({ to }) => to > since);
  const mergedMeetings = meetings
    .filter(({ id }) => !meetingsById.has(id))
    .concat(savedMeetings)
    .sort((a, b) => a.from - b.from || (a.id < b.id ? -1 : 1));
  // In place, because an array that replaced it would be promoted to the heap's old generation.
  meetings.splice(0, meetings.length, ...mergedMeetings);
}

function estimateBytes({ meetings }: CacheEntry): number {
  return meetings.reduce((sum, { json }) => sum + json.length + OVERHEAD_BYTES, OVERHEAD_BYTES);
}

export function createMeetingCache(): MeetingCache {
  const entries = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: estimateBytes,
  });

  function findMeetings(window: MeetingWindow): readonly SerialisedMeeting[] | undefined {
    const entry = entries.get(window.projectId);
    const isCurrent = entry?.stamp === window.stamp && entry.since === window.since;
    return isCurrent ? entry.meetings : undefined;
  }

  return {
    findMeetings,

    async loadMeetings(window, repository) {
      const cachedMeetings = findMeetings(window);
      if (cachedMeetings) return [...cachedMeetings];
      const { projectId, stamp, since } = window;
      const meetings = await repository.listSerialisedEndingAfter(since);
      entries.set(projectId, { stamp, since, meetings });
      return [...meetings];
    },

    applyWrites(projectId, oldStamp, newStamp, writes) {
      const entry = entries.get(projectId);
      if (entry?.stamp !== oldStamp || !writes.isComplete) return;
      if (writes.meetingsById.size > 0) mergeWrites(entry, writes);
      entries.set(projectId, { stamp: newStamp, since: entry.since, meetings: entry.meetings });
    },
  };
}
