import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  attends,
  collide,
  everyClash,
  meetingOf,
  otherMeetingsOf,
  PEOPLE,
  scheduleOf,
  seatsOf,
  someCommissions,
  someSlot,
  someWorld,
  spelledOut,
  wall,
} from '../../test/rules/worlds';
import { upcomingClashes } from './clashes';
import { checkConflicts, findConflicts, fingerprintOf, NO_CONFLICTS } from './conflicts';
import { DAY } from './time';

const ORIGIN = Date.UTC(2027, 0, 11);
const RUNS = { seed: 20270111, numRuns: 300 };
const memberships = seatsOf({ Finance: ['Lea', 'Marc'], Urbanism: ['Marc', 'Ines'] });
const budget = meetingOf('Finance', wall('2027-01-12', '18:00', '19:30'));

function check(meetings, commissionIds, slot, replaces?) {
  const candidate = { commissionIds, ...slot, replaces };
  return checkConflicts(scheduleOf({ memberships, meetings }), candidate);
}
const namesIn = ({ conflicts }) => conflicts.map(({ firstName }) => firstName);

test('back-to-back meetings do not clash, and one more minute does', () => {
  const from = (start) => check([budget], ['Urbanism'], wall('2027-01-12', start, '20:30'));
  expect(from('19:30')).toEqual({ conflicts: [], fingerprint: NO_CONFLICTS });
  expect(namesIn(from('19:29'))).toEqual(['Marc']);
});

test('someone on both commissions of a joint meeting is listed once', () => {
  const joint = { ...budget, commissionIds: ['Finance', 'Urbanism'] };
  const { conflicts } = check([joint], joint.commissionIds, wall('2027-01-12', '19:00', '20:00'));
  expect(conflicts.map(({ firstName, meetings }) => `${firstName} ${meetings.length}`)).toEqual([
    'Ines 1',
    'Lea 1',
    'Marc 1',
  ]);
  expect(upcomingClashes(scheduleOf({ memberships, meetings: [joint] }), ORIGIN)).toEqual([]);
});

test('a sitting past midnight clashes with the next day', () => {
  const late = meetingOf('Finance', wall('2027-01-12', '21:00', '00:30'));
  expect(namesIn(check([late], ['Urbanism'], wall('2027-01-13', '00:00', '01:00')))).toEqual([
    'Marc',
  ]);
});

test('the fingerprint follows who clashes with what, and nothing else', () => {
  const slot = wall('2027-01-12', '19:00', '20:00');
  const { conflicts, fingerprint } = check([budget], ['Finance'], slot);
  expect(fingerprintOf(conflicts.toReversed())).toBe(fingerprint);
  expect(check([{ ...budget, title: 'Audit' }], ['Finance'], slot).fingerprint).toBe(fingerprint);
  expect(check([{ ...budget, id: 'other' }], ['Finance'], slot).fingerprint).not.toBe(fingerprint);
  expect(check([budget], ['Urbanism'], slot).fingerprint).not.toBe(fingerprint);
});

test('the fingerprint has the value that installed apps compute', () => {
  const conflict = { memberId: 'Marc', firstName: 'Marc', meetings: [{ ...budget, id: 'budget' }] };
  expect(fingerprintOf([conflict])).toBe('498430d7b8ddf634');
});

test('conflicts are those found by trying every person and meeting', () => {
  const inputs = [someWorld(ORIGIN, 4, 25), someCommissions, someSlot(ORIGIN, 4)];
  const property = fc.property(...inputs, (world, commissionIds, slot) => {
    const candidate = { commissionIds, ...slot, replaces: ['m0'] };
    const expected = PEOPLE.filter((id) => attends(world.memberships, id, candidate)).flatMap(
      (id) =>
        otherMeetingsOf(world, id, candidate)
          .filter((meeting) => collide(meeting, slot))
          .map((meeting) => id + meeting.id)
    );
    const found = findConflicts(scheduleOf(world), candidate).flatMap(({ memberId, meetings }) =>
      meetings.map(({ id }) => memberId + id)
    );
    expect(found.sort()).toEqual(expected.sort());
  });
  fc.assert(property, RUNS);
});

test('upcoming clashes are those found by trying every pair, in the order in which they begin', () => {
  const property = fc.property(someWorld(ORIGIN, 4, 25), (world) => {
    const clashes = upcomingClashes(scheduleOf(world), ORIGIN + DAY);
    const starts = clashes.map(({ second }) => second.start);
    expect(spelledOut(clashes)).toEqual(everyClash(world, ORIGIN + DAY));
    expect(starts).toEqual(starts.toSorted());
  });
  fc.assert(property, RUNS);
});

test('two candidates share a fingerprint exactly when they have the same conflicts', () => {
  const someCandidate = fc
    .tuple(someCommissions, someSlot(ORIGIN, 4))
    .map(([commissionIds, slot]) => ({ commissionIds, ...slot, replaces: [] }));
  const property = fc.property(
    someWorld(ORIGIN, 4, 25),
    someCandidate,
    someCandidate,
    (world, ...both) => {
      const [a, b] = both.map((one) => checkConflicts(scheduleOf(world), one).fingerprint);
      const [pairsA, pairsB] = both.map((one) =>
        PEOPLE.filter((id) => attends(world.memberships, id, one))
          .flatMap((id) =>
            otherMeetingsOf(world, id, one)
              .filter((meeting) => collide(meeting, one))
              .map((meeting) => id + meeting.id)
          )
          .join()
      );
      expect(a === b).toBe(pairsA === pairsB);
      expect(a === NO_CONFLICTS).toBe(pairsA === '');
    }
  );
  fc.assert(property, RUNS);
});
