import dayjs from 'dayjs';
import { beforeAll, expect, test, vi } from 'vitest';

import { meetingOf, scheduleOf, seatsOf, wall } from '../../../test/rules/worlds';
import { toSpan } from '../time';
import { suggestSlots } from './suggestSlots';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Paris'));

const memberships = seatsOf({
  Finance: ['Lea', 'Marc'],
  Urbanism: ['Marc', 'Ines', 'Hugo'],
  Sports: ['Ines', 'Hugo'],
  Culture: ['Nadia'],
});

/** For an Urbanism meeting, which by default clashes with a Finance one at the very same time. */
function suggest(slot, { meetings, now = '2027-01-12T09:00', ...search } = {}) {
  return suggestSlots(
    scheduleOf({ memberships, meetings: meetings ?? [meetingOf('Finance', slot)] }),
    { commissionIds: ['Urbanism'], ...slot, replaces: ['itself'] },
    { now: +new Date(now), ...search }
  );
}
const read = (slots) => slots.map(({ start }) => dayjs(start).format('ddd D HH:mm'));
const tuesday = (start, end) => wall('2027-01-12', start, end);
const away = (memberId, start, end) => ({ memberId, start, end });

test('offers the nearest time that day, a nearby day and the same weekday', () => {
  const meetings = [
    meetingOf('Finance', tuesday('18:00', '19:30')),
    meetingOf('Sports', tuesday('19:30', '21:15')),
    meetingOf('Culture', tuesday('17:00', '18:00')),
  ];
  expect(read(suggest(tuesday('19:00', '20:00'), { meetings }))).toEqual([
    'Tue 12 17:00',
    'Wed 13 19:00',
    'Tue 19 19:00',
  ]);
});

test('a meeting may move into the time that it holds itself', () => {
  const slot = tuesday('19:00', '20:00');
  const meetings = [
    meetingOf('Finance', tuesday('18:00', '19:30')),
    meetingOf('Urbanism', slot, 'itself'),
  ];
  expect(read(suggest(slot, { meetings }))[0]).toBe('Tue 12 19:30');
});

test('offers neither the past nor the night', () => {
  expect(read(suggest(tuesday('20:00', '22:00'), { now: '2027-01-12T18:10' }))).toEqual([
    'Wed 13 20:00',
    'Thu 14 20:00',
    'Tue 19 20:00',
  ]);
});

test('a meeting in the past is offered days from today on', () => {
  expect(read(suggest(wall('2026-10-01', '18:00', '19:00')))).toEqual([
    'Tue 12 18:00',
    'Wed 13 18:00',
    'Thu 14 18:00',
  ]);
});

test('skips the weekend unless the meeting was put there', () => {
  const after = (day) => read(suggest(wall(day, '10:00', '11:00'), { now: `${day}T07:00` }))[1];
  expect(after('2027-01-15')).toBe('Mon 18 10:00');
  expect(after('2027-01-16')).toBe('Sun 17 10:00');
});

test('a late sitting keeps its hour, but does not run into Saturday', () => {
  const slots = suggest(wall('2027-01-14', '21:00', '00:30'), { now: '2027-01-14T09:00' });
  expect(read(slots)).toEqual(['Thu 14 17:30', 'Fri 15 20:30', 'Thu 21 21:00']);
});

test.each([
  ['2027-03-23', '2027-03-30T16:30:00.000Z'],
  ['2027-10-26', '2027-11-02T17:30:00.000Z'],
])('the week after %s keeps 18:30 across the clock change', (day, start) => {
  expect(suggest(wall(day, '18:30', '20:00'))[2].start).toBe(start);
});

test('steers around absences and the spans to avoid', () => {
  const slots = suggest(tuesday('19:00', '20:00'), {
    absences: [away('Ines', '2027-01-12', '2027-01-14'), away('Lea', '2027-01-01', '2027-03-01')],
    avoid: [toSpan(wall('2027-01-19', '08:00', '23:00'))],
  });
  expect(read(slots)).toEqual(['Thu 14 19:00', 'Fri 15 19:00', 'Tue 26 19:00']);
});

test('a single free afternoon is offered as often as the meeting fits, and nothing worse', () => {
  const absences = [
    away('Ines', '2027-01-01', '2027-02-03T14:00'),
    away('Ines', '2027-02-03T16:30', '2027-04-01'),
  ];
  expect(read(suggest(tuesday('19:00', '20:00'), { absences }))).toEqual([
    'Wed 3 15:30',
    'Wed 3 14:30',
  ]);
});

test('with nothing free in four weeks, offers the fewest people booked and counts them', () => {
  const meetings = Array.from({ length: 29 }, (_, offset) => {
    const day = dayjs('2027-01-12').add(offset, 'day').format('YYYY-MM-DD');
    return meetingOf(offset === 9 ? 'Finance' : 'Sports', wall(day, '07:00', '23:00'));
  });
  const slots = suggest(tuesday('19:00', '20:00'), { meetings });
  expect(read(slots)).toEqual(['Thu 21 19:00', 'Wed 13 19:00', 'Thu 14 19:00']);
  expect(slots.map(({ booked }) => booked)).toEqual([1, 2, 2]);
});

test('one long absence still leaves slots in which nobody is double-booked', () => {
  const absences = [away('Marc', '2027-01-01', '2027-06-01')];
  const slots = suggest(tuesday('19:00', '20:00'), { absences });
  expect(slots).toMatchObject(Array(3).fill({ booked: 0, unavailable: 1 }));
});
