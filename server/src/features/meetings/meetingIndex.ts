import {
  bookingsDuring,
  byId,
  findStartIndex,
  type Meeting,
  type Span,
  toSpan,
} from '@quorate/core';

import type { SerialisedMeeting } from './repository';

/** Heap size of an indexed meeting without its JSON. */
const OVERHEAD_BYTES = 200;

/** A project's meetings in memory, as JSON, ordered by start and then id. */
export interface MeetingIndex {
  listJson(): string[];
  listOverlapping(span: Span): Meeting[];
  /** The index must not hold `meeting.id`. */
  addMeeting(meeting: Meeting): void;
  removeMeeting(id: string): void;
  estimateBytes(): number;
}

export function serialiseMeeting(meeting: Meeting): SerialisedMeeting {
  const { from, to } = toSpan(meeting);
  return { id: meeting.id, from, to, json: JSON.stringify(meeting) };
}

/** Takes ownership of `items`, which must be ordered by start and then id. */
export function createMeetingIndex(items: SerialisedMeeting[]): MeetingIndex {
  const itemsById = byId(items);
  let jsonLength = items.reduce((sum, { json }) => sum + json.length, 0);

  return {
    listJson: () => items.map(({ json }) => json),
    listOverlapping: (span) =>
      bookingsDuring(items, span).map(({ json }) => JSON.parse(json) as Meeting),
    addMeeting(meeting) {
      const item = serialiseMeeting(meeting);
      const startIndex = findStartIndex(items, item.from);
      const simultaneousItems = items.slice(startIndex, findStartIndex(items, item.from + 1));
      items.splice(startIndex + simultaneousItems.filter(({ id }) => id < item.id).length, 0, item);
      itemsById.set(item.id, item);
      jsonLength += item.json.length;
    },
    removeMeeting(id) {
      const item = itemsById.get(id);
      if (!item) return;
      items.splice(items.indexOf(item), 1);
      itemsById.delete(id);
      jsonLength -= item.json.length;
    },
    estimateBytes: () => jsonLength + OVERHEAD_BYTES * (items.length + 1),
  };
}
