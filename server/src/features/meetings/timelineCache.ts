import { buildTimeline, LIMITS, type Meeting, type Timeline, updateTimeline } from '@quorate/core';
import { LRUCache } from 'lru-cache';

import { found } from '../../errors';
import type { Store } from '../../store/store';
import type { MeetingRepository, SummaryWithStatus } from './repository';
import { loadWithinLimit } from './schedule';

const MAX_CACHED_MEETINGS = 40_000;
const END_OF_CALENDAR = Date.UTC(LIMITS.years.max + 2);

interface CacheEntry {
  /** The project's stamp when `timeline` was current. */
  stamp: string;
  /** `timeline` has every scheduled meeting that ends after this time. */
  since: number;
  timeline: Timeline;
}

/** What one transaction did to a project's meetings. */
export interface MeetingWrites {
  changedIds: Set<string>;
  savedById: Map<string, SummaryWithStatus>;
  /** False after a write that changes meetings without naming them. */
  isComplete: boolean;
}

/** Spares the live conflict check a query. Saves never read it: they query under the lock. */
export interface TimelineCache {
  /** Reloads the timeline unless the cached one has this `stamp` and reaches back to `since`. */
  getTimeline(projectId: string, stamp: string, since: number): Promise<Timeline>;
  /** Call after a commit that took the project from `oldStamp` to `newStamp`. */
  applyWrites(projectId: string, oldStamp: string, newStamp: string, writes: MeetingWrites): void;
}

function summarizeMeeting({
  id,
  title,
  commissionIds,
  start,
  end,
  status,
}: Meeting): SummaryWithStatus {
  return { id, title, commissionIds, start, end, status };
}

/** Wraps `repository` so that each of its writes is also recorded in `writes`. */
export function recordMeetingWrites(
  repository: MeetingRepository,
  writes: MeetingWrites
): MeetingRepository {
  return {
    ...repository,
    save(meetings) {
      for (const meeting of meetings) {
        writes.changedIds.add(meeting.id);
        writes.savedById.set(meeting.id, summarizeMeeting(meeting));
      }
      return repository.save(meetings);
    },
    remove(id) {
      writes.changedIds.add(id);
      writes.savedById.delete(id);
      return repository.remove(id);
    },
    dropFromJoint(commissionId, updatedAt) {
      writes.isComplete = false;
      return repository.dropFromJoint(commissionId, updatedAt);
    },
  };
}

export function createTimelineCache(store: Store): TimelineCache {
  const entries = new LRUCache<string, CacheEntry>({
    maxSize: MAX_CACHED_MEETINGS,
    sizeCalculation: ({ timeline }) => timeline.length + 1,
  });

  function loadEntry(projectId: string, since: number): Promise<CacheEntry> {
    return store.read(projectId, async ({ project, meetings }) => {
      const { stamp } = found(await project.get());
      const span = { from: since, to: END_OF_CALENDAR };
      const summaries = await loadWithinLimit(meetings.listOverlappingSummaries, [span]);
      return { stamp, since, timeline: buildTimeline(summaries) };
    });
  }

  return {
    async getTimeline(projectId, stamp, since) {
      const cached = entries.get(projectId);
      if (cached?.stamp === stamp && cached.since <= since) return cached.timeline;
      const entry = await loadEntry(projectId, since);
      entries.set(projectId, entry);
      return entry.timeline;
    },

    applyWrites(projectId, oldStamp, newStamp, { changedIds, savedById, isComplete }) {
      const cached = entries.get(projectId);
      if (cached?.stamp !== oldStamp || !isComplete) return;
      const timeline = updateTimeline(cached.timeline, changedIds, [...savedById.values()]);
      entries.set(projectId, { ...cached, stamp: newStamp, timeline });
    },
  };
}
