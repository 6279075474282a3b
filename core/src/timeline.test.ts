import { expect, it } from 'vitest';

import { HOUR, toSlot } from './time';
import { bookingsDuring, buildTimeline } from './timeline';

const hours = (from, to) => ({ from: from * HOUR, to: to * HOUR });
const meeting = (id, from, to, status = 'scheduled') => ({
  id,
  status,
  ...toSlot(hours(from, to)),
});
const idsOf = (bookings) => bookings.map(({ meeting }) => meeting.id);

const timeline = buildTimeline([
  meeting('late', 30, 31),
  meeting('b', 5, 6),
  meeting('a', 5, 7),
  meeting('cancelled', 5, 6, 'cancelled'),
  meeting('day-long', 0, 24),
]);

it('holds scheduled meetings by start, then by id', () => {
  expect(idsOf(timeline)).toEqual(['day-long', 'a', 'b', 'late']);
});

it('finds a meeting that began almost a day earlier, and none that only touch the span', () => {
  expect(idsOf(bookingsDuring(timeline, hours(23.99, 30)))).toEqual(['day-long']);
  expect(idsOf(bookingsDuring(timeline, hours(24, 30)))).toEqual([]);
});
