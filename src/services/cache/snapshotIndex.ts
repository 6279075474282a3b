import {
  buildSeating,
  buildTimeline,
  byId,
  type Commission,
  type Meeting,
  type Member,
  memoizeByReference,
  type Schedule,
  type Snapshot,
  sortByName,
} from '@quorate/core';

import { habits } from '@/i18n/habits';

/** A snapshot with the look-ups that screens need. */
export interface SnapshotIndex {
  snapshot: Snapshot;
  schedule: Schedule<Meeting>;
  /** In the reader's alphabetical order. */
  members: Member[];
  /** In the reader's alphabetical order. */
  commissions: Commission[];
  meetingsById: ReadonlyMap<string, Meeting>;
  /** The commissions with these ids, deleted ones included, in alphabetical order. */
  commissionsIn(ids: readonly string[]): Commission[];
  /** The members with these ids, in alphabetical order. */
  membersIn(ids: Iterable<string>): Member[];
}

// The query cache keeps the reference of each array that a refetch leaves unchanged, so these are
// recomputed only when their own part of the snapshot changes.
export const sortMembers = memoizeByReference((members: Member[]) =>
  sortByName(members, ({ firstName }) => firstName, habits.language)
);
export const sortCommissions = memoizeByReference((commissions: Commission[]) =>
  sortByName(commissions, ({ name }) => name, habits.language)
);
const indexMeetings = memoizeByReference((meetings: Meeting[]) => ({
  timeline: buildTimeline(meetings),
  meetingsById: byId(meetings),
}));

function buildIndex(snapshot: Snapshot): SnapshotIndex {
  const members = sortMembers(snapshot.members);
  const commissions = sortCommissions(snapshot.commissions);
  const { timeline, meetingsById } = indexMeetings(snapshot.meetings);
  const allCommissions = [...commissions, ...snapshot.formerCommissions];
  return {
    snapshot,
    schedule: { seating: buildSeating(snapshot), timeline },
    members,
    commissions,
    meetingsById,
    commissionsIn: (ids) => allCommissions.filter(({ id }) => ids.includes(id)),
    membersIn(ids) {
      const memberIds = new Set(ids);
      return members.filter(({ id }) => memberIds.has(id));
    },
  };
}

export const indexOf = memoizeByReference(buildIndex);
