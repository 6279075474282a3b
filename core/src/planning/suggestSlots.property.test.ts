import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import {
  attends,
  otherMeetingsOf,
  PEOPLE,
  scheduleOf,
  someCommissions,
  someSlot,
  someWorld,
  STEP,
} from '../../../test/rules/worlds';
import { DAY, MINUTE, toSlot, toSpan } from '../time';
import { suggestSlots } from './suggestSlots';

/** Each with a day shortly before its clocks change, if they do. */
const ZONES = [
  ['Europe/Paris', '2027-03-22'],
  ['Europe/Paris', '2027-10-25'],
  ['America/New_York', '2027-11-01'],
  ['America/Santiago', '2027-08-30'],
  ['Africa/Cairo', '2027-04-24'],
  ['Australia/Lord_Howe', '2027-09-27'],
  ['Asia/Kathmandu', '2027-12-24'],
];

const minuteOf = (time) => new Date(time).getHours() * 60 + new Date(time).getMinutes();
const dayOf = (time) => Math.floor((time - new Date(time).getTimezoneOffset() * MINUTE) / DAY);
const isWeekend = (time) => [0, 6].includes(new Date(time).getDay());
const meet = (a, b) => a.from < b.to && b.from < a.to;

function someCase(origin) {
  const longLeave = { memberId: 'Marc', ...toSlot({ from: origin, to: origin + 60 * DAY }) };
  return fc
    .record({
      world: someWorld(origin, 12, 40),
      leave: fc.constantFrom([], [], [longLeave]),
      commissionIds: someCommissions,
      slot: fc.oneof(someSlot(origin, 10, 4), someSlot(origin, 10)),
      avoid: fc.array(someSlot(origin, 12).map(toSpan), { maxLength: 4 }),
      now: fc.integer({ min: origin, max: origin + 4 * DAY }),
    })
    .map(({ world, leave, commissionIds, slot, ...search }) => ({
      world,
      candidate: { commissionIds, ...slot, replaces: ['m0'] },
      search: { ...search, absences: [...world.absences, ...leave] },
    }));
}

/** Counts who would be missing from a span, person by person. */
function counter({ world, candidate, search }) {
  const people = PEOPLE.filter((id) => attends(world.memberships, id, candidate)).map((id) => ({
    meetings: otherMeetingsOf(world, id, candidate).map(toSpan),
    absences: search.absences.filter(({ memberId }) => memberId === id).map(toSpan),
  }));
  return (span) => {
    const hit = (spans) => spans.some((other) => meet(other, span));
    return {
      booked: people.filter(({ meetings }) => hit(meetings)).length,
      unavailable: people.filter(({ meetings, absences }) => !hit(meetings) && hit(absences))
        .length,
    };
  };
}

/** Every span that may be offered, by trying each five minutes of the coming weeks. */
function allowedSpans({ candidate, search: { now, avoid } }) {
  const own = toSpan(candidate);
  const usual = minuteOf(own.from);
  const centre = dayOf(Math.max(own.from, now));
  const spans = [];
  for (let from = now - (now % (3 * STEP)) + 3 * STEP; dayOf(from) <= centre + 28; from += STEP) {
    const span = { from, to: from + own.to - own.from };
    const endsByTen = dayOf(span.to) === dayOf(from) && minuteOf(span.to) <= 22 * 60;
    if (minuteOf(from) < Math.min(usual, 8 * 60) || (minuteOf(from) > usual && !endsByTen))
      continue;
    if (isWeekend(from) && !isWeekend(own.from)) continue;
    if (isWeekend(span.to - 1) && !isWeekend(own.from) && !isWeekend(own.to - 1)) continue;
    if (!avoid.some((other) => meet(other, span))) spans.push(span);
  }
  return spans;
}

const missing = ({ booked, unavailable }) => booked + unavailable;
const run = ({ world, candidate, search }) => suggestSlots(scheduleOf(world), candidate, search);

describe.each(ZONES)('in %s from %s', (zone, day) => {
  const origin = Date.parse(day);
  const holds = (numRuns, check) =>
    fc.assert(fc.property(someCase(origin), check), { seed: origin / DAY, numRuns });
  beforeAll(() => void vi.stubEnv('TZ', zone));

  test('every offer is ahead, as long as the meeting, and truly counted', () => {
    holds(150, (given) => {
      const own = toSpan(given.candidate);
      const offers = run(given);
      expect(new Set(offers.map(({ start }) => start)).size).toBe(offers.length);
      expect(offers.length).toBeGreaterThan(0);
      for (const offer of offers) {
        const span = toSpan(offer);
        expect(span.from).toBeGreaterThan(given.search.now);
        expect(span.to - span.from).toBe(own.to - own.from);
        expect(given.search.avoid.filter((other) => meet(other, span))).toEqual([]);
        expect(offer).toMatchObject(counter(given)(span));
      }
    });
  });

  test('no allowed slot misses fewer people, or is free and nearer that day', () => {
    holds(40, (given) => {
      const own = toSpan(given.candidate);
      const count = counter(given);
      // Wall times that a clock change skips or repeats have no single answer to compare with.
      fc.pre(count(own).booked > 0 && minuteOf(own.from) >= 240 && minuteOf(own.from) < 1380);
      const allowed = allowedSpans(given).map((span) => ({ ...span, ...count(span) }));
      const others = allowed.filter(({ from }) => from !== own.from);
      const offers = run(given);

      const starts = new Set(others.map(({ from }) => from));
      expect(offers.filter((offer) => !starts.has(toSpan(offer).from))).toEqual([]);
      expect(missing(offers[0])).toBe(Math.min(...others.map(missing)));

      const distance = ({ from }) => Math.abs(from - own.from);
      const thatDay = others.filter(
        (span) => !missing(span) && dayOf(span.from) === dayOf(own.from)
      );
      if (thatDay.length > 0)
        expect(distance(toSpan(offers[0]))).toBe(Math.min(...thatDay.map(distance)));
    });
  });
});
