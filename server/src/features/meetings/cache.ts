import { type Meeting, type Span, toMillis } from '@quorate/core';
import { LRUCache } from 'lru-cache';

import { found } from '../../errors';
import type { Store } from '../../store/store';
import { createMeetingIndex, type MeetingIndex, serialiseMeeting } from './meetingIndex';
import type { MeetingRepository } from './repository';
import type { MeetingWrites } from './writeRecorder';

/** About 45,000 meetings with short notes. */
const MAX_CACHED_BYTES = 32 * 2 ** 20;

/** One state of a project's meetings that end after `since`. */
interface MeetingWindow {
  projectId: string;
  stamp: string;
  since: number;
}

interface CacheEntry {
  stamp: string;
  since: number;
  index: MeetingIndex;
}

/** Spares snapshots and conflict checks a query. Saves never read it: they query under the lock. */
export interface MeetingCache {
  /** The meetings that overlap `span`, at `window.stamp` or a later one. */
  listOverlapping(window: MeetingWindow, span: Span): Promise<Meeting[]>;
  /** `MeetingIndex.listJson` at exactly `window.stamp`, which `repository`'s transaction read. */
  listJson(window: MeetingWindow, repository: MeetingRepository): Promise<Buffer[]>;
  /** Call after a commit that took the project from `oldStamp` to `newStamp`. */
  applyWrites(projectId: string, oldStamp: string, newStamp: string, writes: MeetingWrites): void;
}

export function createMeetingCache(store: Store): MeetingCache {
  const entries = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: ({ index }) => index.estimateBytes(),
  });

  function findEntry({ projectId, stamp, since }: MeetingWindow): CacheEntry | undefined {
    const entry = entries.get(projectId);
    return entry?.stamp === stamp && entry.since === since ? entry : undefined;
  }

  async function loadEntry(
    { stamp, since }: MeetingWindow,
    repository: MeetingRepository
  ): Promise<CacheEntry> {
    const index = createMeetingIndex(await repository.listSerialisedEndingAfter(since));
    return { stamp, since, index };
  }

  /** `read` is a callback because `applyWrites` may change the index after any `await`. */
  async function readIndex<T>(
    window: MeetingWindow,
    repository: MeetingRepository,
    read: (index: MeetingIndex) => T
  ): Promise<T> {
    const entry = findEntry(window) ?? (await loadEntry(window, repository));
    entries.set(window.projectId, entry);
    return read(entry.index);
  }

  return {
    async listOverlapping(window, span) {
      const entry = findEntry(window);
      if (entry) return entry.index.listOverlapping(span);
      return store.read(window.projectId, async ({ project, meetings }) => {
        const { stamp } = found(await project.get());
        return readIndex({ ...window, stamp }, meetings, (index) => index.listOverlapping(span));
      });
    },

    listJson: (window, repository) => readIndex(window, repository, (index) => index.listJson()),

    applyWrites(projectId, oldStamp, newStamp, { meetingsById, isComplete }) {
      const entry = entries.get(projectId);
      if (entry?.stamp !== oldStamp || !isComplete) return;
      const { since, index } = entry;
      for (const [id, meeting] of meetingsById) {
        if (meeting && toMillis(meeting.end) > since) index.saveMeeting(serialiseMeeting(meeting));
        else index.removeMeeting(id);
      }
      entries.set(projectId, { stamp: newStamp, since, index });
    },
  };
}
