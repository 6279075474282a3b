import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';

import { serialiseCalendar } from './calendar';

const PROJECT = { id: 'project', name: 'Town Council' };
const MEETING = {
  id: 'meeting',
  title: 'Budget review',
  start: '2027-03-02T17:00:00.000Z',
  end: '2027-03-02T18:00:00.000Z',
  updatedAt: '2027-03-01T08:00:00.000Z',
  status: 'scheduled',
  version: 1,
};

describe.each(['a', 'é', '€', '😀', 'a 😀,\n'])('notes that repeat %j', (text) => {
  const notes = text.repeat(200);
  const calendarText = serialiseCalendar(PROJECT, [{ ...MEETING, notes }]);

  test('are folded into lines of at most 75 bytes', () => {
    const lineLengths = calendarText.split('\r\n').map((line) => Buffer.byteLength(line));

    expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
  });

  test('are read back unchanged by an independent parser', () => {
    const event = ICAL.Component.fromString(calendarText).getFirstSubcomponent('vevent');

    expect(event?.getFirstPropertyValue('description')).toBe(notes);
  });
});
