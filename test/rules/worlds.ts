import { buildSeating, buildTimeline, MINUTE, toSlot } from '@quorate/core';
import fc from 'fast-check';

export const PEOPLE = ['Hugo', 'Ines', 'Lea', 'Marc', 'Nadia'];
const COMMISSIONS = ['Culture', 'Finance', 'Sports', 'Urbanism'];
export const STEP = 5 * MINUTE;

export const everySeat = PEOPLE.flatMap((memberId) =>
  COMMISSIONS.map((commissionId) => ({ memberId, commissionId }))
);

export function scheduleOf({ memberships, meetings }) {
  const members = PEOPLE.map((id) => ({ id, firstName: id }));
  return { seating: buildSeating({ members, memberships }), timeline: buildTimeline(meetings) };
}

/** A slot from wall times in the zone under test. An end before the start is on the next day. */
export function wall(day, start, end) {
  const [from, to] = [start, end].map((clock) => new Date(`${day}T${clock}`));
  if (to <= from) to.setDate(to.getDate() + 1);
  return toSlot({ from: +from, to: +to });
}

export function meetingOf(commission, slot, id = commission + slot.start) {
  return { id, title: commission, commissionIds: [commission], status: 'scheduled', ...slot };
}

export function seatsOf(commissions) {
  return Object.entries(commissions).flatMap(([commissionId, people]) =>
    people.map((memberId) => ({ memberId, commissionId }))
  );
}

export const someCommissions = fc.subarray(COMMISSIONS, { minLength: 1, maxLength: 2 });

/** Slots on a five-minute grid that start within `days` of `origin`. */
export function someSlot(origin, days, longestHours = 24) {
  return fc
    .tuple(fc.integer({ min: 0, max: days * 288 }), fc.integer({ min: 1, max: longestHours * 12 }))
    .map(([at, steps]) => toSlot({ from: origin + at * STEP, to: origin + (at + steps) * STEP }));
}

export function someWorld(origin, days, mostMeetings) {
  const meeting = fc.record({
    slot: someSlot(origin, days),
    commissionIds: someCommissions,
    status: fc.constantFrom('scheduled', 'scheduled', 'scheduled', 'cancelled'),
  });
  const absence = fc
    .tuple(fc.constantFrom(...PEOPLE), someSlot(origin, days, days * 24))
    .map(([memberId, slot]) => ({ memberId, ...slot }));
  return fc.record({
    memberships: fc.subarray(everySeat),
    meetings: fc
      .array(meeting, { maxLength: mostMeetings, size: 'max' })
      .map((all) =>
        all.map(({ slot, ...rest }, at) => ({ id: `m${at}`, title: '', ...rest, ...slot }))
      ),
    absences: fc.array(absence, { maxLength: 3 }),
  });
}

// The rules as the specification words them, with no index and no shortcut.

export function collide(a, b) {
  return a.start < b.end && b.start < a.end;
}

export function attends(memberships, memberId, { commissionIds }) {
  return memberships.some(
    (seat) => seat.memberId === memberId && commissionIds.includes(seat.commissionId)
  );
}

export function otherMeetingsOf({ memberships, meetings }, memberId, candidate) {
  return meetings.filter(
    (meeting) =>
      meeting.status === 'scheduled' &&
      !candidate.replaces?.includes(meeting.id) &&
      attends(memberships, memberId, meeting)
  );
}

/** "Marc m1 m4" for each person and pair of unfinished meetings that clash. */
export function everyClash({ memberships, meetings }, now) {
  const upcoming = meetings.filter(({ end }) => Date.parse(end) > now);
  return PEOPLE.flatMap((memberId) => {
    const own = otherMeetingsOf({ memberships, meetings: upcoming }, memberId, {});
    return own.flatMap((a) =>
      own.filter((b) => a.id < b.id && collide(a, b)).map((b) => `${memberId} ${a.id} ${b.id}`)
    );
  }).sort();
}

export function spelledOut(clashes) {
  return clashes
    .flatMap(({ first, second, memberIds }) =>
      memberIds.map((memberId) => [memberId, ...[first.id, second.id].sort()].join(' '))
    )
    .sort();
}
