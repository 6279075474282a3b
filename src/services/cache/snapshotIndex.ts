import {
  buildSeating,
  buildTimeline,
  byId,
  type Commission,
  type Meeting,
  type Member,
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

function build(snapshot: Snapshot): SnapshotIndex {
  const members = sortByName(snapshot.members, (member) => member.firstName, habits.language);
  const commissions = sortByName(snapshot.commissions, ({ name }) => name, habits.language);
  const everyCommission = [...commissions, ...snapshot.formerCommissions];
  return {
    snapshot,
    schedule: { seating: buildSeating(snapshot), timeline: buildTimeline(snapshot.meetings) },
    members,
    commissions,
    meetingsById: byId(snapshot.meetings),
    commissionsIn: (ids) => everyCommission.filter(({ id }) => ids.includes(id)),
    membersIn(ids) {
      const wanted = new Set(ids);
      return members.filter(({ id }) => wanted.has(id));
    },
  };
}

const built = new WeakMap<Snapshot, SnapshotIndex>();

/** Built once per snapshot, however many screens ask. */
export function indexOf(snapshot: Snapshot): SnapshotIndex {
  const index = built.get(snapshot) ?? build(snapshot);
  built.set(snapshot, index);
  return index;
}
