import type { Meeting } from '@quorate/core';
import ical, { escape, ICalEvent, type ICalEventData, ICalEventStatus } from 'ical-generator';

import type { ProjectRecord } from '../projects/repository';

const REFRESH_SECONDS = 3600;
const CRLF = '\r\n';
const CALENDAR_END = 'END:VCALENDAR';
/** RFC 5545 allows 75 octets per line, and a continuation line starts with a space. */
const MAX_SEGMENT_BYTES = 74;

/** The UID is stable and the sequence increases, so calendar apps update an event in place. */
function toEventData(projectId: string, meeting: Meeting): ICalEventData {
  return {
    id: `${meeting.id}@${projectId}`,
    sequence: meeting.version - 1,
    stamp: meeting.updatedAt,
    lastModified: meeting.updatedAt,
    start: meeting.start,
    end: meeting.end,
    summary: meeting.title,
    location: meeting.location,
    description: meeting.notes,
    status: meeting.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

function isUtf8ContinuationByte(byte = 0): boolean {
  return (byte & 0b1100_0000) === 0b1000_0000;
}

function foldLine(line: string): string {
  if (Buffer.byteLength(line) <= MAX_SEGMENT_BYTES) return line;
  const bytes = Buffer.from(line);
  const segments: string[] = [];
  let start = 0;
  while (start < bytes.length) {
    let end = start + MAX_SEGMENT_BYTES;
    while (isUtf8ContinuationByte(bytes[end])) end -= 1;
    segments.push(bytes.toString('utf8', start, end));
    start = end;
  }
  return segments.join(`${CRLF} `);
}

/**
 * The events are serialised separately because the library's `calendar.toString()` folds lines one
 * character at a time, which takes seconds and over 256 MB for a full project.
 */
export function serialiseCalendar(
  project: Pick<ProjectRecord, 'id' | 'name'>,
  meetings: readonly Meeting[]
): string {
  const calendar = ical({
    prodId: '//Quorate//Agenda//EN',
    // The library escapes the text of events, but not the name of the calendar.
    name: escape(project.name, false),
    ttl: REFRESH_SECONDS,
  });
  const header = calendar.toString().slice(0, -CALENDAR_END.length);
  const events = meetings.map((meeting) => {
    const event = new ICalEvent(toEventData(project.id, meeting), calendar);
    return event.toString().split(CRLF).map(foldLine).join(CRLF);
  });
  return [header, ...events, CALENDAR_END, CRLF].join('');
}
