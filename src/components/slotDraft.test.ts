import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import {
  draftOfSlot,
  lengthOfDraft,
  problemOfDraft,
  slotOfDraft,
  withEnd,
  withStart,
} from './slotDraft';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Paris'));
afterAll(() => void vi.unstubAllEnvs());

const evening = { date: '2027-01-12', start: '18:00', end: '19:30', nextDay: false };
const late = { ...evening, start: '21:00', end: '00:30' };

test('the fields are in device time', () => {
  expect(slotOfDraft(evening)).toEqual({
    start: '2027-01-12T17:00:00.000Z',
    end: '2027-01-12T18:30:00.000Z',
  });
});

test('a meeting passes midnight only with "Ends next day"', () => {
  expect(problemOfDraft(late)).toBe('endBeforeStart');
  expect(slotOfDraft(late)).toBeNull();
  expect(slotOfDraft({ ...late, nextDay: true })?.end).toBe('2027-01-12T23:30:00.000Z');
});

test('"Ends next day" must be asked for again once the end has come back to the same day', () => {
  const sameDay = withEnd({ ...late, nextDay: true }, '22:00');
  expect(slotOfDraft(sameDay)?.end).toBe('2027-01-12T21:00:00.000Z');
  expect(problemOfDraft(withEnd(sameDay, '20:00'))).toBe('endBeforeStart');
});

test('a meeting lasts from 5 minutes to 24 real hours', () => {
  expect(problemOfDraft({ ...evening, end: '18:04' })).toBe('tooBrief|5');
  expect(problemOfDraft({ ...evening, end: '18:05' })).toBeNull();
  const wholeDay = { ...evening, end: '18:00', nextDay: true };
  expect(problemOfDraft(wholeDay)).toBeNull();
  expect(problemOfDraft({ ...wholeDay, date: '2027-10-30' })).toBe('overHours|24');
});

test('moving the start keeps the length, and leaves alone an end that was typed first', () => {
  expect(withStart(evening, '19:00', lengthOfDraft(evening)).end).toBe('20:30');
  const endFirst = withEnd(evening, '10:00');
  expect(withStart(endFirst, '09:00', lengthOfDraft(endFirst)).end).toBe('10:00');
});

test.each([
  ['in the repeated hour', '2027-10-31T01:30:00.000Z', '2027-10-31T02:30:00.000Z'],
  ['that ends at an earlier wall time', '2027-10-31T00:45:00.000Z', '2027-10-31T01:15:00.000Z'],
  ['with seconds', '2027-01-12T17:00:30.000Z', '2027-01-12T18:00:30.000Z'],
])('untouched fields give back a slot %s', (_, start, end) => {
  expect(slotOfDraft(draftOfSlot({ start, end }))).toEqual({ start, end });
});
