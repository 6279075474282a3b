import { expect, test } from 'vitest';

import { meetingOf, wall } from '../../../test/rules/worlds';
import { groupByMeeting, splitBySeen } from './groups';

const early = meetingOf('Finance', wall('2027-01-12', '18:00', '19:30'));
const late = meetingOf('Sports', wall('2027-01-12', '19:30', '21:00'));
const booked = (name, ...meetings) => ({ memberId: name, firstName: name, meetings });

test('groups by meeting in order of start, with each person once', () => {
  const groups = groupByMeeting([
    booked('Ines', late),
    booked('Marc', early, late),
    booked('Ines', late),
  ]);
  expect(groups.map(({ meeting, people }) => [meeting.title, ...people.values()])).toEqual([
    ['Finance', 'Marc'],
    ['Sports', 'Ines', 'Marc'],
  ]);
});

test('a known person in another meeting is new, and so is another person in a known one', () => {
  const now = [booked('Marc', early, late), booked('Ines', early)];
  expect(splitBySeen(now, [booked('Marc', early), booked('Lea', early)])).toEqual({
    known: [booked('Marc', early)],
    fresh: [booked('Marc', late), booked('Ines', early)],
  });
});
