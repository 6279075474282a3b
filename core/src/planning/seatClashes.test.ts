import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  everyClash,
  everySeat,
  meetingOf,
  scheduleOf,
  seatsOf,
  someWorld,
  spelledOut,
  wall,
} from '../../../test/rules/worlds';
import { DAY } from '../time';
import { clashesFromSeats } from './seatClashes';

const NOW = Date.UTC(2027, 0, 11);

test('swapping one seat for another brings no clash between the two', () => {
  const slot = wall('2027-01-12', '18:00', '19:00');
  const memberships = seatsOf({ Finance: ['Marc'] });
  const meetings = [meetingOf('Finance', slot, 'a'), meetingOf('Urbanism', slot, 'b')];
  const schedule = scheduleOf({ memberships, meetings });
  const taken = seatsOf({ Urbanism: ['Marc'] });

  expect(spelledOut(clashesFromSeats(schedule, { taken }, NOW))).toEqual(['Marc a b']);
  expect(clashesFromSeats(schedule, { taken, dropped: memberships }, NOW)).toEqual([]);
});

test('new seats bring exactly the clashes that are not there without them, saved or not', () => {
  const inputs = [someWorld(NOW - DAY, 4, 20), fc.subarray(everySeat, { maxLength: 8 })];
  const property = fc.property(...inputs, ({ memberships, meetings }, toggled) => {
    const taken = toggled.filter((seat) => !memberships.includes(seat));
    const dropped = toggled.filter((seat) => memberships.includes(seat));
    const kept = memberships.filter((seat) => !dropped.includes(seat));
    const saved = [...kept, ...taken];
    const anyway = everyClash({ memberships: kept, meetings }, NOW);
    const brought = everyClash({ memberships: saved, meetings }, NOW).filter(
      (clash) => !anyway.includes(clash)
    );

    for (const stored of [memberships, saved]) {
      const schedule = scheduleOf({ memberships: stored, meetings });
      expect(spelledOut(clashesFromSeats(schedule, { taken, dropped }, NOW))).toEqual(brought);
    }
  });
  fc.assert(property, { seed: 20270112, numRuns: 300 });
});
