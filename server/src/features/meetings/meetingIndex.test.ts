import { HOUR, type Meeting, toSlot } from '@quorate/core';
import { expect, test } from 'vitest';

import { createMeetingIndex, type MeetingIndex, serialiseMeeting } from './meetingIndex';
import type { SerialisedMeeting } from './repository';

function buildMeeting(id: string, startHour: number, title = 'Zoé’s 🗓'): SerialisedMeeting {
  const slot = toSlot({ from: startHour * HOUR, to: (startHour + 1) * HOUR });
  return serialiseMeeting({ id, title, ...slot } as Meeting);
}

function createIndex(startHoursById: Record<string, number>): MeetingIndex {
  return createMeetingIndex(
    Object.entries(startHoursById).map(([id, startHour]) => buildMeeting(id, startHour))
  );
}

function parseMeetings(parts: Buffer[]): Meeting[] {
  return JSON.parse(`[${Buffer.concat(parts)}]`);
}

function listIds(index: MeetingIndex): string[] {
  return parseMeetings(index.listJson()).map(({ id }) => id);
}

/** Enough edits to compact the arena many times. */
function editRepeatedly(index: MeetingIndex, id: string): void {
  for (let count = 1; count <= 1000; count += 1)
    index.saveMeeting(buildMeeting(id, 9, `Edit ${count}`));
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

test('compaction keeps the latest version of each meeting', () => {
  const index = createIndex({ a: 1, b: 2 });

  editRepeatedly(index, 'a');

  expect(parseMeetings(index.listJson())).toMatchObject([
    { id: 'b', title: 'Zoé’s 🗓' },
    { id: 'a', title: 'Edit 1000' },
  ]);
});

test('a meeting longer than a page of the arena is stored whole', () => {
  const index = createIndex({ a: 1, c: 3 });
  const title = '🗓'.repeat(5000);

  index.saveMeeting(buildMeeting('b', 2, title));

  expect(parseMeetings(index.listJson())).toMatchObject([{ id: 'a' }, { title }, { id: 'c' }]);
});

test('replaced versions do not accumulate', () => {
  const index = createIndex({ a: 1, b: 2 });
  const initialByteCount = index.estimateBytes();

  editRepeatedly(index, 'a');

  expect(index.estimateBytes()).toBeLessThan(2 * initialByteCount);
});

test('JSON that was listed is not changed by later writes', () => {
  const index = createIndex({ a: 1, b: 2 });
  const parts = index.listJson();
  const expected = parseMeetings(parts);

  editRepeatedly(index, 'a');

  expect(parseMeetings(parts)).toEqual(expected);
});
