import type { Meeting } from '@quorate/core';

import type { MeetingRepository } from './repository';

/** What one transaction did to a project's meetings. */
export interface MeetingWrites {
  /** The last value saved under each id, or null if the meeting was removed. */
  meetingsById: Map<string, Meeting | null>;
  /** False after a write that changes meetings without naming them. */
  isComplete: boolean;
}

/** Wraps `repository` so that each of its writes is also recorded in `writes`. */
export function recordMeetingWrites(
  repository: MeetingRepository,
  writes: MeetingWrites
): MeetingRepository {
  return {
    ...repository,
    save(meetings) {
      for (const meeting of meetings) writes.meetingsById.set(meeting.id, meeting);
      return repository.save(meetings);
    },
    remove(id) {
      writes.meetingsById.set(id, null);
      return repository.remove(id);
    },
    dropFromJoint(commissionId, updatedAt) {
      writes.isComplete = false;
      return repository.dropFromJoint(commissionId, updatedAt);
    },
  };
}
