import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { problemsOf } from '../../../test/rules/problemsOf';
import { meetingEditSchema, rangeSchema, seriesPlanSchema } from './meetings';

const id = randomUUID();
const meeting = {
  title: 'Voirie, eau; budget',
  commissionIds: [id],
  start: '2027-03-09T21:00:00+01:00',
  end: '2027-03-09T22:00:00+01:00',
  timezone: 'Europe/Paris',
  version: 1,
};

it.each([
  { end: '2027-03-10T00:30+01:00' },
  { end: '2027-03-09T20:05:00.000Z' },
  { end: '2027-03-10T20:00:00Z' },
  { title: '😀'.repeat(80) },
  { title: '<b>{{name}} $t(x) & co' },
  { location: null, notes: 'One\r\n\tEND:VEVENT' },
])('accepts %j', (change) => {
  expect(problemsOf(meetingEditSchema, { ...meeting, ...change })).toEqual([]);
});

it.each([
  [{ end: '2027-03-09T00:30+01:00' }, 'end endBeforeStart'],
  [{ end: '2027-03-09T20:04:59Z' }, 'end tooBrief|5'],
  [{ end: '2027-03-10T20:00:01Z' }, 'end overHours|24'],
  [{ start: '2027-02-30T10:00:00Z' }, 'start notAnInstant'],
  [{ start: '2027-03-09T21:00:00' }, 'start notAnInstant'],
  [{ start: '1999-03-09T21:00:00Z' }, 'start outsideYears|2000–2100'],
  [{ timezone: 'Europe/Lutetia' }, 'timezone notAZone'],
  [{ timezone: 'BST' }, 'timezone notAZone'],
  [{ title: ' \u200b' }, 'title required'],
  [{ title: 12 }, 'title wrongType'],
  [{ title: 'a'.repeat(81) }, 'title tooLong|80'],
  [{ title: 'a\0' }, 'title badCharacter'],
  [{ notes: 'a\ud800' }, 'notes badCharacter'],
  [{ version: '1' }, 'version wrongType'],
  [{ commissionIds: [] }, 'commissionIds tooFew|1'],
  [{ commissionIds: ['finance'] }, 'commissionIds[0] notAnId'],
  [{ commissionIds: [id, id.toUpperCase()] }, 'commissionIds repeated'],
])('refuses %j', (change, problem) => {
  expect(problemsOf(meetingEditSchema, { ...meeting, ...change })).toEqual([problem]);
});

it('refuses a huge list without looking at its items', () => {
  const commissionIds = Array(100_000).fill(0);
  expect(problemsOf(meetingEditSchema, { ...meeting, commissionIds })).toEqual([
    'commissionIds tooMany|50',
  ]);
});

it('bounds a range, and wants a real last day for a series', () => {
  expect(problemsOf(rangeSchema, { from: meeting.start, to: '2029-01-01T00:00Z' })).toEqual([
    'to overDays|400',
  ]);
  expect(problemsOf(seriesPlanSchema, { ...meeting, every: 'week', until: '2027-04-31' })).toEqual([
    'until notADate',
  ]);
});
