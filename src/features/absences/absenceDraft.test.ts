import { beforeAll, expect, test, vi } from 'vitest';

import {
  blankDraft,
  countDays,
  draftOfAbsence,
  lastDayAfterMove,
  problemOfAbsence,
  slotOfAbsence,
} from './absenceDraft';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Paris'));

const days = (firstDay, lastDay) => ({ ...blankDraft(firstDay), lastDay });
const hours = (start, end) => ({ ...blankDraft('2027-01-12'), extent: 'hours', start, end });

test('whole days run from midnight to midnight across a clock change, and read back', () => {
  const draft = days('2027-03-27', '2027-03-29');
  const slot = { start: '2027-03-26T23:00:00.000Z', end: '2027-03-29T22:00:00.000Z' };
  expect(slotOfAbsence(draft)).toEqual(slot);
  expect(draftOfAbsence(slot)).toEqual(draft);
  expect(countDays(draft)).toBe(3);
});

test('hours may span several days, and read back', () => {
  const draft = { ...hours('14:00', '09:30'), lastDay: '2027-01-14' };
  const slot = { start: '2027-01-12T13:00:00.000Z', end: '2027-01-14T08:30:00.000Z' };
  expect(slotOfAbsence(draft)).toEqual(slot);
  expect(draftOfAbsence(slot)).toEqual(draft);
});

test('names what the server would refuse', () => {
  const problem = (draft) => problemOfAbsence(slotOfAbsence(draft));
  expect(slotOfAbsence(hours('', '10:00'))).toBeNull();
  expect(problem(hours('14:00', '16:00'))).toBeNull();
  expect(problem(hours('14:00', '14:00'))).toBe('endBeforeStart');
  expect(problem(days('2027-01-12', '2028-02-01'))).toBe('overDays|366');
});

test('the last day follows the first only where it has to', () => {
  expect(lastDayAfterMove(days('2027-01-12', '2027-01-12'), '2027-01-10')).toBe('2027-01-10');
  expect(lastDayAfterMove(days('2027-01-12', '2027-01-15'), '2027-01-13')).toBe('2027-01-15');
  expect(lastDayAfterMove(days('2027-01-12', '2027-01-15'), '2027-01-20')).toBe('2027-01-20');
});
