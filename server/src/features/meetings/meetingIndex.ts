import { bookingsDuring, findStartIndex, type Meeting, type Span, toSpan } from '@quorate/core';

import { type ByteRange, createByteArena } from './byteArena';
import type { SerialisedMeeting } from './repository';

/** Heap size of an `Item` with its id and its map entry. */
const ITEM_BYTES = 200;
/** The arena is compacted when this fraction of it holds replaced or removed meetings. */
const MAX_STALE_FRACTION = 0.25;

/** The range holds a comma and then the meeting's JSON. */
interface Item extends Span, ByteRange {
  id: string;
}

/** A project's meetings in memory, as JSON, ordered by start and then id. */
export interface MeetingIndex {
  /** The comma-separated JSON of the meetings, as views that later writes leave unchanged. */
  listJson(): Buffer[];
  listOverlapping(span: Span): Meeting[];
  /** Adds or replaces. */
  saveMeeting(meeting: SerialisedMeeting): void;
  removeMeeting(id: string): void;
  estimateBytes(): number;
}

export function serialiseMeeting(meeting: Meeting): SerialisedMeeting {
  return { id: meeting.id, json: JSON.stringify(meeting), ...toSpan(meeting) };
}

/** `skippedByteCount` is 1 to omit the comma. */
function getBytes({ page, byteOffset, byteLength }: ByteRange, skippedByteCount = 0): Buffer {
  return page.subarray(byteOffset + skippedByteCount, byteOffset + byteLength);
}

/** The JSON is in an arena, because a string per meeting fragments the heap. */
export function createMeetingIndex(meetings: readonly SerialisedMeeting[]): MeetingIndex {
  const items: Item[] = [];
  const itemsById = new Map<string, Item>();
  let arena = createByteArena();
  let staleByteCount = 0;

  function compactArena(): void {
    arena = createByteArena();
    staleByteCount = 0;
    for (const item of items) Object.assign(item, arena.appendBytes(getBytes(item)));
  }

  function detachItem(id: string): Item | undefined {
    const item = itemsById.get(id);
    if (!item) return undefined;
    items.splice(items.indexOf(item), 1);
    staleByteCount += item.byteLength;
    if (staleByteCount > arena.getAllocatedBytes() * MAX_STALE_FRACTION) compactArena();
    return item;
  }

  function insertItem(item: Item): void {
    const startIndex = findStartIndex(items, item.from);
    const simultaneousItems = items.slice(startIndex, findStartIndex(items, item.from + 1));
    const precedingCount = simultaneousItems.findLastIndex(({ id }) => id < item.id) + 1;
    items.splice(startIndex + precedingCount, 0, item);
    itemsById.set(item.id, item);
  }

  function saveMeeting({ id, from, to, json }: SerialisedMeeting): void {
    const oldItem = detachItem(id);
    const { page, byteOffset, byteLength } = arena.appendBytes(Buffer.from(`,${json}`));
    const item = { id: oldItem?.id ?? id, from, to, page, byteOffset, byteLength };
    // Reusing the item and its id adds nothing to the heap's old generation.
    insertItem(oldItem ? Object.assign(oldItem, item) : item);
  }

  for (const meeting of meetings) saveMeeting(meeting);

  return {
    listJson: () => items.map((item, index) => getBytes(item, index === 0 ? 1 : 0)),
    listOverlapping: (span) =>
      bookingsDuring(items, span).map(
        (item) => JSON.parse(getBytes(item, 1).toString()) as Meeting
      ),
    saveMeeting,
    removeMeeting(id) {
      detachItem(id);
      itemsById.delete(id);
    },
    estimateBytes: () => arena.getAllocatedBytes() + ITEM_BYTES * (items.length + 1),
  };
}
