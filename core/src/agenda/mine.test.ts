import { expect, test } from 'vitest';

import { nextMeetingOf, onAgendaOf } from './mine';

const seats = {
  memberships: [{ memberId: 'marc', commissionId: 'finance' }],
  formerCommissions: [
    { id: 'roads', memberIds: ['marc'] },
    { id: 'parks', memberIds: ['ines'] },
  ],
};

test('a meeting is mine through any of its commissions, present or deleted', () => {
  const lists = [['culture', 'finance'], ['roads'], ['culture'], ['parks']];
  const isMine = onAgendaOf(seats, 'marc');
  expect(lists.map((commissionIds) => isMine({ commissionIds }))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test.each([
  ['08:00', 'budget'],
  ['11:59', 'budget'],
  ['12:00', 'audit'],
  ['16:00', undefined],
])('at %s my next meeting is %s', (time, id) => {
  const at = (clock) => `2027-01-12T${clock}:00Z`;
  const meeting = (name, commission, hour, status = 'scheduled') => ({
    id: name,
    commissionIds: [commission],
    start: at(`${hour}:00`),
    end: at(`${hour + 1}:00`),
    status,
  });
  const meetings = [
    meeting('called off', 'finance', 10, 'cancelled'),
    meeting('festival', 'culture', 10),
    meeting('budget', 'finance', 11),
    meeting('audit', 'finance', 15),
  ];
  expect(nextMeetingOf({ ...seats, meetings }, 'marc', Date.parse(at(time)))?.id).toBe(id);
});
