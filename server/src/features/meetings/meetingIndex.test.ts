import { HOUR, type Meeting, toSlot } from '@quorate/core';
import { expect, test } from 'vitest';

import { createMeetingIndex, type MeetingIndex } from './meetingIndex';

function createIndex(startHoursById: Record<string, number>): MeetingIndex {
  const index = createMeetingIndex([]);
  for (const [id, hour] of Object.entries(startHoursById))
    index.addMeeting({ id, ...toSlot({ from: hour * HOUR, to: (hour + 1) * HOUR }) } as Meeting);
  return index;
}

function listIds(index: MeetingIndex): string[] {
  return index.listJson().map((json) => (JSON.parse(json) as Meeting).id);
}

test('meetings are ordered by start and then id', () => {
  const index = createIndex({ c: 2, a: 3, d: 2, e: 1, b: 2 });

  expect(listIds(index)).toEqual(['e', 'b', 'c', 'd', 'a']);
});

test('removing a meeting keeps the others that start with it', () => {
  const index = createIndex({ a: 1, b: 1, c: 1 });

  index.removeMeeting('b');

  expect(listIds(index)).toEqual(['a', 'c']);
});

test('a removed meeting no longer counts towards the size', () => {
  const index = createIndex({ a: 1, b: 2 });

  index.removeMeeting('b');

  expect(index.estimateBytes()).toBe(createIndex({ a: 1 }).estimateBytes());
});
